import {
  Field,
  Flag,
  Latitude,
  Longitude,
  Nested,
  Text,
} from '../../common/validation/fields';
import { Limits } from '../../rules/limits';

const countryCode = {
  schema: { type: String, pattern: '^[A-Za-z]{2}$' },
  clean: (value) =>
    typeof value === 'string' ? value.trim().toUpperCase() : value,
  fault: (value) =>
    !(typeof value === 'string' && /^[A-Z]{2}$/.test(value)) &&
    'Use a two-letter country code.',
};

/** A city as GET /cities gives it. */
export class HomeDto {
  @Text({ max: 200 })
  name;

  @Text({ max: 200, blank: true, optional: true })
  region = '';

  @Field(countryCode)
  country;

  @Latitude()
  lat;

  @Longitude()
  lng;
}

export class UpdateMeDto {
  @Text({ max: Limits.displayNameLength, optional: true })
  displayName;

  @Nested(HomeDto, { optional: true })
  home;

  @Text({
    max: 300,
    nullable: true,
    description: 'An upload; null removes it.',
  })
  photoUrl;

  @Flag({ optional: true })
  pushEnabled;
}
