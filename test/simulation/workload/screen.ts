import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import {
  getBox,
  listActiveRecords,
  listByCreation,
  type HouseholdState,
} from '@snackbox/core/records/household-state';
import type { Recipient } from '@snackbox/core/records/recipient';
import type { Snack } from '@snackbox/core/records/snack';
import { hasConfirmation, type ConfirmedBox } from '@snackbox/core/rules/confirmation';
import type { Device } from '../environment/device';

/** What a user can act on. The lists are sorted, because the database's row order varies. */
export interface Screen {
  readonly view: HouseholdState;
  readonly today: CalendarDate;
  readonly children: readonly Child[];
  readonly snacks: readonly Snack[];
  readonly recipients: readonly Recipient[];
  readonly confirmedBoxes: readonly ConfirmedBox[];
}

export function readScreen(device: Device): Screen {
  const { today, state } = device.getObservation();
  const { view } = state;
  const children = listActiveRecords(view.children);
  const boxes = children.map(({ id }) => getBox(view.boxes, { childId: id, date: today }));
  return {
    view,
    today,
    children,
    snacks: listActiveRecords(view.snacks),
    recipients: listByCreation(view.recipients),
    confirmedBoxes: boxes.filter(hasConfirmation),
  };
}
