CREATE TABLE orders (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "customerId" uuid NOT NULL REFERENCES users,
  "providerId" uuid NOT NULL REFERENCES users,
  "storeId" uuid NOT NULL REFERENCES stores,
  "paymentIntentId" uuid NOT NULL UNIQUE,
  status text NOT NULL CHECK (status IN (
    'requested', 'accepted', 'active', 'returned',
    'completed', 'rejected', 'expired', 'cancelled'
  )),
  start date NOT NULL,
  "end" date NOT NULL,
  "itemIds" uuid[] NOT NULL,
  trial boolean NOT NULL,

  -- Frozen at checkout. Each line is one item's terms and its share of the rent.
  lines jsonb NOT NULL,
  "storeName" text NOT NULL,
  currency text NOT NULL,
  "timeZone" text NOT NULL,
  "handoverTime" text NOT NULL,
  "deliveryFeeCents" bigint NOT NULL,
  delivery jsonb,
  "pickupWindow" text NOT NULL,
  note text NOT NULL,

  "rentalCents" bigint NOT NULL,
  "deliveryCents" bigint NOT NULL,
  "serviceFeeCents" bigint NOT NULL,
  "totalCents" bigint NOT NULL,
  "depositCents" bigint NOT NULL,
  "earningsCents" bigint NOT NULL,
  "deliveryDiscountCents" bigint NOT NULL,

  -- The card, its authorisation, hold and charges, and the gateway steps still owed.
  money jsonb NOT NULL,
  -- The action that waits for a payment's outcome.
  pending jsonb,
  -- While gateway steps are owed: when, in real time, to try them again.
  "retryAt" timestamptz,

  -- Open matters, each null when there is none.
  change jsonb,
  problem jsonb,
  "returnReport" jsonb,
  rejection jsonb,
  "cancelledBy" text,
  offered boolean NOT NULL,
  "overdueWaived" boolean NOT NULL,
  "returnedOn" date,
  -- The last day or instant for which each kind of reminder was sent.
  reminded jsonb NOT NULL,
  -- The latest requests that changed the order, so that a repeat does nothing.
  "requestIds" text[] NOT NULL,

  "createdAt" timestamptz NOT NULL,
  "updatedAt" timestamptz NOT NULL,
  "expiresAt" timestamptz NOT NULL,
  "cancelBy" timestamptz NOT NULL,
  "answeredAt" timestamptz,
  "returnedAt" timestamptz,
  "closedAt" timestamptz,
  CHECK (start <= "end")
);
CREATE INDEX orders_of_customer ON orders ("customerId", status, seq);
CREATE INDEX orders_of_store ON orders ("storeId", status, seq);
CREATE INDEX orders_inbox ON orders ("storeId", "expiresAt", seq) WHERE status = 'requested';
CREATE INDEX orders_unsettled ON orders ("retryAt") WHERE "retryAt" IS NOT NULL;

ALTER TABLE blocked_ranges ADD FOREIGN KEY ("orderId") REFERENCES orders;

CREATE TABLE order_events (
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "orderId" uuid NOT NULL REFERENCES orders,
  kind text NOT NULL,
  actor text NOT NULL,
  text text NOT NULL,
  note text,
  photos text[] NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY ("orderId", seq)
);

CREATE TABLE damage_reports (
  id uuid PRIMARY KEY,
  "orderId" uuid NOT NULL UNIQUE REFERENCES orders,
  lost boolean NOT NULL,
  note text NOT NULL,
  photos text[] NOT NULL,
  "claimCents" bigint NOT NULL,
  "awardCents" bigint CHECK ("awardCents" <= "claimCents"),
  -- The family's side: {note, photos}.
  answer jsonb,
  withdrawn boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'resolved')),
  "createdAt" timestamptz NOT NULL
);
