-- A deleted store keeps an emptied row, so that its customers' orders stay whole.
CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "ownerId" uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  bio text NOT NULL DEFAULT '',
  "depositPolicy" text NOT NULL DEFAULT '',
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  address text NOT NULL,
  "publicLat" double precision NOT NULL,
  "publicLng" double precision NOT NULL,
  city text NOT NULL,
  country text NOT NULL,
  currency text NOT NULL,
  "timeZone" text NOT NULL,
  "noticeDays" integer NOT NULL DEFAULT 0,
  "handoverTime" text NOT NULL DEFAULT '09:00',
  "deliveryRadiusKm" integer NOT NULL DEFAULT 10,
  -- [{start, end}]: days on which no rental may begin or end.
  away jsonb NOT NULL DEFAULT '[]',
  "payoutAccountId" text,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'active', 'paused', 'deleted')),
  "ratingAvg" double precision NOT NULL DEFAULT 0,
  "ratingCount" integer NOT NULL DEFAULT 0,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX stores_of_payout_account ON stores ("payoutAccountId");
