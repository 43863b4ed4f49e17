import { Bind, Controller, Dependencies } from '@nestjs/common';
import { htmlPage } from '../common/http/html-page';
import { PublicUrl } from '../common/http/public-url';
import { Access, Route } from '../common/http/route';
import { RequestId } from '../common/idempotency/request-id';
import { IdParam, UserId, ValidBody } from '../common/validation/params';
import { CreateStoreDto, UpdateStoreDto } from './dto/store.dto';
import { PayoutsService } from './payouts.service';
import { StoreProfileService } from './store-profile.service';
import { StoresService } from './stores.service';

@Controller()
@Dependencies(StoresService, StoreProfileService, PayoutsService)
export class StoresController {
  constructor(stores, profiles, payouts) {
    this.stores = stores;
    this.profiles = profiles;
    this.payouts = payouts;
  }

  @Route('POST /stores', Access.SESSION, 'Create your store as a draft', 201)
  @Bind(UserId(), ValidBody(CreateStoreDto), RequestId())
  create(userId, input, id) {
    return this.stores.create(userId, input, id);
  }

  @Route('GET /me/store', Access.SESSION, 'Your store, with its payout status')
  @Bind(UserId())
  own(userId) {
    return this.stores.own(userId);
  }

  @Route('GET /stores/:id', Access.PUBLIC, 'A store as the public sees it')
  @Bind(IdParam(), UserId())
  read(storeId, viewerId) {
    return this.profiles.read(storeId, viewerId);
  }

  @Route('PATCH /stores/:id', Access.OWNER, 'Edit, pause or reopen your store')
  @Bind(UserId(), IdParam(), ValidBody(UpdateStoreDto))
  update(userId, storeId, input) {
    return this.stores.update(userId, storeId, input);
  }

  @Route(
    'POST /stores/:id/payout-link',
    Access.OWNER,
    "The gateway's payout onboarding page",
  )
  @Bind(UserId(), IdParam(), PublicUrl())
  payoutLink(userId, storeId, publicUrl) {
    return this.payouts.link(userId, storeId, publicUrl);
  }

  @Route(
    'GET /stores/:id/payout-return',
    Access.PUBLIC,
    'Where the gateway sends a provider after onboarding',
  )
  @Bind(IdParam())
  async payoutReturn(storeId) {
    return htmlPage(await this.payouts.welcomeBack(storeId));
  }
}
