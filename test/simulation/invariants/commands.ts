import { describeSubmission, listDecidedCommands, listOutcomes } from '../decisions';
import type { CompletedTrace, Trace } from '../trace';

export function* findLostCommands(trace: Trace): Generator<string> {
  const decidedIds = new Set(listDecidedCommands(trace).map(({ commandId }) => commandId));
  for (const submission of trace.submissions) {
    const { commandId } = submission;
    if (trace.saveResults.get(commandId)?.isSaved && !decidedIds.has(commandId)) {
      yield `${describeSubmission(submission)} was reported as saved, but has no outcome`;
    }
  }
}

export function* findUnsavedCommandsApplied(trace: Trace): Generator<string> {
  for (const decided of listDecidedCommands(trace)) {
    if (trace.saveResults.get(decided.commandId)?.isSaved === false) {
      yield `${describeSubmission(decided)} was reported as not saved, but reached the server`;
    }
  }
}

export function* findRepeatedCommands(trace: Trace): Generator<string> {
  const decidedCommands = listDecidedCommands(trace);
  for (const { commandId, rejection } of trace.steps.flatMap(listOutcomes)) {
    const decided = decidedCommands.find((candidate) => candidate.commandId === commandId);
    if (!decided) {
      yield `The server decided ${commandId}, which no user submitted`;
    } else if (decided.rejection !== rejection) {
      yield `The rejection of ${describeSubmission(decided)} changed from ${decided.rejection} to ${rejection}`;
    }
  }
  for (const step of trace.steps.filter(({ input }) => input.type === 'sync')) {
    const hasNewCommand = decidedCommands.some((decided) => decided.step === step);
    if (!hasNewCommand && step.after !== step.before) {
      yield `A request with no new command created version ${step.version}`;
    }
  }
}

export function* findReorderedCommands(trace: Trace): Generator<string> {
  const latestIndexByDevice = new Map<string, number>();
  for (const decided of listDecidedCommands(trace)) {
    const index = trace.submissions.findIndex(({ commandId }) => commandId === decided.commandId);
    if (index < (latestIndexByDevice.get(decided.deviceName) ?? 0)) {
      yield `${describeSubmission(decided)} was decided after a later command of that device`;
    }
    latestIndexByDevice.set(decided.deviceName, index);
  }
}

export function* findUnreportedRejections(trace: CompletedTrace): Generator<string> {
  const reported = [
    ...trace.dismissedRejections,
    ...trace.finalObservations.flatMap(({ state }) => state.rejections),
  ];
  for (const decided of listDecidedCommands(trace)) {
    const reportedCode = reported.find(({ id }) => id === decided.commandId)?.code ?? null;
    if (reportedCode !== decided.rejection) {
      yield `${describeSubmission(decided)} has the rejection ${decided.rejection}, but its device reported ${reportedCode}`;
    }
  }
}
