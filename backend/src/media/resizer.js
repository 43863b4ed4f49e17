// Photos are resized in a process of their own that ends when it is idle. The allocator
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
    .on('message', ({ id, sizes }) => this.#finish(id, sizes))
    .on('error', (error) => this.#end(error))
    .on('exit', (code, signal) =>
      this.#end(new Error(`The resizer ended with ${signal ?? code}.`)),
    );

  resize(source) {
    clearTimeout(this.#idleTimer);
    this.#child.channel.ref();
    const id = (this.#lastId += 1);
    this.#child.send({ id, source });
    return new Promise((resolve, reject) =>
      this.#jobs.set(id, { resolve, reject }),
    );
  }

  #finish(id, sizes) {
    this.#jobs.get(id)?.resolve(sizes);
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

/** `{full, thumb}` for a path or a Buffer, or `{}` if the photo is damaged. */
export function resize(source) {
  if (!current || current.ended) current = new Resizer();
  return current.resize(source);
}
