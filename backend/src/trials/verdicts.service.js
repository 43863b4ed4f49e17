import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { CandidateAction, ItemStatus } from '../rules/enums';
import { productKeys } from '../rules/model-key';
import { conflict, notFound } from '../rules/problem';
import { summariseVerdicts } from '../rules/trials/verdicts';
import { TrialReader } from './trial-reader.service';

/** The one part of a trial that a family can make public: one verdict for each model. */
@Injectable()
@Dependencies(Database, Clock, TrialReader)
export class VerdictsService {
  constructor(db, clock, reader) {
    this.db = db;
    this.clock = clock;
    this.reader = reader;
  }

  async share(userId, trialId, candidateId, { wouldBuy, ageBand }) {
    const { candidate } = await this.reader.candidate(
      trialId,
      candidateId,
      userId,
    );
    const { brandKey, modelKey } = productKeys(candidate);
    if (!brandKey || !modelKey) {
      throw conflict(
        'no_model',
        `${candidate.title} names no brand and model to file a verdict under.`,
      );
    }
    if (!candidate.actions.includes(CandidateAction.SHARE_VERDICT)) {
      throw conflict(
        'not_tried',
        `You can share a verdict once you have had ${candidate.title}.`,
      );
    }
    await this.db.run(sql`
      INSERT INTO verdicts ("brandKey", "modelKey", "customerId", "wouldBuy", "ageBand", "sharedAt")
      VALUES (${brandKey}, ${modelKey}, ${userId}, ${wouldBuy}, ${ageBand}, ${this.clock.now()})
      ON CONFLICT ("brandKey", "modelKey", "customerId") DO UPDATE
      SET "wouldBuy" = excluded."wouldBuy", "ageBand" = excluded."ageBand", "sharedAt" = excluded."sharedAt"`);
  }

  async withdraw(userId, trialId, candidateId) {
    const { candidate } = await this.reader.candidate(
      trialId,
      candidateId,
      userId,
    );
    const { brandKey, modelKey } = productKeys(candidate);
    await this.db.run(sql`
      DELETE FROM verdicts
      WHERE "brandKey" = ${brandKey} AND "modelKey" = ${modelKey} AND "customerId" = ${userId}`);
  }

  /** The family's own verdict on each of the candidates, or null. */
  async ownOn(userId, candidates) {
    const own = await this.db.rows(sql`
      SELECT "brandKey", "modelKey", "wouldBuy", "ageBand" FROM verdicts WHERE "customerId" = ${userId}`);
    return candidates.map(productKeys).map(({ brandKey, modelKey }) => {
      const verdict = own.find(
        (other) => other.brandKey === brandKey && other.modelKey === modelKey,
      );
      return verdict
        ? { wouldBuy: verdict.wouldBuy, ageBand: verdict.ageBand }
        : null;
    });
  }

  async summary(itemId) {
    const item = await this.db.one(sql`
      SELECT (SELECT coalesce(json_agg(band), '[]') FROM (
        SELECT v."ageBand", count(*) AS families, count(*) FILTER (WHERE v."wouldBuy") AS "wouldBuy"
        FROM verdicts v WHERE v."brandKey" = i."brandKey" AND v."modelKey" = i."modelKey"
        GROUP BY v."ageBand") band) AS bands
      FROM items i
      WHERE i.id = ${itemId} AND i.status NOT IN (${ItemStatus.DRAFT}, ${ItemStatus.DELETED})`);
    if (!item) throw notFound('item');
    return { summary: summariseVerdicts(item.bands) };
  }
}
