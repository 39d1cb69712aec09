// Usage: npm run simulate -- [--days 10000] [--seed 1] [--workers 4]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { createRange } from '../support/range';
import type { DayResult } from './day';
import { formatFailure, formatStatistics } from './report';

const PROGRESS_INTERVAL_DAYS = 500;

/** Each worker holds three of PostgreSQL's default 100 connections. */
const MAX_DEFAULT_WORKERS = 16;

const PositiveInteger = v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(1));
const Options = v.object({
  days: PositiveInteger,
  seed: PositiveInteger,
  workers: PositiveInteger,
});

const defaultWorkerCount = Math.min(availableParallelism(), MAX_DEFAULT_WORKERS);
const { values } = parseArgs({
  options: {
    days: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    workers: { type: 'string', default: String(defaultWorkerCount) },
  },
});
const { days: dayCount, seed: firstSeed, workers: workerCount } = v.parse(Options, values);
const results: DayResult[] = [];

function receiveResult(result: DayResult): void {
  results.push(result);
  if (result.violations.length > 0) console.error(formatFailure(result.seed, result.violations));
  if (results.length % PROGRESS_INTERVAL_DAYS === 0) console.log(`${results.length} days done`);
}

async function runWorker(workerIndex: number): Promise<void> {
  const seeds = createRange(dayCount)
    .filter((dayIndex) => dayIndex % workerCount === workerIndex)
    .map((dayIndex) => String(firstSeed + dayIndex));
  const worker = fork(new URL('worker.ts', import.meta.url), seeds);
  worker.on('message', receiveResult);
  await once(worker, 'close');
}

await Promise.all(createRange(Math.min(workerCount, dayCount)).map(runWorker));

const passedCount = results.filter(({ violations }) => violations.length === 0).length;
console.log(formatStatistics(results.map(({ statistics }) => statistics)));
console.log(`${passedCount} of ${dayCount} days passed in ${Math.round(process.uptime())} s`);
process.exitCode = passedCount === dayCount ? 0 : 1;
