import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { MediaModule } from '../media/media.module';
import { GoogleSignInController } from './google-sign-in.controller';
import { SignInService } from './sign-in.service';
import { UsersController } from './users.controller';
import { UsersService } from './users.service';

@Module({
  imports: [AuthModule, MediaModule],
  controllers: [GoogleSignInController, UsersController],
  providers: [SignInService, UsersService],
  exports: [SignInService, UsersService],
})
export class UsersModule {}
