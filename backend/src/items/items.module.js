import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { BrandsService } from './brands.service';
import { ItemReaderService } from './item-reader.service';
import { ItemsController } from './items.controller';
import { ItemsService } from './items.service';

@Module({
  imports: [MediaModule],
  controllers: [ItemsController],
  providers: [ItemsService, ItemReaderService, BrandsService],
  exports: [ItemsService],
})
export class ItemsModule {}
