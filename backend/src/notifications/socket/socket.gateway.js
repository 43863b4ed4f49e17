import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { WebSocketGateway } from '@nestjs/websockets';
import {
  isAmongEnded,
  SESSIONS_ENDED,
  SessionsService,
} from '../../auth/sessions.service';
import { BackgroundTask } from '../../common/background-task';
import { EventBus, EVENTS_MISSED } from '../../common/event-bus';
import { Limits } from '../../rules/limits';
import { SocketHub } from '../socket-hub';
import { CloseCode, Connection } from './connection';
import { FrameRouter } from './frame-router';

const AUTH_TIMEOUT_MS = 5000;
const HEARTBEAT_MS = 30_000;
// Pinging thousands of sockets at once would hold up every message for 150 ms.
const PINGS_AT_ONCE = 100;
const PING_PAUSE_MS = 20;

/** Opens and closes sockets. None outlives its session or its peer. */
@WebSocketGateway({ path: '/ws', maxPayload: Limits.frameBytes })
@Dependencies(SocketHub, FrameRouter, SessionsService, EventBus)
export class SocketGateway {
  /** Whether an upgrade request may open a socket. The sandbox narrows this. */
  admits = () => true;
  #connections = new Set();
  #sessionCheck = new BackgroundTask('Sockets', () =>
    this.#dropEndedSessions(),
  );

  constructor(hub, router, sessions, events) {
    this.hub = hub;
    this.router = router;
    this.sessions = sessions;

    events.on(SESSIONS_ENDED, (ended) => {
      for (const connection of hub.connectionsOf(ended.userId)) {
        if (isAmongEnded(connection.session, ended)) connection.signOut();
      }
    });
    events.on(EVENTS_MISSED, () => {
      this.#sessionCheck.tick();
      // Clients refetch at every `ready`.
      for (const connection of this.#signedIn()) {
        connection.send('ready', { userId: connection.session.userId });
      }
    });
  }

  afterInit(server) {
    server.options.verifyClient = ({ req }, answer) =>
      answer(this.admits(req), 403);
  }

  handleConnection(socket) {
    const connection = new Connection(socket);
    const authTimer = setTimeout(() => {
      if (!connection.session) connection.close(CloseCode.NO_AUTH_FRAME);
    }, AUTH_TIMEOUT_MS).unref();

    this.#connections.add(connection);
    socket.on('message', (bytes) =>
      connection.enqueue(() => this.router.receive(connection, bytes)),
    );
    // A peer that breaks the protocol is closed, and must not fill the error log.
    socket.removeAllListeners('error').on('error', () => {});
    socket.on('close', () => {
      clearTimeout(authTimer);
      this.#connections.delete(connection);
      if (connection.session) this.hub.remove(connection);
    });
  }

  @Interval(HEARTBEAT_MS)
  async heartbeat() {
    this.#sessionCheck.tick();
    for (const [index, connection] of [...this.#connections].entries()) {
      connection.checkPulse();
      if ((index + 1) % PINGS_AT_ONCE === 0) await sleep(PING_PAUSE_MS);
    }
  }

  #signedIn() {
    return [...this.#connections].filter(({ session }) => session);
  }

  async #dropEndedSessions() {
    const connections = this.#signedIn();
    if (connections.length === 0) return;
    const live = await this.sessions.liveAmong(
      connections.map(({ session }) => session.id),
    );
    for (const connection of connections) {
      if (!live.has(connection.session.id)) connection.signOut();
    }
  }

  onModuleDestroy() {
    return this.#sessionCheck.stop();
  }
}
