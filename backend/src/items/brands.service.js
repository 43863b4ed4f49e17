import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { nameKey } from '../rules/model-key';

const SUGGESTIONS = 6;
const SAMPLED_LISTINGS = 1000;

/** So that the first providers of a new marketplace get suggestions too. */
const WELL_KNOWN_BRANDS =
  `Aprica, Baby Jogger, BabyBjörn, Babyzen, Britax Römer, Bugaboo, Chicco,
  Clek, Combi, Cybex, Deuter, Doona, Ergobaby, Evenflo, Graco, Hauck, IKEA, Joie, Joolz, Manduca,
  Maxi-Cosi, Medela, Nuna, Osprey, Peg Perego, Philips Avent, Puky, Silver Cross, Stokke, Thule,
  UPPAbaby, Woom`.split(/,\s+/);

// Keys hold only letters and digits, and sort by code point.
const startsWith = (column, key) =>
  sql`${column} >= ${key} AND ${column} < ${`${key}\u{10FFFF}`}`;

/** Suggests names as they are most often written in public listings. */
@Injectable()
@Dependencies(Database)
export class BrandsService {
  constructor(db) {
    this.db = db;
  }

  suggest({ q, brand }) {
    const key = nameKey(q) ?? '';
    return brand ? this.#models(brand, key) : this.#brands(key);
  }

  async #brands(key) {
    const listed = await this.#commonNames(
      sql`brand AS name, "brandKey" AS key`,
      startsWith(sql`"brandKey"`, key),
    );
    const known = WELL_KNOWN_BRANDS.filter((name) =>
      nameKey(name).startsWith(key),
    );
    const byKey = new Map(
      [...listed, ...known].map((name) => [nameKey(name), name]),
    );
    return [...byKey.values()]
      .slice(0, SUGGESTIONS)
      .map((brand) => ({ brand, model: null }));
  }

  async #models(brand, key) {
    const models = await this.#commonNames(
      sql`model AS name, "modelKey" AS key`,
      sql`"brandKey" = ${nameKey(brand)} AND ${startsWith(sql`"modelKey"`, key)}`,
    );
    return models.map((model) => ({ brand, model }));
  }

  async #commonNames(columns, matches) {
    const rows = await this.db.rows(sql`
      SELECT mode() WITHIN GROUP (ORDER BY name) AS name
      FROM (
        SELECT ${columns} FROM items
        WHERE ${matches} AND status IN ('active', 'sold')
        LIMIT ${SAMPLED_LISTINGS}) sample
      GROUP BY key ORDER BY count(*) DESC, key LIMIT ${SUGGESTIONS}`);
    return rows.map(({ name }) => name);
  }
}
