import { hash } from 'node:crypto';

/** Random choices that the same seed repeats. */
export class Dice {
  #throws = 0;

  constructor(seed) {
    this.seed = seed;
  }

  fraction() {
    this.#throws += 1;
    return (
      hash('sha1', `${this.seed} ${this.#throws}`, 'buffer').readUInt32BE() /
      2 ** 32
    );
  }

  chance(probability) {
    return this.fraction() < probability;
  }

  between(min, max) {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  pick(choices) {
    return choices[this.between(0, choices.length - 1)];
  }
}
