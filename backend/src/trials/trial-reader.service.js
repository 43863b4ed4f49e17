import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { empty, sql } from '../common/database/sql';
import { readCursor, sequence, toPage, wholeList } from '../common/paging';
import { flag } from '../common/validation/fields';
import { OrdersService } from '../orders/orders.service';
import { BlockReason, CandidateStage } from '../rules/enums';
import { notFound } from '../rules/problem';
import {
  describeCandidate,
  nextStep,
  placesLeft,
} from '../rules/trials/candidates';
import { standingOf } from '../rules/trials/scores';
import { isWithFamily } from './trial-records';

// Of a criterion's scores, the one written last counts, in whatever order they arrived.
const latestScores = sql`(
  SELECT coalesce(json_object_agg(
    "criterionId", json_build_object('score', score, 'writtenAt', "writtenAt")), '{}')
  FROM (
    SELECT DISTINCT ON ("criterionId") "criterionId", score, "writtenAt"
    FROM trial_entries WHERE "candidateId" = c.id AND "criterionId" IS NOT NULL
    ORDER BY "criterionId", "writtenAt" DESC, seq DESC) latest)`;

const bookedLater = sql`EXISTS (
  SELECT FROM blocked_ranges b JOIN orders o ON o.id = c."orderId"
  WHERE b."itemId" = c."itemId" AND b.reason = ${BlockReason.ORDER} AND b.start > o."end")`;

const selectTrials = (customerId) => sql`
  SELECT t.id, t.seq, t.category, t.question, t.criteria, t.outcome, t."createdAt",
    (SELECT coalesce(json_agg(json_build_object(
      'id', c.id, 'orderId', c."orderId", 'itemId', c."itemId",
      'decision', c.decision, 'barred', ${bookedLater},
      'scores', ${latestScores}) ORDER BY c.seq), '[]')
     FROM trial_candidates c WHERE c."trialId" = t.id) AS candidates
  FROM trials t WHERE t."customerId" = ${customerId}`;

function describeTrial({ seq: _seq, ...trial }, orders) {
  const candidates = trial.candidates.map((stored) => ({
    ...describeCandidate(stored, orders.get(stored.orderId)),
    ...standingOf(trial.criteria, stored.scores),
    scores: stored.scores,
  }));
  const inPlay = candidates.filter(
    ({ stage }) => stage !== CandidateStage.FELL_THROUGH,
  );
  return {
    ...trial,
    candidates,
    placesLeft: trial.outcome ? 0 : placesLeft(inPlay.length),
    next: nextStep(trial, candidates),
  };
}

/** A family's own trials, each told from the orders of its candidates. */
@Injectable()
@Dependencies(Database, Clock, OrdersService)
export class TrialReader {
  constructor(db, clock, orders) {
    this.db = db;
    this.clock = clock;
    this.orders = orders;
  }

  /** Open trials first, then the newest. */
  async list(userId, { cursor, limit }) {
    const [open, seq] = readCursor(cursor, flag, sequence);
    const rows = await this.db.rows(sql`
      ${selectTrials(userId)}
      ${cursor ? sql`AND (t.outcome IS NULL, t.seq) < (${open}::boolean, ${seq}::bigint)` : empty}
      ORDER BY t.outcome IS NULL DESC, t.seq DESC LIMIT ${limit + 1}`);
    const orders = await this.#ordersOf(rows, userId);
    return toPage(
      rows,
      limit,
      (row) => [!row.outcome, row.seq],
      (row) => describeTrial(row, orders),
    );
  }

  async ofOrder(orderId, userId) {
    const rows = await this.db.rows(sql`
      ${selectTrials(userId)}
      AND t.id IN (SELECT "trialId" FROM trial_candidates WHERE "orderId" = ${orderId})
      ORDER BY t.seq`);
    const orders = await this.#ordersOf(rows, userId);
    return wholeList(rows.map((row) => describeTrial(row, orders)));
  }

  async trial(trialId, userId) {
    return (await this.#load(trialId, userId)).trial;
  }

  async candidate(trialId, candidateId, userId) {
    const { trial, orders } = await this.#load(trialId, userId);
    const candidate = trial.candidates.find(({ id }) => id === candidateId);
    if (!candidate) throw notFound('candidate');
    return { trial, candidate, order: orders.get(candidate.orderId) };
  }

  /** How many candidates end by tomorrow without a decision. */
  counts(userId) {
    return this.db.one(sql`
      SELECT count(*) AS "decisionsDue"
      FROM orders o JOIN trial_candidates c ON c."orderId" = o.id
      WHERE o."customerId" = ${userId} AND ${isWithFamily}
        AND c.decision IS NULL
        AND o."end" - 1 <= (${this.clock.now()}::timestamptz AT TIME ZONE o."timeZone")::date`);
  }

  async #load(trialId, userId) {
    const row = await this.db.one(
      sql`${selectTrials(userId)} AND t.id = ${trialId}`,
    );
    if (!row) throw notFound('trial');
    const orders = await this.#ordersOf([row], userId);
    return { trial: describeTrial(row, orders), orders };
  }

  async #ordersOf(trials, userId) {
    const ids = new Set(
      trials.flatMap(({ candidates }) =>
        candidates.map(({ orderId }) => orderId),
      ),
    );
    const orders = await this.orders.summaries([...ids], userId);
    return new Map(orders.map((order) => [order.id, order]));
  }
}
