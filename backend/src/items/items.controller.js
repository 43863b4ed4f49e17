import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { RequestId } from '../common/idempotency/request-id';
import { wholeList } from '../common/paging';
import {
  IdParam,
  UserId,
  ValidBody,
  ValidQuery,
} from '../common/validation/params';
import { Limits } from '../rules/limits';
import { trialOffer } from '../rules/listing';
import { BrandsService } from './brands.service';
import {
  BrandsQuery,
  CreateItemDto,
  SalePreviewQuery,
  UpdateItemDto,
} from './dto/item.dto';
import { OwnItemsQuery } from './dto/own-items.query';
import { ItemReaderService } from './item-reader.service';
import { ItemsService } from './items.service';

@Controller()
@Dependencies(ItemsService, ItemReaderService, BrandsService)
export class ItemsController {
  constructor(items, reader, brands) {
    this.items = items;
    this.reader = reader;
    this.brands = brands;
  }

  @Route('POST /items', Access.SESSION, 'List an item in your store', 201)
  @Bind(UserId(), ValidBody(CreateItemDto), RequestId())
  create(userId, input, id) {
    return this.items.create(userId, input, id);
  }

  @Route('GET /me/items', Access.SESSION, 'Your listings, newest first')
  @Bind(UserId(), ValidQuery(OwnItemsQuery))
  own(userId, query) {
    return this.reader.own(userId, query);
  }

  @Route(
    'GET /items/sale-preview',
    Access.SESSION,
    'What a trial that ends in a sale would bring',
  )
  @Bind(ValidQuery(SalePreviewQuery))
  salePreview(terms) {
    const offer = trialOffer({
      minDays: 1,
      creditDays: Limits.defaultCreditDays,
      ...terms,
    });
    return { ...offer, earningsCents: offer.rentCents + offer.keepCents };
  }

  @Route('GET /items/:id', Access.PUBLIC, 'An item and its store')
  @Bind(IdParam(), UserId())
  read(itemId, viewerId) {
    return this.reader.read(itemId, viewerId);
  }

  @Route('PATCH /items/:id', Access.OWNER, 'Edit, pause or resume a listing')
  @Bind(UserId(), IdParam(), ValidBody(UpdateItemDto))
  update(userId, itemId, input) {
    return this.items.update(userId, itemId, input);
  }

  @Route('DELETE /items/:id', Access.OWNER, 'Delete a listing', 204)
  @Bind(UserId(), IdParam())
  remove(userId, itemId) {
    return this.items.remove(userId, itemId);
  }

  @Route('GET /brands', Access.SESSION, 'Suggest brands, or the models of one')
  @Bind(ValidQuery(BrandsQuery))
  async suggest(query) {
    return wholeList(await this.brands.suggest(query));
  }
}
