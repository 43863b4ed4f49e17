import { Dependencies, Injectable } from '@nestjs/common';
import { catchError } from 'rxjs';
import { id } from '../../common/validation/fields';
import { PaymentIntentsService } from '../../payments/payment-intents.service';
import { Problem } from '../../rules/problem';

/** A refused order leaves no money held, even when it is refused for a malformed field. */
@Injectable()
@Dependencies(PaymentIntentsService)
export class ReleaseOnRefusal {
  constructor(intents) {
    this.intents = intents;
  }

  intercept(context, next) {
    const { body, userId } = context.getArgByIndex(0);
    return next.handle().pipe(
      catchError(async (error) => {
        const intentId = body?.paymentIntentId;
        if (
          error instanceof Problem &&
          error.status < 500 &&
          !id.fault(intentId)
        ) {
          // The refusal matters more than a gateway fault: the intent's deadline retries.
          await Promise.allSettled([this.intents.abandon(intentId, userId)]);
        }
        throw error;
      }),
    );
  }
}
