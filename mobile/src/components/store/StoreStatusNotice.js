import { useNavigation } from '@react-navigation/native';
import { useUpdateStore } from '../../api/stores';
import { StoreStatus } from '../../generated/enums';
import { Notice, toast } from '../ui';

/** Says why families cannot find the store, with the way to change that. */
export function StoreStatusNotice({ store }) {
  const navigation = useNavigation();
  const update = useUpdateStore();

  async function reopen() {
    await update.mutateAsync({ id: store.id, status: StoreStatus.ACTIVE });
    toast.success('Your store is open again.');
  }

  if (store.status === StoreStatus.DRAFT) {
    return (
      <Notice
        tone="waiting"
        title="One step left"
        action={{
          label: 'Finish setup',
          onPress: () => navigation.navigate('StoreWizard'),
        }}
      >
        Families will find your gear once payouts are set up.
      </Notice>
    );
  }
  if (store.status === StoreStatus.PAUSED) {
    return (
      <Notice
        tone="waiting"
        icon="pause-circle"
        title="Your store is paused"
        action={{ label: 'Reopen store', onPress: reopen, needsNetwork: true }}
      >
        It is hidden from search. Accepted orders still stand.
      </Notice>
    );
  }
  return null;
}
