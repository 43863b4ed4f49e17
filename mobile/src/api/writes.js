import { useMutation } from '@tanstack/react-query';
import { createAccountStore } from '../state/accountStore';
import { newId } from '../utils/ids';
import { api } from './client';
import { queryClient } from './queryClient';

// After this long, the same input is a new wish and not a retry.
const RETRY_WINDOW_MS = 12 * 60 * 60 * 1000;

const unanswered = createAccountStore('unanswered-writes', () => ({
  writes: [],
}));

function keyFor(request) {
  const writes = unanswered
    .getState()
    .writes.filter((write) => Date.now() - write.at < RETRY_WINDOW_MS);
  const earlier = writes.find((write) => write.request === request);
  if (earlier) return earlier.key;
  const key = newId();
  unanswered.setState({
    writes: [...writes, { request, key, at: Date.now() }],
  });
  return key;
}

function markAnswered(key) {
  unanswered.setState(({ writes }) => ({
    writes: writes.filter((write) => write.key !== key),
  }));
}

/** A POST that happens once, however often it is retried before its answer arrives. */
export async function postOnce(path, body) {
  const key = keyFor(JSON.stringify([path, body]));
  try {
    const answer = await api.post(path, body, {
      headers: { 'Idempotency-Key': key },
    });
    markAnswered(key);
    return answer;
  } catch (error) {
    if (!error.unanswered) markAnswered(key);
    throw error;
  }
}

/** A mutation that refreshes `invalidates` afterwards: a refusal often means that they are stale. */
export function useWrite({ invalidates = [], onSettled, ...options }) {
  return useMutation({
    ...options,
    onSettled(...outcome) {
      for (const queryKey of invalidates)
        queryClient.invalidateQueries({ queryKey });
      return onSettled?.(...outcome);
    },
  });
}
