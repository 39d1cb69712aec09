import { expect, jest, test } from '@jest/globals';
import { phoneSharing } from '@snackbox/app/src/device/phone/sharing';
import { Share } from 'react-native';
import { clipboardModule, files, sharingModule } from '../fakes/sharing';

const EXPORT_FILE = { fileName: 'export.json', mimeType: 'application/json', content: '{}' };
const EXPORT_URI = 'file:///cache/export.json';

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
