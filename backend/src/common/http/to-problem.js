import { STATUS_CODES } from 'node:http';
import { HttpException, Logger } from '@nestjs/common';
import { Limits } from '../../rules/limits';
import { Problem, unavailable } from '../../rules/problem';
import { isOutage } from '../database/outage';

const logger = new Logger('Requests');

const codeFor = (status) =>
  STATUS_CODES[status].toLowerCase().replaceAll(' ', '_');

function classify(error) {
  if (error instanceof Problem) return error;
  if (error.type === 'entity.too.large') {
    const detail = `A request body may have ${Limits.bodyBytes} bytes at most.`;
    return new Problem(413, codeFor(413), detail);
  }
  const status =
    error instanceof HttpException ? error.getStatus() : error.statusCode;
  if (status >= 400 && status < 500) {
    return new Problem(status, codeFor(status), error.message);
  }
  logger.error(error);
  return isOutage(error)
    ? unavailable(
        'database_unavailable',
        'We cannot reach our records just now. Try again in a moment.',
      )
    : new Problem(500, 'internal_error', 'Something went wrong on our side.');
}

/** The RFC 9457 body for any error. Unexpected ones are logged and reveal nothing. */
export function toProblem(error) {
  const { status, code, message, extra } = classify(error);
  return {
    type: 'about:blank',
    title: STATUS_CODES[status],
    status,
    code,
    detail: message,
    ...extra,
  };
}
