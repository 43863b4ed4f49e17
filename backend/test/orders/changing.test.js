import { addDays, addHours } from '../../src/rules/days';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { refusal, Scene, startAtWinterNoon } from './scene';

const server = useServer();

beforeAll(() => startAtWinterNoon(server));

describe('cancelling', () => {
  test('works up to and including 48 hours before the start', async () => {
    const [inTime, late] = [
      await Scene.accepted(server),
      await Scene.accepted(server),
    ];
    await server.moveClockTo(addHours(inTime.order.startsAt, -48));
    expect((await inTime.seenBy('family')).cancelRefundCents).toBe(1650);
    expect((await inTime.act('family', 'cancel')).cancelledBy).toBe('customer');
    expect(await inTime.card()).toEqual([1650, 1650, 0]);
    expect((await inTime.rival()).order.status).toBe('requested');

    await server.passHours(1 / 3600);
    expect((await late.seenBy('family')).actions).not.toContain('cancel');
    expect(refusal(await late.try('family', 'cancel'))).toEqual([
      409,
      'deadline_passed',
    ]);
    await late.act('provider', 'cancel');
    expect(await late.card()).toEqual([1650, 1650, 0]);
  });
});

describe('changing dates', () => {
  const weekly = { item: { pricePerWeekCents: 2500 }, days: [5, 9] };

  test('an extension is priced whole at the frozen prices', async () => {
    const scene = await Scene.accepted(server, weekly);
    await ok(
      scene.provider.patch(`/items/${scene.item.id}`, {
        pricePerDayCents: 9900,
      }),
    );
    const range = { start: scene.order.start, end: scene.afterEnd(4) };
    expect(
      (await ok(scene.try('family', 'changes/quote', range))).differenceCents,
    ).toBe(1100);

    await scene.act('family', 'changes', range);
    expect(refusal(await scene.try('provider', 'changes', range))).toEqual([
      409,
      'proposal_open',
    ]);
    expect((await scene.try('family', 'changes/approve')).status).toBe(409);
    expect(await scene.card()).toEqual([2750, 0, 2000]);
    expect(await scene.act('provider', 'changes/approve')).toMatchObject({
      days: 9,
      rentalCents: 3500,
    });
    expect(await scene.card()).toEqual([3850, 0, 2000]);
  });

  test('days taken meanwhile, or a declined card, move no money', async () => {
    const scene = await Scene.accepted(server, { card: 'card_later_declined' });
    const { start, end } = scene.order;
    await scene.act('family', 'changes', { start, end: scene.afterEnd(2) });
    expect((await scene.try('provider', 'changes/approve')).status).toBe(402);

    const rival = await scene.rival({
      start: scene.afterEnd(2),
      end: scene.afterEnd(3),
    });
    await rival.act('provider', 'accept');
    expect(refusal(await scene.try('provider', 'changes/approve'))).toEqual([
      409,
      'dates_taken',
    ]);
    expect(await scene.seenBy('family')).toMatchObject({ end, change: null });
    expect(await scene.card()).toEqual([1650, 0, 2000]);
  });

  test('a proposal lapses after 24 hours', async () => {
    const scene = await Scene.accepted(server);
    await scene.act('family', 'changes', {
      start: scene.order.start,
      end: scene.afterEnd(1),
    });
    await server.passHours(24);
    expect(refusal(await scene.try('provider', 'changes/approve'))).toEqual([
      409,
      'no_proposal',
    ]);
  });

  test('an offer restarts the expiry once, and yes accepts the order', async () => {
    const scene = await Scene.requested(server);
    const rival = await scene.rival();
    const offer = await server.days(20, 21);
    await server.passHours(10);
    const { expiresAt } = await scene.act('provider', 'changes', offer);
    expect(expiresAt).toBe(addHours(await server.now(), 24));

    await scene.act('provider', 'changes/withdraw');
    await server.passHours(1);
    expect((await scene.act('provider', 'changes', offer)).expiresAt).toBe(
      expiresAt,
    );
    await rival.act('provider', 'accept');
    expect(await scene.act('family', 'changes/approve')).toMatchObject({
      status: 'accepted',
      ...offer,
    });
    expect(await scene.card()).toEqual([1100, 0, 2000]);
  });

  test('no to an offer rejects the request', async () => {
    const scene = await Scene.requested(server);
    await scene.act('provider', 'changes', await server.days(20, 21));
    expect((await scene.act('family', 'changes/decline')).status).toBe(
      'rejected',
    );
    expect(await scene.card()).toEqual([0, 0, 0]);
  });

  test('past the deadline dates cannot move, and no change reopens it', async () => {
    const scene = await Scene.accepted(server);
    const { cancelBy, start } = scene.order;
    await server.moveClockTo(addHours(cancelBy, -1));
    await scene.act('family', 'changes', await server.days(30, 32));
    await server.passHours(2);
    await scene.act('provider', 'changes/approve');
    expect(scene.order.start).not.toBe(start);
    expect(scene.order.cancelBy).toBe(cancelBy);
    expect(
      refusal(await scene.try('family', 'changes', await server.days(40, 42))),
    ).toEqual([409, 'deadline_passed']);
  });

  test('a running rental gives back days 48 hours away, without approval', async () => {
    const scene = await Scene.active(server, { days: [1, 10] });
    const { start } = scene.order;
    expect(
      refusal(await scene.try('family', 'changes', { start, end: start })),
    ).toEqual([409, 'too_late_to_shorten']);
    expect(
      await scene.act('family', 'changes', { start, end: addDays(start, 1) }),
    ).toMatchObject({ days: 2, change: null });
    expect(await scene.card()).toEqual([5500, 4400, 2000]);
  });
});
