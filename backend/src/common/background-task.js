import { Logger } from '@nestjs/common';

/** Work that a timer repeats: runs never overlap, and shutdown waits for the last. */
export class BackgroundTask {
  #running = null;
  #stopped = false;

  constructor(name, work) {
    this.logger = new Logger(name);
    this.work = work;
  }

  get stopped() {
    return this.#stopped;
  }

  /** Starts a run unless one is under way. A failure is logged and tried next time. */
  tick() {
    if (this.#running || this.#stopped) return;
    this.runAlone(this.work).catch((error) => this.logger.error(error));
  }

  /** Runs `work` once the current run has ended, keeping the timer's runs out. */
  async runAlone(work) {
    while (this.#running) await this.#running;
    const result = work();
    this.#running = Promise.allSettled([result]).then(() => {
      this.#running = null;
    });
    return result;
  }

  async stop() {
    this.#stopped = true;
    await this.#running;
  }
}
