import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { LRUCache } from 'lru-cache';
import { Database } from '../common/database/database';
import { empty, sql } from '../common/database/sql';
import { EventBus, EVENTS_MISSED } from '../common/event-bus';
import { Limits } from '../rules/limits';

/** Published with `{userId, sessionId}`; without a `sessionId`, all of the user's ended. */
export const SESSIONS_ENDED = 'sessions-ended';

export const isAmongEnded = (session, { userId, sessionId }) =>
  sessionId ? session.id === sessionId : session.userId === userId;

const LIFETIME_SECONDS = Limits.sessionDays * 24 * 3600;
// Bounds the harm if an instance dies before it can announce a revocation.
const RECHECK_MS = 60_000;

@Injectable()
@Dependencies(Database, JwtService, EventBus)
export class SessionsService {
  #byToken = new LRUCache({ max: 10_000, ttl: RECHECK_MS });
  #revocations = 0;

  constructor(db, jwt, events) {
    this.db = db;
    this.jwt = jwt;
    this.events = events;
    events.on(SESSIONS_ENDED, (ended) =>
      this.#forget((session) => isAmongEnded(session, ended)),
    );
    events.on(EVENTS_MISSED, () => this.#forget(() => true));
  }

  /** Stores a new session and returns its bearer token. */
  async open(db, userId) {
    const id = randomUUID();
    await db.run(sql`
      WITH lapsed AS (
        DELETE FROM sessions WHERE "userId" = ${userId} AND "expiresAt" < now())
      INSERT INTO sessions (id, "userId", "expiresAt")
      VALUES (${id}, ${userId}, ${new Date(Date.now() + LIFETIME_SECONDS * 1000)})`);
    return this.jwt.sign({}, { jwtid: id, expiresIn: LIFETIME_SECONDS });
  }

  /** The live session `{id, userId, expiresAt}` that a token stands for, or null. */
  async find(token) {
    const session = this.#byToken.get(token) ?? (await this.#load(token));
    return session?.expiresAt > Date.now() ? session : null;
  }

  async #load(token) {
    const claims = await this.jwt.verifyAsync(token).catch(() => null);
    if (!claims) return null;
    const revocationsBefore = this.#revocations;
    const session = await this.db.one(sql`
      SELECT id, "userId", "expiresAt" FROM sessions WHERE id = ${claims.jti}`);
    // A revocation that arrived meanwhile may have been for this very row.
    if (this.#revocations !== revocationsBefore) return this.#load(token);
    if (session) this.#byToken.set(token, session);
    return session;
  }

  /** Those of the given session ids that are still live. */
  async liveAmong(ids) {
    const rows = await this.db.rows(sql`
      SELECT id FROM sessions
      WHERE id = ANY(${ids}::uuid[]) AND "expiresAt" > now()`);
    return new Set(rows.map(({ id }) => id));
  }

  /** Ends one session of the user, or all of them, on every instance. */
  async end(db, userId, sessionId) {
    await db.run(sql`
      DELETE FROM sessions
      WHERE "userId" = ${userId} ${sessionId ? sql`AND id = ${sessionId}` : empty}`);
    this.events.publish(db, SESSIONS_ENDED, { userId, sessionId });
  }

  #forget(matches) {
    this.#revocations += 1;
    for (const [token, session] of [...this.#byToken]) {
      if (matches(session)) this.#byToken.delete(token);
    }
  }
}
