import { PartialType, PickType } from '@nestjs/swagger';
import {
  Cents,
  choice,
  Choice,
  Day,
  Decimal,
  Flag,
  Id,
  List,
  Photos,
  Text,
  Whole,
} from '../../common/validation/fields';
import {
  AgeBand,
  Category,
  ConditionGrade,
  ItemStatus,
  Tag,
} from '../../rules/enums';
import { Limits } from '../../rules/limits';

const optional = { optional: true };
const nullable = { nullable: true };
const paragraph = {
  max: Limits.itemTextLength,
  blank: true,
  multiline: true,
  optional: true,
};
const productName = { max: Limits.brandLength, blank: true, nullable: true };

class ItemFields {
  @Text({ max: Limits.itemTitleLength }) title;

  @Text(paragraph) description;

  @Photos({
    max: Limits.itemPhotos,
    description: 'The cover first. At least one, unless some are pending.',
  })
  photos;

  @Whole({
    min: 0,
    max: Limits.itemPhotos,
    optional: true,
    description:
      'How many chosen photos failed to upload. Above 0 the item is a draft.',
  })
  pendingPhotos;

  @Choice(Category) category;

  @Text(productName) brand;

  @Text(productName) model;

  @Choice(ConditionGrade, nullable) conditionGrade;

  @Decimal({ min: 1, max: 150, nullable: true }) weightLimitKg;

  @Choice(AgeBand) ageBand;

  @Choice(AgeBand, nullable) oldestAgeBand;

  @List(choice(Tag), { max: Object.keys(Tag).length, optional: true }) tags;

  @Cents({ min: 1 }) pricePerDayCents;

  @Cents({ min: 1, nullable: true }) pricePerWeekCents;

  @Cents({ min: 1, nullable: true, description: 'For 30 days.' })
  pricePerMonthCents;

  @Whole({ min: 1, max: Limits.rentalDays, optional: true }) minDays;

  @Whole({ min: 0, max: Limits.turnaroundDays, optional: true }) turnaroundDays;

  @Cents(optional) depositCents;

  @Text(paragraph) conditions;

  @Flag(optional) deliveryOffered;

  @Cents(optional) deliveryFeeCents;

  @Cents({ min: 1, nullable: true }) salePriceCents;

  @Whole({ min: 0, max: Limits.creditDays, optional: true }) creditDays;

  @Cents({ min: 1, nullable: true }) newPriceCents;

  @Flag({ description: 'The item is complete, clean and not recalled.' })
  safetyConfirmed;

  @Day({ nullable: true, description: 'Required for a car seat.' }) expiresOn;

  @Flag({ optional: true, description: 'Required for a car seat.' })
  noCrashConfirmed;

  @Choice([ItemStatus.ACTIVE, ItemStatus.PAUSED], optional) status;
}

export class CreateItemDto extends ItemFields {
  @Id({ optional: true, description: 'Your own store, which is the default.' })
  storeId;
}

export class UpdateItemDto extends PartialType(ItemFields) {}

export class SalePreviewQuery extends PickType(ItemFields, [
  'pricePerDayCents',
  'pricePerWeekCents',
  'pricePerMonthCents',
  'minDays',
  'creditDays',
]) {
  @Cents({ min: 1 }) salePriceCents;
}

export class BrandsQuery {
  @Text({ ...productName, description: 'The first letters.' }) q;

  @Text({
    ...productName,
    description: "Suggest this brand's models instead of brands.",
  })
  brand;
}
