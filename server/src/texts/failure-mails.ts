import type { BoxTextRequest } from '@snackbox/core/commands/decision';
import {
  getBox,
  listByCreation,
  type HouseholdState,
} from '@snackbox/core/records/household-state';
import { findCurrentDelivery } from '@snackbox/core/rules/deliveries';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { MailContent } from '../mail/mailer';
import { HOUR_MS, MINUTE_MS } from '../scheduling/clock';
import { startJob, type Job } from '../scheduling/job';
import type { Services } from '../services';
import { listTextWarnings, readBoxState } from './box-state';
import { formatFailureMail } from './formatting';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Resend fails without end past the daily text limit, and must not flood the mail server. */
const MAIL_LIMIT = { name: 'failure mails per household and hour', maxUses: 30, windowMs: HOUR_MS };

/** The failed texts of one box, which share one mail. */
interface FailureReport {
  readonly householdId: string;
  readonly boxId: string;
  readonly textIds: readonly number[];
  readonly requests: readonly BoxTextRequest[];
}

/** Claims a box with no text left in the queue, by postponing its mail to the next retry. */
async function claimReport(database: Database, now: number): Promise<FailureReport | undefined> {
  const { rows } = await sql<FailureReport>`
    with claimed as (
      update failed_texts set mail_due_at = ${now + RETRY_DELAY_MS}
      where mail_due_at <= ${now} and (household_id, box_id) = (
        select household_id, box_id from failed_texts as failed
        where mail_due_at <= ${now} and not exists (
          select from texts where household_id = failed.household_id and box_id = failed.box_id
        )
        order by mail_due_at
        limit 1
      )
      returning household_id, box_id, id, request
    )
    select household_id, box_id, json_agg(id) as text_ids, json_agg(request) as requests
    from claimed
    group by household_id, box_id
  `.execute(database);
  return rows[0];
}

/** Returns null if each text has since been resent, or lists contents that the child changed. */
function composeMail(state: HouseholdState, report: FailureReport): MailContent | null {
  const requests = report.requests.filter((request) => {
    const delivery = findCurrentDelivery(
      getBox(state.boxes, request),
      request.recipientId,
      request.kind,
    );
    return delivery?.status === 'failed' && delivery.attempt === request.delivery.attempt;
  });
  const labels = listByCreation(state.recipients)
    .filter((recipient) => requests.some((request) => request.recipientId === recipient.id))
    .map((recipient) => recipient.label);

  const [firstRequest] = requests;
  if (!state.household || !firstRequest || labels.length === 0) return null;
  const warnings = listTextWarnings(state, firstRequest);
  return formatFailureMail(firstRequest, warnings, labels, state.household.language);
}

/** Returns false if the report should be retried. One accepted mail is enough. */
async function sendReport(
  { database, mailer, rateLimiter, logger }: Services,
  report: FailureReport,
): Promise<boolean> {
  const { householdId } = report;
  const state = await readBoxState(database, householdId, report.requests);
  const mail = composeMail(state, report);
  if (!mail) return true;
  if (!(await rateLimiter.tryConsume(MAIL_LIMIT, householdId))) return false;

  const members = [...state.members.values()];
  const results = await Promise.allSettled(
    members.map(({ email }) => mailer.sendMail(email, mail)),
  );
  const failures = results.filter((result) => result.status === 'rejected');
  for (const failure of failures) {
    logger.error({ error: failure.reason, householdId }, 'Mail about a failed text was not sent');
  }
  return failures.length < results.length;
}

export function startFailureMailJob(services: Services): Job {
  const { database, clock } = services;

  async function sendNextReport(): Promise<void> {
    const report = await claimReport(database, clock.getTime());
    if (!report) return;
    // One report per run, so that a backlog does not delay shutdown.
    job.requestRun();
    if (!(await sendReport(services, report))) return;
    await sql`
      delete from failed_texts
      where household_id = ${report.householdId} and id = any(${report.textIds})
    `.execute(database);
  }

  const job = startJob(services, {
    name: 'failure-mail',
    intervalMs: MINUTE_MS,
    run: sendNextReport,
  });
  return job;
}
