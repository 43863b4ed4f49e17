import { PageQuery } from '../../common/paging';
import { Choice } from '../../common/validation/fields';
import { OrderTab, Role } from '../../rules/enums';

export class OrderListQuery extends PageQuery {
  @Choice(Role, { optional: true })
  role = Role.CUSTOMER;

  @Choice(OrderTab, { optional: true })
  tab;
}
