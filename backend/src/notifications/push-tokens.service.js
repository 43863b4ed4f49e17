import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';

@Injectable()
@Dependencies(Database)
export class PushTokensService {
  constructor(db) {
    this.db = db;
  }

  /** A session has one token, and a device belongs to whoever signed in on it last. */
  register(sessionId, { token, platform }) {
    return this.db.transaction(async (tx) => {
      const session = await tx.one(sql`
        SELECT 1 FROM sessions WHERE id = ${sessionId} FOR UPDATE`);
      if (!session) return;
      await tx.run(
        sql`DELETE FROM push_tokens WHERE "sessionId" = ${sessionId}`,
      );
      await tx.run(sql`
        INSERT INTO push_tokens ("sessionId", token, platform)
        VALUES (${sessionId}, ${token}, ${platform})
        ON CONFLICT (token) DO UPDATE
        SET "sessionId" = excluded."sessionId", platform = excluded.platform`);
    });
  }
}
