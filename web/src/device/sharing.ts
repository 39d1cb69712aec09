import type { Sharing, TextFile } from '@snackbox/app/src/device/device';
import { isAbortError } from '../abort-error';

/** Safari reads the object URL only after the user has agreed to the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

async function shareText(text: string): Promise<'opened' | 'copied'> {
  try {
    await navigator.share({ text });
    return 'opened';
  } catch (error) {
    if (isAbortError(error)) return 'opened';
    // The browser has no `navigator.share`, or does not allow it here.
    await copyText(text);
    return 'copied';
  }
}

function downloadFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return Promise.resolve();
}

async function printPage(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

function downloadPage(html: string): Promise<void> {
  return downloadFile({ fileName: 'snackbox.html', mimeType: 'text/html', content: html });
}

export const browserSharing: Sharing = {
  copyText,
  shareText,
  shareFile: downloadFile,
  printPage,
  sharePage: downloadPage,
};
