import { Cents, Id, Text } from '../../common/validation/fields';
import { Limits } from '../../rules/limits';

export class OrderCommand {
  @Id()
  orderId;

  @Text({ max: Limits.noteLength, optional: true, multiline: true })
  note;
}

export class AwardCommand extends OrderCommand {
  @Cents()
  awardCents;
}

export class RefundCommand extends OrderCommand {
  @Cents({ min: 1 })
  amountCents;
}
