import {
  Decimal,
  Latitude,
  Longitude,
  Text,
} from '../../common/validation/fields';
import { Limits } from '../../rules/limits';

export class CityQuery {
  @Text({
    max: Limits.searchTextLength,
    description: 'A name or its start; after a comma, a region or country.',
  })
  q;
}

export class PointQuery {
  @Latitude()
  lat;

  @Longitude()
  lng;
}

export class AroundQuery extends PointQuery {
  @Decimal({
    min: Limits.minRadiusKm,
    max: Limits.mapLabelRadiusKm,
    description: 'In km.',
  })
  radius;
}
