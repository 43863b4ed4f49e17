import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { wholeList } from '../common/paging';
import { UserId } from '../common/validation/params';
import { GatewayClient } from './gateway-client';

@Controller()
@Dependencies(GatewayClient)
export class PaymentsController {
  constructor(gateway) {
    this.gateway = gateway;
  }

  @Route(
    'GET /payments/cards',
    Access.SESSION,
    'The cards that the gateway offers',
  )
  @Bind(UserId())
  async cards(customerId) {
    return wholeList(await this.gateway.call('cards', { customerId }));
  }
}
