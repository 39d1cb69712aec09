import { buildConfirmBox } from '@snackbox/dev/runner/seeding';
import { expect } from 'vitest';
import { MUM } from '../support/family';
import { createImage, uploadPhoto } from '../support/photos';
import { test } from '../support/vitest/fixture';

test('the export has every record, also those outside the working set', async ({ system }) => {
  const { parent, tablet } = await system.createFamily({ childNames: ['Mia'], foods: ['apple'] });
  const apple = tablet.getSnack('Apple');
  await parent.sendCommands([
    buildConfirmBox([apple], { childId: tablet.getChild('Mia').id, date: '2020-01-01' }),
    { type: 'deleteSnack', snackId: apple.id },
  ]);

  expect(await parent.callApi('exportHousehold', {})).toMatchObject({
    formatVersion: 1,
    household: { name: 'Home' },
    members: [{ email: parent.email }],
    devices: [{ userId: parent.userId }],
    children: [{ name: 'Mia' }],
    snacks: [{ name: 'Apple', deleted: true }],
    recipients: [MUM],
    favorites: [{ recentBoxes: [{ snackIds: [apple.id] }] }],
    boxes: [{ date: '2020-01-01' }],
    photos: [],
  });
});

test("the export has the household's own photos", async ({ system }) => {
  const parent = await system.seedFamily();
  const jpeg = await createImage().toBuffer();
  const hash = await uploadPhoto(parent, jpeg);
  await uploadPhoto(parent, createImage(32, 32));
  await uploadPhoto(await system.seedFamily(), createImage(16, 16));

  const { photos } = await parent.callApi('exportHousehold', {});

  expect(photos).toHaveLength(2);
  expect(photos).toContainEqual({ hash, jpegBase64: jpeg.toString('base64') });
});
