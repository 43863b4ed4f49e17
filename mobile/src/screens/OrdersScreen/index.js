import { useState } from 'react';
import { useMe } from '../../api/me';
import { useOrders } from '../../api/orders';
import { PagedList, Screen } from '../../components/layout';
import { needsAnswer, OrderCard } from '../../components/orders';
import {
  EmptyState,
  IconButton,
  Segmented,
  SkeletonList,
} from '../../components/ui';
import { OrderTab, Role } from '../../generated/enums';
import { openTab } from '../../navigation/navigationRef';
import { useRole } from '../../state/role';
import { useStyles } from './OrdersScreen.styles';

const TABS = [
  { value: OrderTab.UPCOMING, label: 'Upcoming', empty: 'No upcoming orders' },
  { value: OrderTab.ACTIVE, label: 'Active', empty: 'No active orders' },
  { value: OrderTab.PAST, label: 'Past', empty: 'No past orders' },
];

const WHEN_EMPTY = {
  [Role.CUSTOMER]: {
    message: 'Borrow a cot, a stroller or a car seat from a family nearby.',
    action: { label: 'Search for gear', onPress: () => openTab('Home') },
  },
  [Role.PROVIDER]: {
    message: 'When families book your gear, you follow each rental here.',
    action: { label: 'See my listings', onPress: () => openTab('Listings') },
  },
};

const renderOrder = ({ item }) => <OrderCard order={item} />;

export default function OrdersScreen({ navigation }) {
  const styles = useStyles();
  const role = useRole();
  const hasStore = Boolean(useMe().data.storeId);
  const upcoming = useOrders(role, OrderTab.UPCOMING).data?.results;
  const active = useOrders(role, OrderTab.ACTIVE).data?.results;
  const [chosenTab, setTab] = useState(null);
  const isAllActive = upcoming?.length === 0 && active?.length > 0;
  const tab = chosenTab ?? (isAllActive ? OrderTab.ACTIVE : OrderTab.UPCOMING);
  const orders = useOrders(role, tab);
  const waiting = {
    [OrderTab.UPCOMING]: upcoming?.filter(needsAnswer).length,
    [OrderTab.ACTIVE]: active?.filter(needsAnswer).length,
  };

  const storeTools = role === Role.PROVIDER && hasStore && (
    <>
      <IconButton
        variant="outlined"
        icon="wallet-outline"
        label="Earnings"
        onPress={() => navigation.navigate('Earnings')}
      />
      <IconButton
        variant="outlined"
        icon="calendar-outline"
        label="Schedule"
        onPress={() => navigation.navigate('Schedule')}
      />
    </>
  );

  return (
    <Screen
      large
      title="Orders"
      actions={storeTools}
      scroll={false}
      padded={false}
    >
      <Segmented
        label="Orders to show"
        options={TABS.map((option) => ({
          ...option,
          badge: waiting[option.value],
        }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <PagedList
        key={`${role} ${tab}`}
        query={orders}
        renderItem={renderOrder}
        skeleton={<SkeletonList height={170} count={3} />}
        empty={
          <EmptyState
            illustration="outing"
            title={TABS.find(({ value }) => value === tab).empty}
            {...WHEN_EMPTY[role]}
          />
        }
      />
    </Screen>
  );
}
