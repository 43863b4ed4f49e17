import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { PageQuery } from '../common/paging';
import {
  IdParam,
  UserId,
  ValidBody,
  ValidQuery,
} from '../common/validation/params';
import { DatesDto } from './dto/checkout.dto';
import { OrderListQuery } from './dto/list.dto';
import { OrderListsService } from './lists/order-lists.service';
import { OrderReader } from './views/order-reader';

@Controller()
@Dependencies(OrderListsService, OrderReader)
export class OrdersController {
  constructor(lists, reader) {
    this.lists = lists;
    this.reader = reader;
  }

  @Route('GET /orders', Access.SESSION, 'Your orders, newest first')
  @Bind(UserId(), ValidQuery(OrderListQuery))
  list(userId, query) {
    return this.lists.list(userId, query);
  }

  @Route(
    'GET /orders/requests',
    Access.SESSION,
    "Your store's requests, most urgent first",
  )
  @Bind(UserId(), ValidQuery(PageQuery))
  inbox(userId, page) {
    return this.lists.inbox(userId, page);
  }

  @Route(
    'GET /orders/counts',
    Access.SESSION,
    'How many orders wait for your answer',
  )
  @Bind(UserId())
  counts(userId) {
    return this.lists.counts(userId);
  }

  @Route(
    'GET /orders/earnings',
    Access.SESSION,
    "Your store's earnings, by order",
  )
  @Bind(UserId(), ValidQuery(PageQuery))
  earnings(userId, page) {
    return this.lists.earnings(userId, page);
  }

  @Route(
    'GET /orders/:id',
    Access.PARTY,
    'An order, with what you may do to it now',
  )
  @Bind(UserId(), IdParam())
  detail(userId, orderId) {
    return this.reader.detail(orderId, userId);
  }

  @Route(
    'POST /orders/:id/changes/quote',
    Access.PARTY,
    'The price difference of other dates',
  )
  @Bind(UserId(), IdParam(), ValidBody(DatesDto))
  quoteChange(userId, orderId, range) {
    return this.reader.quoteChange(orderId, userId, range);
  }
}
