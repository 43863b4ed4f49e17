import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMyStore, useOpenPayoutPage } from '../../../api/stores';
import {
  Button,
  Notice,
  Panel,
  Row,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { PayoutStatus, StoreStatus } from '../../../generated/enums';
import { useLargeText } from '../../../theme';
import { useStyles } from '../ProfileScreen.styles';

const PAYOUT_WORDS = {
  [PayoutStatus.NOT_STARTED]: { state: 'Payouts not set up', action: 'Set up' },
  [PayoutStatus.PENDING]: {
    state: 'Payout setup unfinished',
    action: 'Continue',
  },
  [PayoutStatus.READY]: { state: 'Payouts ready', action: 'Manage' },
};

function Payouts({ store }) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const openPage = useOpenPayoutPage();
  const { state, action } = PAYOUT_WORDS[store.payoutStatus];
  return (
    <Stack row wrap={isLarge} style={styles.inset}>
      <View style={styles.dotSlot}>
        <View
          style={[
            styles.dot,
            store.payoutStatus === PayoutStatus.READY && styles.readyDot,
          ]}
        />
      </View>
      <Text
        variant="strong"
        style={[styles.payoutState, isLarge && styles.wideState]}
      >
        {state}
      </Text>
      <Button
        variant="secondary"
        compact
        needsNetwork
        label={action}
        onPress={() => openPage.mutateAsync(store.id)}
      />
    </Stack>
  );
}

export function StorePanel() {
  const navigation = useNavigation();
  const { data: store, isError, isPaused, refetch } = useMyStore();
  const open = (screen) => () => navigation.navigate(screen);

  if (store === undefined) {
    if (!isError && !isPaused) return <Skeleton height={66} />;
    return (
      <Notice
        tone="neutral"
        action={{ label: 'Try again', needsNetwork: true, onPress: refetch }}
      >
        Your store did not load.
      </Notice>
    );
  }
  if (store === null) {
    return (
      <Panel flush>
        <Row
          icon="storefront-outline"
          title="Open your store"
          subtitle="Earn from outgrown gear. It is free."
          onPress={open('StoreWizard')}
        />
      </Panel>
    );
  }

  const isDraft = store.status === StoreStatus.DRAFT;
  const title = isDraft ? 'Finish your store' : 'Store settings';
  return (
    <Panel flush>
      <Row
        icon="storefront-outline"
        title={title}
        subtitle={store.name}
        onPress={open(isDraft ? 'StoreWizard' : 'StoreSettings')}
      />
      {!isDraft && (
        <Row
          icon="wallet-outline"
          title="Earnings"
          onPress={open('Earnings')}
        />
      )}
      <Payouts store={store} />
    </Panel>
  );
}
