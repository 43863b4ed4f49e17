import {
  AgeBand,
  CandidateAction,
  CandidateStage,
  Category,
  CostOption,
  TrialDecision,
  TrialStep,
} from '../rules/enums';
import { keepPrice } from './gear-schemas';
import { keepOffer } from './order-schemas';
import {
  cents,
  day,
  flag,
  id,
  instant,
  listOf,
  number,
  object,
  oneOf,
  orNull,
  text,
  whole,
} from './shapes';

const criterion = { id, label: text, mustHave: flag };

const candidate = {
  'id orderId itemId': id,
  'title photoUrl storeName currency': text,
  'brand model': orNull(text),
  'start end': day,
  stage: oneOf(CandidateStage),
  daysLeft: orNull(whole),
  decision: orNull(oneOf(TrialDecision)),
  'decisionDue reserved': flag,
  barred: { ...flag, description: 'A later booking rules out keeping it.' },
  rentPaidCents: cents,
  'salePriceCents keepCents newPriceCents': orNull(cents),
  actions: {
    ...listOf(oneOf(CandidateAction)),
    description: 'What the family may do now.',
  },
  scored: whole,
  average: orNull(number),
  failedMustHaves: listOf(text),
};

const scores = {
  type: 'object',
  additionalProperties: object({ score: orNull(whole), writtenAt: instant }),
  description: "The latest score for each criterion, by the criterion's id.",
};

const journal = {
  notes: listOf(
    object({
      'id candidateId': id,
      note: text,
      photos: listOf(text),
      writtenAt: instant,
    }),
  ),
  verdict: orNull(object({ wouldBuy: flag, ageBand: oneOf(AgeBand) })),
};

const trialWith = (candidateFields) =>
  object({
    id,
    category: oneOf(Category),
    question: text,
    criteria: listOf(object(criterion)),
    outcome: {
      ...orNull(oneOf(TrialDecision)),
      description: 'Null while the trial is open.',
    },
    createdAt: instant,
    candidates: listOf(object({ ...candidate, ...candidateFields })),
    placesLeft: whole,
    next: orNull(object({ step: oneOf(TrialStep), candidateId: orNull(id) })),
  });

export const trialSchemas = {
  TrialSummary: trialWith({ scores }),
  Trial: trialWith({ scores, ...journal }),
  TrialOptions: object({
    canStart: flag,
    trials: listOf(object({ id, question: text, candidates: whole })),
  }),
  TrialOffer: object({
    currency: text,
    days: whole,
    range: orNull(object({ 'start end': day })),
    rentCents: cents,
    newPriceCents: orNull(cents),
    keep: orNull(object({ ...keepPrice, blocked: flag })),
  }),
  Comparison: object({
    question: text,
    leaderId: orNull(id),
    candidates: listOf(object(candidate)),
    rows: listOf(
      object({
        ...criterion,
        cells: {
          ...listOf(object({ score: orNull(whole), 'best failed': flag })),
          description: 'One for each candidate, in their order.',
        },
      }),
    ),
    text: { ...text, description: 'The comparison as a message to share.' },
  }),
  RentOrBuy: object({
    currency: text,
    keep: keepOffer,
    'months days': whole,
    until: day,
    options: listOf(
      object({
        option: oneOf(CostOption),
        cents: {
          ...whole,
          description: 'Still to pay. Below 0 if more comes back.',
        },
        breakEven: orNull(object({ day: whole, on: day })),
      }),
    ),
    cheapest: oneOf(CostOption),
    savingCents: cents,
    rentCurve: listOf(object({ day: whole, cents })),
  }),
  Verdicts: object({
    summary: {
      ...orNull(
        object({
          'families wouldBuy': whole,
          ageBands: listOf(
            object({ ageBand: oneOf(AgeBand), families: whole }),
          ),
        }),
      ),
      description: 'Null while too few families have shared one.',
    },
  }),
};
