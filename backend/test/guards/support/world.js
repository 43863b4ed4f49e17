import { randomUUID } from 'node:crypto';
import { ok } from '../../support/caller';
import { openSocket } from '../../support/socket';
import { instantIn } from '../../../src/rules/days';

export const PICKUP = {
  address: 'Hidden Lane 7',
  lat: 52.512345,
  lng: 13.398765,
};
export const DELIVERY = {
  address: 'Secret Yard 3',
  lat: 52.523456,
  lng: 13.411234,
};

export const STROLLER = {
  title: 'City stroller',
  category: 'stroller',
  brand: 'Rollo',
  model: 'One',
  salePriceCents: 30_000,
  deliveryOffered: true,
  deliveryFeeCents: 300,
};

async function givePhotos(server, ...callers) {
  for (const caller of callers) {
    caller.photo = await server.upload(caller);
    caller.privatePhoto = await server.upload(caller, 'private');
  }
}

async function trialOf(family, order) {
  const { results } = await ok(family.get(`/orders/${order.id}/trials`));
  const [trial] = results;
  const [candidate] = trial.candidates;
  const entry = {
    id: randomUUID(),
    note: 'Fits the lift.',
    photos: [family.privatePhoto],
  };
  await ok(
    family.post(
      `/trials/${trial.id}/candidates/${candidate.id}/entries`,
      entry,
    ),
  );
  return { trial, candidate, entry };
}

async function chatAbout(server, family, order) {
  const conversation = await ok(
    family.post('/conversations', { orderId: order.id }),
  );
  const socket = await openSocket(server, family);
  socket.send('message', {
    conversationId: conversation.id,
    clientId: 'first',
    text: 'The door code is 4711.',
  });
  await socket.next('ack');
  await socket.close();
  return conversation;
}

/**
 * A running trial with a delivery, a journal and a chat, a payment that awaits its
 * order, and a stranger who has a store too. The clock stands on the next morning.
 */
export async function buildWorld(server) {
  const { start: tomorrow } = await server.days(1, 1);
  const now = instantIn('Europe/Berlin', tomorrow, '10:00');
  await server.moveClockTo(now);

  const provider = await server.openStore(PICKUP);
  const family = await server.signIn();
  const stranger = await server.openStore();
  await givePhotos(server, provider, family, stranger);
  const list = () =>
    server.listItem(provider, { ...STROLLER, photos: [provider.photo] });
  const [item, spare] = [await list(), await list()];

  const order = await server.book(family, item, {
    ...(await server.days(0, 6)),
    trial: true,
    delivery: DELIVERY,
  });
  await server.act(provider, order, 'accept');
  await server.act(provider, order, 'handover');

  const basket = { itemIds: [spare.id], ...(await server.days(20, 22)) };
  const { paymentIntentId } = await ok(
    family.post('/payments/intent', { ...basket, card: 'card_ok' }),
  );
  const link = await ok(
    provider.post(`/stores/${provider.store.id}/payout-link`),
  );

  return {
    now,
    provider,
    family,
    stranger,
    item,
    order,
    basket,
    paymentIntentId,
    payoutToken: link.url.split('/').pop(),
    conversation: await chatAbout(server, family, order),
    ...(await trialOf(family, order)),
  };
}

/** A checksum of every table, to show that nothing was saved. */
export async function checksumsOf({ db }) {
  const tables = await db.rows({
    text: "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  });
  const sums = tables.map(
    ({ tablename }) =>
      `(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${tablename} t) AS ${tablename}`,
  );
  return db.one({ text: `SELECT ${sums.join(', ')}` });
}
