import { Module } from '@nestjs/common';
import { OrdersModule } from '../../orders/orders.module';
import { CommunityController } from './community.controller';
import { CommunityService } from './community.service';

@Module({
  imports: [OrdersModule],
  controllers: [CommunityController],
  providers: [CommunityService],
})
export class CommunityModule {}
