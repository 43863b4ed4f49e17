import {
  CandidateStage,
  TrialDecision,
  TrialStep,
} from '../../generated/enums';
import { Limits } from '../../generated/limits';
import { formatDay } from '../../utils/days';
import { plural } from '../../utils/text';

export const SCORE_WORDS = ['No', 'Barely', 'Okay', 'Good', 'Great'];

export const formatAverage = (average) =>
  `${average.toFixed(1)} of ${Limits.topScore}`;

const DECISIONS = {
  [TrialDecision.TRY_ANOTHER]: 'Trying another',
  [TrialDecision.BUY_NEW]: 'Buying it new',
  [TrialDecision.NOT_FOR_US]: 'Not for us',
};

function timeLeftChip(daysLeft) {
  if (daysLeft < 0)
    return { label: `${plural(-daysLeft, 'day')} overdue`, tone: 'bad' };
  if (daysLeft === 0) return { label: 'Last day', tone: 'waiting' };
  if (daysLeft === 1) return { label: 'Ends tomorrow', tone: 'waiting' };
  return { label: `${daysLeft} days left`, tone: 'info' };
}

export function candidateChip({ stage, decision, daysLeft, start }) {
  if (stage === CandidateStage.KEPT)
    return { label: 'Yours', tone: 'good', icon: 'heart' };
  if (DECISIONS[decision])
    return { label: DECISIONS[decision], tone: 'neutral' };
  if (stage === CandidateStage.TRYING) return timeLeftChip(daysLeft);
  return {
    [CandidateStage.REQUESTED]: { label: 'Requested', tone: 'waiting' },
    [CandidateStage.UPCOMING]: {
      label: `Starts ${formatDay(start)}`,
      tone: 'good',
    },
    [CandidateStage.RETURNED]: { label: 'Returned', tone: 'neutral' },
    [CandidateStage.FELL_THROUGH]: { label: 'Fell through', tone: 'neutral' },
  }[stage];
}

const STEPS = {
  [TrialStep.DECIDE]: ({ title }) => ({
    tone: 'waiting',
    icon: 'help-circle',
    title: `Time to decide on ${title}`,
    detail:
      'If you do nothing, just return it. Nothing is bought unless you say so.',
  }),
  [TrialStep.SCORE]: ({ title, scored }, { criteria }) => ({
    icon: 'create',
    title: `Score ${title}`,
    detail: `${plural(criteria.length - scored, 'check')} to go. One tap each, and no signal needed.`,
  }),
  [TrialStep.RETURN]: ({ title, end, storeName }) => ({
    icon: 'return-down-back',
    title: `Return ${title}`,
    detail: `${storeName} expects it back by ${formatDay(end)}.`,
  }),
  [TrialStep.PICK_UP]: ({ title, start, storeName }) => ({
    icon: 'calendar',
    title: `${title} starts on ${formatDay(start)}`,
    detail: `Its journal opens when ${storeName} hands it over.`,
  }),
  [TrialStep.WAIT]: ({ title, storeName }) => ({
    icon: 'time',
    title: `Waiting for ${storeName}`,
    detail: `You pay for ${title} only if they accept.`,
  }),
  [TrialStep.WEIGH_UP]: () => ({
    icon: 'git-compare',
    title: 'Weigh it up',
    detail: 'Look at the scores and the costs, and decide when you are ready.',
  }),
  [TrialStep.FIND]: (_, { placesLeft }) => ({
    icon: 'search',
    title: placesLeft > 0 ? 'Find one to try' : 'No winner this time',
    detail:
      placesLeft > 0
        ? `There is room for ${plural(placesLeft, 'candidate')}, from any stores.`
        : 'You can close this trial and start another.',
  }),
};

const OUTCOMES = {
  [TrialDecision.KEEP]: (chosen) => `You kept ${chosen}`,
  [TrialDecision.BUY_NEW]: (chosen) =>
    `You chose to buy ${chosen || 'one'} new`,
  [TrialDecision.NOT_FOR_US]: () => 'You turned them all down',
};

export function outcomeText({ outcome, candidates }) {
  const chosen = candidates.filter(({ decision }) => decision === outcome);
  return OUTCOMES[outcome](chosen.map(({ title }) => title).join(' and '));
}

export const nextCandidate = ({ next, candidates }) =>
  candidates.find(({ id }) => id === next.candidateId);

export const describeNext = (trial) => ({
  tone: 'info',
  ...STEPS[trial.next.step](nextCandidate(trial), trial),
});
