import * as v from 'valibot';
import { MAX_CHILD_NAME_LENGTH } from '../limits';
import { Allergy } from './allergen';
import { createNameSchema } from './name';
import { FieldTimestamps, Id, Timestamp } from './primitives';
import { CATEGORIES } from './snack';

export const CHILD_COLORS = [
  'orange',
  'blue',
  'green',
  'pink',
  'yellow',
  'purple',
  'teal',
  'red',
] as const;
export type ChildColor = (typeof CHILD_COLORS)[number];

export const AVATARS = [
  'fox',
  't-rex',
  'unicorn',
  'panda',
  'dog-face',
  'cat-face',
  'mouse-face',
  'hamster',
  'rabbit-face',
  'bear',
  'koala',
  'tiger-face',
  'lion',
  'cow-face',
  'pig-face',
  'frog',
  'monkey-face',
  'penguin',
  'owl',
  'turtle',
  'octopus',
  'spouting-whale',
  'butterfly',
  'lady-beetle',
] as const;
export type AvatarKey = (typeof AVATARS)[number];

export const DAILY_CONFIRM_LIMITS = [1, 2, 3, 4, 5] as const;
export const CATEGORY_LIMITS = [1, 2, 3, 4] as const;

const ChildOptions = v.object({
  dailyConfirmLimit: v.picklist(DAILY_CONFIRM_LIMITS),
  /** The house rules: the most slots of a box that a category may fill. */
  categoryLimits: v.record(v.picklist(CATEGORIES), v.picklist(CATEGORY_LIMITS)),
  speech: v.boolean(),
  fixedLayout: v.boolean(),
  /** No motion or haptics, and Done stays until it is tapped. */
  calm: v.boolean(),
  /** Ignores a quickly repeated tap on the same tile. */
  steadyTaps: v.boolean(),
});

export const DEFAULT_CHILD_OPTIONS: v.InferOutput<typeof ChildOptions> = {
  dailyConfirmLimit: 2,
  categoryLimits: {},
  speech: false,
  fixedLayout: false,
  calm: false,
  steadyTaps: false,
};

export const ChildFields = v.object({
  name: createNameSchema(MAX_CHILD_NAME_LENGTH),
  color: v.picklist(CHILD_COLORS),
  avatar: v.picklist(AVATARS),
  ...ChildOptions.entries,
});
export type ChildFields = v.InferOutput<typeof ChildFields>;

export const Child = v.object({
  id: Id,
  ...ChildFields.entries,
  allergies: v.array(Allergy),
  /** With `fixedLayout`, the snack at each palette position. A snack that is gone leaves a gap. */
  layoutSnackIds: v.array(Id),
  /** Soft deletion: history still shows the child. */
  deleted: v.boolean(),
  createdAt: Timestamp,
  editedAt: FieldTimestamps,
});
export type Child = v.InferOutput<typeof Child>;
