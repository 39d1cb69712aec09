import * as v from 'valibot';
import { MAX_CHILDREN, MAX_SNACKS } from '../limits';
import { ChildFields, type Child } from '../records/child';
import { countActiveRecords, findActiveRecord } from '../records/household-state';
import { Id } from '../records/primitives';
import { mergeFields } from '../rules/field-merge';
import {
  acceptCommand,
  ignoreCommand,
  rejectCommand,
  type CommandContext,
  type Decision,
} from './decision';

export const AddChild = v.object({
  type: v.literal('addChild'),
  childId: Id,
  fields: ChildFields,
});

export function addChild(
  { childId, fields }: v.InferOutput<typeof AddChild>,
  { state, timestamp }: CommandContext,
): Decision {
  if (state.children.has(childId)) return ignoreCommand();
  if (countActiveRecords(state.children) >= MAX_CHILDREN) {
    return rejectCommand('child-limit-reached');
  }
  const child: Child = {
    id: childId,
    ...fields,
    allergies: [],
    layoutSnackIds: [],
    deleted: false,
    createdAt: timestamp,
    editedAt: {},
  };
  return acceptCommand({ children: [child] });
}

export const EditChild = v.object({
  type: v.literal('editChild'),
  childId: Id,
  fields: v.partial(ChildFields),
});

export function editChild(
  { childId, fields }: v.InferOutput<typeof EditChild>,
  { state, timestamp }: CommandContext,
): Decision {
  const child = findActiveRecord(state.children, childId);
  if (!child) return rejectCommand('child-not-found');
  const edited = mergeFields(child, fields, timestamp);
  // Switching the fixed layout off and on again is how a parent closes its gaps.
  const layoutSnackIds = edited.fixedLayout ? edited.layoutSnackIds : [];
  return acceptCommand({ children: [{ ...edited, layoutSnackIds }] });
}

/** Leaves as much room for gaps as for snacks. */
const MAX_LAYOUT_LENGTH = 2 * MAX_SNACKS;

export const ExtendLayout = v.object({
  type: v.literal('extendLayout'),
  childId: Id,
  snackIds: v.pipe(v.array(Id), v.maxLength(MAX_SNACKS)),
});

/** Gives each of `snackIds` that has no position in the child's fixed layout the next one. */
export function extendLayout(
  { childId, snackIds }: v.InferOutput<typeof ExtendLayout>,
  { state }: CommandContext,
): Decision {
  const child = findActiveRecord(state.children, childId);
  if (!child?.fixedLayout) return ignoreCommand();
  const uniqueIds = new Set([...child.layoutSnackIds, ...snackIds]);
  const layoutSnackIds = [...uniqueIds].slice(0, MAX_LAYOUT_LENGTH);
  return acceptCommand({ children: [{ ...child, layoutSnackIds }] });
}

export const DeleteChild = v.object({ type: v.literal('deleteChild'), childId: Id });

export function deleteChild(
  { childId }: v.InferOutput<typeof DeleteChild>,
  { state }: CommandContext,
): Decision {
  const child = findActiveRecord(state.children, childId);
  if (!child) return ignoreCommand();
  return acceptCommand({ children: [{ ...child, deleted: true }] });
}
