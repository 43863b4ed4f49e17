import { LRUCache } from 'lru-cache';

// A prepared statement costs each connection about 120 times its length in memory.
// Searches are the long ones, and their filters combine in thousands of ways.
const LONG_TEXT = 3000;
export const MOST_PREPARED = { short: 500, long: 60 };
// Rare statements must not take the places.
const PREPARE_AT_USE = 5;

/** Names the statements that are worth preparing. */
export class StatementNames {
  #names = new Map();
  #places = { ...MOST_PREPARED };
  #uses = new LRUCache({ max: MOST_PREPARED.short });

  /** Undefined for a statement that is to be planned afresh. */
  of(text) {
    return this.#names.get(text) ?? this.#consider(text);
  }

  #consider(text) {
    const size = text.length > LONG_TEXT ? 'long' : 'short';
    if (this.#places[size] === 0) return undefined;
    const uses = (this.#uses.get(text) ?? 0) + 1;
    this.#uses.set(text, uses);
    if (uses < PREPARE_AT_USE) return undefined;

    const name = `statement_${this.#names.size}`;
    this.#names.set(text, name);
    this.#places[size] -= 1;
    return name;
  }
}
