CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "storeId" uuid NOT NULL REFERENCES stores,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  photos text[] NOT NULL,
  -- Photos that were chosen but have not been uploaded yet.
  "pendingPhotos" integer NOT NULL DEFAULT 0,
  category text NOT NULL,
  brand text,
  model text,
  -- Brand and model without case, accents, spaces or punctuation.
  "brandKey" text COLLATE "C",
  "modelKey" text COLLATE "C",
  "conditionGrade" text,
  "weightLimitKg" double precision,
  "ageBand" text NOT NULL,
  "oldestAgeBand" text,
  tags text[] NOT NULL DEFAULT '{}',
  currency text NOT NULL,
  "pricePerDayCents" integer NOT NULL CHECK ("pricePerDayCents" > 0),
  "pricePerWeekCents" integer CHECK ("pricePerWeekCents" > 0),
  "pricePerMonthCents" integer CHECK ("pricePerMonthCents" > 0),
  "minDays" integer NOT NULL DEFAULT 1 CHECK ("minDays" >= 1),
  "turnaroundDays" integer NOT NULL DEFAULT 0 CHECK ("turnaroundDays" BETWEEN 0 AND 7),
  "depositCents" integer NOT NULL DEFAULT 0 CHECK ("depositCents" >= 0),
  conditions text NOT NULL DEFAULT '',
  "deliveryOffered" boolean NOT NULL DEFAULT false,
  "deliveryFeeCents" integer NOT NULL DEFAULT 0 CHECK ("deliveryFeeCents" >= 0),
  "salePriceCents" integer CHECK ("salePriceCents" > 0),
  "creditDays" integer NOT NULL DEFAULT 7,
  "newPriceCents" integer,
  "expiresOn" date,
  "safetyConfirmed" boolean NOT NULL DEFAULT false,
  "noCrashConfirmed" boolean NOT NULL DEFAULT false,
  -- The last day of the rental that has the item now. Once past, it is overdue.
  "dueBackOn" date,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('draft', 'active', 'paused', 'sold', 'deleted')),
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX items_of_store ON items ("storeId", "createdAt", id);
CREATE INDEX items_of_model ON items ("brandKey", "modelKey") WHERE "brandKey" IS NOT NULL;
