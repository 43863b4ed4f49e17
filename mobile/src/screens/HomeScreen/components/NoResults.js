import { Button, Stack } from '../../../components/ui';
import { noFilters, useSearch } from '../../../state/search';
import { formatRange } from '../../../utils/days';
import { isNarrowed } from '../filters';

export const NO_RESULTS = 'No gear here yet — widen the radius.';

/** The changes to a search that are known, or likely, to find something. */
export function WaysOut({ hints, onChangePlace }) {
  const { filters, setFilters, setRadius, setRange } = useSearch();
  const { radiusKm, range } = hints;
  const ways = [
    radiusKm && {
      label: `Widen to ${radiusKm} km`,
      icon: 'expand-outline',
      onPress: () => setRadius(radiusKm),
    },
    range && {
      label: `Try ${formatRange(range.start, range.end)}`,
      icon: 'calendar-outline',
      onPress: () => setRange(range),
    },
    isNarrowed(filters) && {
      label: 'Clear filters',
      onPress: () => setFilters({ ...noFilters, sort: filters.sort }),
    },
  ].filter(Boolean);
  if (ways.length === 0)
    ways.push({ label: 'Search another city', onPress: onChangePlace });

  return (
    <Stack row wrap gap={2} justify="center">
      {ways.map((way) => (
        <Button key={way.label} compact variant="secondary" {...way} />
      ))}
    </Stack>
  );
}
