import { useNavigation } from '@react-navigation/native';
import { useOrderAction } from '../../api/orders';
import { useOrderTrials } from '../../api/trials';
import { OrderAction, OrderStatus, Role } from '../../generated/enums';
import { formatInstant } from '../../utils/instants';
import { formatMoney } from '../../utils/money';
import { Button, confirm, Notice, Panel, Row, Text, ValueLine } from '../ui';
import { KeepSum } from './KeepSum';

const UNDER_WAY = [OrderStatus.ACCEPTED, OrderStatus.ACTIVE];

function KeepOffer({ order, item }) {
  const navigation = useNavigation();
  const act = useOrderAction(order.id);
  const { itemId, title, keep } = item;
  const money = (cents) => formatMoney(cents, order.currency);

  async function pass() {
    const isSure = await confirm({
      title: `Let ${title} go?`,
      message:
        'Your rental runs on as booked. Other families can then book the days after it, and if one does, you can no longer keep it.',
      confirmLabel: 'Let it go',
    });
    if (isSure) await act.mutateAsync({ action: OrderAction.PASS, itemId });
  }

  if (keep.blocked) {
    return (
      <Notice tone="neutral" title={`${title} cannot be kept`}>
        Another family has booked it after you.
      </Notice>
    );
  }
  return (
    <Panel
      title={
        order.items.length > 1 ? `Want to keep ${title}?` : 'Want to keep it?'
      }
    >
      <ValueLine
        strong
        label="Price to keep"
        hint={`${money(keep.salePriceCents)} less ${money(keep.creditCents)} of your rent`}
        value={money(keep.keepCents)}
        color="accent"
      />
      {item.reserved && (
        <Text variant="caption" color="quiet">
          It is reserved for you until you decide or return it.
        </Text>
      )}
      {order.actions.includes(OrderAction.KEEP) && (
        <Button
          variant="secondary"
          icon="heart-outline"
          label="Keep it"
          onPress={() =>
            navigation.navigate('Keep', { orderId: order.id, itemId })
          }
        />
      )}
      {item.reserved && order.actions.includes(OrderAction.PASS) && (
        <Button
          variant="quiet"
          compact
          needsNetwork
          label="We will not keep it"
          onPress={pass}
        />
      )}
    </Panel>
  );
}

function WaysToTrials({ order }) {
  const navigation = useNavigation();
  const trials = useOrderTrials(order.id).data?.results;
  if (!trials) return null;

  const isOnTrial = ({ itemId }) =>
    trials.some(({ candidates }) =>
      candidates.some(
        (other) => other.orderId === order.id && other.itemId === itemId,
      ),
    );
  const joinable = UNDER_WAY.includes(order.status)
    ? order.items.filter((item) => !item.kept && !isOnTrial(item))
    : [];
  if (trials.length + joinable.length === 0) return null;

  return (
    <Panel flush>
      {trials.map(({ id, question }) => (
        <Row
          key={id}
          icon="flask"
          title="Open your trial"
          subtitle={question}
          onPress={() => navigation.navigate('Trial', { trialId: id })}
        />
      ))}
      {joinable.map(({ itemId, title }) => (
        <Row
          key={itemId}
          icon="flask-outline"
          title="Start a trial"
          subtitle={`Thinking of buying ${title}? Score it as you go.`}
          onPress={() =>
            navigation.navigate('StartTrial', { orderId: order.id, itemId })
          }
        />
      ))}
    </Panel>
  );
}

function FamilySide({ order }) {
  return (
    <>
      <WaysToTrials order={order} />
      {order.items.map((item) =>
        item.kept ? (
          <Panel key={item.itemId} title={`Receipt: ${item.title} is yours`}>
            <KeepSum paid sum={item.kept} currency={order.currency} />
            <Text
              variant="caption"
              color="quiet"
            >{`Bought from ${order.store.name} on ${formatInstant(item.kept.at, order.timeZone)}`}</Text>
          </Panel>
        ) : (
          item.keep && <KeepOffer key={item.itemId} order={order} item={item} />
        ),
      )}
    </>
  );
}

function Sale({ order, item }) {
  const sum = item.kept ?? item.keep;
  const money = (cents) => formatMoney(cents, order.currency);
  return (
    <Panel
      title={item.kept ? `Sold: ${item.title}` : `${item.title} may be kept`}
    >
      <ValueLine label="Sale price" value={money(sum.salePriceCents)} />
      <ValueLine
        label="Already paid as rent"
        value={`−${money(sum.creditCents)}`}
      />
      <ValueLine
        strong
        label={item.kept ? 'The sale brings you' : 'A sale would bring you'}
        value={money(sum.keepCents)}
        color="good"
      />
      <Text variant="caption" color="quiet">
        {item.kept
          ? 'It is paid out with the rent when the order completes.'
          : `${item.reserved ? 'Its later days stay reserved until the family decides or returns it. ' : ''}After a sale, unused rent goes back to the family.`}
      </Text>
    </Panel>
  );
}

export function OrderTrialPanel({ order }) {
  if (order.role === Role.CUSTOMER) return <FamilySide order={order} />;
  const mayBeSold = ({ keep }) =>
    keep && !keep.blocked && UNDER_WAY.includes(order.status);
  return order.items
    .filter((item) => item.kept || mayBeSold(item))
    .map((item) => <Sale key={item.itemId} order={order} item={item} />);
}
