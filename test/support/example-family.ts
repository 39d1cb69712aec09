import { KIWI } from '../builders/records';
import { DAD, MUM } from './family';
import { editChild, editSnack } from './household-actions';
import type { Parent } from './parent';
import { createImage, encodePhoto, uploadPhoto, type EncodedPhoto } from './photos';
import type { Family, TestSystem } from './system';

export interface ExampleFamily extends Family {
  readonly secondParent: Parent;
  readonly photo: EncodedPhoto;
}

/** Creates a household with a record for every command and every endpoint to act on. */
export async function createExampleFamily(system: TestSystem): Promise<ExampleFamily> {
  const family = await system.createFamily({ recipients: [MUM, DAD] });
  const { parent, tablet } = family;
  const secondParent = await system.addParent(parent);
  const jpeg = await createImage().toBuffer();
  const hash = await uploadPhoto(parent, jpeg);
  const { childId, date: today } = tablet.getBox('Mia');

  await editSnack(tablet, 'Apple', { picture: { kind: 'photo', hash } });
  await editChild(tablet, 'Mia', { fixedLayout: true });
  await tablet.runCommand({ type: 'addAllergy', childId, allergen: KIWI, today });
  await tablet.confirmBox('Mia', ['Apple', 'Water']);
  await system.waitUntilSynced();
  return { ...family, secondParent, photo: await encodePhoto(jpeg) };
}
