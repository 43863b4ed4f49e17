import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../../common/http/route';
import { IdParam, UserId, ValidBody } from '../../common/validation/params';
import { DatesDto } from '../dto/checkout.dto';
import { BlocksService } from './blocks.service';

@Controller()
@Dependencies(BlocksService)
export class BlocksController {
  constructor(blocks) {
    this.blocks = blocks;
  }

  @Route(
    'POST /items/:id/block',
    Access.OWNER,
    'Block days, which rejects the requests for them',
  )
  @Bind(IdParam(), UserId(), ValidBody(DatesDto))
  block(itemId, userId, range) {
    return this.blocks.block(itemId, userId, range);
  }

  @Route(
    'POST /items/:id/unblock',
    Access.OWNER,
    'Open the blocked days in a range again',
  )
  @Bind(IdParam(), UserId(), ValidBody(DatesDto))
  unblock(itemId, userId, range) {
    return this.blocks.unblock(itemId, userId, range);
  }
}
