import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { IdParam, UserId, ValidQuery } from '../common/validation/params';
import { AvailabilityService } from './availability.service';
import { CalendarQuery } from './dto/calendar.query';

@Controller()
@Dependencies(AvailabilityService)
export class AvailabilityController {
  constructor(availability) {
    this.availability = availability;
  }

  @Route(
    'GET /items/:id/availability',
    Access.PUBLIC,
    'The calendar of an item',
  )
  @Bind(IdParam(), UserId())
  ofItem(itemId, userId) {
    return this.availability.calendar([itemId], userId);
  }

  @Route(
    'GET /availability',
    Access.PUBLIC,
    'The combined calendar of a basket',
  )
  @Bind(ValidQuery(CalendarQuery), UserId())
  ofBasket({ itemIds }, userId) {
    return this.availability.calendar(itemIds, userId);
  }
}
