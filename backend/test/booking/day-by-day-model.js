// The rules of "free", told one day at a time. Days are counted from today, a range is [first, last].
const daysOf = ([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export class DayByDayModel {
  constructor({ noticeDays, away, items }) {
    this.noticeDays = noticeDays;
    this.away = away.flatMap(daysOf);
    this.items = items.map((item) => ({ ...item, blocked: new Set() }));
    this.orders = [];
  }

  #isBooked(index, day, margin, except) {
    return this.orders.some(
      (order) =>
        order !== except &&
        order.status === 'accepted' &&
        order.basket.includes(index) &&
        day >= order.range[0] - margin &&
        day <= order.range[1] + margin,
    );
  }

  #areFree(basket, days, except) {
    return basket.every((index) => {
      const { blocked, turnaroundDays } = this.items[index];
      return days.every(
        (day) =>
          !blocked.has(day) &&
          !this.#isBooked(index, day, turnaroundDays, except),
      );
    });
  }

  #isLongEnough(basket, range) {
    return basket.every(
      (index) => daysOf(range).length >= this.items[index].minDays,
    );
  }

  #canStart(day) {
    return day >= this.noticeDays && !this.away.includes(day);
  }

  canBook(basket, range) {
    return (
      this.#isLongEnough(basket, range) &&
      this.#canStart(range[0]) &&
      !this.away.includes(range[1]) &&
      this.#areFree(basket, daysOf(range))
    );
  }

  canChange(order, range) {
    const [first, last] = order.range;
    const newDays = daysOf(range).filter((day) => day < first || day > last);
    return (
      (range[0] !== first || range[1] !== last) &&
      this.#isLongEnough(order.basket, range) &&
      (range[0] === first || this.#canStart(range[0])) &&
      (range[1] === last || !this.away.includes(range[1])) &&
      this.#areFree(order.basket, newDays, order)
    );
  }

  canBlock(index, range) {
    return daysOf(range).every((day) => !this.#isBooked(index, day, 0));
  }

  setBlocked(index, range, blocked) {
    for (const day of daysOf(range))
      this.items[index].blocked[blocked ? 'add' : 'delete'](day);
  }

  rejectDisplaced() {
    for (const order of this.withStatus('requested')) {
      if (!this.#areFree(order.basket, daysOf(order.range)))
        order.status = 'rejected';
    }
  }

  withStatus(status) {
    return this.orders.filter((order) => order.status === status);
  }
}
