import path from 'node:path';
import { ConfigService } from '@nestjs/config';
import { FolderStorage } from './folder-storage';

/** Where photos are kept: `write(name, bytes)`, `read(name)` (null if absent) and `remove(name)`. */
export const PHOTO_STORAGE = Symbol('PhotoStorage');

export const photoStorageProvider = {
  provide: PHOTO_STORAGE,
  inject: [ConfigService],
  async useFactory(config) {
    const s3 = config.get('s3');
    if (!s3.bucket) {
      return new FolderStorage(path.join(config.get('dataDir'), 'photos'));
    }
    // The SDK is large, so only servers that use it load it.
    const { S3Storage } = await import('./s3-storage');
    return new S3Storage(s3);
  },
};
