import { getBoxId, type Box } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';

export interface BoxDateGroup {
  readonly id: CalendarDate;
  readonly entries: readonly { readonly box: Box; readonly child: Child }[];
}

/** Groups `boxes` by date, earliest first, with each day's boxes in the order of `children`. */
export function groupBoxesByDay(boxes: readonly Box[], children: readonly Child[]): BoxDateGroup[] {
  const boxesById = new Map(boxes.map((box) => [box.id, box]));
  const dates = [...new Set(boxes.map((box) => box.date))].sort();
  return dates.map((date) => ({
    id: date,
    entries: children.flatMap((child) => {
      const box = boxesById.get(getBoxId({ childId: child.id, date }));
      return box ? [{ box, child }] : [];
    }),
  }));
}
