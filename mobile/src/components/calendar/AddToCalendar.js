import { fetchCalendarFile } from '../../api/availability';
import { useBusyPress } from '../../hooks/useBusyPress';
import { openCalendarFile } from '../../services/calendarFile';
import { useOnline } from '../../state/network';
import { Icon, Row } from '../ui';

export function AddToCalendar({ order }) {
  const online = useOnline();
  const [add, busy] = useBusyPress(async () =>
    openCalendarFile(
      `rental-${order.start}.ics`,
      await fetchCalendarFile(order.id),
    ),
  );
  return (
    <Row
      icon="calendar-outline"
      title="Add to calendar"
      trailing={<Icon name="download-outline" size={18} color="quiet" />}
      disabled={busy || !online}
      onPress={add}
    />
  );
}
