// Photos are read in a process of their own that ends when it is idle. The allocator
// keeps what resizing took, so inside the server that memory would never come back.
import { fork } from 'node:child_process';
import path from 'node:path';

const IDLE_MS = 10_000;

class Resizer {
  ended = false;
  #jobs = new Map();
  #lastId = 0;
  #idleTimer;
  #child = fork(path.join(__dirname, 'resize.cjs'), {
    // Otherwise glibc keeps a heap for each thread. Other allocators ignore it.
    env: { MALLOC_ARENA_MAX: '2', ...process.env },
    execArgv: [],
    serialization: 'advanced',
  })
    .on('message', ({ id, answer }) => this.#finish(id, answer))
    .on('error', (error) => this.#end(error))
    .on('exit', (code, signal) =>
      this.#end(new Error(`The resizer ended with ${signal ?? code}.`)),
    );

  ask(task, source) {
    clearTimeout(this.#idleTimer);
    this.#child.channel.ref();
    const id = (this.#lastId += 1);
    this.#child.send({ id, task, source });
    return new Promise((resolve, reject) =>
      this.#jobs.set(id, { resolve, reject }),
    );
  }

  #finish(id, answer) {
    this.#jobs.get(id)?.resolve(answer);
    this.#jobs.delete(id);
    if (this.#jobs.size > 0) return;
    // While idle it must not keep the server from exiting, which ends it too.
    this.#child.unref();
    this.#child.channel?.unref();
    this.#idleTimer = setTimeout(() => this.#end(), IDLE_MS).unref();
  }

  #end(error) {
    this.ended = true;
    this.#child.kill();
    for (const { reject } of this.#jobs.values()) reject(error);
    this.#jobs.clear();
  }
}

let current;

/** A source is a path or a Buffer. The answer is null if the photo is damaged. */
const inResizer = (task) => (source) => {
  if (!current || current.ended) current = new Resizer();
  return current.ask(task, source);
};

/** `{width, height, format, isProgressive}`, from the header alone. */
export const measure = inResizer('measure');

/** `{full, thumb}` */
export const resize = inResizer('resize');
