import { useVerdicts } from '../../api/trials';
import { ageBands } from '../../utils/labels';
import { plural } from '../../utils/text';
import { Chip, Panel, ProgressBar, Stack, Text } from '../ui';

export function Verdicts({ item }) {
  const summary = useVerdicts(item.id).data?.summary;
  if (!summary) return null;
  return (
    <Panel
      title={`${summary.wouldBuy} of ${summary.families} families would buy it`}
    >
      <ProgressBar
        value={summary.wouldBuy / summary.families}
        label="Share of families who would buy it"
      />
      <Text variant="caption" color="quiet">
        {`They tried the ${item.brand} ${item.model} from any of our stores, with children aged:`}
      </Text>
      <Stack row wrap gap={2}>
        {summary.ageBands.map(({ ageBand, families }) => (
          <Chip
            key={ageBand}
            label={`${ageBands[ageBand].label} · ${plural(families, 'family', 'families')}`}
          />
        ))}
      </Stack>
    </Panel>
  );
}
