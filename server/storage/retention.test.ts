import { DAY_MS, MINUTE_MS } from '../../protocol/units';
import { selectExpiredBackupIds } from './retention';

const START_TIME_MS = Date.parse('2020-01-01T00:00:00Z');

/** Applies the rule after each backup, as the server does. Returns the kept times, newest first. */
function simulateBackups(backupCount: number, intervalMs: number): string[] {
  let backups: { id: string; createdAt: Date }[] = [];
  for (let index = 0; index < backupCount; index++) {
    const createdAt = new Date(START_TIME_MS + index * intervalMs);
    backups.unshift({ id: createdAt.toISOString(), createdAt });
    const expiredIds = selectExpiredBackupIds(backups);
    backups = backups.filter(({ id }) => !expiredIds.includes(id));
  }
  return backups.map(({ id }) => id);
}

const countPeriods = (times: string[], format: string) =>
  new Set(times.map((time) => time.slice(0, format.length))).size;

it('keeps ten backups however old they are', () => {
  expect(simulateBackups(10, 365 * DAY_MS)).toHaveLength(10);
});

it('keeps only the latest ten of a burst', () => {
  const times = simulateBackups(30, MINUTE_MS);
  expect([times[0], times.length]).toEqual(['2020-01-01T00:29:00.000Z', 10]);
});

it('keeps the last backup of the previous hour through a burst', () => {
  expect(simulateBackups(100, MINUTE_MS)).toContain('2020-01-01T00:59:00.000Z');
});

it('thins 13 months of hourly backups to 24 hours, 30 days and 12 months', () => {
  const times = simulateBackups(397 * 24, 60 * MINUTE_MS);
  const lastMonth = times.filter((time) => time.startsWith('2021-01'));

  expect(times.filter((time) => time.startsWith('2021-01-31'))).toHaveLength(24);
  expect(countPeriods(lastMonth, 'YYYY-MM-DD')).toBe(30);
  expect(countPeriods(times, 'YYYY-MM')).toBe(12);
});
