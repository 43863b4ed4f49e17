import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { RequestId } from '../common/idempotency/request-id';
import { IdParam, UserId, ValidBody } from '../common/validation/params';
import { BOTH_SIDES } from '../rules/orders/states';
import { TRANSITIONS } from '../rules/orders/transitions';
import { ACTION_ROUTES } from './action-routes';
import { OrdersService } from './orders.service';

/** Its handlers differ only in their row of ACTION_ROUTES, so they are made from it. */
@Controller()
@Dependencies(OrdersService)
export class OrderActionsController {
  constructor(orders) {
    this.orders = orders;
  }
}

function accessTo(action) {
  const sides = TRANSITIONS[action].by.filter((actor) =>
    BOTH_SIDES.includes(actor),
  );
  return sides.length === 1 ? sides[0] : Access.PARTY;
}

for (const [action, path, summary, Body] of ACTION_ROUTES) {
  const { prototype } = OrderActionsController;
  Object.assign(prototype, {
    [action](userId, orderId, requestId, input) {
      return this.orders.perform({ orderId, userId, action, input, requestId });
    },
  });
  Reflect.decorate(
    [
      Route(`POST /orders/:id/${path}`, accessTo(action), summary),
      Bind(
        UserId(),
        IdParam(),
        RequestId(),
        ...(Body ? [ValidBody(Body)] : []),
      ),
    ],
    prototype,
    action,
    Object.getOwnPropertyDescriptor(prototype, action),
  );
}
