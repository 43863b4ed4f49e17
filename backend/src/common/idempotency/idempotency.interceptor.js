import { hash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { from, lastValueFrom } from 'rxjs';
import { invalid } from '../../rules/problem';
import { assertPlain } from '../validation/parse-input';
import { IdempotencyService } from './idempotency.service';
import { idempotencyKeyOf } from './request-id';

export const MAX_KEY_LENGTH = 200;

@Injectable()
@Dependencies(IdempotencyService)
export class IdempotencyInterceptor {
  constructor(idempotency) {
    this.idempotency = idempotency;
  }

  intercept(context, next) {
    const request = context.getArgByIndex(0);
    const key = request.userId && idempotencyKeyOf(request);
    if (!key) return next.handle();
    if (key.length > MAX_KEY_LENGTH) {
      throw invalid({
        'Idempotency-Key': `Use at most ${MAX_KEY_LENGTH} characters.`,
      });
    }

    assertPlain(request.body);
    const fingerprint = hash(
      'sha256',
      `${request.originalUrl} ${JSON.stringify(request.body ?? {})}`,
    );
    return from(
      this.idempotency.once({ userId: request.userId, key, fingerprint }, () =>
        lastValueFrom(next.handle()),
      ),
    );
  }
}
