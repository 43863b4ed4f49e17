import { fuzzRound } from './support/fuzz-round';

// `npm run test:fuzz` is the long run.
test('random requests cause no 500, get the documented answers and store nothing invalid', async () => {
  const { faults, operations, neverSucceeded } = await fuzzRound(
    'short run',
    1000,
  );
  expect(faults).toEqual([]);
  // Requests that all fail validation would prove little.
  expect(neverSucceeded.length).toBeLessThan(operations / 3);
}, 300_000);
