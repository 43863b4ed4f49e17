import { useState } from 'react';
import { View } from 'react-native';
import {
  Divider,
  Icon,
  IconButton,
  Notice,
  Panel,
  Sheet,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { useLargeText } from '../../../theme';
import { formatMoneyShort } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { useStyles } from '../ProfileScreen.styles';

const formatSavings = (savings) =>
  savings
    .map(({ cents, currency }) => formatMoneyShort(cents, currency))
    .join(' + ');

function Figure({ value, label }) {
  const styles = useStyles();
  return (
    <Stack gap={0} accessible style={styles.figureBox}>
      <Text
        variant="detail"
        plain
        color="accent"
        align="center"
        style={styles.figure}
      >
        {value}
      </Text>
      <Text variant="caption" color="quiet" align="center">
        {label}
      </Text>
    </Stack>
  );
}

function describeCity({ name, completedRentals, savings }) {
  if (completedRentals === 0)
    return `No completed rentals in ${name} yet. Yours could be the first.`;
  const saved =
    savings.length > 0 ? ` and saved ${formatSavings(savings)}` : '';
  return `In ${name}, families completed ${plural(completedRentals, 'rental')}${saved}.`;
}

function Figures({ family, city }) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const [isExplaining, setExplaining] = useState(false);
  return (
    <Panel>
      <Stack row={!isLarge}>
        <Figure
          value={family.completedRentals}
          label={
            family.completedRentals === 1
              ? 'completed rental'
              : 'completed rentals'
          }
        />
        {!isLarge && <View style={styles.figureDivider} />}
        <Figure
          value={formatSavings(family.savings) || '0'}
          label="saved by renting"
        />
      </Stack>
      <Divider />
      <Stack row gap={2}>
        <Icon name="leaf-outline" color="good" />
        <Stack grow>
          <Text variant="caption" color="quiet">
            {describeCity(city)}
          </Text>
        </Stack>
        <IconButton
          icon="information-circle-outline"
          color="quiet"
          label="How these are counted"
          onPress={() => setExplaining(true)}
        />
      </Stack>
      <Sheet
        visible={isExplaining}
        title="How these are counted"
        onClose={() => setExplaining(false)}
      >
        <Text color="quiet">
          A rental counts once its order is completed, for the city of its
          store.
        </Text>
        <Text color="quiet">
          A saving is the price of an item when new, as stated by its provider,
          less its rent, the fee on that and any purchase. Items without a
          stated price add nothing, and currencies are never mixed.
        </Text>
      </Sheet>
    </Panel>
  );
}

export function CommunityFigures({ query }) {
  // Without figures the rest of the profile matters more than a page-high notice.
  if (!query.data && (query.isError || query.isPaused)) {
    return (
      <Notice
        tone="neutral"
        action={{
          label: 'Try again',
          needsNetwork: true,
          onPress: query.refetch,
        }}
      >
        Your community figures did not load.
      </Notice>
    );
  }
  return query.data ? <Figures {...query.data} /> : <Skeleton height={152} />;
}
