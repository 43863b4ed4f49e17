import { useNavigation } from '@react-navigation/native';
import { useFreeGearNearby } from '../../api/search';
import { CandidateStage } from '../../generated/enums';
import { Limits } from '../../generated/limits';
import { openTab } from '../../navigation/navigationRef';
import { useSearch } from '../../state/search';
import { formatRange, shiftDay, todayIn } from '../../utils/days';
import { GearShelf } from '../gear/GearShelf';
import { Notice, Section, Skeleton, Text } from '../ui';

const modelOf = ({ brand, model }) =>
  brand && model && `${brand}${model}`.toLowerCase().replace(/[\s-]/g, '');

export function searchCategory(category) {
  useSearch.getState().setFilters({ categories: [category] });
  openTab('Home');
}

/** Other models of the trial's category that are free nearby for a week from tomorrow. */
export function Suggestions({ trial }) {
  const navigation = useNavigation();
  const start = shiftDay(todayIn(), 1);
  const end = shiftDay(start, Limits.defaultCreditDays - 1);
  const nearby = useFreeGearNearby({
    category: trial.category,
    start,
    end,
    exceptItemIds: trial.candidates.map(({ itemId }) => itemId),
  });

  const tried = trial.candidates
    .filter(({ stage }) => stage !== CandidateStage.FELL_THROUGH)
    .map(modelOf);
  const others = nearby.data?.filter(
    (item) => !modelOf(item) || !tried.includes(modelOf(item)),
  );

  return (
    <Section
      title={trial.candidates.length > 0 ? 'Others to try' : 'Gear to try'}
      action={{
        label: 'Search',
        onPress: () => searchCategory(trial.category),
      }}
    >
      {nearby.isLoading && <Skeleton height={160} />}
      {!others && nearby.isError && (
        <Notice
          tone="neutral"
          action={{ label: 'Try again', onPress: () => nearby.refetch() }}
        >
          The suggestions did not load.
        </Notice>
      )}
      {others && (
        <Text variant="caption" color="quiet">
          {others.length > 0
            ? `Free near you, ${formatRange(start, end)}`
            : 'No other model is free near you this week. Search other dates or a wider area.'}
        </Text>
      )}
      {others?.length > 0 && (
        <GearShelf
          items={others}
          onOpen={(item) =>
            navigation.navigate('Item', {
              itemId: item.id,
              start,
              end,
              trialId: trial.id,
            })
          }
        />
      )}
    </Section>
  );
}
