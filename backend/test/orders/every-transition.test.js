import { sql } from '../../src/common/database/sql';
import { ACTION_ROUTES } from '../../src/orders/action-routes';
import { addDays } from '../../src/rules/days';
import { useServer } from '../support/test-server';
import { Scene } from './scene';

const server = useServer();

const options = {
  days: [5, 12],
  trial: true,
  item: { salePriceCents: 30_000 },
};

const then = (start, work) => async () => {
  const scene = await start();
  await work(scene);
  return scene;
};
const requested = () => Scene.requested(server, options);
const accepted = () => Scene.accepted(server, options);
const active = () => Scene.active(server, options);
const returned = () => Scene.returned(server, options);
const longer = (scene) => ({
  start: scene.order.start,
  end: scene.afterEnd(1),
});

/** For each situation: how to reach it, and all that the family and the provider may do. */
const SITUATIONS = {
  requested: [
    requested,
    'cancel pass replace_card',
    'accept cancel propose_change reject',
  ],
  'requested, with an offer': [
    then(requested, (scene) => scene.act('provider', 'changes', longer(scene))),
    'approve_change cancel decline_change pass replace_card',
    'cancel reject withdraw_change',
  ],
  accepted: [
    accepted,
    'add_photos cancel pass propose_change replace_card',
    'add_photos cancel propose_change refund',
  ],
  'accepted, on its first day': [
    then(accepted, (scene) => scene.goTo(scene.order.start)),
    'add_photos pass propose_change replace_card report_problem',
    'add_photos cancel handover propose_change refund report_problem',
  ],
  active: [
    active,
    'add_photos end_early keep pass propose_change replace_card report_problem report_return',
    'add_photos propose_change refund report_problem return',
  ],
  'active, with a reported return and a problem': [
    then(active, async (scene) => {
      await scene.act('family', 'return-report');
      await scene.act('family', 'problem', { reason: 'other' });
    }),
    'add_photos pass replace_card withdraw_problem',
    'add_photos cancel dispute_return refund return',
  ],
  'active, a week overdue': [
    then(active, (scene) => scene.goTo(scene.afterEnd(7))),
    'add_photos keep pass propose_change replace_card report_problem report_return',
    'add_photos propose_change refund report_lost report_problem return waive_overdue',
  ],
  returned: [
    returned,
    'add_photos replace_card report_problem',
    'add_photos damage refund report_problem',
  ],
  'returned, with a claim': [
    then(returned, (scene) =>
      scene.act('provider', 'damage', { note: 'Torn.', claimCents: 100 }),
    ),
    'add_photos answer_claim replace_card report_problem',
    'add_photos refund report_problem withdraw_claim',
  ],
  completed: [then(returned, () => server.passHours(72)), 'rate', ''],
  rejected: [
    then(requested, (scene) => scene.act('provider', 'reject')),
    '',
    '',
  ],
  expired: [then(requested, () => server.passHours(24)), '', ''],
  cancelled: [then(accepted, (scene) => scene.act('family', 'cancel')), '', ''],
};

const everythingAbout = (scene) =>
  Promise.all([
    scene.card(),
    server.db.one(sql`
      SELECT to_jsonb(o) AS order,
        (SELECT count(*) FROM order_events WHERE "orderId" = o.id) AS events,
        (SELECT json_agg(b) FROM blocked_ranges b WHERE "orderId" = o.id) AS blocks
      FROM orders o WHERE id = ${scene.order.id}`),
  ]);

test.each(Object.keys(SITUATIONS))(
  '%s: what is not offered is refused and changes nothing',
  async (name) => {
    const [reach, ...expected] = SITUATIONS[name];
    const scene = await reach();
    scene.stranger = await server.signIn();
    const before = await everythingAbout(scene);

    for (const [index, who] of ['family', 'provider', 'stranger'].entries()) {
      const offered =
        who === 'stranger' ? [] : (await scene.seenBy(who)).actions;
      expect(offered.toSorted().join(' ')).toBe(expected[index] ?? '');

      // Valid for every action, so that only the machine can refuse it.
      const body = {
        start: scene.order.start,
        end: addDays(scene.order.end, 2),
        itemId: scene.item.id,
        card: 'card_ok',
        note: 'A note.',
        reason: 'other',
        claimCents: 1,
        amountCents: 1,
        photos: [await server.upload(scene[who], 'private')],
      };
      for (const [action, path] of ACTION_ROUTES) {
        if (offered.includes(action)) continue;
        const { status } = await scene.try(who, path, body);
        expect(`${action} ${status}`).toMatch(
          who === 'stranger' ? / 404$/ : / 40[39]$/,
        );
      }
    }
    expect(await everythingAbout(scene)).toEqual(before);
  },
);
