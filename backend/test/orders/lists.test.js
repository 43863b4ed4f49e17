import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { refusal, Scene } from './scene';

const server = useServer();

async function idsByPage(caller, query) {
  const ids = [];
  let cursor;
  do {
    const page = await ok(
      caller.get('/orders', { ...query, limit: 1, cursor }),
    );
    ids.push(...page.results.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('upcoming orders come by their start, active ones by their end, past ones newest first', async () => {
  const provider = await server.openStore();
  const family = await server.signIn();
  const orders = [];
  for (const days of [
    [3, 5],
    [2, 9],
    [4, 6],
    [2, 7],
  ]) {
    const item = await server.listItem(provider);
    orders.push(await server.book(family, item, await server.days(...days)));
  }
  const expectOrder = async (tab, places) => {
    const ids = places.map((place) => orders[place].id);
    expect(await idsByPage(family, { role: 'customer', tab })).toEqual(ids);
    expect(await idsByPage(provider, { role: 'provider', tab })).toEqual(ids);
  };
  const actOnAll = async (action) => {
    for (const order of orders) await server.act(provider, order, action);
  };

  await expectOrder('upcoming', [1, 3, 0, 2]);
  await actOnAll('accept');
  await expectOrder('upcoming', [1, 3, 0, 2]);
  await server.passHours(3 * 24 + 1);
  await actOnAll('handover');
  await expectOrder('active', [0, 2, 3, 1]);
  await actOnAll('return');
  await expectOrder('active', [0, 2, 3, 1]);
  await server.passHours(73);
  await expectOrder('past', [3, 2, 1, 0]);
});

test('a request says that its gear is overdue, until it is back', async () => {
  const late = await Scene.active(server);
  await late.goTo(late.order.end, '20:00');
  const next = await late.rival(await server.days(5, 6));
  const warnings = async () => [
    (await ok(late.provider.get('/orders/requests'))).results[0].gearOverdue,
    (await next.seenBy('provider')).gearOverdue,
  ];
  expect(await warnings()).toEqual([false, false]);

  await late.goTo(late.afterEnd(1));
  expect(await warnings()).toEqual([true, true]);
  expect(refusal(await next.try('provider', 'accept'))).toEqual([
    409,
    'item_overdue',
  ]);

  await late.act('provider', 'return');
  expect(await warnings()).toEqual([false, false]);
});
