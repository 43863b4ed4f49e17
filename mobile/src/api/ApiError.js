const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Every failed call, whether the server refused it or never answered. */
export class ApiError extends Error {
  constructor(message, { status = null, problem = {} }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = problem.code;
    this.errors = problem.errors ?? {};
    this.problem = problem;
    // The outcome is unknown: the write may or may not have happened.
    this.unanswered = status === null || status >= 500;
  }
}

export function toApiError({ response, code }) {
  if (response) {
    const problem = response.data?.code ? response.data : {};
    const message =
      problem.detail ??
      problem.title ??
      'The server had a problem. Try again in a moment.';
    return new ApiError(message, { status: response.status, problem });
  }
  return TIMEOUT_CODES.includes(code)
    ? new ApiError('The server took too long to answer.', {
        problem: { code: 'timeout' },
      })
    : new ApiError('The server cannot be reached. Check your connection.', {
        problem: { code: 'unreachable' },
      });
}
