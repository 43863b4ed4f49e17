import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ChatController } from './chat.controller';
import { ConversationsService } from './conversations.service';
import { MessagesService } from './messages.service';

@Module({
  imports: [MediaModule, NotificationsModule],
  controllers: [ChatController],
  providers: [ConversationsService, MessagesService],
})
export class ChatModule {}
