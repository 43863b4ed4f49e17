import { Module } from '@nestjs/common';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { photoStorageProvider } from './storage/photo-storage';
import { UploadReceiver } from './upload-receiver';

@Module({
  controllers: [MediaController],
  providers: [MediaService, UploadReceiver, photoStorageProvider],
  exports: [MediaService],
})
export class MediaModule {}
