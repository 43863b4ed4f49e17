CREATE TABLE trials (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "customerId" uuid NOT NULL REFERENCES users,
  category text NOT NULL,
  question text NOT NULL,
  -- [{id, label, mustHave}]
  criteria jsonb NOT NULL,
  -- The decision that settled the question; null while it is open.
  outcome text,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX trials_of_customer ON trials ("customerId", seq);

-- One item of one order. Its dates, stage and amounts are the order's.
CREATE TABLE trial_candidates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "trialId" uuid NOT NULL REFERENCES trials ON DELETE CASCADE,
  "orderId" uuid NOT NULL REFERENCES orders,
  "itemId" uuid NOT NULL REFERENCES items,
  decision text,
  -- The rental's last day when the family was last asked to decide.
  "askedForEnd" date,
  UNIQUE ("orderId", "itemId")
);
CREATE INDEX trial_candidates_of_trial ON trial_candidates ("trialId", seq);

-- A score or a note. The app chooses the id, and a deleted note keeps an emptied
-- row, so that sending an entry again never adds anything.
CREATE TABLE trial_entries (
  "candidateId" uuid NOT NULL REFERENCES trial_candidates ON DELETE CASCADE,
  id uuid NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "criterionId" uuid,
  score integer CHECK (score BETWEEN 1 AND 5),
  note text NOT NULL,
  photos text[] NOT NULL,
  "writtenAt" timestamptz NOT NULL,
  PRIMARY KEY ("candidateId", id)
);

CREATE TABLE verdicts (
  "brandKey" text NOT NULL,
  "modelKey" text NOT NULL,
  "customerId" uuid NOT NULL REFERENCES users,
  "wouldBuy" boolean NOT NULL,
  "ageBand" text NOT NULL,
  "sharedAt" timestamptz NOT NULL,
  PRIMARY KEY ("brandKey", "modelKey", "customerId")
);
CREATE INDEX verdicts_of_customer ON verdicts ("customerId");
