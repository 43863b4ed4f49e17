import {
  Bind,
  Controller,
  Dependencies,
  UseInterceptors,
} from '@nestjs/common';
import { Access, Route } from '../../common/http/route';
import { RequestId } from '../../common/idempotency/request-id';
import { UserId, ValidBody } from '../../common/validation/params';
import {
  QuoteDto,
  CreateOrderDto,
  PaymentIntentDto,
} from '../dto/checkout.dto';
import { CheckoutService } from './checkout.service';
import { ReleaseOnRefusal } from './release-on-refusal.interceptor';

@Controller()
@Dependencies(CheckoutService)
export class CheckoutController {
  constructor(checkout) {
    this.checkout = checkout;
  }

  @Route('POST /orders/quote', Access.SESSION, 'Price a basket')
  @Bind(UserId(), ValidBody(QuoteDto))
  quote(userId, basket) {
    return this.checkout.quote(userId, basket);
  }

  @Route(
    'POST /payments/intent',
    Access.SESSION,
    "Authorise a basket's total on a card",
    201,
  )
  @Bind(UserId(), RequestId(), ValidBody(PaymentIntentDto))
  authorise(userId, requestId, input) {
    return this.checkout.authorise(userId, requestId, input);
  }

  // Above the route, so that a repeat which gets its first answer never reaches it.
  @UseInterceptors(ReleaseOnRefusal)
  @Route(
    'POST /orders',
    Access.OWNER,
    'Request a basket with its authorised payment',
    201,
  )
  @Bind(UserId(), ValidBody(CreateOrderDto))
  place(userId, input) {
    return this.checkout.place(userId, input);
  }
}
