import { useNavigation } from '@react-navigation/native';
import { useOrderTrials } from '../../../api/trials';
import { Screen, useGoBack } from '../../../components/layout';
import { KeepSum } from '../../../components/trials/KeepSum';
import { Button, EmptyState, Panel, Text } from '../../../components/ui';
import { formatInstant } from '../../../utils/instants';

const COMPACT = { paddingVertical: 0 };

export function Receipt({ order, item }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const trial = useOrderTrials(order.id).data?.results.find(({ candidates }) =>
    candidates.some(({ itemId }) => itemId === item.itemId),
  );
  const leave = trial
    ? () => navigation.popTo('Trial', { trialId: trial.id })
    : goBack;

  return (
    <Screen
      title="Receipt"
      onBack={leave}
      footer={<Button label="Done" onPress={leave} />}
    >
      <EmptyState
        icon="heart"
        title={`${item.title} is yours`}
        message="There is nothing to return. Enjoy it!"
        style={COMPACT}
      />
      <Panel>
        <KeepSum paid sum={item.kept} currency={order.currency} />
      </Panel>
      <Text variant="caption" color="quiet" align="center">
        {`Bought from ${order.store.name} on ${formatInstant(item.kept.at, order.timeZone)}. This receipt stays with the order.`}
      </Text>
    </Screen>
  );
}
