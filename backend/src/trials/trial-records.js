// Writes that checkout and the trial routes share. Each runs in the caller's transaction.
import { randomUUID } from 'node:crypto';
import { json, sql } from '../common/database/sql';
import { OrderStatus } from '../rules/enums';
import { Limits } from '../rules/limits';
import { conflict, notFound } from '../rules/problem';
import { FELL_THROUGH, placesLeft } from '../rules/trials/candidates';
import { STARTERS } from '../rules/trials/starters';

/** The family still has the gear of order `o`, as far as anybody has said. */
export const isWithFamily = sql`(o.status = ${OrderStatus.ACTIVE}
  AND (o."returnReport" ->> 'disputed') IS DISTINCT FROM 'false')`;

export const placesTaken = (trialId) => sql`(
  SELECT count(*) FROM trial_candidates c JOIN orders o ON o.id = c."orderId"
  WHERE c."trialId" = ${trialId} AND o.status <> ALL(${FELL_THROUGH}::text[]))`;

/** Somebody else's trial is answered like one that does not exist. */
export async function lockTrial(tx, trialId, customerId) {
  const trial = await tx.one(sql`
    SELECT id, category, outcome FROM trials
    WHERE id = ${trialId} AND "customerId" = ${customerId} FOR NO KEY UPDATE`);
  if (!trial) throw notFound('trial');
  return trial;
}

/** False if a trial with this id is there already. */
export async function insertTrial(
  tx,
  { id, customerId, category, question },
  now,
) {
  const starter = STARTERS[category];
  const criteria = starter.criteria.map((criterion) => ({
    id: randomUUID(),
    ...criterion,
  }));
  const added = await tx.run(sql`
    INSERT INTO trials (id, "customerId", category, question, criteria, "createdAt")
    VALUES (${id}, ${customerId}, ${category}, ${question || starter.question}, ${json(criteria)}, ${now})
    ON CONFLICT (id) DO NOTHING`);
  return added > 0;
}

/** The trial must be locked or new, so that two checkouts cannot share its last place. */
export async function insertCandidates(tx, trial, orderId, itemIds) {
  if (trial.outcome) {
    throw conflict('trial_closed', 'This trial is decided. Start a new one.');
  }
  const { taken } = await tx.one(sql`SELECT ${placesTaken(trial.id)} AS taken`);
  if (itemIds.length > placesLeft(taken)) {
    throw conflict(
      'trial_full',
      `A trial holds up to ${Limits.trialCandidates} candidates, and this would make ${taken + itemIds.length}.`,
    );
  }
  await tx.run(sql`
    INSERT INTO trial_candidates ("trialId", "orderId", "itemId")
    SELECT ${trial.id}, ${orderId}, unnest(${itemIds}::uuid[])`);
}
