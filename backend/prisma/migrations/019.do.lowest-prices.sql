-- A sort by price compares amounts only within a currency.
DROP INDEX items_on_offer;
CREATE INDEX items_on_offer ON items (area, "storeId", category) INCLUDE (
  currency, "pricePerDayCents", "searchText", id, "ageBand", "oldestAgeBand", tags,
  "pricePerWeekCents", "pricePerMonthCents", "minDays", "turnaroundDays",
  "expiresOn", "dueBackOn", "deliveryOffered", "salePriceCents"
) WHERE status = 'active';

-- The lowest prices of a store's gear on offer, so that a sort by price reads a row a store.
ALTER TABLE stores ADD COLUMN "lowestDayCents" integer, ADD COLUMN "lowestWeekCents" integer,
  ADD COLUMN "lowestMonthCents" integer;

-- Whoever changes an item holds its store's lock, so this sees all of the store's gear.
-- Without the area, a plan made while the table was small would read the whole index.
CREATE FUNCTION note_lowest_prices() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stores SET ("lowestDayCents", "lowestWeekCents", "lowestMonthCents") = (day, week, month)
  FROM (
    SELECT min("pricePerDayCents"), min("pricePerWeekCents"), min("pricePerMonthCents") FROM items
    WHERE area = NEW.area AND "storeId" = NEW."storeId" AND status = 'active') AS lowest (day, week, month)
  WHERE id = NEW."storeId"
    AND ("lowestDayCents", "lowestWeekCents", "lowestMonthCents") IS DISTINCT FROM (day, week, month);
  RETURN NULL;
END $$;
CREATE TRIGGER priced
  AFTER INSERT OR UPDATE OF status, "pricePerDayCents", "pricePerWeekCents", "pricePerMonthCents" ON items
  FOR EACH ROW EXECUTE FUNCTION note_lowest_prices();

UPDATE stores SET ("lowestDayCents", "lowestWeekCents", "lowestMonthCents") = (
  SELECT min("pricePerDayCents"), min("pricePerWeekCents"), min("pricePerMonthCents") FROM items
  WHERE area = stores.area AND "storeId" = stores.id AND status = 'active');
