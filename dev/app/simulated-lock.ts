import type { DeviceLock, LockPrompt, LockResult } from '@snackbox/app/src/device/device';
import './simulated-lock.css';

// The glyph is Lucide's `scan-face`. Each button's value is a `LockResult`.
const DIALOG_HTML = `
  <form method="dialog">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d="M3 7V5a2 2 0 0 1 2-2h2M17 3h2a2 2 0 0 1 2 2v2" />
      <path d="M21 17v2a2 2 0 0 1-2 2h-2M7 21H5a2 2 0 0 1-2-2v-2" />
      <path d="M8 14s1.5 2 4 2 4-2 4-2M9 9h.01M15 9h.01" />
    </svg>
    <h2 id="simulated-lock-title">Simulated device check</h2>
    <p class="prompt-message"></p>
    <p>A phone asks for a face, fingerprint or passcode here. Choose its answer.</p>
    <button value="success">Recognise</button>
    <button value="cancelled">Cancel</button>
    <button value="no-passcode">No passcode</button>
  </form>
`;

function createDialog(message: string): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  dialog.className = 'simulated-lock';
  dialog.lang = 'en';
  dialog.setAttribute('aria-labelledby', 'simulated-lock-title');
  dialog.innerHTML = DIALOG_HTML;
  dialog.querySelector('.prompt-message')?.append(message);
  return dialog;
}

async function authenticateOwner({ message }: LockPrompt): Promise<LockResult> {
  const dialog = createDialog(message);
  document.body.append(dialog);
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();

  // The Escape key closes the dialog with an empty `returnValue`.
  const { returnValue } = dialog;
  return returnValue === 'success' || returnValue === 'no-passcode' ? returnValue : 'cancelled';
}

/** Stands in for a phone's biometric prompt. Like that prompt, it is outside the React tree. */
export const simulatedLock: DeviceLock = { authenticateOwner };
