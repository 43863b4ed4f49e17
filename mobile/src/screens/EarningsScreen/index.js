import { useEarnings } from '../../api/orders';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { openTab } from '../../navigation/navigationRef';
import { EarningRow } from './components/EarningRow';
import { EarningsTotals } from './components/EarningsTotals';

const renderEarning = ({ item }) => <EarningRow order={item} />;

export default function EarningsScreen() {
  const earnings = useEarnings();
  return (
    <Screen title="Earnings" scroll={false} padded={false}>
      <PagedList
        query={earnings}
        gap={2}
        header={
          earnings.data?.results.length > 0 && (
            <EarningsTotals totals={earnings.data.firstPage} />
          )
        }
        renderItem={renderEarning}
        empty={
          <EmptyState
            icon="wallet-outline"
            title="No earnings yet"
            message="They show here as soon as you accept a request."
            action={{
              label: 'See requests',
              onPress: () => openTab('Requests'),
            }}
          />
        }
      />
    </Screen>
  );
}
