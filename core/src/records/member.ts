import * as v from 'valibot';
import { Id, Timestamp } from './primitives';

export const Member = v.object({
  /** The member's user id. */
  id: Id,
  email: v.string(),
  joinedAt: Timestamp,
});
export type Member = v.InferOutput<typeof Member>;
