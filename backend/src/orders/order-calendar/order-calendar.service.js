import { Dependencies, Injectable } from '@nestjs/common';
import { loadGear } from '../../availability/load-gear';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { OrderStatus } from '../../rules/enums';
import { changeCalendar } from '../../rules/orders/change-calendar';
import { roleIn } from '../../rules/orders/states';
import { conflict, notFound } from '../../rules/problem';
import { OrdersService } from '../orders.service';
import { readOrder } from '../storage/read-orders';
import { calendarFileOf } from './calendar-file';

const BOOKED = [OrderStatus.ACCEPTED, OrderStatus.ACTIVE];

@Injectable()
@Dependencies(Database, Clock, OrdersService)
export class OrderCalendarService {
  constructor(db, clock, orders) {
    this.db = db;
    this.clock = clock;
    this.orders = orders;
  }

  async availability(orderId, userId) {
    const order = await readOrder(this.db, orderId);
    const role = order && roleIn(order, userId);
    if (!role) throw notFound('order');
    if (![OrderStatus.REQUESTED, ...BOOKED].includes(order.status)) {
      throw conflict(
        'wrong_state',
        'The dates of this order can no longer change.',
      );
    }
    const now = this.clock.now().toISOString();
    return changeCalendar(
      order,
      await loadGear(this.db, order.itemIds, now),
      role,
      now,
    );
  }

  /** Built from the order as this side sees it, so it never holds more than that. */
  async file(orderId, userId) {
    const order = await this.orders.detail(orderId, userId);
    if (!BOOKED.includes(order.status)) {
      throw conflict(
        'wrong_state',
        'Only an accepted or running rental can be added to a calendar.',
      );
    }
    return {
      name: `rental-${order.start}.ics`,
      text: calendarFileOf(order, this.clock.now()),
    };
  }
}
