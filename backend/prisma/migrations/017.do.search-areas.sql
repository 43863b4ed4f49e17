-- An area is a cell of a tenth of a degree. Items carry their store's, so that a
-- search which must look at all gear nearby reads a few runs of one index.
ALTER TABLE stores ADD COLUMN area integer NOT NULL
  GENERATED ALWAYS AS (round("publicLat" * 10) * 10000 + round("publicLng" * 10)) STORED;

DROP INDEX items_on_offer;
ALTER TABLE items ADD COLUMN area integer;
UPDATE items SET area = stores.area FROM stores WHERE stores.id = "storeId";
ALTER TABLE items ALTER COLUMN area SET NOT NULL;

CREATE FUNCTION place_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.area := (SELECT area FROM stores WHERE id = NEW."storeId");
  RETURN NEW;
END $$;
CREATE TRIGGER listed BEFORE INSERT ON items FOR EACH ROW EXECUTE FUNCTION place_item();

CREATE FUNCTION move_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE items SET area = NEW.area WHERE "storeId" = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER moved AFTER UPDATE ON stores
  FOR EACH ROW WHEN (OLD.area <> NEW.area) EXECUTE FUNCTION move_items();

-- Holds all that search filters on, so that a store's gear is one short read.
CREATE INDEX items_on_offer ON items (area, "storeId", category) INCLUDE (
  "pricePerDayCents", "searchText", id, "ageBand", "oldestAgeBand", tags,
  "pricePerWeekCents", "pricePerMonthCents", "minDays", "turnaroundDays",
  "expiresOn", "dueBackOn", "deliveryOffered", "salePriceCents"
) WHERE status = 'active';
