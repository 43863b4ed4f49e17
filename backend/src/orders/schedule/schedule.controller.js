import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../../common/http/route';
import { IdParam, UserId, ValidQuery } from '../../common/validation/params';
import { ScheduleQuery } from './dto/schedule.query';
import { ScheduleService } from './schedule.service';

@Controller()
@Dependencies(ScheduleService)
export class ScheduleController {
  constructor(schedule) {
    this.schedule = schedule;
  }

  @Route(
    'GET /schedule',
    Access.SESSION,
    "Four weeks of one's own store, and what is due today",
  )
  @Bind(UserId(), ValidQuery(ScheduleQuery))
  ofStore(userId, query) {
    return this.schedule.ofStore(userId, query);
  }

  @Route(
    'GET /items/:id/schedule',
    Access.OWNER,
    'The bookings, requests and blocks of an item',
  )
  @Bind(IdParam(), UserId())
  ofItem(itemId, userId) {
    return this.schedule.ofItem(itemId, userId);
  }
}
