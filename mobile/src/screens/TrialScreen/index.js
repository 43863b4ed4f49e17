import { useTrial, useTurnDownAll } from '../../api/trials';
import { QueryBoundary, Screen } from '../../components/layout';
import { Suggestions } from '../../components/trials/Suggestions';
import { UnsentNotice } from '../../components/trials/UnsentNotice';
import { describeNext, outcomeText } from '../../components/trials/wording';
import {
  Button,
  confirm,
  Notice,
  Panel,
  Row,
  SkeletonList,
  Text,
} from '../../components/ui';
import {
  CandidateAction,
  TrialDecision,
  TrialStep,
} from '../../generated/enums';
import { categories } from '../../utils/labels';
import { plural } from '../../utils/text';
import { CandidateCard } from './components/CandidateCard';
import { NextButtons } from './components/NextButtons';

function TurnDownAll({ trial }) {
  const turnDown = useTurnDownAll(trial.id);
  const hasAny = trial.candidates.some(({ actions }) =>
    actions.includes(CandidateAction.TURN_DOWN),
  );
  const label = hasAny ? 'Turn them all down' : 'Close this trial';

  async function ask() {
    const isSure = await confirm({
      title: `${label}?`,
      message:
        'The trial ends without a winner, and nothing stays reserved for you. Return any gear by its last day. Your journal stays.',
      confirmLabel: 'End the trial',
      danger: true,
    });
    if (isSure) await turnDown.mutateAsync();
  }
  return <Button variant="danger" label={label} needsNetwork onPress={ask} />;
}

function TrialDetails({ trial, navigation }) {
  const next = trial.next && describeNext(trial);
  const suggestions = trial.placesLeft > 0 && <Suggestions trial={trial} />;
  const isLooking =
    trial.next?.step === TrialStep.FIND ||
    trial.candidates.at(-1)?.decision === TrialDecision.TRY_ANOTHER;
  const mustHaves = trial.criteria.filter(({ mustHave }) => mustHave).length;
  return (
    <>
      <Text variant="detail">{trial.question}</Text>
      {trial.outcome && <Notice tone="good" title={outcomeText(trial)} />}
      {next && (
        <Notice tone={next.tone} icon={next.icon} title={next.title}>
          {next.detail}
        </Notice>
      )}
      <UnsentNotice trialId={trial.id} />
      {isLooking && suggestions}
      {trial.candidates.map((candidate) => (
        <CandidateCard key={candidate.id} trial={trial} candidate={candidate} />
      ))}
      <Panel flush>
        <Row
          icon="list"
          title="Question and checklist"
          subtitle={`${plural(trial.criteria.length, 'check')}, ${plural(mustHaves, 'must-have')}`}
          onPress={() =>
            navigation.navigate('TrialChecklist', { trialId: trial.id })
          }
        />
      </Panel>
      {!isLooking && suggestions}
      {!trial.outcome && <TurnDownAll trial={trial} />}
    </>
  );
}

export default function TrialScreen({ route, navigation }) {
  const query = useTrial(route.params.trialId);
  const trial = query.data;
  return (
    <Screen
      title={trial ? `${categories[trial.category].label} trial` : 'Trial'}
      subtitle="Only you can see this"
      onRefresh={query.refetch}
      footer={
        trial &&
        (trial.next || trial.candidates.length > 1) && (
          <NextButtons trial={trial} />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={3} height={180} />}
      >
        {(loaded) => <TrialDetails trial={loaded} navigation={navigation} />}
      </QueryBoundary>
    </Screen>
  );
}
