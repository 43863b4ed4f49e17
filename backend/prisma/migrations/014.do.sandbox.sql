-- The sandbox gateway's own books. Live mode leaves these tables empty.
CREATE TABLE sandbox_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  key text NOT NULL UNIQUE,
  reference text NOT NULL,
  "customerId" text NOT NULL,
  card text NOT NULL,
  kind text NOT NULL,
  currency text NOT NULL,
  declined boolean NOT NULL,
  "heldCents" bigint NOT NULL CHECK ("heldCents" >= 0),
  "chargedCents" bigint NOT NULL,
  "refundedCents" bigint NOT NULL DEFAULT 0,
  -- The keys of the captures, releases and refunds already applied.
  "appliedKeys" text[] NOT NULL DEFAULT '{}',
  "expiresAt" timestamptz NOT NULL
);
CREATE INDEX sandbox_payments_of_reference ON sandbox_payments (reference);
CREATE INDEX sandbox_payments_of_customer ON sandbox_payments ("customerId");

CREATE TABLE sandbox_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  key text NOT NULL UNIQUE,
  -- The secret part of the hosted page's address.
  "linkToken" uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  "returnUrl" text,
  ready boolean NOT NULL DEFAULT false
);

CREATE TABLE sandbox_payouts (
  key text PRIMARY KEY,
  reference text NOT NULL,
  "accountId" uuid NOT NULL REFERENCES sandbox_accounts,
  "amountCents" bigint NOT NULL,
  currency text NOT NULL
);
CREATE INDEX sandbox_payouts_of_reference ON sandbox_payouts (reference);
