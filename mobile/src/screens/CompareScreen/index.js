import { useComparison } from '../../api/trials';
import { QueryBoundary, Screen, ScreenScroll } from '../../components/layout';
import { UnsentNotice } from '../../components/trials/UnsentNotice';
import { Button, EmptyState, SkeletonList } from '../../components/ui';
import { shareText } from '../../services/share';
import { ComparisonTable } from './components/ComparisonTable';

export default function CompareScreen({ route, navigation }) {
  const { trialId } = route.params;
  const query = useComparison(trialId);
  const hasCandidates = query.data?.candidates.length > 0;

  return (
    <Screen
      title="Compare"
      subtitle={query.data?.question}
      scroll={false}
      padded={false}
      footer={
        hasCandidates && (
          <Button
            icon="share-outline"
            label="Share as text"
            onPress={() => shareText(query.data.text)}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <ScreenScroll>
            <SkeletonList count={5} height={72} />
          </ScreenScroll>
        }
      >
        {(comparison) =>
          hasCandidates ? (
            <ComparisonTable
              comparison={comparison}
              notice={<UnsentNotice trialId={trialId} />}
              onOpen={(screen, { id }) =>
                navigation.navigate(screen, { trialId, candidateId: id })
              }
            />
          ) : (
            <EmptyState
              icon="git-compare-outline"
              title="Nothing to compare yet"
              message="Book a candidate, and its scores and prices will show here."
              action={{
                label: 'Back to the trial',
                onPress: () => navigation.popTo('Trial', { trialId }),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
