import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import {
  DeadlinesService,
  setDeadline,
} from '../common/deadlines/deadlines.service';
import { addHours } from '../rules/days';
import { PhotoSize, Visibility } from '../rules/enums';
import { Limits } from '../rules/limits';
import { invalid, notFound, Problem, unauthorised } from '../rules/problem';
import { renderPhoto } from './render-photo';
import { PHOTO_STORAGE } from './storage/photo-storage';
import { throwStorageFailure } from './storage/storage-failure';

// A deadline, so that files go even if the store is down or the server dies first.
const REMOVE_FILES = 'remove-photo-files';
const SIZES = Object.values(PhotoSize);
const PHOTO_URL = /^\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

const fileName = (id, size) => `${id}.${size}.jpg`;
const idsIn = (urls) =>
  urls.map((url) => url?.match(PHOTO_URL)?.[1]).filter(Boolean);

// One answer for both, as nobody may learn that another's private photo exists.
function assertAllFound(found, wanted, { urls, field }) {
  const missing = wanted.find(
    (url) => !found.some(({ id }) => url === `/media/${id}`),
  );
  if (missing === undefined) return;
  const photo =
    urls.length > 1 ? `Photo ${urls.indexOf(missing) + 1}` : 'The photo';
  throw invalid(
    {
      [field]: `${photo} has expired or is not your own upload, so it needs uploading again.`,
    },
    'photo_unavailable',
  );
}

@Injectable()
@Dependencies(Database, Clock, DeadlinesService, PHOTO_STORAGE)
export class MediaService {
  constructor(db, clock, deadlines, storage) {
    this.db = db;
    this.clock = clock;
    this.storage = storage;
    deadlines.handle(REMOVE_FILES, (id) =>
      Promise.all(SIZES.map((size) => storage.remove(fileName(id, size)))),
    );
  }

  /** Keeps an image, given as a Buffer or a path, and returns its address. */
  async store(ownerId, source, visibility = Visibility.PUBLIC) {
    await this.#assertWithinDailyLimit(ownerId);
    const rendered = await renderPhoto(source);
    const id = randomUUID();
    // The row comes first, so that no file is ever without an owner.
    const stored = await this.db.run(sql`
      INSERT INTO media (id, "ownerId", visibility, "createdAt")
      SELECT ${id}, id, ${visibility}, ${this.clock.now()} FROM users
      WHERE id = ${ownerId} AND "deletedAt" IS NULL FOR SHARE`);
    if (!stored) throw unauthorised();
    try {
      await Promise.all(
        SIZES.map((size) =>
          this.storage.write(fileName(id, size), rendered[size]),
        ),
      );
    } catch (error) {
      await this.db.run(setDeadline(REMOVE_FILES, id, this.clock.now()));
      await this.db.run(sql`DELETE FROM media WHERE id = ${id}`);
      throwStorageFailure(error);
    }
    return `/media/${id}`;
  }

  async #assertWithinDailyLimit(ownerId) {
    const { uploads } = await this.db.one(sql`
      SELECT count(*) AS uploads FROM media
      WHERE "ownerId" = ${ownerId} AND "createdAt" > ${addHours(this.clock.now(), -24)}`);
    if (uploads < Limits.photosPerDay) return;
    const file = `You can add ${Limits.photosPerDay} photos a day. Try again tomorrow.`;
    throw new Problem(429, 'too_many_photos', file, { errors: { file } });
  }

  /** `{bytes, isPublic}`. To anyone not concerned, a private photo does not exist. */
  async open(id, size, userId) {
    const photo = await this.db.one(sql`
      SELECT visibility, "ownerId", "viewerIds"::text[] FROM media WHERE id = ${id}`);
    if (!photo) throw notFound('photo');
    const isPublic = photo.visibility === Visibility.PUBLIC;
    if (!isPublic && !userId) throw unauthorised();
    if (!isPublic && ![photo.ownerId, ...photo.viewerIds].includes(userId)) {
      throw notFound('photo');
    }
    const bytes = await this.storage
      .read(fileName(id, size))
      .catch(throwStorageFailure);
    if (!bytes) throw notFound('photo');
    return { bytes, isPublic };
  }

  /**
   * Refuses, under `field`, any address that is not this user's upload of that visibility,
   * but for those that are `attached` already. Call it before every write that attaches
   * photos: it also keeps them from the sweep.
   */
  async assertOwned(
    db,
    userId,
    urls = [],
    { field = 'photos', visibility, attached = [] } = {},
  ) {
    const added = urls.filter((url) => !attached.includes(url));
    if (added.length === 0) return;
    const areOwn = sql`id = ANY(${idsIn(added)}::uuid[]) AND "ownerId" = ${userId}`;
    const owned = await db.rows(sql`
      SELECT id, visibility, "unusedSince" FROM media WHERE ${areOwn}`);
    assertAllFound(owned, added, { urls, field });
    if (visibility && owned.some((photo) => photo.visibility !== visibility)) {
      throw invalid({
        [field]: `Upload photos for this with visibility=${visibility}.`,
      });
    }

    // Without a mark a photo is safe for a whole grace period. With one, either this
    // update or the sweep's delete gets the row first, and the other leaves it out.
    if (!owned.some((photo) => photo.unusedSince)) return;
    const kept = await db.rows(sql`
      UPDATE media SET "unusedSince" = NULL WHERE ${areOwn} RETURNING id`);
    assertAllFound(kept, added, { urls, field });
  }

  /**
   * Opens photos to these users and to nobody else, however they were uploaded.
   * One that a listing or a profile shows stays public.
   */
  async share(db, urls = [], userIds) {
    if (urls.length === 0) return;
    await db.run(sql`
      UPDATE media m SET visibility = ${Visibility.PRIVATE},
        "viewerIds" = ARRAY(SELECT DISTINCT unnest("viewerIds" || ${userIds}::uuid[]))
      WHERE id = ANY(${idsIn(urls)}::uuid[])
        AND NOT EXISTS (
          SELECT FROM users WHERE id = m."ownerId" AND "photoUrl" = '/media/' || m.id)
        AND NOT EXISTS (
          SELECT FROM stores s JOIN items i ON i."storeId" = s.id
          WHERE s."ownerId" = m."ownerId" AND '/media/' || m.id = ANY(i.photos))`);
  }

  /** Removes a user's photos, but for the addresses in `keep`. */
  removeAllOf(db, ownerId, keep) {
    return this.remove(
      db,
      sql`"ownerId" = ${ownerId} AND id <> ALL(${idsIn(keep)}::uuid[])`,
    );
  }

  /** Removes the photos that meet an SQL condition. The files follow the commit. */
  remove(db, condition) {
    return db.run(sql`
      WITH removed AS (DELETE FROM media WHERE ${condition} RETURNING id)
      INSERT INTO deadlines (kind, "subjectId", "dueAt")
      SELECT ${REMOVE_FILES}, id, ${this.clock.now()} FROM removed
      ON CONFLICT DO NOTHING`);
  }
}
