import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { MediaService } from '../media/media.service';
import { Limits } from '../rules/limits';
import { conflict, invalid, notFound } from '../rules/problem';

const isNote = sql`(note <> '' OR photos <> '{}')`;

function checkEntry({ criterionId, score, note, photos }) {
  if (criterionId && score === undefined)
    throw invalid({ score: `Give a score from 1 to ${Limits.topScore}.` });
  if (!criterionId && score)
    throw invalid({ criterionId: 'Say which criterion this score is for.' });
  if (!criterionId && !note && photos.length === 0)
    throw invalid({ note: 'Write a note or add a photo.' });
}

async function lockCandidate(tx, userId, trialId, candidateId) {
  const candidate = await tx.one(sql`
    SELECT c.id FROM trial_candidates c JOIN trials t ON t.id = c."trialId"
    WHERE c.id = ${candidateId} AND t.id = ${trialId} AND t."customerId" = ${userId}
    FOR NO KEY UPDATE OF c`);
  if (!candidate) throw notFound('candidate');
}

/**
 * Entries are only ever added, so two devices cannot overwrite each other. They are
 * taken whatever has happened to the rental or the checklist since they were written.
 */
@Injectable()
@Dependencies(Database, Clock, MediaService)
export class JournalService {
  constructor(db, clock, media) {
    this.db = db;
    this.clock = clock;
    this.media = media;
  }

  add(userId, trialId, candidateId, entry) {
    checkEntry(entry);
    const { id, criterionId = null, score = null, note, photos } = entry;
    const now = this.clock.now();
    return this.db.transaction(async (tx) => {
      await lockCandidate(tx, userId, trialId, candidateId);
      // A device whose clock runs ahead must not outvote later scores.
      const added = await tx.run(sql`
        INSERT INTO trial_entries ("candidateId", id, "criterionId", score, note, photos, "writtenAt")
        VALUES (${candidateId}, ${id}, ${criterionId}, ${score}, ${note}, ${photos}::text[],
          least(${entry.writtenAt ? new Date(entry.writtenAt) : now}::timestamptz, ${now}::timestamptz))
        ON CONFLICT DO NOTHING`);
      if (!added) return;

      await this.media.assertOwned(tx, userId, photos, {
        field: 'photos',
        visibility: 'private',
      });
      const size = await tx.one(sql`
        SELECT count(*) AS entries, count(*) FILTER (WHERE ${isNote}) AS notes
        FROM trial_entries WHERE "candidateId" = ${candidateId}`);
      if (
        size.entries > Limits.journalEntries ||
        size.notes > Limits.journalNotes
      ) {
        throw conflict(
          'journal_full',
          `A journal holds ${Limits.journalNotes} notes and ${Limits.journalEntries} entries in all.`,
        );
      }
    });
  }

  removeNote(userId, trialId, candidateId, entryId) {
    return this.db.transaction(async (tx) => {
      await lockCandidate(tx, userId, trialId, candidateId);
      const changed = await tx.run(sql`
        UPDATE trial_entries SET note = '', photos = '{}'
        WHERE "candidateId" = ${candidateId} AND id = ${entryId}`);
      if (!changed) throw notFound('note');
    });
  }

  /** Newest first. The caller has checked whose candidates these are. */
  notesOf(candidates) {
    return this.db.rows(sql`
      SELECT id, "candidateId", note, photos, "writtenAt" FROM trial_entries
      WHERE "candidateId" = ANY(${candidates.map(({ id }) => id)}::uuid[]) AND ${isNote}
      ORDER BY "writtenAt" DESC, seq DESC`);
  }
}
