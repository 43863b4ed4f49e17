import { v7 as newId } from 'uuid';
import { ConversationsService } from '../../../chat/conversations.service';
import { MessagesService } from '../../../chat/messages.service';
import { ReviewsService } from '../../../reviews/reviews.service';

const REVIEWS = [
  [5, 'Spotless, and the pickup took two minutes.'],
  [5, 'It saved us dragging our own across the country.'],
  [4, 'Did the job well. It took us a moment to work out the folding.'],
  [5, 'Quick answers and a kind demonstration at the door.'],
  [5, ''],
  [4, 'Just as in the photos, with a few small scuffs.'],
  [3, 'Good gear, but we had to wait at the pickup.'],
];

/** Each family rates its completed order. `offset` varies who says what. */
export async function rateAll(demo, rentals, offset) {
  for (const [index, { family, order }] of rentals.entries()) {
    const [stars, words] = REVIEWS[(index * 3 + offset) % REVIEWS.length];
    await demo.service(ReviewsService).create(demo.userId(family), newId(), {
      orderId: order.id,
      stars,
      comment: words && `Demo review: ${words}`,
    });
  }
}

const CHATS = [
  [
    'Maya',
    'Jonas',
    [
      'Hello! Does the travel cot come with a sheet?',
      'It does, freshly washed. I can show you how it folds, too.',
    ],
  ],
  ['Emil', 'Jonas', ['Hi, would a pickup after 18:00 work for you?']],
];

/** The family and the provider take turns. */
export async function chats(demo) {
  for (const [family, owner, lines] of CHATS) {
    const { id: conversationId } = await demo
      .service(ConversationsService)
      .open(demo.userId(family), { storeId: demo.store(owner).id });
    for (const [turn, text] of lines.entries()) {
      await demo
        .service(MessagesService)
        .send(demo.userId(turn % 2 ? owner : family), {
          conversationId,
          clientId: newId(),
          text,
        });
    }
  }
}
