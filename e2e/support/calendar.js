/** The calendar's button for a day such as "10 June". Its name goes on to say what state the day is in. */
const dayName = (day, state = '') =>
  new RegExp(`^\\w+ ${day} \\d{4}${state && `.*, ${state}`}`);

async function tapDays(app, ...days) {
  for (const day of days) await app.tap(dayName(day));
}

/** From Checkout to the order's screen. */
async function pay(app) {
  await app.tap(/^Continue to payment ·/);
  await app.tap('Send request');
  await app.page.waitForURL(/\/orders\/[\w-]+$/);
  return app.page.url().split('/').pop();
}

module.exports = { dayName, tapDays, pay };
