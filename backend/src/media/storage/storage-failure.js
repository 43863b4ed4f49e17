import { Logger } from '@nestjs/common';
import { unavailable } from '../../rules/problem';

const logger = new Logger('Photos');

/** A full disk or an unreachable store: the operator gets the cause, the caller a 503. */
export function throwStorageFailure(error) {
  logger.error(error);
  throw unavailable(
    'storage_unavailable',
    'Photos are unavailable just now. Try again in a moment.',
  );
}
