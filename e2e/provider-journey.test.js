import { ok } from '../backend/test/support/caller';
import { useMarketplace } from './support';
import { openOrder, orderAfter, requestedOrder } from './support/order-scenes';

const market = useMarketplace();

async function skipAhead(app, step) {
  await app.tap(/^Profile/);
  await app.tap(/^Sandbox/);
  const moved = app.page.waitForResponse(
    (response) =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/sandbox/clock'),
  );
  await app.tap(step);
  await moved;
  await app.tap('Close');
}

test('a provider answers three competing requests and walks one to its payout, by tapping', async () => {
  const provider = await market.openStore();
  const app = await market.openApp({ as: provider, path: 'requests' });
  await app.see('Add your first item.');

  const item = await market.listItem(provider);
  for (const [name, ...days] of [
    ['Ana', 2, 4],
    ['Ben', 3, 5],
    ['Cem', 4, 6],
  ])
    await market.book(
      await market.signIn(name),
      item,
      await market.days(...days),
    );
  const answer = (name, label) =>
    app.page
      .getByRole('group', { name: `Request from ${name}` })
      .getByRole('button', { name: label, exact: true })
      .click();

  await app.see('3 requests compete');
  await answer('Cem', 'Reject');
  await app.tap('The dates do not work');
  await app.tap('Reject request');
  await app.see('2 requests compete');
  await answer('Ana', 'Accept');
  await app.see('Ben will be told');
  await app.tap('Accept and charge');
  await app.see('No requests waiting');

  await skipAhead(app, '+3 days');
  await app.tap(/^Orders/);
  await app.tap(/Ana.*Accepted/);
  await app.tap('Mark handed over');
  await app.tap('Confirm handover');
  await app.see('Due back');
  await app.tap('Back');
  // With nothing upcoming, the list opens on what is running.
  await app.tap(/Ana.*Active/);
  await app.tap('Mark returned');
  await app.tap('Confirm return');
  await app.see('Report any damage by');
  await app.tap('Back');

  await skipAhead(app, '+3 days');
  await app.tap('Earnings');
  await app.page.getByRole('group', { name: 'Paid out: €15.00' }).waitFor();
});

test('the inbox leads from overdue gear to its return, whose late days can be waived', async () => {
  const { provider, customer, item } = await orderAfter(
    market,
    ['accept', 'handover'],
    { from: 1, to: 1 },
  );
  await market.moveClockTo(`${(await market.days(1, 1)).start}T18:00:00Z`);
  await market.book(await market.signIn(), item, await market.days(5, 6));
  await market.passHours(12);

  const app = await market.openApp({ as: provider, path: 'requests' });
  await app.see('The gear is overdue with another family');
  await app.tap('See who has it');
  await app.tap(/1 day late/);
  await app.tap('Mark returned');
  await app.tap('Waive the overdue days');
  await app.tap('Confirm return');
  await app.see('Report any damage by');
  expect((await market.ledger(customer)).chargedCents).toBe(550);

  await app.tap('Back');
  await app.tap('Back');
  await app.gone('The gear is overdue');
  await app.tap('Accept');
  await app.tap('Accept and charge');
  await app.see('No requests waiting');
});

test('an acceptance that the bank answers late finishes by itself', async () => {
  const { provider, customer, order } = await requestedOrder(market, {
    card: 'card_slow',
  });
  const app = await openOrder(market, provider, order);
  await app.tap('Accept');
  await app.tap('Accept and charge');
  await app.see('Waiting for the bank');
  await app.see('There is no need to accept again.');
  await app.see('Pickup on');
  expect(await market.ledger(customer)).toMatchObject({
    chargedCents: 1650,
    heldCents: 2000,
  });
});

test('in a browser, Enter sends a message and Shift with Enter starts a line', async () => {
  const { customer, order } = await requestedOrder(market);
  const app = await openOrder(market, customer, order);
  await app.tap('Chat');
  await app.fill('Message', 'One');
  for (const key of ['Shift+Enter', '2', 'Enter'])
    await app.page.keyboard.press(key);
  await app.gone('Say hello');
  await app.gone('Pending');
  const [{ lastMessage }] = (await ok(customer.get('/conversations'))).results;
  expect(lastMessage.text).toBe('One\n2');
});
