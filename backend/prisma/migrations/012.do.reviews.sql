CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  "orderId" uuid NOT NULL UNIQUE REFERENCES orders,
  -- Null once the author has deleted their account.
  "customerId" uuid REFERENCES users,
  "storeId" uuid NOT NULL REFERENCES stores,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL DEFAULT '',
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX reviews_of_store ON reviews ("storeId", seq);

-- Running sums over completed orders, for each family and each city.
CREATE TABLE community_totals (
  subject text NOT NULL,
  currency text NOT NULL,
  "completedRentals" integer NOT NULL,
  "savedCents" bigint NOT NULL,
  PRIMARY KEY (subject, currency)
);
