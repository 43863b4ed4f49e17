import { View } from 'react-native';
import { Notice, StatusChip } from '../../../components/ui';
import { retryEntry } from '../../../state/journalQueue';

export function SyncStatus({ unsent }) {
  const chip =
    unsent.length > 0
      ? {
          label: `${unsent.length} to sync`,
          tone: 'waiting',
          icon: 'cloud-upload-outline',
        }
      : { label: 'Synced', tone: 'good', icon: 'cloud-done-outline' };
  return (
    <View>
      <StatusChip {...chip} />
    </View>
  );
}

export function Refused({ entry }) {
  return (
    <Notice
      tone="bad"
      title="Saved on this device only"
      action={{
        label: 'Try again',
        needsNetwork: true,
        onPress: () => retryEntry(entry.id),
      }}
    >
      {entry.refusal}
    </Notice>
  );
}
