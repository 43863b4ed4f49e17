CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "userId" uuid NOT NULL REFERENCES users,
  -- In real time, whatever the marketplace's clock says.
  "expiresAt" timestamptz NOT NULL
);
CREATE INDEX sessions_of_user ON sessions ("userId");

-- Requests counted by all instances together. Losing them in a crash is harmless.
CREATE UNLOGGED TABLE rate_counts (
  key text PRIMARY KEY,
  "endsAt" timestamptz NOT NULL,
  hits integer NOT NULL
);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "ownerId" uuid NOT NULL REFERENCES users,
  visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
  -- Who may open a private photo besides its owner.
  "viewerIds" uuid[] NOT NULL DEFAULT '{}',
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX media_of_owner ON media ("ownerId");
