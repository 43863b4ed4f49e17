import {
  Choice,
  Flag,
  Id,
  Instant,
  Photos,
  Text,
  Whole,
} from '../../common/validation/fields';
import { AgeBand, TrialDecision } from '../../rules/enums';
import { Limits } from '../../rules/limits';

export class AddCandidateDto {
  @Id()
  orderId;

  @Id()
  itemId;
}

export class JournalEntryDto {
  @Id({
    description: 'Chosen by the client. An id that is known adds nothing.',
  })
  id;

  @Instant({
    optional: true,
    description: 'The score written last counts, whenever it arrives.',
  })
  writtenAt;

  @Id({ optional: true })
  criterionId;

  @Whole({
    min: 1,
    max: Limits.topScore,
    nullable: true,
    description: 'Null takes a score back.',
  })
  score;

  @Text({
    max: Limits.noteLength,
    blank: true,
    multiline: true,
    optional: true,
  })
  note = '';

  @Photos({ max: Limits.journalPhotos, optional: true })
  photos = [];
}

export class RentOrBuyQuery {
  @Whole({ min: 1, max: Limits.monthsNeeded })
  months;
}

export class DecisionDto {
  @Choice(
    [
      TrialDecision.TRY_ANOTHER,
      TrialDecision.BUY_NEW,
      TrialDecision.NOT_FOR_US,
    ],
    {
      description: 'Keeping and extending are actions of the order.',
    },
  )
  decision;
}

export class VerdictDto {
  @Flag()
  wouldBuy;

  @Choice(AgeBand)
  ageBand;
}
