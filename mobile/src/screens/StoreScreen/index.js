import { useStoreItems } from '../../api/items';
import { useStore } from '../../api/stores';
import { BasketButton } from '../../components/basket/BasketButton';
import { QueryBoundary, Screen } from '../../components/layout';
import { StoreReviews } from '../../components/reviews/StoreReviews';
import {
  Button,
  IconButton,
  Notice,
  Panel,
  Section,
  Text,
} from '../../components/ui';
import { absoluteUrl } from '../../config';
import { StoreStatus } from '../../generated/enums';
import { Limits } from '../../generated/limits';
import { shareText } from '../../services/share';
import { GearGrid } from './components/GearGrid';
import { StoreHeader } from './components/StoreHeader';

const DEPOSIT_RULE = `A deposit is a hold on your card, not a charge. It is released ${Limits.claimHours} hours after the return, unless damage is reported.`;

export default function StoreScreen({ route, navigation }) {
  const { storeId, start, end } = route.params;
  const query = useStore(storeId);
  const store = query.error?.status === 404 ? undefined : query.data;
  const range = start && end ? { start, end } : null;
  const gear = useStoreItems(storeId, range ?? {});

  const share = () =>
    shareText(
      `${store.name}, baby gear to rent in ${store.city}: ${absoluteUrl(`/app/stores/${storeId}`)}`,
    );
  const actions = (
    <>
      <BasketButton />
      {store && (
        <IconButton
          variant="outlined"
          icon="share-outline"
          label="Share this store"
          onPress={share}
        />
      )}
    </>
  );
  const footer = store?.isOwn ? (
    <Button
      variant="secondary"
      icon="settings-outline"
      label="Store settings"
      onPress={() => navigation.navigate('StoreSettings')}
    />
  ) : (
    <Button
      icon="chatbubble-outline"
      label="Chat"
      onPress={() => navigation.navigate('Conversation', { storeId })}
    />
  );

  return (
    <Screen
      title={store?.isOwn ? 'Your store' : 'Store'}
      actions={actions}
      footer={store && footer}
      onRefresh={() => Promise.all([query.refetch(), gear.refetch()])}
    >
      <QueryBoundary query={query}>
        {() => (
          <>
            <StoreHeader store={store} />
            {store.status === StoreStatus.PAUSED && (
              <Notice tone="waiting">
                This store is taking a break, so its gear cannot be booked for
                now.
              </Notice>
            )}
            <GearGrid
              query={gear}
              range={range}
              onChangeRange={(next) =>
                navigation.setParams({ start: next?.start, end: next?.end })
              }
            />
            <Section title="Deposit policy">
              <Panel>
                {Boolean(store.depositPolicy) && (
                  <Text>{store.depositPolicy}</Text>
                )}
                <Text color="quiet">{DEPOSIT_RULE}</Text>
              </Panel>
            </Section>
            <StoreReviews storeId={storeId} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
