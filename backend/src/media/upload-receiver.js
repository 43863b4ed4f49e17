import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import multer from 'multer';
import { Limits } from '../rules/limits';
import { invalid, Problem } from '../rules/problem';
import { assertPhotoFormat } from './photo-format';
import { throwStorageFailure } from './storage/storage-failure';

const ABANDONED_MS = 10 * 60_000;
const MAX_FORM_BYTES = Limits.photoBytes + Limits.bodyBytes;

const noFile = () =>
  invalid({ file: 'Send one whole photo, in a multipart field named "file".' });

function tooLarge() {
  const file = `Use a photo of at most ${Limits.photoBytes / 1e6} MB.`;
  return new Problem(413, 'photo_too_large', file, { errors: { file } });
}

function throwRefusal(error) {
  if (error.syscall) throwStorageFailure(error);
  throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : noFile();
}

/** Spools uploads to disk, so that many or slow senders cost no memory. */
@Injectable()
@Dependencies(ConfigService)
export class UploadReceiver {
  constructor(config) {
    this.folder = path.join(config.get('dataDir'), 'incoming');
    this.parse = promisify(
      multer({
        storage: multer.diskStorage({
          destination: (request, file, done) => done(null, this.folder),
        }),
        limits: {
          fileSize: Limits.photoBytes,
          files: 1,
          parts: 10,
          fieldSize: 1000,
        },
      }).single('file'),
    );
  }

  /** Originals that a crash left behind still hold their metadata. */
  async onModuleInit() {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    for (const name of await readdir(this.folder)) {
      const file = path.join(this.folder, name);
      // Another instance may share the folder and be receiving this very file.
      const found = await stat(file).catch(() => null);
      if (found?.mtimeMs < Date.now() - ABANDONED_MS)
        await rm(file, { force: true });
    }
  }

  /** Hands the path of the request's photo to `work`, then removes the file. */
  async receive(request, work) {
    if (request.headers['content-length'] > MAX_FORM_BYTES) throw tooLarge();
    await this.parse(request, request.res).catch(throwRefusal);
    if (!request.file) throw noFile();
    try {
      await assertPhotoFormat(request.file.path);
      return await work(request.file.path);
    } finally {
      await rm(request.file.path, { force: true });
    }
  }
}
