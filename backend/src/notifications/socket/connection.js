import { toProblem } from '../../common/http/to-problem';
import { unauthorised } from '../../rules/problem';

export const CloseCode = {
  TRY_AGAIN: 1013,
  SIGNED_OUT: 4401,
  NO_AUTH_FRAME: 4408,
  TOO_MANY: 4429,
};

const MAX_UNREAD_BYTES = 1_000_000;
const MAX_WAITING_FRAMES = 50;

/** One open socket. What it can make the server hold is bounded in both directions. */
export class Connection {
  session = null;
  #queue = Promise.resolve();
  #waiting = 0;
  #answeredPing = true;

  constructor(socket) {
    this.socket = socket;
    socket.on('pong', () => (this.#answeredPing = true));
    // Pings are answered automatically, and those answers can pile up too.
    socket.on('ping', () => this.#dropIfNotReading());
  }

  // The client refetches what it missed when it reconnects.
  #dropIfNotReading() {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
  }

  get isOpen() {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(event, data) {
    this.#dropIfNotReading();
    if (this.isOpen) this.socket.send(JSON.stringify({ event, data }));
  }

  sendError(error, clientId) {
    this.send('error', { ...toProblem(error), clientId });
  }

  close(code) {
    this.socket.close(code);
  }

  signOut() {
    this.sendError(unauthorised());
    this.close(CloseCode.SIGNED_OUT);
  }

  /** Runs work in the order of arrival, and stops reading while much is waiting. */
  enqueue(work) {
    this.#waiting += 1;
    if (this.#waiting > MAX_WAITING_FRAMES) this.socket.pause();
    this.#queue = this.#queue.then(work).finally(() => {
      this.#waiting -= 1;
      if (this.#waiting === 0) this.socket.resume();
    });
  }

  /** Drops a peer that has vanished since the last call. */
  checkPulse() {
    if (!this.#answeredPing) return this.socket.terminate();
    this.#answeredPing = false;
    this.socket.ping();
  }
}
