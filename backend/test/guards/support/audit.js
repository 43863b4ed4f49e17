import { ReconciliationService } from '../../../src/admin/reconciliation.service';
import { checker } from './api';

/** Rows, and the request whose schema they must still fit. */
const STORED_INPUT = [
  ['UpdateMeDto', 'users WHERE "deletedAt" IS NULL'],
  ['CreateStoreDto', "stores WHERE status <> 'deleted'"],
  ['CreateItemDto', "items WHERE status IN ('active', 'paused')"],
  ['CreateOrderDto', 'orders'],
  ['ClaimDto', 'damage_reports'],
  ['CreateReviewDto', 'reviews'],
  ['EditTrialDto', 'trials'],
  ['JournalEntryDto', 'trial_entries'],
  ['VerdictDto', 'verdicts'],
];

const foreignPhotos = (rows, author) => `
  SELECT url FROM ${rows} AS url
  WHERE NOT EXISTS (SELECT FROM media WHERE '/media/' || media.id = url AND media."ownerId" = ${author})`;

/** Queries that must find nothing. */
const IMPOSSIBLE = [
  `SELECT id FROM orders WHERE "end" < start OR "totalCents" <> "rentalCents" + "deliveryCents" + "serviceFeeCents"
    OR least("rentalCents", "deliveryCents", "serviceFeeCents", "depositCents") < 0`,
  `SELECT a.id FROM blocked_ranges a JOIN blocked_ranges b ON a."itemId" = b."itemId" AND a.id <> b.id
    WHERE a.reason = 'order' AND b.reason IN ('order', 'owner') AND a.start <= b."end" AND b.start <= a."end"`,
  `SELECT id FROM messages WHERE coalesce(text, "photoUrl", '') = ''`,
  foreignPhotos(
    'items JOIN stores s ON s.id = "storeId", unnest(photos)',
    's."ownerId"',
  ),
  foreignPhotos(
    'messages, unnest(array_remove(ARRAY["photoUrl"], NULL))',
    '"senderId"',
  ),
  foreignPhotos(
    'order_events JOIN orders o ON o.id = "orderId", unnest(photos)',
    `CASE actor WHEN 'customer' THEN o."customerId" ELSE o."providerId" END`,
  ),
];

/** Whatever is stored that should not be, and any money that the gateway sees otherwise. */
export async function auditDatabase(server, api) {
  const faults = [];
  for (const [name, rows] of STORED_INPUT) {
    const check = checker(api.schema(name));
    const [table, ...rest] = rows.split(' ');
    const text = `SELECT jsonb_strip_nulls(to_jsonb(t)) AS row FROM ${table} t ${rest.join(' ')}`;
    for (const { row } of await server.db.rows({ text })) {
      faults.push(...check(row).map((fault) => `${table} ${fault}`));
    }
  }
  for (const text of IMPOSSIBLE) {
    if (await server.db.one({ text })) faults.push(`Found by ${text}`);
  }
  const { differences } = await server
    .service(ReconciliationService)
    .reconcile();
  return [...faults, ...differences];
}
