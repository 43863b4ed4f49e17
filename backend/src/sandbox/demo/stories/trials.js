import { AgeBand, OrderAction, TrialDecision } from '../../../rules/enums';
import { DecisionsService } from '../../../trials/decisions.service';
import { JournalService } from '../../../trials/journal.service';
import { TrialReader } from '../../../trials/trial-reader.service';
import { TrialsService } from '../../../trials/trials.service';
import { VerdictsService } from '../../../trials/verdicts.service';
import { demoId } from '../demo-market';

/** Books a trial and hands the gear over on its first day. */
async function tryOut(demo, family, owner, product, days, trialId) {
  await demo.travelTo(days[0] - 1);
  const order = await demo.request(family, owner, [product], days, {
    trial: true,
    trialId,
  });
  await demo.travelTo(days[0] - 0.96);
  await demo.act(owner, order, OrderAction.ACCEPT);
  await demo.travelTo(days[0]);
  await demo.act(owner, order, OrderAction.HANDOVER);

  const userId = demo.userId(family);
  const {
    results: [trial],
  } = await demo.service(TrialReader).ofOrder(order.id, userId);
  return {
    order,
    trial,
    candidate: [userId, trial.id, trial.candidates.at(-1).id],
  };
}

async function keepJournal(demo, { order, trial, candidate }, scores, note) {
  const entries = [
    ...scores.map((score, index) => ({
      criterionId: trial.criteria[index].id,
      score,
    })),
    { note },
  ];
  for (const [index, entry] of entries.entries()) {
    await demo.service(JournalService).add(...candidate, {
      id: demoId(`${order.id}/${index}`),
      note: '',
      photos: [],
      ...entry,
    });
  }
}

/** Enough families have tried one model for its verdicts to show. */
export async function pastTrials(demo) {
  const verdicts = [
    ['Emil', 'Jonas', true, AgeBand.MONTHS_6_12],
    ['Sofia', 'Greta', false, AgeBand.YEARS_1_3],
    ['Deniz', 'Jonas', true, AgeBand.MONTHS_6_12],
  ];
  for (const [
    index,
    [family, owner, wouldBuy, ageBand],
  ] of verdicts.entries()) {
    const first = -130 + index * 10;
    const { order, candidate } = await tryOut(
      demo,
      family,
      owner,
      'cabinStroller',
      [first, first + 2],
    );
    await demo
      .service(VerdictsService)
      .share(...candidate, { wouldBuy, ageBand });
    await demo
      .service(DecisionsService)
      .decide(
        ...candidate,
        wouldBuy ? TrialDecision.BUY_NEW : TrialDecision.NOT_FOR_US,
        order.id,
      );
    await demo.travelTo(first + 2);
    await demo.act(owner, order, OrderAction.RETURN);
    await demo.travelTo(first + 6);
  }
}

/** Maya has two strollers at home, and the first is due back tomorrow. */
export async function strollerTrial(demo) {
  const cabin = await tryOut(demo, 'Maya', 'Greta', 'cabinStroller', [-5, 1]);
  await demo.service(TrialsService).edit(demo.userId('Maya'), cabin.trial.id, {
    question: 'Which stroller fits our car?',
  });
  await keepJournal(
    demo,
    cabin,
    [5, 5, 3, 3, 4, 2],
    'Goes into the boot with room left for the shopping.',
  );

  const city = await tryOut(
    demo,
    'Maya',
    'Lena',
    'cityStroller',
    [-2, 4],
    cabin.trial.id,
  );
  await keepJournal(
    demo,
    city,
    [2, 3, 5, 4],
    'A two-hour nap in the park, but the wheels have to come off for the car.',
  );
}
