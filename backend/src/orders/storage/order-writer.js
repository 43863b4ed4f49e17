import { Dependencies, Injectable } from '@nestjs/common';
import { together } from '../../common/database/sql';
import { MediaService } from '../../media/media.service';
import { NotificationsService } from '../../notifications/notifications.service';
import { SocketHub } from '../../notifications/socket-hub';
import { OrderListeners } from '../order-listeners';
import { notificationsOf } from '../order-notifications';
import { writesOf } from './order-writes';

/** Stores a draft and everything that follows from it. The store must be locked. */
@Injectable()
@Dependencies(NotificationsService, SocketHub, MediaService, OrderListeners)
export class OrderWriter {
  constructor(notifications, sockets, media, listeners) {
    this.notifications = notifications;
    this.sockets = sockets;
    this.media = media;
    this.listeners = listeners;
  }

  async save(tx, draft, input) {
    const { stored, order, events } = draft;
    const parties = [order.customerId, order.providerId];

    const writes = writesOf(draft);
    const notifications = await notificationsOf(tx, draft);
    if (notifications.length > 0)
      writes.push(this.notifications.prepare(tx, notifications));
    tx.proceedWithout(tx.run(together(writes)));

    const photos = events.flatMap((event) => event.photos);
    if (photos.length > 0) await this.media.share(tx, photos, parties);
    await this.listeners.tell(tx, { before: stored, after: order, input });
    // The start of a payment is not news: its outcome follows at once.
    if (events.length > 0 || !order.pending) {
      this.sockets.emit(tx, parties, 'order', { id: order.id });
    }
  }
}
