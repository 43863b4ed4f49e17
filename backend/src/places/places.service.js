import { Dependencies, Injectable } from '@nestjs/common';
import countryToCurrency from 'country-to-currency';
import { find as findZones, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import { publicPosition } from '../rules/public-grid';
import { TownList } from './town-list';

// geo-tz would keep every border that it has ever read.
setCache({ store: new LRUCache({ max: 100 }) });

// The last radius spans the Earth, so a pin in the desert still gets a town.
const SEARCH_RADII_KM = [30, 300, 20_100];
const CITY_PEOPLE_PER_KM2 = 6000;

const zoneAt = ({ lat, lng }) => findZones(lat, lng)[0];

const least = (list, valueOf) =>
  list.reduce((best, entry) => (valueOf(entry) < valueOf(best) ? entry : best));

const orAll = (list, isPreferred) =>
  list.some(isPreferred) ? list.filter(isPreferred) : list;

const coversPoint = ({ km, population }) =>
  Math.PI * km ** 2 * CITY_PEOPLE_PER_KM2 <= population;

@Injectable()
@Dependencies(TownList)
export class PlacesService {
  constructor(townList) {
    this.townList = townList;
  }

  /** What follows from a pin. The city depends on the public position alone. */
  locate({ lat, lng }) {
    const pin = { lat, lng };
    const shown = publicPosition(pin);
    const { country } = least(this.#townsAround(pin), ({ km }) => km);
    return {
      city: this.townAt(shown).name,
      country,
      currency: countryToCurrency[country],
      timeZone: zoneAt(pin),
      publicLat: shown.lat,
      publicLng: shown.lng,
    };
  }

  /** The town that people there would name: Berlin, rather than Kreuzberg. */
  townAt(point) {
    const around = this.#townsAround(point);
    const nearest = least(around, ({ km }) => km);
    const towns = orAll(
      around.filter(
        ({ region, country }) =>
          region === nearest.region && country === nearest.country,
      ),
      ({ isDistrict }) => !isDistrict,
    );
    const covering = towns.filter(coversPoint);
    return covering.length > 0
      ? least(covering, ({ population }) => -population)
      : least(towns, ({ km, population }) => km / Math.cbrt(population + 1));
  }

  /** Zone borders are exact, so they keep out the towns across a frontier. */
  #townsAround(point) {
    let found = [];
    for (const radiusKm of SEARCH_RADII_KM) {
      found = this.townList.within(point, radiusKm);
      if (found.length > 0) break;
    }
    const zone = zoneAt(point);
    return orAll(
      found
        .sort((a, b) => a.km - b.km)
        .slice(0, 1000)
        .map(({ index, km }) => ({ ...this.townList.at(index), km })),
      ({ timeZone }) => timeZone === zone,
    );
  }
}
