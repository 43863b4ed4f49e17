import { PageQuery } from '../../common/paging';
import {
  Cents,
  Choice,
  choice,
  Day,
  Decimal,
  Field,
  Flag,
  Latitude,
  List,
  Longitude,
  Text,
} from '../../common/validation/fields';
import { AgeBand, Category, SearchSort, Tag } from '../../rules/enums';
import { Limits } from '../../rules/limits';

export const Extra = { PINS: 'pins', HINTS: 'hints' };

const optional = true;

// In a query string, a plus sign that was not escaped reads as a space.
const band = choice(AgeBand);
const ageBand = {
  ...band,
  clean: (value) => (value === '5 ' ? AgeBand.YEARS_5_UP : band.clean(value)),
};

export class SearchQuery extends PageQuery {
  @Latitude()
  lat;

  @Longitude()
  lng;

  @Decimal({
    min: Limits.minRadiusKm,
    max: Limits.maxRadiusKm,
    optional,
    description: 'In km.',
  })
  radius = Limits.defaultRadiusKm;

  @Day({ optional })
  start;

  @Day({ optional })
  end;

  @Field(ageBand, { optional })
  age;

  @List(choice(Tag), {
    max: Object.keys(Tag).length,
    optional,
    description: 'Any of them.',
  })
  tags = [];

  @List(choice(Category), {
    max: Limits.searchCategories,
    optional,
    description: 'Any of them; stores that have them all come first.',
  })
  categories = [];

  @Choice(Category, { optional, description: 'Short for one of `categories`.' })
  category;

  @Text({
    max: Limits.searchTextLength,
    blank: true,
    optional,
    description: 'Words of a title, brand or model, or several kinds of gear.',
  })
  q;

  @Cents({ optional, description: 'A day, in minor units.' })
  minPrice = 0;

  @Cents({ optional, description: 'A day, in minor units.' })
  maxPrice = Limits.amountCents;

  @Flag({ optional, description: 'Only gear that can be delivered here.' })
  delivery = false;

  @Flag({
    optional,
    description: 'Only gear that can be bought after trying it.',
  })
  keepable = false;

  @Choice(SearchSort, { optional })
  sort = SearchSort.DISTANCE;

  @List(choice(Extra), {
    max: Object.keys(Extra).length,
    optional,
    description:
      'Adds to the first page the nearest `pins` and, if nothing matches, `hints` at what would.',
  })
  include = [];
}
