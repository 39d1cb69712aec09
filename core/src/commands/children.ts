import * as v from 'valibot';
import { MAX_CHILDREN } from '../limits';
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
  return acceptCommand({ children: [mergeFields(child, fields, timestamp)] });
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
