import { Panel, Stack, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { formatMoney } from '../../../utils/money';
import { useStyles } from '../EarningsScreen.styles';

function Figure({ label, amount, color }) {
  return (
    <Panel
      role="group"
      aria-label={`${label}: ${amount}`}
      style={useStyles().figure}
    >
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant="detail" plain color={color}>
        {amount}
      </Text>
    </Panel>
  );
}

export function EarningsTotals({
  totals: { pendingCents, paidCents, currency },
}) {
  return (
    <Stack>
      <Stack row wrap>
        <Figure label="Pending" amount={formatMoney(pendingCents, currency)} />
        <Figure
          label="Paid out"
          amount={formatMoney(paidCents, currency)}
          color="good"
        />
      </Stack>
      <Text variant="caption" color="quiet">
        {`You keep all of the rent, delivery and sales. An order is paid out ${Limits.claimHours} hours after the gear is back.`}
      </Text>
    </Stack>
  );
}
