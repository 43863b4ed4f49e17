import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders.module';
import { OrderCalendarController } from './order-calendar.controller';
import { OrderCalendarService } from './order-calendar.service';

@Module({
  imports: [OrdersModule],
  controllers: [OrderCalendarController],
  providers: [OrderCalendarService],
})
export class OrderCalendarModule {}
