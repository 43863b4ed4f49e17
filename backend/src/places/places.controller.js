import { Bind, Controller, Dependencies } from '@nestjs/common';
import countryToCurrency from 'country-to-currency';
import { Access, Route } from '../common/http/route';
import { wholeList } from '../common/paging';
import { ValidQuery } from '../common/validation/params';
import { CitiesService, presentCity } from './cities.service';
import { AroundQuery, CityQuery, PointQuery } from './dto/cities.dto';
import { PlacesService } from './places.service';

@Controller()
@Dependencies(CitiesService, PlacesService)
export class PlacesController {
  constructor(cities, places) {
    this.cities = cities;
    this.places = places;
  }

  @Route('GET /cities', Access.PUBLIC, 'Suggest cities for a typed name')
  @Bind(ValidQuery(CityQuery))
  suggest({ q }) {
    return wholeList(this.cities.suggest(q));
  }

  @Route(
    'GET /cities/around',
    Access.SESSION,
    'The largest places around a point',
  )
  @Bind(ValidQuery(AroundQuery))
  around(query) {
    return wholeList(this.cities.around(query));
  }

  @Route('GET /cities/at', Access.SESSION, 'The city that a point belongs to')
  @Bind(ValidQuery(PointQuery))
  at(point) {
    const town = this.places.townAt(point);
    return { ...presentCity(town), currency: countryToCurrency[town.country] };
  }
}
