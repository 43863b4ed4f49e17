import { useItemSchedule } from '../../api/availability';
import { QueryBoundary, Screen } from '../../components/layout';
import { SkeletonList } from '../../components/ui';
import { BlockEditor } from './components/BlockEditor';

export default function ItemCalendarScreen({ route }) {
  const schedule = useItemSchedule(route.params.itemId);
  if (schedule.data && schedule.error?.status !== 404)
    return <BlockEditor item={schedule.data} onRefresh={schedule.refetch} />;
  return (
    <Screen title="Calendar">
      <QueryBoundary
        query={schedule}
        skeleton={<SkeletonList count={2} height={220} />}
      />
    </Screen>
  );
}
