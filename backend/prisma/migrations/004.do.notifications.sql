CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "userId" uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- {type, id}: what a tap opens.
  link jsonb,
  "readAt" timestamptz,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX notifications_of_user ON notifications ("userId", seq);
CREATE INDEX notifications_unread ON notifications ("userId") WHERE "readAt" IS NULL;

-- A device is reached for as long as it is signed in.
CREATE TABLE push_tokens (
  "sessionId" uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL
);
