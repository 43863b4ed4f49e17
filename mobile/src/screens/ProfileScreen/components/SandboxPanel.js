import { useState } from 'react';
import {
  useAdvanceClock,
  useLedger,
  useSandboxClock,
} from '../../../api/sandbox';
import { QueryBoundary } from '../../../components/layout';
import { CardPicker } from '../../../components/payments/CardPicker';
import {
  Button,
  Panel,
  Row,
  Sheet,
  Skeleton,
  Stack,
  Text,
  ValueLine,
} from '../../../components/ui';
import { formatInstant } from '../../../utils/instants';
import { formatMoney } from '../../../utils/money';
import { useStyles } from '../ProfileScreen.styles';

const HOUR_MS = 3_600_000;
const STEPS = [
  { label: '+1 hour', hours: 1 },
  { label: '+1 day', hours: 24 },
  { label: '+3 days', hours: 72 },
  { label: '+7 days', hours: 168 },
];

function Clock() {
  const styles = useStyles();
  const clock = useSandboxClock();
  const advance = useAdvanceClock();
  return (
    <Panel>
      <QueryBoundary query={clock} skeleton={<Skeleton height={24} />}>
        {({ now }) => (
          <ValueLine strong label="Clock" value={formatInstant(now)} />
        )}
      </QueryBoundary>
      <Text variant="caption" color="quiet">
        Skip ahead to see requests expire and deposits come back. It moves for
        everyone, never goes back, and then stands still.
      </Text>
      <Stack row wrap gap={2}>
        {STEPS.map(({ label, hours }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            compact
            needsNetwork
            disabled={advance.isPending}
            onPress={() => advance.mutateAsync(hours * HOUR_MS)}
            style={styles.clockStep}
          />
        ))}
      </Stack>
    </Panel>
  );
}

function Ledger() {
  const ledger = useLedger();
  return (
    <Panel title="On your card">
      <QueryBoundary query={ledger} skeleton={<Skeleton height={90} />}>
        {({ currencies }) =>
          currencies.length === 0 ? (
            <Text color="quiet">Nothing yet. Bookings will show here.</Text>
          ) : (
            currencies.map(
              ({ currency, chargedCents, refundedCents, heldCents }) => (
                <Stack key={currency} gap={1}>
                  <ValueLine
                    label="Charged"
                    value={formatMoney(chargedCents, currency)}
                  />
                  <ValueLine
                    label="Refunded"
                    value={formatMoney(refundedCents, currency)}
                  />
                  <ValueLine
                    label="Held"
                    value={formatMoney(heldCents, currency)}
                  />
                </Stack>
              ),
            )
          )
        }
      </QueryBoundary>
    </Panel>
  );
}

export function SandboxPanel() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Panel flush>
        <Row
          icon="construct-outline"
          title="Sandbox"
          subtitle="Move the clock, pick a test card"
          onPress={() => setOpen(true)}
        />
      </Panel>
      <Sheet visible={isOpen} title="Sandbox" onClose={() => setOpen(false)}>
        <Clock />
        <CardPicker label="Default test card" />
        <Ledger />
      </Sheet>
    </>
  );
}
