-- A checkout's authorisation, from before the gateway is asked until an order takes it over.
CREATE TABLE payment_intents (
  id uuid PRIMARY KEY,
  "customerId" uuid NOT NULL REFERENCES users,
  "quoteId" text NOT NULL,
  "amountCents" bigint NOT NULL,
  currency text NOT NULL,
  card text NOT NULL,
  authorisation jsonb,
  -- An abandoned intent is released once the gateway has freed its money.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'used', 'abandoned', 'released'))
);
