import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { UserId, ValidQuery } from '../common/validation/params';
import { SearchQuery } from './dto/search.dto';
import { SearchService } from './search.service';

@Controller()
@Dependencies(SearchService)
export class SearchController {
  constructor(searches) {
    this.searches = searches;
  }

  @Route(
    'GET /stores',
    Access.PUBLIC,
    'Find nearby stores that have matching gear free',
  )
  @Bind(ValidQuery(SearchQuery), UserId())
  search(query, viewerId) {
    return this.searches.search(query, viewerId);
  }
}
