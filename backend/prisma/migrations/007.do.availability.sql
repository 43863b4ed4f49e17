CREATE TABLE blocked_ranges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "itemId" uuid NOT NULL REFERENCES items,
  start date NOT NULL,
  "end" date NOT NULL,
  reason text NOT NULL CHECK (reason IN ('owner', 'order', 'trial', 'turnaround')),
  "orderId" uuid,
  -- Held while a payment is unsettled, and freed again if it is declined.
  provisional boolean NOT NULL DEFAULT false,
  CHECK (start <= "end"),
  CHECK ((reason = 'owner') = ("orderId" IS NULL)),
  CONSTRAINT one_order_per_item_and_day EXCLUDE USING gist (
    "itemId" WITH =,
    daterange(start, "end", '[]') WITH &&,
    "orderId" WITH <>
  ) WHERE (reason = 'order')
);
CREATE INDEX blocked_ranges_of_item ON blocked_ranges ("itemId", "end") INCLUDE (start, reason);
CREATE INDEX blocked_ranges_of_order ON blocked_ranges ("orderId") WHERE "orderId" IS NOT NULL;
