import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';
import { PushTokensService } from './push-tokens.service';
import { SocketHub } from './socket-hub';
import { FrameRouter } from './socket/frame-router';
import { SocketGateway } from './socket/socket.gateway';

@Module({
  imports: [AuthModule],
  controllers: [NotificationsController],
  providers: [
    FrameRouter,
    NotificationsService,
    PushTokensService,
    SocketGateway,
    SocketHub,
  ],
  exports: [NotificationsService, SocketHub],
})
export class NotificationsModule {}
