import { Limits } from '../../rules/limits';

/** The body parser reads a body to its end before it refuses it. A stated length needs no reading. */
export function refuseLargeJson(request, _, next) {
  const isTooLarge =
    request.headers['content-length'] > Limits.bodyBytes && request.is('json');
  next(isTooLarge ? { type: 'entity.too.large' } : undefined);
}
