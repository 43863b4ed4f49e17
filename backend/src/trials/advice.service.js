import { Dependencies, Injectable } from '@nestjs/common';
import { CandidateAction, CandidateStage } from '../rules/enums';
import { conflict } from '../rules/problem';
import { comparisonText } from '../rules/trials/comparison-text';
import { rentOrBuy } from '../rules/trials/rent-or-buy';
import { compare } from '../rules/trials/scores';
import { TrialReader } from './trial-reader.service';

/** The figures that a family decides by. */
@Injectable()
@Dependencies(TrialReader)
export class AdviceService {
  constructor(reader) {
    this.reader = reader;
  }

  async compare(userId, trialId) {
    const comparison = compare(await this.reader.trial(trialId, userId));
    return { ...comparison, text: comparisonText(comparison) };
  }

  async rentOrBuy(userId, trialId, candidateId, months) {
    const { candidate, order } = await this.reader.candidate(
      trialId,
      candidateId,
      userId,
    );
    if (!candidate.actions.includes(CandidateAction.RENT_OR_BUY)) {
      throw conflict(
        'nothing_to_weigh',
        'Rent or buy needs gear that you have had and not kept, with a sale price or a price when new.',
      );
    }
    const line = order.items.find(({ itemId }) => itemId === candidate.itemId);
    const keep = candidate.actions.includes(CandidateAction.KEEP)
      ? line.keep
      : null;
    return {
      currency: order.currency,
      keep,
      ...rentOrBuy({
        prices: line,
        rental: candidate.stage === CandidateStage.TRYING ? order : null,
        today: order.today,
        months,
        keepCents: keep && keep.chargeCents - keep.refundCents,
        newPriceCents: line.newPriceCents || null,
      }),
    };
  }
}
