import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 2000;

/** Polls on the real clock, so it also works while Jest's timers are fake. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await condition()) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting for: ${condition.toString()}`);
}
