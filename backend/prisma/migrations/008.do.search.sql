-- A point on the Earth as x, y and z in km. The straight line between two such
-- points orders them as the way along the surface does, at the poles and across
-- the date line too.
CREATE FUNCTION earth_position(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[
    6371 * cosd(lat) * cosd(lng),
    6371 * cosd(lat) * sind(lng),
    6371 * sind(lat)
  ]);

-- Search knows a store only by its public position.
ALTER TABLE stores ADD COLUMN "earthPosition" cube
  GENERATED ALWAYS AS (earth_position("publicLat", "publicLng")) STORED;
CREATE INDEX stores_by_position ON stores USING gist ("earthPosition") WHERE status = 'active';

-- In a database with the C locale, lower() knows only A to Z.
CREATE FUNCTION lower_anywhere(words text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN translate(lower(words),
    'ÆØŒÐĐÞŁАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІЈЉЊЋЂЏҐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς',
    'æøœðđþłабвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњћђџґαβγδεζηθικλμνξοπρστυφχψωσ');

-- Lower-case words without accents, a space on each side of each.
-- src/search/words.js does the same to what is typed.
ALTER TABLE items ADD COLUMN "searchText" text GENERATED ALWAYS AS (
  ' ' || left(regexp_replace(
    replace(lower_anywhere(regexp_replace(
      normalize(title || ' ' || coalesce(brand, '') || ' ' || coalesce(model, ''), NFKD),
      '[\u0300-\u036f\ufe0f''’]', '', 'g')), 'ß', 'ss'),
    '[-–—\s,.;:!?/()"“”]+', ' ', 'g'), 400) || ' '
) STORED;

-- Holds all that search filters on, so that a store's gear is one short read.
CREATE INDEX items_on_offer ON items ("storeId", category) INCLUDE (
  id, "ageBand", "oldestAgeBand", tags, "pricePerDayCents", "pricePerWeekCents",
  "pricePerMonthCents", "minDays", "turnaroundDays", "expiresOn", "dueBackOn",
  "deliveryOffered", "salePriceCents", "searchText"
) WHERE status = 'active';
