import { beforeAll, describe, expect, test } from 'vitest';
import { COMMAND_TYPES } from '../builders/user-actions';
import { createRange } from '../support/range';
import { simulateDay, type DayResult } from './day';
import { startSimulationServer, type SimulationServer } from './environment/server';
import { FAULT_PROBABILITIES } from './faults';
import { formatFailure } from './report';
import type { Statistics } from './statistics';
import { COMMAND_GENERATORS } from './workload/command-generators';

const QUICK_SEEDS = createRange(20).map((index) => index + 1);

let server: SimulationServer;

beforeAll(async () => {
  server = await startSimulationServer();
  return server.close;
});

test('every command type has a generator', () => {
  expect(new Set(Object.keys(COMMAND_GENERATORS))).toEqual(new Set(COMMAND_TYPES));
});

describe('the quick set of days', () => {
  const results: DayResult[] = [];

  function collectEventNames(category: keyof Statistics): Set<string> {
    return new Set(results.flatMap(({ statistics }) => statistics[category]));
  }

  beforeAll(async () => {
    for (const seed of QUICK_SEEDS) results.push(await simulateDay(server, seed));
  });

  test('violates no invariant', () => {
    const failures = results
      .filter(({ violations }) => violations.length > 0)
      .map(({ seed, violations }) => formatFailure(seed, violations));
    expect(failures).toEqual([]);
  });

  test('has an accepted command of every type', () => {
    expect(collectEventNames('Accepted commands')).toEqual(new Set(COMMAND_TYPES));
  });

  test('has a Resend that queues a text', () => {
    expect(collectEventNames('Resend requests')).toContain('queued');
  });

  test('injects every type of fault', () => {
    expect(collectEventNames('Faults')).toEqual(new Set(Object.keys(FAULT_PROBABILITIES)));
  });

  test('has the same events in the same order when a seed is replayed', async () => {
    expect(await simulateDay(server, 5)).toEqual(results.find(({ seed }) => seed === 5));
  });
});
