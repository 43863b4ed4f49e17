/** The marketplace's time. Sessions, rate limits and retries use real time instead. */
export class Clock {
  #standingAt = null;

  now() {
    return new Date(this.#standingAt ?? Date.now());
  }

  /** Only the sandbox stops the clock. Null lets it run in real time again. */
  standAt(instant) {
    this.#standingAt = instant;
  }
}
