import { Module } from '@nestjs/common';
import { GatewayClient } from './gateway-client';
import { PaymentIntentsService } from './payment-intents.service';
import { PaymentsController } from './payments.controller';

@Module({
  controllers: [PaymentsController],
  providers: [GatewayClient, PaymentIntentsService],
  exports: [GatewayClient, PaymentIntentsService],
})
export class PaymentsModule {}
