import fc from 'fast-check';
import { CitiesService } from '../../src/places/cities.service';
import { PlacesService } from '../../src/places/places.service';
import { TownList } from '../../src/places/town-list';
import { distanceKm } from '../../src/rules/distance';
import { publicPosition } from '../../src/rules/public-grid';

const townList = new TownList();
const cities = new CitiesService(townList);
const places = new PlacesService(townList);

const degrees = (min, max) =>
  fc
    .integer({ min: min * 1e6, max: max * 1e6 })
    .map((millionths) => millionths / 1e6);

describe('the public grid', () => {
  const anywhere = fc.record({
    lat: fc.oneof(degrees(-90, 90), fc.constantFrom(-90, 89.997, 90)),
    lng: fc.oneof(degrees(-180, 180), fc.constantFrom(-180, 180)),
  });

  test('moves a point by under 500 m, to a position that stays put', () => {
    fc.assert(
      fc.property(anywhere, (point) => {
        const shown = publicPosition(point);
        expect(distanceKm(point, shown)).toBeLessThan(0.5);
        expect(Math.abs(shown.lng)).toBeLessThanOrEqual(180);
        expect(publicPosition(shown)).toEqual(shown);
      }),
      { seed: 6, numRuns: 2000 },
    );
  });

  test.each([0, 52.52, 78.22, 89.5])(
    'has cells about 500 m wide at latitude %d',
    (lat) => {
      const twentyKm = 20 / (111.2 * Math.cos((lat * Math.PI) / 180));
      const cells = new Set(
        Array.from(
          { length: 2000 },
          (_, step) =>
            publicPosition({ lat, lng: (twentyKm * step) / 2000 }).lng,
        ),
      );
      expect(cells.size).toBeGreaterThanOrEqual(39);
      expect(cells.size).toBeLessThanOrEqual(42);
    },
  );
});

describe('locating a pin', () => {
  test.each([
    ['Kreuzberg', 52.49, 13.42, 'Berlin', 'DE', 'EUR', 'Europe/Berlin'],
    ['Potsdam', 52.4, 13.06, 'Potsdam', 'DE', 'EUR', 'Europe/Berlin'],
    ['Islington', 51.54, -0.1, 'London', 'GB', 'GBP', 'Europe/London'],
    [
      'Brooklyn',
      40.68,
      -73.95,
      'New York City',
      'US',
      'USD',
      'America/New_York',
    ],
    ['Shibuya', 35.66, 139.7, 'Tokyo', 'JP', 'JPY', 'Asia/Tokyo'],
    [
      'the German bank of the Rhine',
      48.573,
      7.815,
      'Kehl',
      'DE',
      'EUR',
      'Europe/Berlin',
    ],
    [
      'the French bank of the Rhine',
      48.573,
      7.79,
      'Strasbourg',
      'FR',
      'EUR',
      'Europe/Paris',
    ],
    ['the date line', -16.8, 180, 'Labasa', 'FJ', 'FJD', 'Pacific/Fiji'],
  ])('%s', (_, lat, lng, city, country, currency, timeZone) => {
    expect(places.locate({ lat, lng })).toMatchObject({
      city,
      country,
      currency,
      timeZone,
    });
  });

  test('the city tells no more than the public position', () => {
    fc.assert(
      fc.property(degrees(47, 49), degrees(7, 9), (lat, lng) => {
        const { city, publicLat, publicLng } = places.locate({ lat, lng });
        expect(places.locate({ lat: publicLat, lng: publicLng }).city).toBe(
          city,
        );
      }),
      { seed: 6, numRuns: 30 },
    );
  });

  test('every country has a currency', () => {
    const firstOfCountry = new Map();
    townList.towns.region.forEach((region, index) =>
      firstOfCountry.set(townList.regions[region].country, index),
    );
    const without = [...firstOfCountry.values()]
      .map((index) => places.locate(townList.at(index)))
      .filter(({ currency }) => !currency);
    expect(without).toEqual([]);
  });
});

describe('a typed city', () => {
  test.each([
    ['München', 'Munich', 'DE'],
    ['  MUNCHEN ', 'Munich', 'DE'],
    ['munich', 'Munich', 'DE'],
    ['Cologne', 'Köln', 'DE'],
    ['Lisboa', 'Lisbon', 'PT'],
    ['lodz', 'Łódź', 'PL'],
    ['sao   paulo', 'São Paulo', 'BR'],
    ['saint louis', 'St. Louis', 'US'],
    ['東京', 'Tokyo', 'JP'],
    ['berl', 'Berlin', 'DE'],
    ['Paris', 'Paris', 'FR'],
    ['Paris,', 'Paris', 'FR'],
    ['London, Canada', 'London', 'CA'],
    ['london,on', 'London', 'CA'],
    ['London, UK', 'London', 'GB'],
    ['Berlin, Deutschland', 'Berlin', 'DE'],
  ])('"%s" is %s, %s', (typed, name, country) => {
    expect(cities.suggest(typed)[0]).toMatchObject({ name, country });
  });

  test.each(['Paris, TX', 'paris, texas', 'Paris, Texas, USA'])(
    '"%s" is in Texas',
    (typed) => {
      expect(cities.suggest(typed)).toEqual([
        {
          name: 'Paris',
          region: 'Texas',
          country: 'US',
          lat: 33.66094,
          lng: -95.55551,
        },
      ]);
    },
  );

  test('namesakes come largest first', () => {
    const regions = cities.suggest('Springfield').map(({ region }) => region);
    expect(regions.slice(0, 3)).toEqual([
      'Missouri',
      'Massachusetts',
      'Illinois',
    ]);
  });

  test.each(['Xyzzyville', '%', '🍼', ', France', 'Berlin, Atlantis'])(
    '"%s" is no city',
    (typed) => {
      expect(cities.suggest(typed)).toEqual([]);
    },
  );
});
