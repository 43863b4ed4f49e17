import { PartialType } from '@nestjs/swagger';
import {
  Choice,
  Day,
  Field,
  Latitude,
  Longitude,
  NestedList,
  Text,
  Whole,
} from '../../common/validation/fields';
import { StoreStatus } from '../../rules/enums';
import { Limits } from '../../rules/limits';

const timeOfDay = {
  schema: {
    type: String,
    pattern: '^([01]?\\d|2[0-3]):[0-5]\\d$',
    example: '09:00',
  },
  clean: (value) =>
    typeof value === 'string' ? value.trim().padStart(5, '0') : value,
  fault: (value) =>
    !(typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value)) &&
    'Use a time such as 09:00.',
};

const paragraph = {
  max: Limits.storeBioLength,
  blank: true,
  multiline: true,
  optional: true,
};

export class AwayDatesDto {
  @Day() start;

  @Day() end;
}

export class CreateStoreDto {
  @Text({ max: Limits.storeNameLength }) name;

  @Text(paragraph) bio;

  @Latitude() lat;

  @Longitude() lng;

  @Text({
    max: Limits.addressLength,
    description: 'Shown to a family once its order is accepted.',
  })
  address;

  @Text(paragraph) depositPolicy;

  @Whole({ min: 0, max: Limits.noticeDays, optional: true }) noticeDays;

  @Field(timeOfDay, { optional: true }) handoverTime;

  @Whole({ min: Limits.minRadiusKm, max: Limits.maxRadiusKm, optional: true })
  deliveryRadiusKm;

  @NestedList(AwayDatesDto, { max: Limits.awayRanges, optional: true }) away;
}

export class UpdateStoreDto extends PartialType(CreateStoreDto) {
  @Choice([StoreStatus.ACTIVE, StoreStatus.PAUSED], { optional: true }) status;
}
