import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { UserId, ValidBody } from '../common/validation/params';
import { UpdateMeDto } from './dto/update-me.dto';
import { UsersService } from './users.service';

@Controller()
@Dependencies(UsersService)
export class UsersController {
  constructor(users) {
    this.users = users;
  }

  @Route('GET /me', Access.SESSION, 'Your profile')
  @Bind(UserId())
  me(userId) {
    return this.users.me(userId);
  }

  @Route('PATCH /me', Access.SESSION, 'Change your profile')
  @Bind(UserId(), ValidBody(UpdateMeDto))
  update(userId, changes) {
    return this.users.update(userId, changes);
  }
}
