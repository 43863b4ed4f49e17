import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 100;
const MAX_POLLS = 600;

/** Repeats a check until it stops throwing, and fails with its last error after a minute. */
export async function eventually(check) {
  for (let polls = 1; ; polls += 1) {
    try {
      return await check();
    } catch (error) {
      if (polls === MAX_POLLS) throw error;
      await sleep(POLL_MS);
    }
  }
}
