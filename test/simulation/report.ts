import type { Violation } from './invariants/invariants';
import { CATEGORIES, type Statistics } from './statistics';

export function formatReplayHint(seed: number): string {
  return `Seed ${seed} failed. Replay it with: npm run simulate -- --seed ${seed} --days 1`;
}

export function formatFailure(seed: number, violations: readonly Violation[]): string {
  const lines = violations.map(({ invariant, message }) => `  ${invariant}: ${message}`);
  return [formatReplayHint(seed), ...lines].join('\n');
}

function formatCounts(category: string, names: readonly string[]): string {
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  const lines = [...counts].map(([name, count]) => `  ${name}: ${count}`).sort();
  return [`${category}: ${names.length}`, ...lines].join('\n');
}

export function formatStatistics(days: readonly Statistics[]): string {
  const sections = CATEGORIES.map((category) => {
    const names = days.flatMap((statistics) => statistics[category]);
    return formatCounts(category, names);
  });
  return sections.join('\n');
}
