import { formatMonth } from '../../utils/instants';
import { plural } from '../../utils/text';
import { Avatar, Stack, Text } from '../ui';

function trackRecord({ completedRentals, memberSince }) {
  const rentals =
    completedRentals > 0
      ? plural(completedRentals, 'completed rental')
      : 'First rental';
  return `${rentals} · Joined ${formatMonth(memberSince)}`;
}

export function FamilyGlance({ customer }) {
  return (
    <Stack row>
      <Avatar url={customer.photoUrl} name={customer.displayName} size={40} />
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {customer.displayName}
        </Text>
        <Text variant="caption" color="quiet">
          {trackRecord(customer)}
        </Text>
      </Stack>
    </Stack>
  );
}
