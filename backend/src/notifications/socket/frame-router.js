import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { getStorageToken } from '@nestjs/throttler';
import { Allowance, WINDOW_MS } from '../../auth/rate-limits/allowances';
import { SessionsService } from '../../auth/sessions.service';
import { parseInput } from '../../common/validation/parse-input';
import { invalid, Problem, tooMany } from '../../rules/problem';
import { AuthFrameDto } from '../dto/auth-frame.dto';
import { SocketHub } from '../socket-hub';
import { CloseCode } from './connection';

export const SOCKETS_PER_USER = 20;

function parseFrame(bytes) {
  try {
    const { event, data } = JSON.parse(bytes);
    return { event, data };
  } catch {
    return {};
  }
}

/** Signs a socket in with its first frame, and hands later ones to their handlers. */
@Injectable()
@Dependencies(SocketHub, SessionsService, getStorageToken(), ConfigService)
export class FrameRouter {
  constructor(hub, sessions, counts, config) {
    this.hub = hub;
    this.sessions = sessions;
    this.counts = counts;
    this.limited = config.get('rateLimits');
  }

  async receive(connection, bytes) {
    if (!connection.isOpen) return;
    const frame = parseFrame(bytes);
    try {
      if (connection.session) await this.#dispatch(connection, frame);
      else await this.#signIn(connection, frame);
    } catch (error) {
      const clientId = frame.data?.clientId;
      connection.sendError(
        error,
        typeof clientId === 'string' ? clientId : undefined,
      );
      if (!connection.session) {
        connection.close(
          error instanceof Problem ? CloseCode.SIGNED_OUT : CloseCode.TRY_AGAIN,
        );
      }
    }
  }

  async #signIn(connection, { event, data }) {
    const session =
      event === 'auth' &&
      (await this.sessions.find(parseInput(AuthFrameDto, data).token));
    if (!session) return connection.signOut();
    if (!connection.isOpen) return;

    connection.session = session;
    this.hub.add(connection);
    connection.send('ready', { userId: session.userId });
    if (this.limited) {
      const oldest = this.hub
        .connectionsOf(session.userId)
        .slice(0, -SOCKETS_PER_USER);
      for (const surplus of oldest) surplus.close(CloseCode.TOO_MANY);
    }
  }

  async #dispatch(connection, { event, data }) {
    const { userId, expiresAt } = connection.session;
    if (expiresAt <= Date.now()) return connection.signOut();
    const { name, limit } = Allowance.FRAMES;
    const { isBlocked, timeToExpire } = this.limited
      ? await this.counts.increment(`${name} ${userId}`, WINDOW_MS, limit)
      : {};
    if (isBlocked) {
      // Closing keeps the order: no later frame overtakes the refused one.
      connection.sendError(tooMany(timeToExpire));
      return connection.close(CloseCode.TOO_MANY);
    }

    const route = this.hub.frames.get(event);
    if (!route) {
      const known = [...this.hub.frames.keys()].join(', ');
      throw invalid({
        event: `Send JSON {event, data} with one of these events: ${known}.`,
      });
    }
    const reply = await route.handle(userId, parseInput(route.dto, data));
    if (reply) connection.send(reply.event, reply.data);
  }
}
