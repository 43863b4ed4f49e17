import { useItem } from '../../api/items';
import { QueryBoundary, Screen } from '../../components/layout';
import { Skeleton, SkeletonList } from '../../components/ui';
import { ItemDetail } from './components/ItemDetail';

const skeleton = (
  <>
    <Skeleton height={260} />
    <SkeletonList count={3} />
  </>
);

export default function ItemScreen({ route }) {
  const { itemId, start, end, trialId } = route.params;
  const query = useItem(itemId);
  if (query.data && query.error?.status !== 404) {
    return (
      <ItemDetail
        key={[itemId, start, end].join()}
        item={query.data}
        dates={start && end ? { start, end } : null}
        trialId={trialId}
      />
    );
  }
  return (
    <Screen>
      <QueryBoundary query={query} skeleton={skeleton} />
    </Screen>
  );
}
