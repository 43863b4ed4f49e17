import { once } from 'node:events';
import WebSocket from 'ws';

/** A socket client that keeps every frame until a test asks for it. */
export class TestSocket {
  frames = [];

  constructor(url, options) {
    this.ws = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
    this.ws.on('message', (text) => this.frames.push(JSON.parse(text)));
    this.opened = once(this.ws, 'open');
    /** Resolves to the close code. */
    this.closed = new Promise((resolve) => this.ws.on('close', resolve));
  }

  send(event, data) {
    this.ws.send(JSON.stringify({ event, data }));
  }

  /** Takes the data of the oldest frame of this kind, waiting for one if need be. */
  async next(event) {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const index = this.frames.findIndex((frame) => frame.event === event);
      if (index >= 0) return this.frames.splice(index, 1)[0].data;
      await once(this.ws, 'message', { signal }).catch(() => {
        throw new Error(`No "${event}" among ${JSON.stringify(this.frames)}`);
      });
    }
  }

  close() {
    this.ws.close();
    return this.closed;
  }
}

/** A socket on which `caller` is signed in. */
export async function openSocket({ url }, { token }, options) {
  const socket = new TestSocket(url, options);
  await socket.opened;
  socket.send('auth', { token });
  await socket.next('ready');
  return socket;
}
