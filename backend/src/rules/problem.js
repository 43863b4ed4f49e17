/** A refusal that the caller can act on. It is sent as RFC 9457 problem JSON. */
export class Problem extends Error {
  constructor(status, code, detail, extra = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extra = extra;
  }
}

/** `errors` maps each bad field to the sentence shown under it. */
export const invalid = (errors, code = 'invalid_input', extra = {}) =>
  new Problem(400, code, Object.values(errors).join(' '), { errors, ...extra });

export const unauthorised = (
  detail = 'Sign in to continue.',
  code = 'unauthorised',
) => new Problem(401, code, detail);

export const forbidden = (detail, code = 'forbidden') =>
  new Problem(403, code, detail);

export const notFound = (thing) =>
  new Problem(404, 'not_found', `This ${thing} does not exist.`);

export const conflict = (code, detail, extra) =>
  new Problem(409, code, detail, extra);

export const unavailable = (code, detail) => new Problem(503, code, detail);

export const tooMany = (retryAfterSeconds) =>
  new Problem(
    429,
    'too_many_requests',
    `That was a lot at once. Try again in ${retryAfterSeconds} seconds.`,
    { retryAfterSeconds },
  );
