import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { MediaModule } from '../media/media.module';
import { AccountDeletionService } from './account-deletion.service';
import { AccountController } from './account.controller';
import { CommunityModule } from './community/community.module';

@Module({
  imports: [AuthModule, MediaModule, CommunityModule],
  controllers: [AccountController],
  providers: [AccountDeletionService],
})
export class AccountModule {}
