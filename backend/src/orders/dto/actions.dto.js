import {
  Cents,
  Choice,
  Day,
  Flag,
  Id,
  Photos,
  Text,
} from '../../common/validation/fields';
import { ProblemReason, RejectReason } from '../../rules/enums';
import { Limits } from '../../rules/limits';
import { CardToken } from './card-token';

const Note = () => Text({ max: Limits.noteLength, multiline: true });
const OptionalNote = () =>
  Text({
    max: Limits.noteLength,
    multiline: true,
    optional: true,
    blank: true,
  });

export class RejectDto {
  @Choice(RejectReason, { optional: true })
  reason = RejectReason.OTHER;

  @OptionalNote()
  message;
}

export class ReplaceCardDto {
  @CardToken()
  card;
}

export class ApproveChangeDto {
  @Day({
    optional: true,
    description: 'The proposed first day that was seen. Any other is refused.',
  })
  start;

  @Day({
    optional: true,
    description: 'The proposed last day that was seen. Any other is refused.',
  })
  end;
}

export class EndEarlyDto {
  @Day()
  end;
}

export class EvidenceDto {
  @Photos({
    max: Limits.evidencePhotos,
    optional: true,
    description: 'Your uploads. From now on only the two sides can open them.',
  })
  photos;
}

export class HandoverDto extends EvidenceDto {
  @Flag({
    optional: true,
    description: 'Hand over although no deposit is held.',
  })
  waiveDeposit;
}

export class ConditionPhotosDto {
  @Photos({
    min: 1,
    max: Limits.evidencePhotos,
    description: 'Your uploads. From now on only the two sides can open them.',
  })
  photos;

  @OptionalNote()
  note;
}

export class ReturnDto extends EvidenceDto {
  @Flag({ optional: true })
  waiveOverdue;
}

export class DisputeReturnDto {
  @Note()
  note;
}

export class PassDto {
  @Id()
  itemId;
}

export class KeepDto extends PassDto {
  @Cents({
    optional: true,
    description: 'The charge that the family saw. Any other is refused.',
  })
  expectedChargeCents;
}

export class ClaimAnswerDto extends EvidenceDto {
  @Note()
  note;
}

export class ClaimDto extends ClaimAnswerDto {
  @Cents()
  claimCents;
}

export class ProblemDto extends EvidenceDto {
  @Choice(ProblemReason)
  reason;

  @OptionalNote()
  note;
}

export class RefundDto {
  @Cents({
    min: 1,
    description: 'Of rent and delivery. The service fee follows the rent.',
  })
  amountCents;

  @OptionalNote()
  note;
}
