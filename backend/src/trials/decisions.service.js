import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { OrdersService } from '../orders/orders.service';
import {
  CandidateAction,
  CandidateStage,
  OrderAction,
  TrialDecision,
} from '../rules/enums';
import { conflict } from '../rules/problem';
import { TrialReader } from './trial-reader.service';

const NOT_HAD_YET = [CandidateStage.REQUESTED, CandidateStage.UPCOMING];

/** Decisions against a candidate. Keeping and extending are actions of its order. */
@Injectable()
@Dependencies(Database, OrdersService, TrialReader)
export class DecisionsService {
  constructor(db, orders, reader) {
    this.db = db;
    this.orders = orders;
    this.reader = reader;
  }

  async decide(userId, trialId, candidateId, decision, requestId) {
    const { candidate } = await this.reader.candidate(
      trialId,
      candidateId,
      userId,
    );
    if (candidate.stage === CandidateStage.KEPT) {
      throw conflict('already_kept', `You have kept ${candidate.title}.`);
    }
    if (!candidate.actions.includes(CandidateAction.JOURNAL)) {
      throw conflict(
        'not_tried',
        `You can decide once you have had ${candidate.title}.`,
      );
    }
    await this.#turnDown(userId, candidate, decision, requestId);
    if (decision === TrialDecision.BUY_NEW)
      await this.#settle(trialId, decision);
  }

  /** Ends the trial with no winner. The rentals run on until they are returned. */
  async turnDownAll(userId, trialId, requestId) {
    const { candidates } = await this.reader.trial(trialId, userId);
    const coming = candidates.find(({ stage }) => NOT_HAD_YET.includes(stage));
    if (coming) {
      throw conflict(
        'candidate_coming',
        `${coming.title} is still to come. Try it or cancel its order first.`,
      );
    }
    for (const candidate of candidates.filter(({ actions }) =>
      actions.includes(CandidateAction.TURN_DOWN),
    )) {
      await this.#turnDown(
        userId,
        candidate,
        TrialDecision.NOT_FOR_US,
        `${requestId} ${candidate.id}`,
      );
    }
    await this.#settle(trialId, TrialDecision.NOT_FOR_US);
  }

  async #turnDown(
    userId,
    { id, orderId, itemId, reserved },
    decision,
    requestId,
  ) {
    if (reserved) {
      await this.orders.perform({
        orderId,
        userId,
        action: OrderAction.PASS,
        input: { itemId },
        requestId,
      });
    }
    await this.db.run(sql`
      UPDATE trial_candidates SET decision = ${decision}
      WHERE id = ${id} AND decision IS DISTINCT FROM ${TrialDecision.KEEP}`);
  }

  #settle(trialId, outcome) {
    return this.db.run(
      sql`UPDATE trials SET outcome = ${outcome} WHERE id = ${trialId} AND outcome IS NULL`,
    );
  }
}
