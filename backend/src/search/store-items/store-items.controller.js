import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../../common/http/route';
import { IdParam, UserId, ValidQuery } from '../../common/validation/params';
import { StoreItemsQuery } from './store-items.query';
import { StoreItemsService } from './store-items.service';

@Controller()
@Dependencies(StoreItemsService)
export class StoreItemsController {
  constructor(storeItems) {
    this.storeItems = storeItems;
  }

  @Route(
    'GET /stores/:id/items',
    Access.PUBLIC,
    "A store's gear, and with dates whether it is free and what it costs",
  )
  @Bind(IdParam(), UserId(), ValidQuery(StoreItemsQuery))
  list(storeId, viewerId, query) {
    return this.storeItems.list(storeId, viewerId, query);
  }
}
