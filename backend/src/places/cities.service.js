import { Dependencies, Injectable } from '@nestjs/common';
import { nameKey } from './name-key';
import { TownList } from './town-list';

const SUGGESTIONS = 10;
const MAP_LABELS = 80;

// Towns of one name come largest first. The weights only decide between names,
// so that "York" offers York before Yorktown, and "Roma" offers Rome.
const weightOf = (isExact, isOwnName) => {
  if (isOwnName) return isExact ? 100 : 1;
  return isExact ? 2 : 0.05;
};

export const presentCity = ({ name, region, country, lat, lng }) => ({
  name,
  region,
  country,
  lat,
  lng,
});

@Injectable()
@Dependencies(TownList)
export class CitiesService {
  constructor(townList) {
    this.townList = townList;
  }

  /** Towns for "spring", "München" or "Paris, TX". */
  suggest(typed) {
    const [key, ...qualifiers] = typed.split(',').map(nameKey);
    if (!key) return [];
    const { towns } = this.townList;
    const regions = this.#regionsNamed(qualifiers.filter(Boolean));

    const scores = new Map();
    this.townList.eachNamed(key, (town, isExact, isOwnName) => {
      if (regions && !regions.has(towns.region[town])) return;
      const score = (towns.population[town] + 1) * weightOf(isExact, isOwnName);
      if (score > (scores.get(town) ?? 0)) scores.set(town, score);
    });
    return [...scores]
      .sort((a, b) => b[1] - a[1])
      .slice(0, SUGGESTIONS)
      .map(([town]) => presentCity(this.townList.at(town)));
  }

  /** The largest towns and districts around a point, to label a map with. */
  around({ lat, lng, radius }) {
    const { population } = this.townList.towns;
    return this.townList
      .within({ lat, lng }, radius)
      .sort((a, b) => population[b.index] - population[a.index])
      .slice(0, MAP_LABELS)
      .map(({ index }) => {
        const town = this.townList.at(index);
        return {
          ...presentCity(town),
          population: town.population,
          isDistrict: town.isDistrict,
        };
      });
  }

  /** Two letters are a code; anything longer may be a name that is still being typed. */
  #regionsNamed(qualifiers) {
    if (qualifiers.length === 0) return null;
    const fits = (keys, typed) =>
      keys.some((key) =>
        typed.length === 2 ? key === typed : key.startsWith(typed),
      );
    const { regions, countryKeys } = this.townList;
    const named = new Set();
    regions.forEach(({ keys, country }, index) => {
      const isNamed = (typed) =>
        fits(keys, typed) || fits(countryKeys[country], typed);
      if (qualifiers.every(isNamed)) named.add(index);
    });
    return named;
  }
}
