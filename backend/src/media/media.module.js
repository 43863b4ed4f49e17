import { Module } from '@nestjs/common';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { photoStorageProvider } from './storage/photo-storage';
import { PhotoSweep } from './sweep/photo-sweep.service';
import { UploadReceiver } from './upload-receiver';

@Module({
  controllers: [MediaController],
  providers: [MediaService, PhotoSweep, UploadReceiver, photoStorageProvider],
  exports: [MediaService],
})
export class MediaModule {}
