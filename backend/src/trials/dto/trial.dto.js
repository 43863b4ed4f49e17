import {
  Choice,
  Flag,
  Id,
  id,
  List,
  NestedList,
  Text,
} from '../../common/validation/fields';
import { Category } from '../../rules/enums';
import { Limits } from '../../rules/limits';

export class TrialOptionsQuery {
  @List(id, { min: 1, max: Limits.orderItems })
  itemIds;
}

export class StartTrialDto {
  @Text({ max: Limits.trialQuestionLength, blank: true, optional: true })
  question;

  @Choice(Category, {
    optional: true,
    description: 'For a trial with no candidate yet.',
  })
  category;

  @Id({ optional: true, description: 'A rental that has the first candidate.' })
  orderId;

  @Id({ optional: true })
  itemId;
}

export class CriterionDto {
  @Id({
    description: 'Any new UUID adds a criterion. A known one keeps its scores.',
  })
  id;

  @Text({ max: Limits.criterionLength })
  label;

  @Flag({ optional: true })
  mustHave = false;
}

export class EditTrialDto {
  @Text({ max: Limits.trialQuestionLength, optional: true })
  question;

  @NestedList(CriterionDto, {
    min: 1,
    max: Limits.trialCriteria,
    optional: true,
  })
  criteria;
}
