import { Dependencies, Injectable } from '@nestjs/common';
import { EventBus } from '../common/event-bus';
import { Access } from '../common/http/route';

const FRAME_FOR_USERS = 'frame';

/** What other modules know of the socket: frames out to users, and handlers for frames in. */
@Injectable()
@Dependencies(EventBus)
export class SocketHub {
  /** Event name → `{dto, access, handle}`. */
  frames = new Map();
  #connectionsOf = new Map();

  constructor(events) {
    this.events = events;
    events.on(FRAME_FOR_USERS, ({ userIds, event, data }) => {
      for (const userId of userIds) this.sendHere(userId, event, data);
    });
  }

  /** Once `db` commits, sends a frame to every socket of these users on every instance. */
  emit(db, userIds, event, data) {
    this.events.publish(db, FRAME_FOR_USERS, {
      userIds: [...new Set(userIds)],
      event,
      data,
    });
  }

  /**
   * `handle(userId, input)` enforces `access`, as a route's service does. It may
   * return `{event, data}` for the sending socket; what it throws becomes an `error` frame.
   */
  onFrame(event, { dto, access }, handle) {
    if (!dto || !Object.values(Access).includes(access)) {
      throw new Error(`The "${event}" frame needs a DTO and an access rule.`);
    }
    this.frames.set(event, { dto, access, handle });
  }

  /** A user's connections to this instance, oldest first. */
  connectionsOf(userId) {
    return this.#connectionsOf.get(userId) ?? [];
  }

  sendHere(userId, event, data) {
    for (const connection of this.connectionsOf(userId))
      connection.send(event, data);
  }

  add(connection) {
    const { userId } = connection.session;
    this.#connectionsOf.set(userId, [
      ...this.connectionsOf(userId),
      connection,
    ]);
  }

  remove(connection) {
    const { userId } = connection.session;
    const others = this.connectionsOf(userId).filter(
      (other) => other !== connection,
    );
    if (others.length > 0) this.#connectionsOf.set(userId, others);
    else this.#connectionsOf.delete(userId);
  }
}
