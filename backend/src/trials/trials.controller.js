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
import { AdviceService } from './advice.service';
import { DecisionsService } from './decisions.service';
import { AddCandidateDto } from './dto/candidate.dto';
import {
  EditTrialDto,
  StartTrialDto,
  TrialOptionsQuery,
} from './dto/trial.dto';
import { OffersService } from './offers.service';
import { TrialDetails } from './trial-details.service';
import { TrialReader } from './trial-reader.service';
import { TrialsService } from './trials.service';

@Controller()
@Dependencies(
  TrialsService,
  TrialReader,
  TrialDetails,
  OffersService,
  AdviceService,
  DecisionsService,
)
export class TrialsController {
  constructor(trials, reader, details, offers, advice, decisions) {
    this.trials = trials;
    this.reader = reader;
    this.details = details;
    this.offers = offers;
    this.advice = advice;
    this.decisions = decisions;
  }

  @Route('GET /trials', Access.SESSION, 'Your trials, the open ones first')
  @Bind(UserId(), ValidQuery(PageQuery))
  list(userId, page) {
    return this.reader.list(userId, page);
  }

  @Route(
    'GET /trials/counts',
    Access.SESSION,
    'How many candidates need a decision',
  )
  @Bind(UserId())
  counts(userId) {
    return this.reader.counts(userId);
  }

  @Route(
    'GET /trials/options',
    Access.SESSION,
    'The trials that a basket could start or join',
  )
  @Bind(UserId(), ValidQuery(TrialOptionsQuery))
  options(userId, { itemIds }) {
    return this.offers.options(userId, itemIds);
  }

  @Route(
    'GET /orders/:id/trials',
    Access.SESSION,
    'Your trials with a candidate from this order',
  )
  @Bind(UserId(), IdParam())
  ofOrder(userId, orderId) {
    return this.reader.ofOrder(orderId, userId);
  }

  @Route(
    'POST /trials',
    Access.OWNER,
    'Start a trial, empty or from a rental',
    201,
  )
  @Bind(UserId(), RequestId(), ValidBody(StartTrialDto))
  async start(userId, id, input) {
    await this.trials.start(userId, id, input);
    return this.details.of(id, userId);
  }

  @Route('GET /trials/:id', Access.OWNER, 'A trial with its journals')
  @Bind(UserId(), IdParam())
  show(userId, id) {
    return this.details.of(id, userId);
  }

  @Route(
    'PATCH /trials/:id',
    Access.OWNER,
    'Edit the question or the checklist',
  )
  @Bind(UserId(), IdParam(), ValidBody(EditTrialDto))
  async edit(userId, id, changes) {
    await this.trials.edit(userId, id, changes);
    return this.details.of(id, userId);
  }

  @Route(
    'POST /trials/:id/candidates',
    Access.OWNER,
    'Add an item of a rental to a trial',
    201,
  )
  @Bind(UserId(), IdParam(), ValidBody(AddCandidateDto))
  async addCandidate(userId, id, input) {
    await this.trials.addCandidate(userId, id, input);
    return this.details.of(id, userId);
  }

  @Route('GET /trials/:id/compare', Access.OWNER, 'The candidates side by side')
  @Bind(UserId(), IdParam())
  compare(userId, id) {
    return this.advice.compare(userId, id);
  }

  @Route(
    'POST /trials/:id/turn-down',
    Access.OWNER,
    'Turn down every candidate and end the trial',
  )
  @Bind(UserId(), IdParam(), RequestId())
  async turnDown(userId, id, requestId) {
    await this.decisions.turnDownAll(userId, id, requestId);
    return this.details.of(id, userId);
  }
}
