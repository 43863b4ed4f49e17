import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { OrderStatus } from '../rules/enums';
import { Limits } from '../rules/limits';
import { notFound } from '../rules/problem';
import { canSeeStore, publicStore } from './store-views';

const RECENT_REQUESTS = 50;

// A request counts once it was answered or has expired: one that was withdrawn or
// displaced says nothing about the provider. Each status is one short index scan.
const recentAnswers = sql`
  SELECT count(*) AS requests, count("answeredAt") AS answered,
    percentile_cont(0.5) WITHIN GROUP (
      ORDER BY extract(epoch FROM "answeredAt" - "createdAt")) AS "medianSeconds"
  FROM (
    SELECT o.* FROM unnest(${Object.values(OrderStatus)}::text[]) AS wanted (status),
      LATERAL (
        SELECT seq, status, "createdAt", "answeredAt" FROM orders
        WHERE "storeId" = s.id AND status = wanted.status
        ORDER BY seq DESC LIMIT ${RECENT_REQUESTS}) o
    WHERE o."answeredAt" IS NOT NULL OR o.status = 'expired'
    ORDER BY o.seq DESC LIMIT ${RECENT_REQUESTS}) recent`;

const answerFigures = ({ requests, answered, medianSeconds }) =>
  requests < Limits.requestsForAnswerRate
    ? null
    : {
        requests,
        ratePercent: Math.round((answered / requests) * 100),
        typicalMinutes: answered
          ? Math.max(1, Math.round(medianSeconds / 60))
          : null,
      };

@Injectable()
@Dependencies(Database)
export class StoreProfileService {
  constructor(db) {
    this.db = db;
  }

  async read(storeId, viewerId) {
    const store = await this.db.one(sql`
      SELECT s.*, u."displayName", u."photoUrl", answers.*
      FROM stores s JOIN users u ON u.id = s."ownerId", LATERAL (${recentAnswers}) answers
      WHERE s.id = ${storeId}`);
    if (!store || !canSeeStore(store, viewerId)) throw notFound('store');
    return {
      ...publicStore(store, viewerId),
      owner: { displayName: store.displayName, photoUrl: store.photoUrl },
      answers: answerFigures(store),
    };
  }
}
