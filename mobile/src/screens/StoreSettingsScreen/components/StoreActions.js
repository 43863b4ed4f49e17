import { useNavigation } from '@react-navigation/native';
import { useOpenPayoutPage, useUpdateStore } from '../../../api/stores';
import { StoreStatusNotice } from '../../../components/store/StoreStatusNotice';
import { confirm, Panel, Row } from '../../../components/ui';
import { StoreStatus } from '../../../generated/enums';
import { useBusyPress } from '../../../hooks/useBusyPress';

export function StoreActions({ store }) {
  const navigation = useNavigation();
  const update = useUpdateStore();
  const payoutPage = useOpenPayoutPage();
  const [openPayouts, opening] = useBusyPress(() =>
    payoutPage.mutateAsync(store.id),
  );
  const [pause, pausing] = useBusyPress(async () => {
    const confirmed = await confirm({
      title: 'Pause your store?',
      message:
        'It leaves search until you reopen it. Accepted orders still stand.',
      confirmLabel: 'Pause',
    });
    if (confirmed)
      await update.mutateAsync({ id: store.id, status: StoreStatus.PAUSED });
  });

  return (
    <>
      <StoreStatusNotice store={store} />
      <Panel flush>
        <Row
          icon="eye-outline"
          title="See it as families do"
          onPress={() => navigation.navigate('Store', { storeId: store.id })}
        />
        {store.status !== StoreStatus.DRAFT && (
          <Row
            icon="wallet-outline"
            title="Payout account"
            value={store.currency}
            disabled={opening}
            onPress={openPayouts}
          />
        )}
        {store.status === StoreStatus.ACTIVE && (
          <Row
            icon="pause-outline"
            title="Pause store"
            disabled={pausing}
            onPress={pause}
          />
        )}
      </Panel>
    </>
  );
}
