import { Module } from '@nestjs/common';
import { HintsService } from './hints.service';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';
import { StoreItemsModule } from './store-items/store-items.module';

@Module({
  imports: [StoreItemsModule],
  controllers: [SearchController],
  providers: [SearchService, HintsService],
})
export class SearchModule {}
