import {
  Choice,
  Day,
  Flag,
  Id,
  id,
  Latitude,
  List,
  Longitude,
  Nested,
  Text,
} from '../../common/validation/fields';
import { PickupWindow } from '../../rules/enums';
import { Limits } from '../../rules/limits';
import { CardToken } from './card-token';

export class PinDto {
  @Latitude()
  lat;

  @Longitude()
  lng;
}

export class DeliveryDto extends PinDto {
  @Text({ max: Limits.addressLength })
  address;
}

export class DatesDto {
  @Day()
  start;

  @Day()
  end;
}

class RentalDto extends DatesDto {
  @List(id, { min: 1, max: Limits.orderItems })
  itemIds;

  @Flag({
    optional: true,
    description: 'The family is deciding whether to buy.',
  })
  trial;
}

/** A delivery is priced by its pin, before the address has been typed. */
export class QuoteDto extends RentalDto {
  @Nested(PinDto, { optional: true, description: 'Leave out for pickup.' })
  delivery;
}

export class BasketDto extends RentalDto {
  @Nested(DeliveryDto, { optional: true, description: 'Leave out for pickup.' })
  delivery;
}

export class PaymentIntentDto extends BasketDto {
  @CardToken()
  card;

  @Text({
    max: 64,
    optional: true,
    description: 'The quote that the family saw.',
  })
  quoteId;
}

export class CreateOrderDto extends BasketDto {
  @Id()
  paymentIntentId;

  @Text({
    max: Limits.noteLength,
    optional: true,
    blank: true,
    multiline: true,
  })
  note;

  @Choice(PickupWindow, { optional: true })
  pickupWindow;

  @Id({ optional: true, description: 'An open trial to join.' })
  trialId;
}
