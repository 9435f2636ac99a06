import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../protocol/units';

const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Formats a count with its noun: "1 page", "2,000 pages". */
export function formatCount(count: number, singularNoun: string): string {
  return `${COUNT_FORMAT.format(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Formats a past time: "just now", "5 minutes ago", and a date after a week. */
export function formatTimeAgo(isoTime: string, nowMs = Date.now()): string {
  const time = new Date(isoTime);
  const elapsedMs = nowMs - time.getTime();
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${formatCount(Math.floor(elapsedMs / MINUTE_MS), 'minute')} ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  if (elapsedMs < 7 * DAY_MS) return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
  return DATE_FORMAT.format(time);
}
