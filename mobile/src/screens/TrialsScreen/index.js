import { useTrials } from '../../api/trials';
import { PagedList, Screen } from '../../components/layout';
import { IconButton, SkeletonList } from '../../components/ui';
import { HowTrialsWork } from './components/HowTrialsWork';
import { TrialCard } from './components/TrialCard';

export default function TrialsScreen({ navigation }) {
  const startTrial = () => navigation.navigate('StartTrial');
  return (
    <Screen
      large
      title="Trials"
      scroll={false}
      padded={false}
      actions={
        <IconButton
          variant="filled"
          icon="add"
          label="New trial"
          onPress={startTrial}
        />
      }
    >
      <PagedList
        query={useTrials()}
        gap={4}
        skeleton={<SkeletonList count={2} height={220} />}
        empty={<HowTrialsWork onStart={startTrial} />}
        renderItem={({ item }) => (
          <TrialCard
            trial={item}
            onPress={() => navigation.navigate('Trial', { trialId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
