// The published names, and a plain HTTP client that checks the status of every answer.
import { TestSocket } from '../../support/socket';

const FIELDS = {
  user: 'id displayName photoUrl city createdAt pushEnabled',
  store:
    'id name bio publicLat publicLng city status ratingAvg ratingCount createdAt currency timeZone',
  item: `id storeId title description photos ageBand tags pricePerDayCents currency minDays depositCents
    conditions deliveryOffered deliveryFeeCents status category`,
  order: `id customerId storeId itemIds start end days rentalCents deliveryCents serviceFeeCents depositCents
    totalCents paymentIntentId depositHoldId status cancelledBy createdAt updatedAt actions`,
  review: 'id orderId customerId storeId stars comment createdAt',
  conversation: 'id customerId storeId orderId chatChannelId lastMessageAt',
  claim: 'id note photos claimCents status',
};

export function expectFields(kind, record) {
  expect(Object.keys(record)).toEqual(
    expect.arrayContaining(FIELDS[kind].split(/\s+/)),
  );
  return record;
}

export const JUNE = `${new Date().getFullYear() + 1}-06`;

export const basketOf = (item, start, end, extra) => ({
  itemIds: [item.id],
  start: `${JUNE}-${start}`,
  end: `${JUNE}-${end}`,
  ...extra,
});

export const listingOf = (store, photo, extra) => ({
  storeId: store.id,
  title: 'Stroller',
  description: 'Light.',
  photos: [photo],
  ageBand: '0-6m',
  tags: ['travel'],
  pricePerDayCents: 500,
  currency: store.currency,
  minDays: 1,
  depositCents: 2000,
  conditions: '',
  deliveryOffered: false,
  deliveryFeeCents: 0,
  status: 'active',
  category: 'stroller',
  safetyConfirmed: true,
  ...extra,
});

export function outsideClient(server) {
  async function call(who, line, status, body, headers) {
    const [method, path] = line.split(' ');
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(new URL(path, server.url), {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(who && { Authorization: `Bearer ${who.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const type = response.headers.get('content-type') ?? '';
    const answer = type.includes('json')
      ? await response.json()
      : await response.text();
    expect([line, response.status, answer]).toEqual([line, status, answer]);
    if (status >= 400) {
      expect(type).toMatch('application/problem+json');
      expect(answer).toMatchObject({
        status,
        code: expect.any(String),
        title: expect.any(String),
      });
    }
    return answer;
  }

  const signIn = (name) => call(null, 'POST /sandbox/sign-in', 200, { name });
  const moveClock = (now) => call(null, 'POST /sandbox/clock', 200, { now });
  const ledger = (who) => call(who, 'GET /sandbox/ledger', 200);
  const act = (who, order, action, status = 200, body) =>
    call(who, `POST /orders/${order.id}/${action}`, status, body);

  async function book(who, wanted) {
    const { paymentIntentId } = await call(who, 'POST /payments/intent', 201, {
      ...wanted,
      card: 'card_ok',
    });
    return expectFields(
      'order',
      await call(who, 'POST /orders', 201, { ...wanted, paymentIntentId }),
    );
  }

  async function connect({ token }) {
    const socket = new TestSocket(server.url);
    await socket.opened;
    socket.send('auth', { token });
    await socket.next('ready');
    return socket;
  }

  return { call, signIn, moveClock, ledger, act, book, connect };
}
