import { id, List } from '../../common/validation/fields';
import { Limits } from '../../rules/limits';

export class CalendarQuery {
  @List(id, {
    min: 1,
    max: Limits.orderItems,
    description: 'Items of one store.',
  })
  itemIds;
}
