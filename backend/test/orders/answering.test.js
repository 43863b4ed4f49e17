import { addHours } from '../../src/rules/days';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { cardOf, refusal, Scene, startAtWinterNoon } from './scene';

const server = useServer();

beforeAll(() => startAtWinterNoon(server));

describe('checkout', () => {
  const checkout = async (item) => {
    const provider = await server.openStore();
    const { id } = await server.listItem(provider, item);
    const basket = { itemIds: [id], ...(await server.days(5, 7)) };
    return { provider, id, basket, family: await server.signIn() };
  };

  test('authorises the total and keeps the deposit apart', async () => {
    const scene = await Scene.requested(server);
    expect(scene.order).toMatchObject({
      status: 'requested',
      days: 3,
      rentalCents: 1500,
      serviceFeeCents: 150,
      totalCents: 1650,
      depositCents: 2000,
      pickup: null,
    });
    expect(await scene.card()).toEqual([0, 0, 1650]);
    expect(await scene.titlesTold('provider')).toEqual(['New request']);
  });

  test('a declined card or a card number makes no order', async () => {
    const { family, basket } = await checkout();
    const pay = (card) => family.post('/payments/intent', { ...basket, card });
    expect(refusal(await pay('card_declined'))).toEqual([402, 'card_declined']);
    expect((await pay('4242 4242 4242 4242')).body.errors.card).toMatch(
      /never its number/,
    );
    expect((await ok(family.get('/orders'))).results).toEqual([]);
  });

  test('one payment makes one order, however often it is sent', async () => {
    const { family, basket } = await checkout();
    const intent = await ok(
      family.post('/payments/intent', { ...basket, card: 'card_ok' }),
    );
    const orders = await Promise.all(
      Array.from({ length: 5 }, () =>
        ok(family.post('/orders', { ...basket, ...intent })),
      ),
    );
    expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
    expect(await cardOf(server, family)).toEqual([0, 0, 1650]);
  });

  test('changed terms refuse the order with the new quote and free the money', async () => {
    const { provider, id, family, basket } = await checkout();
    const { quoteId } = await ok(family.post('/orders/quote', basket));
    const pay = () =>
      family.post('/payments/intent', { ...basket, quoteId, card: 'card_ok' });
    const intent = await ok(pay());
    await ok(provider.patch(`/items/${id}`, { pricePerDayCents: 600 }));

    const refused = await family.post('/orders', { ...basket, ...intent });
    expect(refusal(refused)).toEqual([409, 'quote_changed']);
    expect(refused.body.quote.totalCents).toBe(1980);
    expect(refusal(await pay())).toEqual([409, 'quote_changed']);
    expect(await cardOf(server, family)).toEqual([0, 0, 0]);
  });

  test('an authorisation that never becomes an order is released', async () => {
    const { family, basket } = await checkout();
    const intent = await ok(
      family.post('/payments/intent', { ...basket, card: 'card_ok' }),
    );
    const stranger = await server.signIn();
    expect(
      (await stranger.post('/orders', { ...basket, ...intent })).status,
    ).toBe(404);
    expect(await cardOf(server, family)).toEqual([0, 0, 1650]);

    await server.passHours(1);
    expect(await cardOf(server, family)).toEqual([0, 0, 0]);
    expect(
      refusal(await family.post('/orders', { ...basket, ...intent })),
    ).toEqual([409, 'payment_released']);
  });

  test('a provider cannot book their own store', async () => {
    const { provider, basket } = await checkout();
    expect(refusal(await provider.post('/orders/quote', basket))).toEqual([
      403,
      'own_store',
    ]);
  });

  test('the delivery address shows to the provider only from acceptance', async () => {
    const delivery = { lat: 52.54, lng: 13.41, address: 'Garden Lane 4' };
    const scene = await Scene.requested(server, {
      item: { deliveryOffered: true, deliveryFeeCents: 400 },
      delivery,
    });
    expect(scene.order.totalCents).toBe(2050);
    expect(JSON.stringify(await scene.seenBy('provider'))).not.toMatch(
      /Garden|52\.54\b/,
    );
    expect((await scene.act('provider', 'accept')).delivery).toEqual(delivery);
    expect((await scene.act('family', 'cancel')).delivery).toBeNull();
  });
});

describe('answering a request', () => {
  test('accepting captures, holds the deposit and shows the address', async () => {
    const scene = await Scene.accepted(server);
    expect(await scene.card()).toEqual([1650, 0, 2000]);
    expect(await scene.seenBy('family')).toMatchObject({
      status: 'accepted',
      pickup: { address: 'Example Street 1' },
      money: { chargedCents: 1650, heldCents: 2000, authorisedCents: 0 },
      timeline: [{ kind: 'request' }, { kind: 'accept', actor: 'provider' }],
    });
    expect(await scene.titlesTold('family')).toEqual(['Request accepted']);
  });

  test('it displaces exactly the requests that it showed, turnaround included', async () => {
    const scene = await Scene.requested(server, {
      item: { turnaroundDays: 2 },
    });
    const day = (count) => ({
      start: scene.afterEnd(count),
      end: scene.afterEnd(count),
    });
    const [same, inTurnaround, clear] = [
      await scene.rival(),
      await scene.rival(day(2)),
      await scene.rival(day(3)),
    ];

    const inbox = await ok(scene.provider.get('/orders/requests'));
    expect(inbox.results[0].rivals.map(({ id }) => id)).toEqual([
      same.order.id,
      inTurnaround.order.id,
    ]);
    expect(inbox.results[0].customer.completedRentals).toBe(0);
    await scene.act('provider', 'accept');

    for (const rival of [same, inTurnaround]) {
      expect((await rival.seenBy('family')).rejection.automatic).toBe(true);
      expect(await rival.card()).toEqual([0, 0, 0]);
    }
    expect((await clear.seenBy('family')).status).toBe('requested');
    const late = await same.try('provider', 'accept');
    expect(refusal(late)).toEqual([409, 'dates_taken']);
    expect(late.body.order.status).toBe('rejected');
  });

  test.each(['card_hold_declined', 'card_capture_declined'])(
    '%s undoes everything until another card is given',
    async (card) => {
      const scene = await Scene.requested(server, { card });
      const rival = await scene.rival();
      expect(refusal(await scene.try('provider', 'accept'))).toEqual([
        402,
        'card_declined',
      ]);
      expect(await scene.card()).toEqual([0, 0, 1650]);
      expect((await scene.seenBy('family')).next.step).toBe('card');
      expect((await rival.seenBy('family')).status).toBe('requested');

      expect(
        (await scene.try('family', 'card', { card: 'card_declined' })).status,
      ).toBe(402);
      await scene.act('family', 'card', { card: 'card_ok' });
      await scene.act('provider', 'accept');
      expect(await scene.card()).toEqual([1650, 0, 2000]);
    },
  );

  test('a rejection carries its reason and frees the money', async () => {
    const scene = await Scene.requested(server);
    await scene.act('provider', 'reject', {
      reason: 'not_ready',
      message: 'A wheel is loose.',
    });
    expect((await scene.seenBy('family')).rejection).toEqual({
      reason: 'not_ready',
      message: 'A wheel is loose.',
      automatic: false,
    });
    expect(await scene.card()).toEqual([0, 0, 0]);
  });

  test('a request expires after 24 hours, with one reminder before', async () => {
    const scene = await Scene.requested(server);
    await server.moveClockTo(addHours(scene.order.createdAt, 23.99));
    expect((await scene.seenBy('family')).status).toBe('requested');
    await server.moveClockTo(addHours(scene.order.createdAt, 24));
    expect((await scene.seenBy('family')).status).toBe('expired');
    expect(await scene.card()).toEqual([0, 0, 0]);
    expect(await scene.titlesTold('provider')).toEqual([
      'New request',
      'A request is about to expire',
      'Request expired',
    ]);
  });

  test('it expires at the start if that is sooner, but never in under 2 hours', async () => {
    const { order: tomorrow } = await Scene.requested(server, { days: [1, 1] });
    const { order: today } = await Scene.requested(server, { days: [0, 0] });
    expect(tomorrow.expiresAt).toBe(tomorrow.startsAt);
    expect(today.expiresAt).toBe(addHours(today.createdAt, 2));
  });
});
