import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders.module';
import { StoreScheduleModule } from '../schedule/schedule.module';
import { BlocksController } from './blocks.controller';
import { BlocksService } from './blocks.service';

@Module({
  imports: [OrdersModule, StoreScheduleModule],
  controllers: [BlocksController],
  providers: [BlocksService],
})
export class BlocksModule {}
