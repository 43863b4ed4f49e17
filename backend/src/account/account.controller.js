import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { UserId } from '../common/validation/params';
import { AccountDeletionService } from './account-deletion.service';

@Controller()
@Dependencies(AccountDeletionService)
export class AccountController {
  constructor(deletion) {
    this.deletion = deletion;
  }

  @Route(
    'DELETE /me',
    Access.SESSION,
    'Delete your account, unless an order is open',
    204,
  )
  @Bind(UserId())
  delete(userId) {
    return this.deletion.delete(userId);
  }
}
