import * as v from 'valibot';
import { MAX_CHILDREN } from '../limits';
import { Id } from './primitives';

/** `all` is its own variant so that an emptied `childIds` list can never mean every child. */
export const ChildSelection = v.variant('kind', [
  v.object({ kind: v.literal('all') }),
  v.object({ kind: v.literal('only'), childIds: v.pipe(v.array(Id), v.maxLength(MAX_CHILDREN)) }),
]);
export type ChildSelection = v.InferOutput<typeof ChildSelection>;

export const ALL_CHILDREN: ChildSelection = { kind: 'all' };

export function isChildSelected(selection: ChildSelection, childId: string): boolean {
  return selection.kind === 'all' || selection.childIds.includes(childId);
}
