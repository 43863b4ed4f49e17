import { useDecision } from '../../api/trials';
import { Screen } from '../../components/layout';
import { CandidateBoundary } from '../../components/trials/CandidateBoundary';
import { GearLine } from '../../components/trials/GearLine';
import { candidateChip, formatAverage } from '../../components/trials/wording';
import { confirm, Notice, Panel, Row, Text, toast } from '../../components/ui';
import {
  CandidateAction,
  CandidateStage,
  TrialDecision,
} from '../../generated/enums';
import { useOnline } from '../../state/network';
import { toastFailure } from '../../state/toasts';
import { formatDay } from '../../utils/days';
import { formatMoney } from '../../utils/money';

function waysToTurnDown({ placesLeft }, { newPriceCents, currency }) {
  return [
    placesLeft > 0 && {
      decision: TrialDecision.TRY_ANOTHER,
      icon: 'swap-horizontal',
      title: 'Try another',
      subtitle: 'Let this one go and see what is free nearby',
    },
    {
      decision: TrialDecision.BUY_NEW,
      icon: 'pricetag-outline',
      title: 'Buy new elsewhere',
      subtitle: newPriceCents
        ? `About ${formatMoney(newPriceCents, currency)}, says the provider`
        : 'The right model, but you want a new one',
    },
    {
      decision: TrialDecision.NOT_FOR_US,
      icon: 'close',
      title: 'Not for us',
      subtitle: 'Return it and buy nothing',
    },
  ].filter(Boolean);
}

function consequences({ title, stage, end, reserved }, decision) {
  return [
    stage === CandidateStage.TRYING &&
      `Your rental runs on: return ${title} by ${formatDay(end)}.`,
    reserved && 'It will no longer be reserved for you.',
    decision === TrialDecision.BUY_NEW
      ? 'This ends the trial, and your journal stays.'
      : 'Its scores stay in the comparison.',
  ]
    .filter(Boolean)
    .join(' ');
}

function Choices({ trial, candidate, navigation }) {
  const online = useOnline();
  const decide = useDecision(trial.id, candidate.id);
  const {
    id: candidateId,
    orderId,
    itemId,
    average,
    failedMustHaves,
  } = candidate;
  const may = (action) => candidate.actions.includes(action);
  const isTrying = candidate.stage === CandidateStage.TRYING;

  async function turnDown({ decision, title }) {
    if (
      !(await confirm({
        title: `${title}?`,
        message: consequences(candidate, decision),
        confirmLabel: 'Yes, that is our decision',
      }))
    )
      return;
    decide.mutate(decision, {
      onSuccess() {
        toast.success('Your decision is saved.');
        navigation.popTo('Trial', { trialId: trial.id });
      },
      onError: (error) =>
        toastFailure(error, () => turnDown({ decision, title })),
    });
  }

  return (
    <>
      <GearLine
        item={candidate}
        size={72}
        caption={
          average === null
            ? 'Not scored yet'
            : `You scored it ${formatAverage(average)}`
        }
        chip={candidateChip(candidate)}
      />
      {failedMustHaves.length > 0 && (
        <Notice tone="waiting" icon="flag" title="It fails a must-have">
          {failedMustHaves.join('; ')}
        </Notice>
      )}
      {candidate.barred && (
        <Notice tone="neutral" title="This one cannot be kept">
          Another family has booked it after you.
        </Notice>
      )}
      {(may(CandidateAction.KEEP) ||
        may(CandidateAction.EXTEND) ||
        may(CandidateAction.RENT_OR_BUY)) && (
        <Panel flush>
          {may(CandidateAction.KEEP) && (
            <Row
              icon="heart"
              title="Keep it"
              subtitle={`For ${formatMoney(candidate.keepCents, candidate.currency)}. You see the full sum first.`}
              onPress={() => navigation.navigate('Keep', { orderId, itemId })}
            />
          )}
          {may(CandidateAction.EXTEND) && (
            <Row
              icon="calendar-outline"
              title="Extend"
              subtitle="Ask for more days to make up your mind"
              onPress={() =>
                navigation.navigate('ChangeDates', { orderId, mode: 'extend' })
              }
            />
          )}
          {may(CandidateAction.RENT_OR_BUY) && (
            <Row
              icon="trending-up"
              title="Rent or buy?"
              subtitle="See which costs less for you"
              onPress={() =>
                navigation.navigate('RentOrBuy', {
                  trialId: trial.id,
                  candidateId,
                })
              }
            />
          )}
        </Panel>
      )}
      {may(CandidateAction.TURN_DOWN) && (
        <Panel flush>
          {waysToTurnDown(trial, candidate).map(({ decision, ...row }) => (
            <Row
              key={decision}
              {...row}
              disabled={!online || decide.isPending}
              onPress={() => turnDown({ decision, title: row.title })}
            />
          ))}
        </Panel>
      )}
      {isTrying && (
        <Text variant="caption" color="quiet" align="center">
          {`If you do nothing, just return it by ${formatDay(candidate.end)}. Nothing is bought unless you say so.`}
        </Text>
      )}
    </>
  );
}

export default function DecideScreen({ route, navigation }) {
  return (
    <Screen title="What will it be?">
      <CandidateBoundary {...route.params}>
        {(trial, candidate) => (
          <Choices
            trial={trial}
            candidate={candidate}
            navigation={navigation}
          />
        )}
      </CandidateBoundary>
    </Screen>
  );
}
