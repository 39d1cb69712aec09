// expo-speech, which queues utterances instead of replacing them.
import { beforeEach, jest } from '@jest/globals';
import type { SpeechOptions } from 'expo-speech';

/** The utterance being spoken, followed by those that wait. */
export const utteranceQueue: { text: string; language: string | undefined }[] = [];

function speak(text: string, { language }: SpeechOptions = {}): void {
  utteranceQueue.push({ text, language });
}

async function stop(): Promise<void> {
  utteranceQueue.length = 0;
}

export const speechModule = { speak, stop: jest.fn(stop) };

beforeEach(stop);
