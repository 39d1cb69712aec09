import type { Device } from '@snackbox/app/src/device/device';

// `display: none` would hide the region from screen readers too.
const VISUALLY_HIDDEN_STYLE: Partial<CSSStyleDeclaration> = {
  position: 'fixed',
  top: '0',
  width: '1px',
  height: '1px',
  overflow: 'hidden',
  clipPath: 'inset(50%)',
  whiteSpace: 'nowrap',
};

/** Adds the region at once, because screen readers announce only changes to an existing one. */
export function createAnnouncer(): Device['announceToScreenReader'] {
  const region = document.createElement('div');
  region.setAttribute('aria-live', 'polite');
  Object.assign(region.style, VISUALLY_HIDDEN_STYLE);
  document.body.append(region);

  return (message) => {
    // A new element is announced even if its text equals the previous message.
    const paragraph = document.createElement('p');
    paragraph.textContent = message;
    region.replaceChildren(paragraph);
  };
}
