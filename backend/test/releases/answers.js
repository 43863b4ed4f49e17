import { hash } from 'node:crypto';
import { ok } from '../support/caller';

/** What each person reads at each path, as `{name: {path: answer}}`. A photo is its hash. */
export async function readAnswers(market, pathsByName) {
  const answers = {};
  for (const [name, paths] of Object.entries(pathsByName)) {
    const caller = await market.signIn(name);
    answers[name] = {};
    for (const path of paths) {
      const body = await ok(caller.get(path));
      answers[name][path] = Buffer.isBuffer(body) ? hash('sha256', body) : body;
    }
  }
  return answers;
}

export const pathsOf = (answers) =>
  Object.fromEntries(
    Object.entries(answers).map(([name, byPath]) => [
      name,
      Object.keys(byPath),
    ]),
  );
