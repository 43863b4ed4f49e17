import { mkdir, open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

async function flush(target, flags, write) {
  const handle = await open(target, flags, 0o600);
  try {
    await write?.(handle);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export class FolderStorage {
  constructor(root) {
    this.root = root;
  }

  // Names are random, so their first characters spread them over subfolders.
  #pathOf(name) {
    return path.join(this.root, name.slice(0, 2), name);
  }

  /** Returns once the file would survive a power cut. Nobody knows its name before that. */
  async write(name, bytes) {
    const file = this.#pathOf(name);
    const folder = path.dirname(file);
    const created = await mkdir(folder, { recursive: true, mode: 0o700 });
    await flush(file, 'wx', (handle) => handle.writeFile(bytes));
    // Windows cannot flush a folder, and journals its entries anyway.
    if (process.platform === 'win32') return;
    await flush(folder, 'r');
    if (created) await flush(this.root, 'r');
  }

  async read(name) {
    try {
      return await readFile(this.#pathOf(name));
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  }

  remove(name) {
    return rm(this.#pathOf(name), { force: true });
  }
}
