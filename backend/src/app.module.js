import { Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AdminModule } from './admin/admin.module';
import { AuthModule } from './auth/auth.module';
import { AvailabilityModule } from './availability/availability.module';
import { ChatModule } from './chat/chat.module';
import { CommonModule } from './common/common.module';
import { ItemsModule } from './items/items.module';
import { MediaModule } from './media/media.module';
import { NotificationsModule } from './notifications/notifications.module';
import { BlocksModule } from './orders/blocks/blocks.module';
import { OrderCalendarModule } from './orders/order-calendar/order-calendar.module';
import { OrdersModule } from './orders/orders.module';
import { StoreScheduleModule } from './orders/schedule/schedule.module';
import { LiveGatewayModule } from './payments/live-gateway.module';
import { PaymentsModule } from './payments/payments.module';
import { PlacesModule } from './places/places.module';
import { ReviewsModule } from './reviews/reviews.module';
import { SearchModule } from './search/search.module';
import { StoresModule } from './stores/stores.module';
import { TrialsModule } from './trials/trials.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    PlacesModule,
    AuthModule,
    MediaModule,
    UsersModule,
    NotificationsModule,
    PaymentsModule,
    StoresModule,
    ItemsModule,
    AvailabilityModule,
    SearchModule,
    OrdersModule,
    OrderCalendarModule,
    StoreScheduleModule,
    BlocksModule,
    TrialsModule,
    ReviewsModule,
    ChatModule,
    AccountModule,
    AdminModule,
  ],
})
export class AppModule {
  static async forRoot(settings, database) {
    // Live mode never loads the sandbox's code.
    const modeModule = settings.sandbox
      ? (await import('./sandbox/sandbox.module')).SandboxModule
      : LiveGatewayModule;
    return {
      module: AppModule,
      imports: [CommonModule.forRoot(settings, database), modeModule],
    };
  }
}
