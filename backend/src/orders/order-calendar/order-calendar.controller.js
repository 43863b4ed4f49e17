import { Bind, Controller, Dependencies, StreamableFile } from '@nestjs/common';
import { Access, Route } from '../../common/http/route';
import { IdParam, UserId } from '../../common/validation/params';
import { OrderCalendarService } from './order-calendar.service';

@Controller()
@Dependencies(OrderCalendarService)
export class OrderCalendarController {
  constructor(calendars) {
    this.calendars = calendars;
  }

  @Route(
    'GET /orders/:id/availability',
    Access.PARTY,
    'The days to which an order could be changed',
  )
  @Bind(IdParam(), UserId())
  availability(orderId, userId) {
    return this.calendars.availability(orderId, userId);
  }

  @Route(
    'GET /orders/:id/calendar.ics',
    Access.PARTY,
    'The handover and the return as an iCalendar file',
  )
  @Bind(IdParam(), UserId())
  async download(orderId, userId) {
    const { name, text } = await this.calendars.file(orderId, userId);
    return new StreamableFile(Buffer.from(text), {
      type: 'text/calendar; charset=utf-8',
      disposition: `attachment; filename="${name}"`,
    });
  }
}
