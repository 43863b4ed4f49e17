import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import { Limits } from '../../rules/limits';
import { invalid } from '../../rules/problem';

/**
 * class-transformer recurses, takes quadratic time over an object's keys, and
 * trusts a `constructor` key wherever it finds one.
 */
export function assertPlain(body) {
  let values = 0;
  (function visit(value, depth) {
    if (value === null || typeof value !== 'object') return;
    if (depth >= Limits.bodyDepth) {
      throw invalid({ body: `Nest at most ${Limits.bodyDepth} levels deep.` });
    }
    if (Object.hasOwn(value, 'constructor')) {
      throw invalid({ body: 'No field may be named "constructor".' });
    }
    const children = Object.values(value);
    values += children.length;
    if (values > Limits.bodyValues) {
      throw invalid({ body: `Send at most ${Limits.bodyValues} values.` });
    }
    for (const child of children) visit(child, depth + 1);
  })(body, 0);
}

function* messages(errors, prefix = '') {
  for (const { property, constraints, children } of errors) {
    if (constraints?.field) yield [prefix + property, constraints.field];
    else yield* messages(children, `${prefix}${property}.`);
  }
}

/** A cleaned instance of `Dto` without unknown or absent fields, or a 400. */
export function parseInput(Dto, input = {}) {
  if (input === null || typeof input !== 'object' || Array.isArray(input)) {
    throw invalid({ body: 'Send a JSON object.' });
  }
  assertPlain(input);

  const parsed = plainToInstance(Dto, input, {
    excludeExtraneousValues: true,
    exposeDefaultValues: true,
  });
  const errors = validateSync(parsed, { stopAtFirstError: true });
  if (errors.length > 0) throw invalid(Object.fromEntries(messages(errors)));

  for (const name of Object.keys(parsed)) {
    if (parsed[name] === undefined) delete parsed[name];
  }
  return parsed;
}
