import execa from 'execa';
import { SERVER_COMMAND } from '../scripts/lib/paths';
import { useMarketplace } from './support';
import {
  openBothSides,
  openOrder,
  orderAfter,
  requestedOrder,
} from './support/order-scenes';

const market = useMarketplace({ demo: false });

const TOMORROW = { from: 1, to: 3 };

async function choose(app, action) {
  await app.tap('More actions');
  await app.tap(action);
}

async function addPhoto(app) {
  await app.tap('Add photos');
  await app.choosePhotos(() => app.tap(/^Choose from library/));
  await app.see('1 of 8');
}

test('one order goes from request to payout, across a crash of the server', async () => {
  const scene = await requestedOrder(market, TOMORROW);
  const [family, store] = await openBothSides(market, scene);
  await store.tap('Accept');
  await store.tap('Accept and charge');
  await family.see('Example Street 1');

  await market.server.restart('SIGKILL');

  await store.tap('Mark handed over');
  await addPhoto(store);
  await store.checkAccess();
  await store.tap('Confirm handover');
  await family.see(/^Due back/);
  await family.tap('Open photo 1 of 1');
  await family.tap(/^Close/);

  await market.passHours(48);
  await store.tap('Mark returned');
  await store.tap('Confirm return');
  await family.see('The gear is back');
  await store.see('Check the gear');
  await store.checkAccess();

  await market.passHours(72);
  await family.see('How was it?');
  await store.see('You earned €15.00 from this order.');
  expect(await market.ledger(scene.customer)).toEqual({
    chargedCents: 1650,
    refundedCents: 0,
    heldCents: 0,
  });

  await store.goto('earnings');
  await store.page.getByRole('group', { name: 'Paid out: €15.00' }).waitFor();
  await store.checkAccess();
});

test('a damage claim is filed, answered and decided by support', async () => {
  const scene = await orderAfter(
    market,
    ['accept', 'handover', 'return'],
    TOMORROW,
  );
  const [family, store] = await openBothSides(market, scene);
  await store.tap('Report damage');
  await store.fill('What is damaged', 'The mesh is torn.');
  await store.fill('Amount to claim', '25');
  await store.tap('File the claim');
  await store.see('Enter at most €20.00.');
  await store.fill('Amount to claim', '12,50');
  await addPhoto(store);
  await store.tap('File the claim');

  await family.see('The mesh is torn.');
  await family.tap('Answer the claim');
  await family.fill('Your side', 'It was frayed already.');
  await family.tap('Send answer');
  await store.see('It was frayed already.');

  await execa.node(SERVER_COMMAND, ['admin', 'award', scene.order.id, '800'], {
    nodeOptions: [],
    env: { DATA_DIR: market.server.dataDir, DATABASE_URL: undefined },
  });
  await family.see('Awarded by support');
  await store.see('You earned €23.00 from this order.');
  expect(await market.ledger(scene.customer)).toEqual({
    chargedCents: 2450,
    refundedCents: 0,
    heldCents: 0,
  });
});

test('overdue days show their cost, release the next family and are charged at the return', async () => {
  const scene = await orderAfter(market, ['accept', 'handover'], TOMORROW);
  const nextCustomer = await market.signIn();
  const nextOrder = await market.book(
    nextCustomer,
    scene.item,
    await market.days(6, 8),
  );
  await market.act(scene.provider, nextOrder, 'accept');
  await market.moveClockTo(`${(await market.days(5, 5)).start}T12:00:00Z`);

  const nextFamily = await openOrder(market, nextCustomer, nextOrder);
  await nextFamily.see('The gear is overdue with another family');
  await nextFamily.tap('Ask to be released');
  await nextFamily.tap('Release me');
  await nextFamily.see('€16.50 went back to your card.');

  const [family, store] = await openBothSides(market, scene);
  await family.see('2 days overdue');
  await family.see('The extra days cost €11.00 so far');
  await family.tap('I have returned it');
  await family.tap('Report return');
  await store.see('says that the gear is back');
  await store.tap('Mark returned');
  await store.see('Otherwise the family is charged €11.00 for 2 days.');
  await store.tap('Confirm return');
  await family.see('€11.00 was charged for the overdue days.');
  expect((await market.ledger(scene.customer)).chargedCents).toBe(2750);
});

test('a provider waives overdue days, reports the gear lost and withdraws the claim', async () => {
  const { provider, order } = await orderAfter(
    market,
    ['accept', 'handover'],
    TOMORROW,
  );
  await market.passHours(11 * 24);
  const store = await openOrder(market, provider, order);
  await choose(store, 'Waive the overdue days');
  await store.tap('Waive them');
  await store.see('The extra days are not charged.');

  await choose(store, 'Report it lost');
  await store.fill('What happened', 'No answer for a week.');
  await store.tap('File the claim');
  await store.see('Claim for lost gear');
  await store.tap('Withdraw the claim');
  await store.tap('Withdraw');
  await store.see('Withdrawn. Nothing is taken from the deposit.');
});

test('a half-written problem survives a reload, and a part refund settles it', async () => {
  const scene = await orderAfter(market, ['accept', 'handover'], TOMORROW);
  const [family, store] = await openBothSides(market, scene);
  await choose(family, 'Report a problem');
  await family.tap('It is the wrong gear');
  await family.fill('Details (optional)', 'This is the smaller cot.');
  await family.page.reload();
  await choose(family, 'Report a problem');
  await family.tap('Send report');

  await store.see('This is the smaller cot.');
  await store.tap('Refund a part');
  await store.fill('Amount', '5');
  await store.tap('Send refund');
  await family.see('That settles the problem.');
  await family.gone('A problem is open');
  expect((await market.ledger(scene.customer)).refundedCents).toBe(550);
});

test('a provider closes their own problem, then cancels with a full refund', async () => {
  const scene = await orderAfter(market, ['accept'], TOMORROW);
  await market.moveClockTo(scene.order.startsAt);
  await market.act(scene.provider, scene.order, 'problem', {
    reason: 'no_show',
  });
  const store = await openOrder(market, scene.provider, scene.order);
  await store.tap('It is settled');
  await store.tap('Close the problem');
  await store.gone('A problem is open');

  await store.tap('Cancel order');
  await store.see('Refund to the family');
  await store.tap('Yes, cancel it');
  await store.see("€16.50 went back to the family's card.");
});

test('a disputed return goes to support, and either side can add photos', async () => {
  const scene = await orderAfter(market, ['accept', 'handover'], TOMORROW);
  await market.act(scene.customer, scene.order, 'return-report');
  const [family, store] = await openBothSides(market, scene);
  await store.tap('It is not back');
  await store.fill('What happened', 'Nothing is at our door.');
  await store.tap('Send to support');
  await family.see('The return is disputed');

  await choose(family, 'Add condition photos');
  await family.tap('Add to the timeline');
  await family.see('Add at least 1 photo.');
  await addPhoto(family);
  await family.tap('Add to the timeline');
  await store.see("The family added photos of the gear's condition.");
});

test('with the deposit hold lapsed, handing over needs the waiver', async () => {
  const { provider, order } = await orderAfter(market, ['accept'], {
    from: 9,
    to: 10,
    card: 'card_later_declined',
  });
  await market.moveClockTo(order.startsAt);
  const store = await openOrder(market, provider, order);
  await store.tap('Mark handed over');
  await store.tap('Confirm handover');
  await store.see('Tick this, or wait for another card.');
  await store.tap('Hand over without a deposit');
  await store.tap('Confirm handover');
  await store.see('The provider handed the gear over, without a deposit.');
});
