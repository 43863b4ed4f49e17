import { Module } from '@nestjs/common';
import { CitiesService } from './cities.service';
import { PlacesController } from './places.controller';
import { PlacesService } from './places.service';
import { TownList } from './town-list';

@Module({
  controllers: [PlacesController],
  providers: [TownList, PlacesService, CitiesService],
  exports: [PlacesService],
})
export class PlacesModule {}
