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

  /** Refuses, under `field`, any address that is not this user's upload of that visibility. */
  async assertOwned(
    db,
    userId,
    urls = [],
    { field = 'photos', visibility } = {},
  ) {
    if (urls.length === 0) return;
    const owned = await db.rows(sql`
      SELECT visibility FROM media
      WHERE id = ANY(${idsIn(urls)}::uuid[]) AND "ownerId" = ${userId}`);
    if (owned.length < new Set(urls).size) {
      throw invalid({ [field]: 'Use only photos that you uploaded yourself.' });
    }
    if (visibility && owned.some((photo) => photo.visibility !== visibility)) {
      throw invalid({
        [field]: `Upload photos for this with visibility=${visibility}.`,
      });
    }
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

  /** Removes a user's photos, but for the addresses in `keep`. The files follow the commit. */
  removeAllOf(db, ownerId, keep) {
    return db.run(sql`
      WITH removed AS (
        DELETE FROM media
        WHERE "ownerId" = ${ownerId} AND id <> ALL(${idsIn(keep)}::uuid[])
        RETURNING id)
      INSERT INTO deadlines (kind, "subjectId", "dueAt")
      SELECT ${REMOVE_FILES}, id, ${this.clock.now()} FROM removed
      ON CONFLICT DO NOTHING`);
  }
}
