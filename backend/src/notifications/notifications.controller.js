import { Bind, Controller, Dependencies } from '@nestjs/common';
import { SessionId } from '../auth/session.guard';
import { Access, Route } from '../common/http/route';
import { PageQuery } from '../common/paging';
import { UserId, ValidBody, ValidQuery } from '../common/validation/params';
import { PushTokenDto } from './dto/push-token.dto';
import { NotificationsService } from './notifications.service';
import { PushTokensService } from './push-tokens.service';

@Controller()
@Dependencies(NotificationsService, PushTokensService)
export class NotificationsController {
  constructor(notifications, pushTokens) {
    this.notifications = notifications;
    this.pushTokens = pushTokens;
  }

  @Route(
    'GET /notifications',
    Access.SESSION,
    'Your notifications, newest first',
  )
  @Bind(UserId(), ValidQuery(PageQuery))
  list(userId, page) {
    return this.notifications.list(userId, page);
  }

  @Route('POST /notifications/read', Access.SESSION, 'Mark all as read', 204)
  @Bind(UserId())
  markAllRead(userId) {
    return this.notifications.markAllRead(userId);
  }

  @Route('PUT /me/push-token', Access.SESSION, 'Register this device', 204)
  @Bind(SessionId(), ValidBody(PushTokenDto))
  registerDevice(sessionId, device) {
    return this.pushTokens.register(sessionId, device);
  }
}
