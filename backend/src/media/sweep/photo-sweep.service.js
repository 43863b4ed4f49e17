import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { BackgroundTask } from '../../common/background-task';
import { Database } from '../../common/database/database';
import { sql } from '../../common/database/sql';
import { Limits } from '../../rules/limits';
import { MediaService } from '../media.service';
import { photosHeldFor } from './photo-holders';

const EVERY_MS = 10 * 60_000;
const OWNERS_A_RUN = 1000;
const CHANGES_AN_OWNER = 1000;
const REST_BETWEEN_ROUNDS = '1 day';
const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';

// In real time, as drafts on phones age: skipping ahead in the sandbox removes nothing.
const graceIsOver = sql`"unusedSince" < now() - make_interval(days => ${Limits.unusedPhotoDays})`;

// The sweep never waits for a write, so the two cannot deadlock.
const unlessBusy = (photos) => sql`id IN (
  SELECT id FROM media WHERE id = ANY(${photos.map(({ id }) => id)}::uuid[])
  FOR UPDATE SKIP LOCKED)`;

/**
 * Goes round the owners of photos, marks those that nothing refers to, and removes
 * those that are still unused and still marked a grace period later. Every write that
 * attaches a photo takes its mark away first, in `MediaService.assertOwned`.
 */
@Injectable()
@Dependencies(Database, MediaService)
export class PhotoSweep {
  #task = new BackgroundTask('PhotoSweep', () => this.run());

  constructor(db, media) {
    this.db = db;
    this.media = media;
  }

  @Interval(EVERY_MS)
  tick() {
    this.#task.tick();
  }

  async run() {
    for (let n = 0; n < OWNERS_A_RUN && !this.#task.stopped; n += 1) {
      const ownerId = await this.#takeNextOwner();
      if (!ownerId) return;
      await this.#sweep(ownerId);
    }
  }

  /** Instances share the round. An owner whose turn fails waits for the next, and holds up nobody. */
  async #takeNextOwner() {
    const place = await this.db.one(sql`
      UPDATE photo_sweep s SET "movedAt" = now(), "ownerId" = (
        SELECT m."ownerId" FROM media m
        WHERE m."ownerId" > coalesce(s."ownerId", ${BEFORE_ALL_IDS}::uuid)
        ORDER BY m."ownerId" LIMIT 1)
      WHERE s."ownerId" IS NOT NULL OR s."movedAt" < now() - ${REST_BETWEEN_ROUNDS}::interval
      RETURNING "ownerId"`);
    return place?.ownerId;
  }

  async #sweep(ownerId) {
    const changed = await this.db.rows(sql`
      SELECT m.id, held.id IS NOT NULL AS used, "unusedSince" IS NOT NULL AS marked
      FROM media m LEFT JOIN (${photosHeldFor(ownerId)}) held ON held.id = m.id::text
      WHERE m."ownerId" = ${ownerId}
        AND CASE WHEN held.id IS NULL THEN "unusedSince" IS NULL OR ${graceIsOver}
          ELSE "unusedSince" IS NOT NULL END
      LIMIT ${CHANGES_AN_OWNER}`);
    if (changed.length === 0) return;

    const wronglyMarked = changed.filter(({ used }) => used);
    const newlyUnused = changed.filter(({ marked }) => !marked);
    const longUnused = changed.filter(({ used, marked }) => !used && marked);
    await this.db.run(sql`
      UPDATE media SET "unusedSince" = NULL WHERE ${unlessBusy(wronglyMarked)}`);
    await this.db.run(sql`
      UPDATE media SET "unusedSince" = now() WHERE ${unlessBusy(newlyUnused)}`);
    // The mark is read again, as a write may have claimed the photo meanwhile.
    await this.media.remove(
      this.db,
      sql`${unlessBusy(longUnused)} AND ${graceIsOver}`,
    );
  }

  onModuleDestroy() {
    return this.#task.stop();
  }
}
