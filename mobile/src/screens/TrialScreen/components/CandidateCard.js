import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Figures } from '../../../components/trials/Figures';
import { GearLine } from '../../../components/trials/GearLine';
import { VerdictRow } from '../../../components/trials/VerdictRow';
import {
  candidateChip,
  formatAverage,
} from '../../../components/trials/wording';
import { Icon, Panel, Stack, Tappable, Text } from '../../../components/ui';
import {
  CandidateAction as Action,
  CandidateStage,
} from '../../../generated/enums';
import { formatRange } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';
import { useStyles } from '../TrialScreen.styles';

const TOOLS = [
  {
    screen: 'Journal',
    label: 'Journal',
    icon: 'create-outline',
    actions: [Action.JOURNAL],
  },
  {
    screen: 'RentOrBuy',
    label: 'Rent or buy',
    icon: 'trending-up',
    actions: [Action.RENT_OR_BUY],
  },
  {
    screen: 'Decide',
    label: 'Decide',
    icon: 'checkmark-done',
    actions: [Action.KEEP, Action.EXTEND, Action.TURN_DOWN],
  },
];

function figuresOf(
  { stage, average, currency, rentPaidCents, keepCents, newPriceCents },
  hasJournal,
) {
  const money = (cents) => formatMoney(cents, currency);
  return [
    hasJournal && {
      label: 'Score',
      value: average === null ? 'None yet' : formatAverage(average),
    },
    rentPaidCents > 0 && { label: 'Rent paid', value: money(rentPaidCents) },
    keepCents && {
      label: stage === CandidateStage.KEPT ? 'Kept for' : 'To keep',
      value: money(keepCents),
      color: 'accent',
    },
    newPriceCents && { label: 'New', value: money(newPriceCents) },
  ]
    .filter(Boolean)
    .slice(0, 3);
}

export function CandidateCard({ trial, candidate }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: candidateId, orderId, title, stage, failedMustHaves } = candidate;
  // A rental can be cancelled after its handover, and what was written stays readable.
  const hasEntries = candidate.scored > 0 || candidate.notes.length > 0;
  const may = (action) =>
    candidate.actions.includes(action) ||
    (action === Action.JOURNAL && hasEntries);
  const tools = TOOLS.filter(({ actions }) => actions.some(may));
  const figures = figuresOf(candidate, may(Action.JOURNAL));
  const chip = candidateChip(candidate);
  const hasFormedView =
    candidate.decision ||
    candidate.verdict ||
    stage === CandidateStage.RETURNED;

  return (
    <Panel flush style={styles.card}>
      <Stack style={styles.body}>
        <Tappable
          accessibilityHint="Opens the order"
          onPress={() => navigation.navigate('Order', { orderId })}
        >
          <GearLine
            item={candidate}
            size={72}
            caption={`${candidate.storeName}\n${formatRange(candidate.start, candidate.end)}`}
            chip={chip}
            trailing={<Icon name="chevron-forward" size={18} color="quiet" />}
          />
        </Tappable>
        {stage === CandidateStage.FELL_THROUGH ? (
          <Text variant="caption" color="quiet">
            This rental did not go ahead, so it takes no place in the trial.
          </Text>
        ) : (
          figures.length > 0 && <Figures figures={figures} />
        )}
        {failedMustHaves.length > 0 && (
          <Stack row gap={2} align="flex-start">
            <Icon name="close-circle" size={18} color="bad" />
            <Text
              variant="caption"
              color="bad"
              style={styles.fill}
            >{`Fails a must-have: ${failedMustHaves.join('; ')}`}</Text>
          </Stack>
        )}
      </Stack>
      {tools.length > 0 && (
        <View style={styles.tools}>
          {tools.map(({ screen, label, icon }, index) => (
            <Tappable
              key={screen}
              label={`${label}: ${title}`}
              style={[styles.tool, index > 0 && styles.laterTool]}
              onPress={() =>
                navigation.navigate(screen, { trialId: trial.id, candidateId })
              }
            >
              <Icon name={icon} color="accent" />
              <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Tappable>
          ))}
        </View>
      )}
      {may(Action.SHARE_VERDICT) && Boolean(hasFormedView) && (
        <VerdictRow trialId={trial.id} candidate={candidate} />
      )}
    </Panel>
  );
}
