import {
  describeChangeCost,
  describeDates,
  otherParty,
} from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import { Icon, Panel, Stack, Text } from '../../../components/ui';
import { OrderAction } from '../../../generated/enums';
import { formatRange } from '../../../utils/days';

import { useStyles } from '../OrderScreen.styles';

export function ChangePanel({ order, onStart }) {
  const styles = useStyles();
  const { by, isOffer } = order.change;
  const author = by === order.role ? 'You' : otherParty(order);
  const before = formatRange(order.start, order.end);
  const after = describeDates(order.change);
  return (
    <Panel
      title={`${author} ${isOffer ? 'offered other' : 'proposed new'} dates`}
    >
      <Stack
        row
        wrap
        gap={2}
        role="group"
        accessible
        aria-label={`${after}, in place of ${before}`}
      >
        <Text color="quiet" style={styles.oldDates}>
          {before}
        </Text>
        <Icon name="arrow-forward" size={16} color="quiet" />
        <Text variant="strong" color="accent">
          {after}
        </Text>
      </Stack>
      <Text color="quiet">{describeChangeCost(order)}</Text>
      <ActionButton
        compact
        order={order}
        onStart={onStart}
        action={OrderAction.WITHDRAW_CHANGE}
      />
    </Panel>
  );
}
