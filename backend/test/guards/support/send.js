import { once } from 'node:events';
import { plainPhoto } from '../../support/marketplace';
import { TestSocket } from '../../support/socket';

const REPLIES = ['ready', 'ack', 'error'];
const photo = plainPhoto();

const escaped = (value) => encodeURIComponent(String(value).toWellFormed());

// A list is sent as repeats of its name, which is also how a single value goes wrong.
const queryString = (query) =>
  Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map((part) => `${name}=${escaped(part)}`),
    )
    .join('&');

async function contentOf(operation, { body, raw }) {
  if (operation.takesFile) {
    const form = new FormData();
    form.set('file', new Blob([raw ?? (await photo)]), 'photo.jpg');
    return { body: form };
  }
  if (!operation.body) return {};
  return {
    body: raw ?? JSON.stringify(body),
    headers: { 'Content-Type': 'application/json' },
  };
}

async function callRoute({ marketplace, token }, operation, request) {
  const { params = {}, query = {}, headers } = request;
  const path = operation.path.replace(/{(\w+)}/g, (_, name) =>
    escaped(params[name]),
  );
  const content = await contentOf(operation, request);
  const response = await fetch(
    `${marketplace.url}${path}?${queryString(query)}`,
    {
      method: operation.method.toUpperCase(),
      body: content.body,
      headers: {
        ...content.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    },
  );
  const type = response.headers.get('content-type')?.split(';')[0];
  const text = await response.text();
  return {
    status: response.status,
    type,
    text,
    body: type?.endsWith('json') ? JSON.parse(text) : undefined,
  };
}

async function replyOn(socket) {
  const signal = AbortSignal.timeout(15_000);
  for (;;) {
    const reply = socket.frames
      .splice(0)
      .find(({ event }) => REPLIES.includes(event));
    if (reply) {
      const status = reply.event === 'error' ? reply.data.status : 200;
      return { status, body: reply.data, text: JSON.stringify(reply.data) };
    }
    await once(socket.ws, 'message', { signal });
  }
}

async function sendFrame({ marketplace, token }, { event }, { body, raw }) {
  const socket = new TestSocket(marketplace.url);
  await socket.opened;
  try {
    if (token && event !== 'auth') {
      socket.send('auth', { token });
      const greeting = await replyOn(socket);
      if (greeting.status !== 200) return greeting;
    }
    socket.ws.send(raw ?? JSON.stringify({ event, data: body }));
    return await replyOn(socket);
  } finally {
    await socket.close();
  }
}

/** Sends `{params, query, headers, body or raw}` to a route or as a frame. */
export const send = (caller, operation, request) =>
  (operation.event ? sendFrame : callRoute)(caller, operation, request);
