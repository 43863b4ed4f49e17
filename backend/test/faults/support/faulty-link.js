import { once } from 'node:events';
import net from 'node:net';

/** A loopback relay in front of a test's PostgreSQL that loses what it is told to. */
export class FaultyLink {
  /** While true, nothing passes and nothing closes, as in a network split. */
  silent = false;
  #sockets = new Set();
  #trap = null;

  static async to(databaseUrl) {
    const link = new FaultyLink();
    const url = new URL(databaseUrl);
    const target = { host: url.hostname, port: url.port };
    link.server = net
      .createServer((near) => link.#relay(near, net.connect(target)))
      .listen(0, '127.0.0.1');
    await once(link.server, 'listening');
    url.port = link.server.address().port;
    link.url = url.href;
    return link;
  }

  /** The next query that contains `text` never arrives. Resolves when it is sent. */
  loseQuery(text) {
    return this.#setTrap(text, false);
  }

  /** The next query that contains `text` runs, and the connection breaks before its answer. */
  loseAnswer(text) {
    return this.#setTrap(text, true);
  }

  #setTrap(text, arrives) {
    return new Promise((sprung) => (this.#trap = { text, arrives, sprung }));
  }

  #relay(near, far) {
    let losesAnswer = false;
    near.on('data', (bytes) => {
      const trap = this.#trap;
      if (trap && bytes.includes(trap.text)) {
        this.#trap = null;
        trap.sprung();
        if (!trap.arrives) return;
        losesAnswer = true;
      }
      if (!this.silent) far.write(bytes);
    });
    far.on('data', (bytes) => {
      if (losesAnswer) near.destroy();
      else if (!this.silent) near.write(bytes);
    });
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      this.#sockets.add(socket.setNoDelay());
      socket.on('error', () => {});
      socket.on('close', () => {
        this.#sockets.delete(socket);
        other.destroy();
      });
    }
  }

  close() {
    for (const socket of this.#sockets) socket.destroy();
    this.server.close();
  }
}
