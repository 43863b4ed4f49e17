import { View } from 'react-native';
import { SCORE_WORDS } from '../../../components/trials/wording';
import { Stack, StatusChip, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { useTheme } from '../../../theme';
import { useStyles } from '../CompareScreen.styles';

// The columns stay side by side, so their figures cannot grow as far as other text.
const CELL_TEXT_SCALE = 1.3;

/** The label has a line of its own, so that three columns fit the narrowest phone. */
export function Line({ label, mustHave, children }) {
  const styles = useStyles();
  return (
    <Stack gap={2}>
      <Stack row wrap gap={2}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {mustHave && <StatusChip label="Must-have" tone="info" icon="flag" />}
      </Stack>
      <View style={styles.columns}>{children}</View>
    </Stack>
  );
}

function Cell({ spoken, look, children }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      style={[styles.cell, styles[look]]}
    >
      {children}
    </View>
  );
}

/** `value` is null where there is nothing to show, and `missing` says why. */
export function ValueCell({ title, value, note, missing, color, large }) {
  return (
    <Cell
      spoken={[title, value ?? missing, value && note]
        .filter(Boolean)
        .join(', ')}
      look={!value && 'blank'}
    >
      {Boolean(value) && (
        <Text
          variant={large ? 'section' : 'label'}
          plain
          maxFontSizeMultiplier={CELL_TEXT_SCALE}
          color={color}
          align="center"
        >
          {value}
        </Text>
      )}
      {Boolean(!value || note) && (
        <Text
          variant="caption"
          color="quiet"
          align="center"
          maxFontSizeMultiplier={CELL_TEXT_SCALE}
        >
          {value ? note : missing}
        </Text>
      )}
    </Cell>
  );
}

export function ScoreCell({ title, cell: { score, best, failed } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (score === null)
    return <ValueCell title={title} value={null} missing="Not scored" />;

  const color = (failed && 'bad') || (best && 'good') || 'accent';
  const remark =
    (failed && ', fails a must-have') || (best && ', the best') || '';
  return (
    <Cell
      spoken={`${title}, ${score} of ${Limits.topScore}${remark}`}
      look={(failed && 'failed') || (best && 'best')}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={CELL_TEXT_SCALE}
        color={failed || best ? color : 'text'}
        align="center"
      >
        {`${score} · ${failed ? 'Fails' : SCORE_WORDS[score - 1]}`}
      </Text>
      <View style={styles.pips}>
        {SCORE_WORDS.map((word, index) => (
          <View
            key={word}
            style={[
              styles.pip,
              index < score && { backgroundColor: colors[color], opacity: 1 },
            ]}
          />
        ))}
      </View>
    </Cell>
  );
}
