export const MAX_MEMBERS = 10;
export const MAX_CHILDREN = 12;
export const MAX_RECIPIENTS = 10;
export const MAX_SNACKS = 1000;

export const MAX_HOUSEHOLD_NAME_LENGTH = 40;
export const MAX_CHILD_NAME_LENGTH = 30;
export const MAX_SNACK_NAME_LENGTH = 40;
export const MAX_RECIPIENT_LABEL_LENGTH = 30;

/** Exclusive: a photo must be smaller than this. */
export const PHOTO_BYTE_LIMIT = 200_000;

export const MAX_SYNC_COMMANDS = 200;
export const MAX_SYNC_BYTES = 256 * 1024;

export const MAX_DAILY_TEXTS_PER_HOUSEHOLD = 150;
export const MAX_DAILY_TEST_TEXTS_PER_NUMBER = 5;

export const MAX_NOTE_LENGTH = 80;
export const MAX_ALLERGEN_NAME_LENGTH = 30;
export const MAX_ALLERGENS_PER_CHILD = 30;
export const MAX_ALLERGEN_ANSWERS_PER_SNACK = 100;
