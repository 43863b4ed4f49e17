/** Lets higher modules follow orders, inside the transaction that saves them. */
export class OrderListeners {
  #listeners = [];

  /** `listener(tx, {before, after, input})`; `before` is null at checkout. */
  add(listener) {
    this.#listeners.push(listener);
  }

  async tell(tx, change) {
    for (const listener of this.#listeners) await listener(tx, change);
  }
}
