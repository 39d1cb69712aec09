import type { Command } from '@snackbox/core/commands/command';
import { createEmptyBox, getBoxId, type Box, type BoxKey } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import type { RecentBox } from '@snackbox/core/records/favorites';
import {
  findActiveRecord,
  listActiveRecords,
  listByCreation,
  type HouseholdState,
} from '@snackbox/core/records/household-state';
import type { Recipient } from '@snackbox/core/records/recipient';
import { DEFAULT_SCHEDULE, type Schedule } from '@snackbox/core/records/schedule';
import type { Snack } from '@snackbox/core/records/snack';
import { getBoxDate } from '@snackbox/core/rules/box-date';
import type { SyncState } from '@snackbox/core/sync/local-state';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useCloseWhen } from '../ui/use-close-when';
import type { HouseholdConnection } from './household-connection';
import { useAccount, useServices, useShowRejection } from './use-services';

export function useConnection(): HouseholdConnection {
  const { connection } = useAccount();
  if (!connection) throw new Error('useConnection must be called while a household is open');
  return connection;
}

/** `selectValue` must return a primitive or an object of the state, not a new one. */
export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useConnection().syncClient.store, selectValue);
}

/** Returns one part of the household's records, with this device's queued commands applied. */
export function useRecords<Name extends keyof HouseholdState>(name: Name): HouseholdState[Name] {
  return useSyncState(({ view }) => view[name]);
}

export function useChildren(): Child[] {
  const children = useRecords('children');
  return useMemo(() => listActiveRecords(children), [children]);
}

/** Returns the snacks that are not deleted, in no particular order. */
export function useActiveSnacks(): readonly Snack[] {
  const snacks = useRecords('snacks');
  return useMemo(() => [...snacks.values()].filter((snack) => !snack.deleted), [snacks]);
}

/** Returns undefined, and calls `onClose`, once the child has been deleted on any device. */
export function useChildOrClose(childId: string, onClose: () => void): Child | undefined {
  const child = findActiveRecord(useRecords('children'), childId);
  useCloseWhen(child === undefined, onClose);
  return child;
}

export function useRecentBoxes(childId: string): readonly RecentBox[] {
  return useRecords('favorites').get(childId)?.recentBoxes ?? [];
}

export function useSchedule(): Schedule {
  return useRecords('household') ?? DEFAULT_SCHEDULE;
}

/** Returns the date of the box that children fill now. */
export function useBoxDate(): CalendarDate {
  const schedule = useSchedule();
  return useStore(useServices().clock.store, ({ now }) => getBoxDate(now, schedule));
}

export function useRecipients(): Recipient[] {
  const recipients = useRecords('recipients');
  return useMemo(() => listByCreation(recipients), [recipients]);
}

export function useHasEnabledRecipient(): boolean {
  return useSyncState(({ view }) => [...view.recipients.values()].some(({ enabled }) => enabled));
}

export function useBox({ childId, date }: BoxKey): Box {
  const storedBox = useSyncState(({ view }) => view.boxes.get(getBoxId({ childId, date })));
  return useMemo(() => storedBox ?? createEmptyBox({ childId, date }), [storedBox, childId, date]);
}

/** Returns the number of commands and photos that the server does not have yet. */
export function useUnsentCount(): number {
  const commandCount = useSyncState(({ queue }) => queue.length);
  const photoCount = useStore(useConnection().photoSync.store, (state) => state.pendingUploadCount);
  return commandCount + photoCount;
}

/** The returned function resolves to whether the command was saved, and shows a toast if not. */
export function useSubmitCommand(): (command: Command) => Promise<boolean> {
  const { gate } = useServices();
  const { syncClient } = useConnection();
  const showRejection = useShowRejection();
  return useCallback(
    async (command) => {
      // A screen reader activates controls without touches.
      gate.recordActivity();
      const result = await syncClient.submitCommand(command);
      if (!result.ok) showRejection(result.code);
      return result.ok;
    },
    [gate, syncClient, showRejection],
  );
}
