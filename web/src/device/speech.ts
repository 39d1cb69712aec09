import type { Device } from '@snackbox/app/src/device/device';

/**
 * A page cannot detect a screen reader. To never talk over one, this speaks only while the latest
 * click came from a finger or a mouse: screen readers and keyboards send clicks with `detail` 0.
 */
export function createSpeaker(): Device['speakText'] {
  let wasLastClickPhysical = false;

  function recordClick({ detail }: MouseEvent): void {
    wasLastClickPhysical = detail > 0;
  }
  addEventListener('click', recordClick, { capture: true });

  return (text, language) => {
    if (!wasLastClickPhysical || !('speechSynthesis' in window)) return;
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  };
}
