import { LinkType, Role } from '../rules/enums';
import { gearSchemas } from './gear-schemas';
import {
  flag,
  id,
  instant,
  named,
  object,
  oneOf,
  orNull,
  text,
  whole,
} from './shapes';

const content = { senderId: id, 'text photoUrl': orNull(text) };
const review = { id, stars: whole, comment: text, createdAt: instant };

export const peopleSchemas = {
  User: object({
    id,
    'displayName city': text,
    photoUrl: orNull(text),
    home: orNull(gearSchemas.City),
    'pushEnabled onboarded': flag,
    storeId: orNull(id),
    createdAt: instant,
  }),
  Session: object({ token: text, isNew: flag, user: named('User') }),
  Conversation: object({
    'id chatChannelId customerId storeId': id,
    orderId: orNull(id),
    role: oneOf(Role),
    title: text,
    photoUrl: orNull(text),
    closed: flag,
    unreadCount: whole,
    lastMessageAt: orNull(instant),
    lastMessage: orNull(object(content)),
  }),
  Message: object({
    'id conversationId': id,
    seq: whole,
    clientId: text,
    ...content,
    createdAt: instant,
  }),
  Review: object({ ...review, 'orderId customerId storeId': id }),
  PublicReview: object({
    ...review,
    author: orNull(object({ displayName: text, photoUrl: orNull(text) })),
  }),
  Notification: object({
    id,
    'kind title body': text,
    link: orNull(object({ type: oneOf(LinkType), id })),
    readAt: orNull(instant),
    createdAt: instant,
  }),
};
