import {
  describeNextStep,
  isProvider,
  OrderStatusChip,
  otherParty,
  Quotation,
  TimeLeft,
} from '../../../components/orders';
import { Icon, Stack, Text } from '../../../components/ui';
import { NextStep } from '../../../generated/enums';
import { useTheme } from '../../../theme';
import { useStyles } from '../OrderScreen.styles';
import { describeOutcome } from '../outcome';

const COUNTED_DOWN = [
  NextStep.ANSWER,
  NextStep.CARD,
  NextStep.CHANGE_ANSWER,
  NextStep.RETURN_CHECK,
  NextStep.INSPECTION,
];

/** Where the order stands: what it waits for, or how it ended. */
export function Headline({ order }) {
  const styles = useStyles();
  const { icon, tone, title, text } =
    describeNextStep(order) ?? describeOutcome(order);
  const colors = useTheme().tones[tone];
  const deadline = COUNTED_DOWN.includes(order.next?.step) && order.next.by;
  const author = isProvider(order) ? 'You' : otherParty(order);

  return (
    <Stack gap={3}>
      <Stack row wrap gap={2}>
        <OrderStatusChip order={order} />
        {Boolean(deadline) && <TimeLeft until={deadline} />}
      </Stack>
      <Stack
        aria-live="polite"
        gap={2}
        style={[styles.headline, { backgroundColor: colors.wash }]}
      >
        <Stack row gap={2}>
          <Icon name={icon} size={22} style={{ color: colors.text }} />
          <Text variant="header" style={styles.headlineTitle}>
            {title}
          </Text>
        </Stack>
        <Text>{text}</Text>
        <Quotation by={`${author} wrote`} text={order.rejection?.message} />
      </Stack>
    </Stack>
  );
}
