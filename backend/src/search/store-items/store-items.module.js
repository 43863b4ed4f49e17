import { Module } from '@nestjs/common';
import { StoreItemsController } from './store-items.controller';
import { StoreItemsService } from './store-items.service';

@Module({ controllers: [StoreItemsController], providers: [StoreItemsService] })
export class StoreItemsModule {}
