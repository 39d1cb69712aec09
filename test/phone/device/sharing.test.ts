import { expect, jest, test } from '@jest/globals';
import { deleteCachedFiles } from '@snackbox/app/src/device/phone/file-cache';
import { phoneSharing } from '@snackbox/app/src/device/phone/sharing';
import { Share } from 'react-native';
import { clipboardModule, files, printModule, sharingModule } from '../fakes/sharing';

const EXPORT_FILE = { fileName: 'export.json', mimeType: 'application/json', content: '{}' };
const EXPORT_URI = 'file:///cache/export.json';
const PAGE_HTML = '<h1>Mia</h1>';

test('copyText writes to the clipboard', async () => {
  await phoneSharing.copyText('ACD347');

  expect(clipboardModule.setStringAsync).toHaveBeenCalledWith('ACD347');
});

test('dismissing the share sheet is not an error', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  expect(await phoneSharing.shareText('ACD347')).toBe('opened');
});

test('shareFile opens the share sheet for a file in the cache', async () => {
  await phoneSharing.shareFile(EXPORT_FILE);

  expect(sharingModule.shareAsync).toHaveBeenCalledWith(EXPORT_URI, {
    mimeType: 'application/json',
  });
});

test('shareFile replaces an earlier file of the same name', async () => {
  await phoneSharing.shareFile(EXPORT_FILE);

  await phoneSharing.shareFile({ ...EXPORT_FILE, content: '[]' });

  expect(files.get(EXPORT_URI)).toBe('[]');
});

test('deleteCachedFiles deletes an export', async () => {
  await phoneSharing.shareFile(EXPORT_FILE);

  deleteCachedFiles();

  expect(files.size).toBe(0);
});

test('printPage opens the print dialog', async () => {
  await phoneSharing.printPage(PAGE_HTML);

  expect(printModule.printAsync).toHaveBeenCalledWith({ html: PAGE_HTML });
});

test('cancelling the print dialog is not an error', async () => {
  const error = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  printModule.printAsync.mockRejectedValueOnce(error);

  await expect(phoneSharing.printPage(PAGE_HTML)).resolves.toBeUndefined();
});

test('printPage rejects with any other error', async () => {
  const error = new Error('Printing job failed');
  printModule.printAsync.mockRejectedValueOnce(error);

  await expect(phoneSharing.printPage(PAGE_HTML)).rejects.toBe(error);
});

test('sharePage opens the share sheet for a PDF of the page', async () => {
  await phoneSharing.sharePage(PAGE_HTML);

  const [uri] = files.keys();
  expect([...files.values()]).toEqual([`PDF of ${PAGE_HTML}`]);
  expect(sharingModule.shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
});
