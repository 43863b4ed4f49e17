import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { IdParam } from '../common/validation/params';
import { OffersService } from './offers.service';
import { VerdictsService } from './verdicts.service';

@Controller()
@Dependencies(OffersService, VerdictsService)
export class ItemTrialsController {
  constructor(offers, verdicts) {
    this.offers = offers;
    this.verdicts = verdicts;
  }

  @Route(
    'GET /items/:id/trial-offer',
    Access.PUBLIC,
    'A trial on the first free days, and the price to keep',
  )
  @Bind(IdParam())
  offer(id) {
    return this.offers.offer(id);
  }

  @Route(
    'GET /items/:id/verdicts',
    Access.PUBLIC,
    'What families made of this brand and model',
  )
  @Bind(IdParam())
  summary(id) {
    return this.verdicts.summary(id);
  }
}
