import { GearLine } from '../../../components/trials/GearLine';
import {
  candidateChip,
  describeNext,
  outcomeText,
} from '../../../components/trials/wording';
import { Icon, Panel, Stack, Text } from '../../../components/ui';
import { CandidateStage } from '../../../generated/enums';
import { useTheme } from '../../../theme';
import { categories } from '../../../utils/labels';
import { useStyles } from '../TrialsScreen.styles';

function Average({ average }) {
  if (average === null) return null;
  return (
    <Stack gap={0} align="flex-end">
      <Text variant="header" plain>
        {average.toFixed(1)}
      </Text>
      <Text variant="caption" color="quiet">
        score
      </Text>
    </Stack>
  );
}

export function TrialCard({ trial, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const next = trial.next
    ? describeNext(trial)
    : { tone: 'good', icon: 'checkmark-circle', title: outcomeText(trial) };
  const candidates = trial.candidates.filter(
    ({ stage }) => stage !== CandidateStage.FELL_THROUGH,
  );

  return (
    <Panel onPress={onPress} style={styles.card}>
      <Stack gap={1}>
        <Text variant="overline" color="quiet">
          {categories[trial.category].label}
        </Text>
        <Text variant="header" plain>
          {trial.question}
        </Text>
      </Stack>
      {candidates.map((candidate) => (
        <GearLine
          key={candidate.id}
          item={candidate}
          chip={candidateChip(candidate)}
          trailing={<Average average={candidate.average} />}
        />
      ))}
      <Stack
        row
        gap={2}
        style={[styles.next, { backgroundColor: tones[next.tone].wash }]}
      >
        <Icon
          name={next.icon}
          size={18}
          style={{ color: tones[next.tone].text }}
        />
        <Text variant="label" style={styles.fill}>
          {next.title}
        </Text>
        <Icon name="chevron-forward" size={16} color="quiet" />
      </Stack>
    </Panel>
  );
}
