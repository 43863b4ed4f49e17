import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { PageQuery } from '../common/paging';
import {
  IdParam,
  UserId,
  ValidBody,
  ValidQuery,
} from '../common/validation/params';
import { ConversationsService } from './conversations.service';
import { MarkReadDto, OpenConversationDto } from './dto/chat.dto';
import { MessagesService } from './messages.service';

@Controller()
@Dependencies(ConversationsService, MessagesService)
export class ChatController {
  constructor(conversations, messages) {
    this.conversations = conversations;
    this.messages = messages;
  }

  @Route(
    'POST /conversations',
    Access.PARTY,
    'Find or start the conversation with a store, or about an order',
  )
  @Bind(UserId(), ValidBody(OpenConversationDto))
  open(userId, input) {
    return this.conversations.open(userId, input);
  }

  @Route(
    'GET /conversations',
    Access.SESSION,
    'Your conversations, by last message',
  )
  @Bind(UserId(), ValidQuery(PageQuery))
  list(userId, page) {
    return this.conversations.list(userId, page);
  }

  @Route('GET /conversations/:id', Access.PARTY, 'A conversation')
  @Bind(UserId(), IdParam())
  find(userId, id) {
    return this.conversations.find(userId, id);
  }

  @Route(
    'GET /conversations/:id/messages',
    Access.PARTY,
    'Its messages, newest first',
  )
  @Bind(UserId(), IdParam(), ValidQuery(PageQuery))
  history(userId, id, page) {
    return this.messages.history(userId, id, page);
  }

  @Route(
    'POST /conversations/:id/read',
    Access.PARTY,
    'Mark messages as read',
    204,
  )
  @Bind(UserId(), IdParam(), ValidBody(MarkReadDto))
  markRead(userId, id, { seq }) {
    return this.conversations.markRead(userId, id, seq);
  }
}
