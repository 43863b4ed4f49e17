import { useNavigation } from '@react-navigation/native';
import { searchCategory } from '../../../components/trials/Suggestions';
import { nextCandidate } from '../../../components/trials/wording';
import { Button, Stack } from '../../../components/ui';
import { CandidateStage, TrialStep } from '../../../generated/enums';

function mainAction(trial, navigation) {
  if (trial.next.step === TrialStep.FIND) {
    return {
      label: 'Find gear',
      onPress: () => searchCategory(trial.category),
    };
  }
  const { id: candidateId, orderId } = nextCandidate(trial);
  const open = (screen) => () =>
    navigation.navigate(screen, { trialId: trial.id, candidateId });
  switch (trial.next.step) {
    case TrialStep.SCORE:
      return { label: 'Score it', onPress: open('Journal') };
    case TrialStep.DECIDE:
    case TrialStep.WEIGH_UP:
      return { label: 'Decide', onPress: open('Decide') };
    default:
      return {
        label: 'See the order',
        onPress: () => navigation.navigate('Order', { orderId }),
      };
  }
}

export function NextButtons({ trial }) {
  const navigation = useNavigation();
  const canCompare =
    trial.candidates.filter(
      ({ stage }) => stage !== CandidateStage.FELL_THROUGH,
    ).length > 1;
  return (
    <Stack row wrap>
      {(canCompare || !trial.next) && (
        <Button
          grow
          variant="secondary"
          label="Compare"
          onPress={() => navigation.navigate('Compare', { trialId: trial.id })}
        />
      )}
      {trial.next && <Button grow {...mainAction(trial, navigation)} />}
    </Stack>
  );
}
