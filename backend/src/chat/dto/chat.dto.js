import { Id, Text, Whole, whole } from '../../common/validation/fields';
import { Limits } from '../../rules/limits';

const MESSAGE_NUMBERS = { min: 0, max: 2 ** 31 - 1 };

export const messageNumber = whole(MESSAGE_NUMBERS);

export class OpenConversationDto {
  @Id({ optional: true, description: 'The store to write to.' })
  storeId;

  @Id({ optional: true, description: 'An order of yours, from either side.' })
  orderId;
}

export class MarkReadDto {
  @Whole({
    ...MESSAGE_NUMBERS,
    description: 'The newest message that you have seen.',
  })
  seq;
}

export class MessageFrame {
  @Id()
  conversationId;

  @Text({ max: 64 })
  clientId;

  @Text({ max: Limits.messageLength, optional: true, multiline: true })
  text;

  @Text({ max: 300, optional: true })
  photoUrl;
}
