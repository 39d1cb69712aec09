import { speak, stop } from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

async function replaceUtterance(text: string, language: string): Promise<void> {
  if (await AccessibilityInfo.isScreenReaderEnabled()) return;
  // Utterances queue, so quick taps would otherwise be read out long after they happened.
  await stop();
  speak(text, { language });
}

export function speakText(text: string, language: string): void {
  replaceUtterance(text, language).catch(() => {
    // A device without a speech engine stays silent.
  });
}
