import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PaymentsModule } from '../payments/payments.module';
import { CheckoutController } from './checkout/checkout.controller';
import { CheckoutService } from './checkout/checkout.service';
import { OrderListsService } from './lists/order-lists.service';
import { OrderActionsController } from './order-actions.controller';
import { OrderEditor } from './order-editor';
import { OrderListeners } from './order-listeners';
import { OrderUpkeep } from './order-upkeep';
import { OrdersController } from './orders.controller';
import { OrdersService } from './orders.service';
import { SettlementService } from './settlement.service';
import { OrderWriter } from './storage/order-writer';
import { OrderReader } from './views/order-reader';

@Module({
  imports: [MediaModule, NotificationsModule, PaymentsModule],
  controllers: [CheckoutController, OrdersController, OrderActionsController],
  providers: [
    CheckoutService,
    OrderEditor,
    OrderListeners,
    OrderListsService,
    OrderReader,
    OrdersService,
    OrderUpkeep,
    OrderWriter,
    SettlementService,
  ],
  exports: [CheckoutService, OrderListeners, OrdersService, OrderUpkeep],
})
export class OrdersModule {}
