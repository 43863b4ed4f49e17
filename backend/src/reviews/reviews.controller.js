import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { RequestId } from '../common/idempotency/request-id';
import { PageQuery } from '../common/paging';
import {
  IdParam,
  UserId,
  ValidBody,
  ValidQuery,
} from '../common/validation/params';
import { CreateReviewDto } from './dto/review.dto';
import { ReviewsService } from './reviews.service';

@Controller()
@Dependencies(ReviewsService)
export class ReviewsController {
  constructor(reviews) {
    this.reviews = reviews;
  }

  @Route('POST /reviews', Access.CUSTOMER, 'Rate a completed order', 201)
  @Bind(UserId(), RequestId(), ValidBody(CreateReviewDto))
  create(userId, id, input) {
    return this.reviews.create(userId, id, input);
  }

  @Route(
    'GET /stores/:id/reviews',
    Access.PUBLIC,
    "A store's reviews, newest first",
  )
  @Bind(IdParam(), ValidQuery(PageQuery))
  ofStore(storeId, page) {
    return this.reviews.ofStore(storeId, page);
  }
}
