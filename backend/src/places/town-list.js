import { readFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize } from 'node:v8';
import { distanceKm } from '../rules/distance';

export const EXTRACT_FILE = path.join(
  __dirname,
  '../../generated/places/towns.bin',
);
export const UNITS_PER_DEGREE = 100_000;
const KM_PER_DEGREE = 111.1;

const textAt = ({ bytes, starts }, index) =>
  bytes.toString('utf8', starts[index], starts[index + 1]);

/** The first index at which `isBefore` stops being true. */
function lowerBound(length, isBefore) {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Every place of 1,000 people or more, as scripts/build-places.js packed them:
 * flat columns, ordered by latitude, which load at once and take little memory.
 */
export class TownList {
  constructor() {
    Object.assign(this, deserialize(readFileSync(EXTRACT_FILE)));
  }

  #positionOf(index) {
    return {
      lat: this.towns.lat[index] / UNITS_PER_DEGREE,
      lng: this.towns.lng[index] / UNITS_PER_DEGREE,
    };
  }

  at(index) {
    const { towns } = this;
    const region = this.regions[towns.region[index]];
    return {
      name: textAt(towns.name, index),
      region: region.name,
      country: region.country,
      ...this.#positionOf(index),
      population: towns.population[index],
      isDistrict: towns.isDistrict[index] === 1,
      timeZone: this.zones[towns.zone[index]],
    };
  }

  /** Calls `visit(town, isExact, isOwnName)` for each name key that starts with `key`. */
  eachNamed(key, visit) {
    const { text, town, isOwn } = this.keys;
    const boundOf = (bound) =>
      lowerBound(town.length, (index) => textAt(text, index) < bound);
    const [first, afterExact, end] = [key, `${key} `, `${key}\uffff`].map(
      boundOf,
    );
    for (let index = first; index < end; index += 1) {
      visit(town[index], index < afterExact, isOwn[index] === 1);
    }
  }

  /** `{index, km}` of the places within `radiusKm` of a point. */
  within(point, radiusKm) {
    const { lat } = this.towns;
    const [first, end] = [-radiusKm, radiusKm].map((km) => {
      const bound = (point.lat + km / KM_PER_DEGREE) * UNITS_PER_DEGREE;
      return lowerBound(lat.length, (index) => lat[index] < bound);
    });
    const found = [];
    for (let index = first; index < end; index += 1) {
      const km = distanceKm(point, this.#positionOf(index));
      if (km <= radiusKm) found.push({ index, km });
    }
    return found;
  }
}
