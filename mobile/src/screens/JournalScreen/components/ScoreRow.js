import { View } from 'react-native';
import { SCORE_WORDS } from '../../../components/trials/wording';
import { Stack, StatusChip, Tappable, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { haptics } from '../../../services/haptics';
import { useLargeText } from '../../../theme';
import { useStyles } from '../JournalScreen.styles';
import { Refused } from './SyncStatus';

/** One tap scores, and a second tap on the same score takes it back. */
export function ScoreRow({ criterion: { label, mustHave }, entry, onChange }) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const value = entry?.score;
  const fails = mustHave && Boolean(value) && value < Limits.passingScore;

  function choose(score) {
    haptics.tap();
    onChange(score === value ? null : score);
  }

  return (
    <Stack gap={2} style={styles.scoreRow}>
      <Stack row={!isLarge} gap={2}>
        <Text variant="strong" style={!isLarge && styles.fill}>
          {label}
        </Text>
        {mustHave && (
          <StatusChip
            label={fails ? 'Must-have failed' : 'Must-have'}
            tone={fails ? 'bad' : 'info'}
            icon="flag"
          />
        )}
      </Stack>
      <View role="radiogroup" aria-label={label} style={styles.scale}>
        {SCORE_WORDS.map((word, index) => {
          const score = index + 1;
          const isChosen = score === value;
          return (
            <Tappable
              key={word}
              role="radio"
              label={`${label}: ${score}, ${word}`}
              aria-checked={isChosen}
              onPress={() => choose(score)}
              style={[
                styles.score,
                isChosen && (fails ? styles.failed : styles.chosen),
              ]}
            >
              <Text variant="header" plain color={isChosen ? 'onFill' : 'text'}>
                {score}
              </Text>
              <Text
                color={isChosen ? 'onFill' : 'quiet'}
                maxFontSizeMultiplier={1.3}
                style={styles.word}
              >
                {word}
              </Text>
            </Tappable>
          );
        })}
      </View>
      {Boolean(entry?.refusal) && <Refused entry={entry} />}
    </Stack>
  );
}
