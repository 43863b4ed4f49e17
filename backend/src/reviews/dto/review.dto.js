import { Id, Text, Whole } from '../../common/validation/fields';
import { Limits } from '../../rules/limits';

export class CreateReviewDto {
  @Id()
  orderId;

  @Whole({ min: 1, max: 5 })
  stars;

  @Text({
    max: Limits.reviewLength,
    optional: true,
    blank: true,
    multiline: true,
  })
  comment;
}
