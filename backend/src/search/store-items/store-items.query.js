import { PageQuery } from '../../common/paging';
import { Day, Flag } from '../../common/validation/fields';

export class StoreItemsQuery extends PageQuery {
  @Day({ optional: true }) start;

  @Day({ optional: true }) end;

  @Flag({
    optional: true,
    description: 'Leave out items that are not free on these days.',
  })
  onlyFree;
}
