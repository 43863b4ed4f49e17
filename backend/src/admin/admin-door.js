import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { toProblem } from '../common/http/to-problem';
import { notFound, Problem } from '../rules/problem';
import { AdminService } from './admin.service';

const addressFile = (dataDir) => path.join(dataDir, 'admin-address');

/**
 * Only one process can open the embedded database, so admin commands reach it
 * through the running server: on a loopback port of its own, at a secret address
 * that only those who can read the data folder know.
 */
@Injectable()
@Dependencies(AdminService, ConfigService)
export class AdminDoor {
  #secretPath = `/${randomUUID()}`;

  constructor(admin, config) {
    this.admin = admin;
    this.file =
      !config.get('databaseUrl') && addressFile(config.get('dataDir'));
  }

  async onApplicationBootstrap() {
    if (!this.file) return;
    this.server = createServer(async (request, response) =>
      response.end(JSON.stringify(await this.#answer(request))),
    ).listen(0, '127.0.0.1');
    await once(this.server, 'listening');
    const address = `http://127.0.0.1:${this.server.address().port}${this.#secretPath}`;
    await writeFile(this.file, address, { mode: 0o600 });
  }

  async #answer(request) {
    try {
      if (request.url !== this.#secretPath) throw notFound('address');
      const { command, input } = await json(request);
      return { result: await this.admin.run(command, input) };
    } catch (error) {
      return { problem: toProblem(error) };
    }
  }

  async onModuleDestroy() {
    if (!this.server) return;
    this.server.close();
    await rm(this.file, { force: true });
  }
}

/** Runs a command in the server that has this data folder open. */
export async function runThroughDoor(dataDir, command, input) {
  const response = await fetch(await readFile(addressFile(dataDir), 'utf8'), {
    method: 'POST',
    body: JSON.stringify({ command, input }),
  });
  const { result, problem } = await response.json();
  if (problem) throw new Problem(problem.status, problem.code, problem.detail);
  return result;
}
