import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, jest, test } from '@jest/globals';
import { speakText } from '@snackbox/app/src/device/phone/speech';
import { AccessibilityInfo } from 'react-native';
import { speechModule, utteranceQueue } from '../fakes/speech';

async function speakInGerman(text: string): Promise<void> {
  speakText(text, 'de');
  await flushPromises();
}

test('a text replaces the one being spoken', async () => {
  await speakInGerman('Apfel');
  await speakInGerman('Wasser');

  expect(utteranceQueue).toEqual([{ text: 'Wasser', language: 'de' }]);
});

test('nothing is spoken while a screen reader is on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  await speakInGerman('Apfel');

  expect(utteranceQueue).toEqual([]);
});

test('a phone without a speech engine stays silent', async () => {
  speechModule.stop.mockRejectedValueOnce(new Error('No speech engine is installed'));

  await speakInGerman('Apfel');

  expect(utteranceQueue).toEqual([]);
});
