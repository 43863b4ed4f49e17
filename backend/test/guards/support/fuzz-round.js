import { TestServer } from '../../support/test-server';
import { loadApi } from './api';
import { auditDatabase } from './audit';
import { Dice } from './dice';
import { Fuzzer } from './fuzzer';

const REQUESTS_A_WORLD = 500;

/** Fuzzes a new server and database, then looks through what was stored. */
export async function fuzzRound(seed, requests) {
  const server = await new TestServer().start();
  try {
    const api = await loadApi(server);
    const dice = new Dice(seed);
    const tally = { faults: [], statuses: {}, succeeded: new Set() };
    let fuzzer;
    for (let sent = 0; sent < requests; sent += 1) {
      if (sent % REQUESTS_A_WORLD === 0) {
        fuzzer = new Fuzzer(server, api, dice, tally);
        await fuzzer.setUp();
      }
      await fuzzer.sendOne();
    }
    const names = api.operations.map(({ name }) => name);
    return {
      faults: [...tally.faults, ...(await auditDatabase(server, api))],
      statuses: tally.statuses,
      operations: names.length,
      neverSucceeded: names.filter((name) => !tally.succeeded.has(name)),
    };
  } finally {
    await server.stop();
  }
}
