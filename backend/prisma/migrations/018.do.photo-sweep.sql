-- When, in real time, the sweep first found that nothing refers to the photo.
ALTER TABLE media ADD COLUMN "unusedSince" timestamptz;

-- One row: how far the sweep has come on its round of the photos' owners.
CREATE TABLE photo_sweep (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  -- Null between rounds.
  "ownerId" uuid,
  "movedAt" timestamptz NOT NULL
);
INSERT INTO photo_sweep ("movedAt") VALUES (to_timestamp(0));
