import { useNavigation } from '@react-navigation/native';
import { useDeleteItem, useSaveItem } from '../../../api/items';
import { confirm, Panel, Row, Sheet, toast } from '../../../components/ui';
import { ItemStatus } from '../../../generated/enums';
import { useBusyPress } from '../../../hooks/useBusyPress';

export function ListingActions({ item, onClose }) {
  const navigation = useNavigation();
  const saveItem = useSaveItem();
  const deleteItem = useDeleteItem();

  const isPaused = item.status === ItemStatus.PAUSED;
  const isSold = item.status === ItemStatus.SOLD;

  const [togglePause, saving] = useBusyPress(async () => {
    await saveItem.mutateAsync({
      id: item.id,
      status: isPaused ? ItemStatus.ACTIVE : ItemStatus.PAUSED,
    });
    onClose();
    toast.success(
      isPaused ? 'No longer paused.' : 'Paused. Accepted orders still stand.',
    );
  });

  const [remove, removing] = useBusyPress(async () => {
    const confirmed = await confirm({
      title: `Delete ${item.title}?`,
      message: 'This cannot be undone. Past orders keep their record of it.',
      confirmLabel: 'Delete item',
      danger: true,
    });
    if (!confirmed) return;
    await deleteItem.mutateAsync(item.id);
    onClose();
    toast.success('Item deleted.');
  });

  const open = (screen) => () => {
    onClose();
    navigation.navigate(screen, { itemId: item.id });
  };

  return (
    <Sheet visible title={item.title} onClose={onClose}>
      <Panel flush>
        {!isSold && (
          <Row
            icon="create-outline"
            title="Edit"
            onPress={open('ListingEditor')}
          />
        )}
        {!isSold && (
          <Row
            icon="calendar-outline"
            title="Calendar and blocked dates"
            onPress={open('ItemCalendar')}
          />
        )}
        <Row
          icon="eye-outline"
          title="See it as families do"
          onPress={open('Item')}
        />
        {(isPaused || item.status === ItemStatus.ACTIVE) && (
          <Row
            icon={isPaused ? 'play-outline' : 'pause-outline'}
            title={isPaused ? 'List again' : 'Pause'}
            disabled={saving}
            onPress={togglePause}
          />
        )}
        <Row
          danger
          icon="trash-outline"
          title="Delete"
          disabled={removing}
          onPress={remove}
        />
      </Panel>
    </Sheet>
  );
}
