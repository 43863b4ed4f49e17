import { PageQuery } from '../../../common/paging';
import { Day } from '../../../common/validation/fields';

export class ScheduleQuery extends PageQuery {
  @Day({
    optional: true,
    description: "The first day shown; the store's today by default.",
  })
  from;
}
