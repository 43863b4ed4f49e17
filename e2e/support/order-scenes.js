/** A store with a cot, and a family's request for it. Days count from the store's today. */
async function requestedOrder(
  market,
  { from = 5, to = 7, item: fields, ...booking } = {},
) {
  const provider = await market.openStore();
  const item = await market.listItem(provider, fields);
  const customer = await market.signIn();
  const order = await market.book(customer, item, {
    ...(await market.days(from, to)),
    ...booking,
  });
  return { provider, customer, item, order };
}

/** The same, after the provider has taken `steps` such as 'accept' and 'handover'. */
async function orderAfter(market, steps, options) {
  const scene = await requestedOrder(market, options);
  for (const step of steps)
    scene.order = await market.act(scene.provider, scene.order, step);
  return scene;
}

const openOrder = (market, as, order, options) =>
  market.openApp({ as, path: `orders/${order.id}`, ...options });

/** The order open on both sides, as `[family, store]`. */
const openBothSides = (market, { customer, provider, order }) =>
  Promise.all([
    openOrder(market, customer, order),
    openOrder(market, provider, order, { theme: 'light' }),
  ]);

module.exports = { requestedOrder, orderAfter, openOrder, openBothSides };
