import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../../common/http/route';
import { UserId } from '../../common/validation/params';
import { CommunityService } from './community.service';

@Controller()
@Dependencies(CommunityService)
export class CommunityController {
  constructor(community) {
    this.community = community;
  }

  @Route(
    'GET /me/community',
    Access.SESSION,
    "Your and your city's completed rentals and savings",
  )
  @Bind(UserId())
  figures(userId) {
    return this.community.figures(userId);
  }
}
