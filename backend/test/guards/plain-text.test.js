import execa from 'execa';
import { SERVER_COMMAND } from '../../../scripts/lib/paths';
import { ok } from '../support/caller';
import { BERLIN } from '../support/marketplace';
import { openSocket } from '../support/socket';
import { useServer } from '../support/test-server';

const NAME = `<img src=x onerror=a()>"');DROP TABLE users;--\u001b[2J\u202e`;
const NOTE = `${NAME}\r\nSet-Cookie: a=b\rEND:VEVENT\n\u001b]0;title\u0007\u009b31m`;
const oneLine = (text) => text.replace(/\s+/g, ' ');

const server = useServer();
let provider;
let family;
let order;
let payoutPage;

beforeAll(async () => {
  provider = await server.signIn();
  const store = await ok(
    provider.post('/stores', {
      name: NAME,
      bio: NOTE,
      address: NOTE,
      ...BERLIN,
    }),
  );
  const { pathname } = new URL(
    (await ok(provider.post(`/stores/${store.id}/payout-link`))).url,
  );
  payoutPage = await server.nobody.get(pathname);
  await ok(server.nobody.post(pathname));

  family = await server.signIn(NAME);
  const item = await server.listItem(provider, {
    title: NAME,
    description: NOTE,
  });
  order = await server.book(family, item, {
    ...(await server.days(0, 2)),
    note: NOTE,
  });
  await server.act(provider, order, 'accept');
  await server.act(provider, order, 'handover');
  order = await server.act(family, order, 'problem', {
    reason: 'other',
    note: NOTE,
  });
});

test('the API gives the text back as it was sent, and finds it by its own words', async () => {
  expect(order).toMatchObject({
    note: NOTE,
    store: { name: NAME },
    customer: { displayName: NAME },
    items: [{ title: NAME }],
    pickup: { address: oneLine(NOTE) },
  });

  const { id: conversationId } = await ok(
    family.post('/conversations', { orderId: order.id }),
  );
  const socket = await openSocket(server, family);
  socket.send('message', { conversationId, clientId: NAME, text: NOTE });
  expect(await socket.next('ack')).toMatchObject({
    clientId: NAME,
    text: NOTE,
  });
  await socket.close();

  const found = async (q) =>
    (await ok(family.get('/stores', { ...BERLIN, q }))).results.length;
  expect([
    await found(NAME),
    await found("' OR ''='"),
    await found('%'),
  ]).toEqual([1, 0, 0]);
});

test('the payout page shows a name as text, and allows no inline script', () => {
  expect(payoutPage.text).toContain('&lt;img src=x onerror=a()&gt;&quot;&#39;');
  expect(payoutPage.text).not.toContain('<img');
  expect(payoutPage.headers['content-security-policy']).toContain(
    "script-src 'self';",
  );
});

test.each(['family', 'provider'])(
  "the %s's calendar file gains no line or header",
  async (who) => {
    const { text, headers } = await { family, provider }[who]
      .get(`/orders/${order.id}/calendar.ics`)
      .expect(200);
    const lines = text
      .replace(/\r\n[ \t]/g, '')
      .trimEnd()
      .split('\r\n');

    expect(lines.filter((line) => !/^[A-Z-]+[;:]\P{Cc}*$/u.test(line))).toEqual(
      [],
    );
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(2);
    expect(lines.find((line) => line.startsWith('SUMMARY'))).toContain(
      '\\;DROP TABLE users\\;',
    );
    expect(headers['content-disposition']).toBe(
      `attachment; filename="rental-${order.start}.ics"`,
    );
    expect(headers).not.toHaveProperty('set-cookie');
  },
);

test('no refusal repeats its input as a page or in a header', async () => {
  const escaped = encodeURIComponent(NOTE);
  for (const path of [
    `/${escaped}`,
    `/media/${escaped}`,
    `/sandbox/payout/${escaped}`,
    `/app/assets/${escaped}`,
    '/items/%E0%A4%A',
  ]) {
    const { status, type, headers } = await server.nobody.get(path);
    expect([path, status < 500, type]).toEqual([
      path,
      true,
      'application/problem+json',
    ]);
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(JSON.stringify(headers)).not.toMatch(/onerror|cookie/i);
  }
});

test.each(['list', 'show'])(
  "the admin's %s prints escapes and line breaks as text",
  async (command) => {
    const { stdout } = await execa(
      process.execPath,
      [
        SERVER_COMMAND,
        'admin',
        command,
        ...(command === 'show' ? [order.id] : []),
      ],
      { env: { DATA_DIR: server.dataDir, DATABASE_URL: server.database.url } },
    );
    expect(stdout).toContain('--\\u{1b}[2J\\u{202e}\\u{d}\\u{a}Set-Cookie');
    expect(stdout.replaceAll('\n', '')).not.toMatch(
      /[\p{Cc}\p{Bidi_Control}]/u,
    );
  },
);
