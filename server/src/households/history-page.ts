import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { selectTableRecords } from '../database/records';
import { NotAMemberError } from './not-a-member-error';

/** Counts only dates that have a box, so that holidays do not produce empty pages. */
const DATES_PER_PAGE = 14;

/** Returns the boxes of the latest dates before `before`. By default, it is the first page. */
export async function readHistoryPage(
  database: Database,
  householdId: string,
  before?: CalendarDate,
): Promise<EndpointResponse<'listHistory'>> {
  const dateRows = await database
    .selectFrom('boxes')
    .select('date')
    .distinct()
    .where('householdId', '=', householdId)
    .where('date', '<', before ?? 'infinity')
    .orderBy('date', 'desc')
    .limit(DATES_PER_PAGE + 1)
    .execute();
  const dates = dateRows.slice(0, DATES_PER_PAGE).map((row) => row.date);
  const hasNextPage = dateRows.length > DATES_PER_PAGE;

  const { boxes } = await database
    .selectFrom('households')
    .select(selectTableRecords('boxes', sql`date = any(${dates})`).as('boxes'))
    .where('id', '=', householdId)
    .executeTakeFirstOrThrow(NotAMemberError);
  boxes.sort((first, second) => second.date.localeCompare(first.date));
  return { boxes, nextBefore: hasNextPage ? (dates.at(-1) ?? null) : null };
}
