import type { Child } from '@snackbox/core/records/child';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDevice, useSetting } from '../state/use-services';

/** The returned function is stable, and does nothing unless the child has speech switched on. */
export function useSpeech(child: Child): (text: string) => void {
  const { speakText } = useDevice();
  const language = useSetting('language');
  return useLatestCallback((text: string): void => {
    if (child.speech) speakText(text, language);
  });
}

/** Speaks `text` at mount and whenever it changes. */
export function useSpokenText(child: Child, text: string): void {
  const speakText = useSpeech(child);
  useEffect(() => speakText(text), [speakText, text]);
}
