import { LRUCache } from 'lru-cache';

// Each prepared statement costs memory on every connection.
const MAX_PREPARED = 500;
// Search filters combine in thousands of ways, and the rare ones must not take the places.
const PREPARE_AT_USE = 5;

/** Names the statements that are worth preparing. */
export class StatementNames {
  #names = new Map();
  #uses = new LRUCache({ max: MAX_PREPARED });

  /** Undefined for a statement that is to be planned afresh. */
  of(text) {
    if (!this.#names.has(text) && this.#names.size < MAX_PREPARED) {
      const uses = (this.#uses.get(text) ?? 0) + 1;
      if (uses < PREPARE_AT_USE) this.#uses.set(text, uses);
      else this.#names.set(text, `statement_${this.#names.size}`);
    }
    return this.#names.get(text);
  }
}
