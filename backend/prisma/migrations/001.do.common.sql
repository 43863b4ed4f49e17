CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE stored_values (
  name text PRIMARY KEY,
  value text NOT NULL
);

CREATE TABLE deadlines (
  kind text NOT NULL,
  "subjectId" uuid NOT NULL,
  "dueAt" timestamptz NOT NULL,
  "leasedUntil" timestamptz,
  PRIMARY KEY (kind, "subjectId")
);
CREATE INDEX deadlines_due ON deadlines ("dueAt");

CREATE TABLE idempotency_keys (
  "userId" uuid NOT NULL,
  key text NOT NULL,
  fingerprint text NOT NULL,
  answer jsonb,
  "startedAt" timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY ("userId", key)
);
CREATE INDEX idempotency_keys_age ON idempotency_keys ("startedAt");
