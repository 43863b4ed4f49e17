import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module';
import { PaymentsModule } from '../payments/payments.module';
import { AdminDoor } from './admin-door';
import { AdminService } from './admin.service';
import { ReconciliationService } from './reconciliation.service';

@Module({
  imports: [OrdersModule, PaymentsModule],
  providers: [AdminDoor, AdminService, ReconciliationService],
})
export class AdminModule {}
