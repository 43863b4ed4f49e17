import { v5 as nameBasedUuid, v7 as timeBasedUuid } from 'uuid';
import { fromRequest } from '../validation/params';

export const idempotencyKeyOf = (request) => request.headers['idempotency-key'];

/**
 * A fresh id that stays the same when a request is repeated with its
 * Idempotency-Key. A route that stores it with its write can recognise a
 * repeat even if the server died before it could remember its answer.
 */
export const RequestId = () =>
  fromRequest((request) => {
    const key = idempotencyKeyOf(request);
    return key && request.userId
      ? nameBasedUuid(
          `${key} ${request.originalUrl} ${JSON.stringify(request.body)}`,
          request.userId,
        )
      : timeBasedUuid();
  });
