import { Bind, Controller, Dependencies } from '@nestjs/common';
import { Access, Route } from '../common/http/route';
import { RequestId } from '../common/idempotency/request-id';
import {
  IdParam,
  UserId,
  ValidBody,
  ValidQuery,
} from '../common/validation/params';
import { AdviceService } from './advice.service';
import { DecisionsService } from './decisions.service';
import {
  DecisionDto,
  JournalEntryDto,
  RentOrBuyQuery,
  VerdictDto,
} from './dto/candidate.dto';
import { JournalService } from './journal.service';
import { TrialDetails } from './trial-details.service';
import { VerdictsService } from './verdicts.service';

const CANDIDATE = '/trials/:id/candidates/:candidateId';
const candidate = () => [UserId(), IdParam(), IdParam('candidateId')];

/** Every write answers with the whole trial. */
@Controller()
@Dependencies(
  TrialDetails,
  JournalService,
  AdviceService,
  DecisionsService,
  VerdictsService,
)
export class CandidatesController {
  constructor(details, journal, advice, decisions, verdicts) {
    this.details = details;
    this.journal = journal;
    this.advice = advice;
    this.decisions = decisions;
    this.verdicts = verdicts;
  }

  @Route(
    `POST ${CANDIDATE}/entries`,
    Access.OWNER,
    'Add a score or a note to a journal',
    201,
  )
  @Bind(...candidate(), ValidBody(JournalEntryDto))
  async addEntry(userId, id, candidateId, entry) {
    await this.journal.add(userId, id, candidateId, entry);
    return this.details.of(id, userId);
  }

  @Route(`DELETE ${CANDIDATE}/entries/:entryId`, Access.OWNER, 'Delete a note')
  @Bind(...candidate(), IdParam('entryId'))
  async removeNote(userId, id, candidateId, entryId) {
    await this.journal.removeNote(userId, id, candidateId, entryId);
    return this.details.of(id, userId);
  }

  @Route(
    `GET ${CANDIDATE}/rent-or-buy`,
    Access.OWNER,
    'The cost of renting on, keeping it and buying new',
  )
  @Bind(...candidate(), ValidQuery(RentOrBuyQuery))
  rentOrBuy(userId, id, candidateId, { months }) {
    return this.advice.rentOrBuy(userId, id, candidateId, months);
  }

  @Route(
    `POST ${CANDIDATE}/decision`,
    Access.OWNER,
    'Decide against a candidate',
  )
  @Bind(...candidate(), ValidBody(DecisionDto), RequestId())
  async decide(userId, id, candidateId, { decision }, requestId) {
    await this.decisions.decide(userId, id, candidateId, decision, requestId);
    return this.details.of(id, userId);
  }

  @Route(
    `PUT ${CANDIDATE}/verdict`,
    Access.OWNER,
    'Share or change your verdict on this model',
  )
  @Bind(...candidate(), ValidBody(VerdictDto))
  async shareVerdict(userId, id, candidateId, verdict) {
    await this.verdicts.share(userId, id, candidateId, verdict);
    return this.details.of(id, userId);
  }

  @Route(`DELETE ${CANDIDATE}/verdict`, Access.OWNER, 'Withdraw your verdict')
  @Bind(...candidate())
  async withdrawVerdict(userId, id, candidateId) {
    await this.verdicts.withdraw(userId, id, candidateId);
    return this.details.of(id, userId);
  }
}
