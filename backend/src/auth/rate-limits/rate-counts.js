import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { LRUCache } from 'lru-cache';
import { BackgroundTask } from '../../common/background-task';
import { Database } from '../../common/database/database';
import { sql } from '../../common/database/sql';
import { Allowance, WINDOW_MS } from './allowances';

const POOL_EVERY_MS = 1000;
const EXACT = Object.values(Allowance)
  .filter(({ exact }) => exact)
  .map(({ name }) => name);

/** The throttler's storage: counts in memory, and pools the counts in the database. */
@Injectable()
@Dependencies(Database)
export class RateCounts {
  #windows = new LRUCache({ max: 50_000 });
  #unpooled = new Map();
  #pooling = new BackgroundTask('RateLimits', () => this.#poolWaitingHits());
  #forgetting = new BackgroundTask('RateLimits', () =>
    this.db.run(sql`
      DELETE FROM rate_counts WHERE key IN (
        SELECT key FROM rate_counts WHERE "endsAt" < now() FOR UPDATE SKIP LOCKED)`),
  );

  constructor(db) {
    this.db = db;
  }

  /** `key` is the allowance's name, a space, and whose requests are counted. */
  async increment(key, ttl, limit) {
    let window = this.#windows.get(key);
    if (!window || window.endsAt <= Date.now()) {
      window = { hits: 0, endsAt: Date.now() + ttl };
      this.#windows.set(key, window);
    }
    window.hits += 1;
    // A refusal costs no query.
    if (window.hits <= limit) {
      if (EXACT.includes(key.split(' ')[0])) {
        [window] = await this.#pool(new Map([[key, 1]]));
      } else {
        this.#unpooled.set(key, (this.#unpooled.get(key) ?? 0) + 1);
      }
    }

    const seconds = Math.max(1, Math.ceil((window.endsAt - Date.now()) / 1000));
    return {
      totalHits: window.hits,
      isBlocked: window.hits > limit,
      timeToExpire: seconds,
      timeToBlockExpire: seconds,
    };
  }

  @Interval(POOL_EVERY_MS)
  poolSoon() {
    if (this.#unpooled.size > 0) this.#pooling.tick();
  }

  #poolWaitingHits() {
    const hitsByKey = this.#unpooled;
    this.#unpooled = new Map();
    return this.#pool(hitsByKey);
  }

  /** Adds this instance's hits to the shared counts, and adopts the totals. */
  async #pool(hitsByKey) {
    const now = new Date();
    // Taking rows in key order keeps two instances from deadlocking.
    const totals = await this.db.rows(sql`
      INSERT INTO rate_counts AS pooled (key, hits, "endsAt")
      SELECT key, hits, ${new Date(now.getTime() + WINDOW_MS)}
      FROM unnest(${[...hitsByKey.keys()]}::text[], ${[...hitsByKey.values()]}::int[])
        AS mine (key, hits)
      ORDER BY key
      ON CONFLICT (key) DO UPDATE SET
        hits = excluded.hits + CASE WHEN pooled."endsAt" > ${now} THEN pooled.hits ELSE 0 END,
        "endsAt" = CASE WHEN pooled."endsAt" > ${now} THEN pooled."endsAt" ELSE excluded."endsAt" END
      RETURNING key, hits, "endsAt"`);
    for (const { key, hits, endsAt } of totals) {
      this.#windows.set(key, {
        hits: hits + (this.#unpooled.get(key) ?? 0),
        endsAt,
      });
    }
    return totals;
  }

  @Interval(WINDOW_MS)
  forgetOldCounts() {
    this.#forgetting.tick();
  }

  async onModuleDestroy() {
    await Promise.all([this.#pooling.stop(), this.#forgetting.stop()]);
  }
}
