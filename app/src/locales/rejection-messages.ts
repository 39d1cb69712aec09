import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  MAX_ALLERGEN_ANSWERS_PER_SNACK,
  MAX_ALLERGENS_PER_CHILD,
  MAX_CHILDREN,
  MAX_RECIPIENTS,
  MAX_SNACKS,
} from '@snackbox/core/limits';
import { MAX_SLOTS_PER_SNACK } from '@snackbox/core/rules/slots';
import type { SubmitError } from '@snackbox/core/sync/local-state';

export const REJECTION_MESSAGES: Readonly<Record<SubmitError, MessageDescriptor>> = {
  'storage-failed': msg`This device couldn't save that. Free up some storage and try again.`,
  'malformed-command': msg`A change wasn't valid, so it was not saved.`,
  'household-not-found': msg`Your household hasn't loaded yet. Try again when you're online.`,
  'child-not-found': msg`That child has been deleted, so the change was not saved.`,
  'snack-not-found': msg`That snack has been deleted, so the change was not saved.`,
  'recipient-not-found': msg`That recipient has been deleted, so the change was not saved.`,
  'child-limit-reached': msg`A household can have up to ${MAX_CHILDREN} children.`,
  'snack-limit-reached': msg`A household can have up to ${MAX_SNACKS} snacks.`,
  'recipient-limit-reached': msg`A household can have up to ${MAX_RECIPIENTS} recipients.`,
  'phone-invalid': msg`That isn't a valid phone number. For another country, start with + and its code.`,
  'phone-not-textable': msg`That number can't receive texts. Enter a mobile number.`,
  'phone-duplicate': msg`Another recipient already has that number.`,
  'recipient-disabled': msg`Texts to that recipient are switched off.`,
  'box-empty': msg`A box needs at least one snack.`,
  'too-many-of-snack': msg`A box can hold the same snack up to ${MAX_SLOTS_PER_SNACK} times.`,
  'box-changed': msg`That box has changed in the meantime. Have another look at it first.`,
  'box-packed': msg`That box has already been packed, so it stays as it is.`,
  'allergen-changed': msg`That allergy information was changed on another device. Have another look at it first.`,
  'allergen-limit-reached': msg`A child can have up to ${MAX_ALLERGENS_PER_CHILD} allergies, and a household up to ${MAX_ALLERGEN_ANSWERS_PER_SNACK}.`,
  'confirmation-outdated': msg`A newer box was chosen on another device, so that one stays.`,
  'daily-limit-reached': msg`That box can't be changed any more, so the earlier one stays.`,
};
