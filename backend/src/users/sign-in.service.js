import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { raw, sql } from '../common/database/sql';
import { UsersService } from './users.service';

/** The column that recognises a returning user. One kind never matches the other. */
export const Identity = {
  GOOGLE: raw('"googleSub"'),
  SANDBOX: raw('"sandboxName"'),
};

@Injectable()
@Dependencies(Database, Clock, SessionsService, UsersService)
export class SignInService {
  constructor(db, clock, sessions, users) {
    this.db = db;
    this.clock = clock;
    this.sessions = sessions;
    this.users = users;
  }

  /** Finds or creates the user whose `identity` is `key`, and opens a session. */
  async signIn(identity, key, displayName) {
    const newId = randomUUID();
    const { id, token } = await this.db.transaction(async (tx) => {
      // The idle update locks the row, so a deletion cannot miss this session.
      const user = await tx.one(sql`
        INSERT INTO users (id, ${identity}, "displayName", "createdAt")
        VALUES (${newId}, ${key}, ${displayName}, ${this.clock.now()})
        ON CONFLICT (${identity}) DO UPDATE SET city = users.city
        RETURNING id`);
      return { id: user.id, token: await this.sessions.open(tx, user.id) };
    });
    return { token, isNew: id === newId, user: await this.users.me(id) };
  }
}
