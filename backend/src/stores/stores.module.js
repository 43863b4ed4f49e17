import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module';
import { PlacesModule } from '../places/places.module';
import { PayoutsService } from './payouts.service';
import { StoreProfileService } from './store-profile.service';
import { StoresController } from './stores.controller';
import { StoresService } from './stores.service';

@Module({
  imports: [PlacesModule, PaymentsModule],
  controllers: [StoresController],
  providers: [StoresService, StoreProfileService, PayoutsService],
  exports: [StoresService, PayoutsService],
})
export class StoresModule {}
