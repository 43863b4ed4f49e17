import { PageQuery } from '../../common/paging';
import { Flag } from '../../common/validation/fields';

export class OwnItemsQuery extends PageQuery {
  @Flag({ optional: true, description: 'Only sold items, or none of them.' })
  sold;
}
