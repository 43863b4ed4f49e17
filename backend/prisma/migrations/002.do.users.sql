-- A deleted user keeps an emptied row, so that the other side's orders stay whole.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "googleSub" text UNIQUE,
  "sandboxName" text UNIQUE,
  "displayName" text NOT NULL,
  "photoUrl" text,
  city text NOT NULL DEFAULT '',
  home jsonb,
  "pushEnabled" boolean NOT NULL DEFAULT true,
  "createdAt" timestamptz NOT NULL,
  "deletedAt" timestamptz
);
