import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrdersModule } from '../orders/orders.module';
import { AdviceService } from './advice.service';
import { CandidatesController } from './candidates.controller';
import { DecisionReminderService } from './decision-reminder.service';
import { DecisionsService } from './decisions.service';
import { ItemTrialsController } from './item-trials.controller';
import { JournalService } from './journal.service';
import { OffersService } from './offers.service';
import { OrderFollower } from './order-follower';
import { TrialDetails } from './trial-details.service';
import { TrialReader } from './trial-reader.service';
import { TrialsController } from './trials.controller';
import { TrialsService } from './trials.service';
import { VerdictsService } from './verdicts.service';

@Module({
  imports: [MediaModule, NotificationsModule, OrdersModule],
  controllers: [TrialsController, CandidatesController, ItemTrialsController],
  providers: [
    AdviceService,
    DecisionReminderService,
    DecisionsService,
    JournalService,
    OffersService,
    OrderFollower,
    TrialDetails,
    TrialReader,
    TrialsService,
    VerdictsService,
  ],
})
export class TrialsModule {}
