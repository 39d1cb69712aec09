import type { Command } from '@snackbox/core/commands/command';
import type { HouseholdState } from '@snackbox/core/records/household-state';
import { describeSubmission, listAcceptedCommands, listDecidedCommands } from '../decisions';
import type { CompletedTrace, Trace } from '../trace';

const ADDITIONS: readonly Command['type'][] = ['addChild', 'addSnack', 'addRecipient'];
const DELETIONS: readonly Command['type'][] = ['deleteChild', 'deleteSnack', 'deleteRecipient'];

function getRecordId(command: Command): string | undefined {
  if ('childId' in command) return command.childId;
  if ('snackId' in command) return command.snackId;
  return 'recipientId' in command ? command.recipientId : undefined;
}

function isVisible({ children, snacks, recipients }: HouseholdState, recordId: string): boolean {
  const record = children.get(recordId) ?? snacks.get(recordId);
  return record ? !record.deleted : recipients.has(recordId);
}

export function* findLostRecords(trace: CompletedTrace): Generator<string> {
  const existingIds = new Set<string>();
  for (const decided of listDecidedCommands(trace)) {
    const { command, rejection } = decided;
    const recordId = getRecordId(command);
    if (!recordId) continue;
    if (!rejection && ADDITIONS.includes(command.type)) existingIds.add(recordId);
    if (!rejection && DELETIONS.includes(command.type)) existingIds.delete(recordId);
    // A confirmation also names snacks, and the save of one of those may have failed.
    const isReportedMissing = rejection?.endsWith('-not-found') && command.type !== 'confirmBox';
    if (isReportedMissing && existingIds.has(recordId)) {
      yield `${describeSubmission(decided)} was rejected as ${rejection}, but ${recordId} exists`;
    }
  }
  for (const recordId of existingIds) {
    if (!isVisible(trace.finalState, recordId)) yield `${recordId} is missing on the server`;
  }
}

export function* findRestoredRecords(trace: Trace): Generator<string> {
  for (const deletion of listAcceptedCommands(trace)) {
    const recordId = getRecordId(deletion.command);
    if (!recordId || !DELETIONS.includes(deletion.command.type)) continue;

    for (const [version, state] of trace.statesByVersion) {
      if (version >= deletion.step.version && isVisible(state, recordId)) {
        yield `The server has ${recordId} at version ${version}, after ${describeSubmission(deletion)}`;
      }
    }

    const savedAt = trace.saveResults.get(deletion.commandId)?.time ?? Infinity;
    for (const { deviceName, time, state } of trace.observations) {
      const hasDeleted = deviceName === deletion.deviceName && time > savedAt;
      const hasReceivedDeletion = state.cursor.version >= deletion.step.version;
      if ((hasDeleted || hasReceivedDeletion) && isVisible(state.view, recordId)) {
        yield `${deviceName} shows ${recordId} after ${describeSubmission(deletion)}`;
      }
    }
  }
}
