import * as v from 'valibot';
import { MAX_CHILD_NAME_LENGTH } from '../limits';
import { createNameSchema } from './name';
import { FieldTimestamps, Id, Timestamp } from './primitives';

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
export const DEFAULT_DAILY_CONFIRM_LIMIT = 2;

export const ChildFields = v.object({
  name: createNameSchema(MAX_CHILD_NAME_LENGTH),
  color: v.picklist(CHILD_COLORS),
  avatar: v.picklist(AVATARS),
  dailyConfirmLimit: v.picklist(DAILY_CONFIRM_LIMITS),
});
export type ChildFields = v.InferOutput<typeof ChildFields>;

export const Child = v.object({
  id: Id,
  ...ChildFields.entries,
  /** Soft deletion: history still shows the child. */
  deleted: v.boolean(),
  createdAt: Timestamp,
  editedAt: FieldTimestamps,
});
export type Child = v.InferOutput<typeof Child>;
