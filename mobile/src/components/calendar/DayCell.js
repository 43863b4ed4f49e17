import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Tappable, Text } from '../ui';

/** Holds a function that never changes, so that a tap redraws only the days it affects. */
export const DayPressContext = createContext(null);

/** Each day's mark, by day. It goes past the library's grid, which a tap then leaves alone. */
export const MarksContext = createContext(null);

/** Reads its own mark, so that a change of look does not redraw the button around it. */
function Face({ day }) {
  'use memo';
  const styles = useStyles();
  const { tones } = useTheme();
  const { today, past, taken, dimmed, offered, selected, tone, opens, closes } =
    useContext(MarksContext)[day];
  const filled = selected && !taken;

  return (
    <View
      style={[
        styles.band,
        tone && { backgroundColor: tones[tone].wash },
        !selected && (offered || !tone) && styles.alone,
        offered && !selected && styles.offered,
        selected && (taken ? styles.clash : styles.selected),
        opens && styles.opens,
        closes && styles.closes,
      ]}
    >
      <Text
        maxFontSizeMultiplier={1.5}
        style={[
          styles.number,
          tone && { color: tones[tone].text },
          dimmed && !selected && !taken && !tone && styles.dimmed,
          past && !selected && styles.past,
          taken && styles.taken,
          filled && styles.onBand,
        ]}
      >
        {Number(day.slice(8))}
      </Text>
      {today && <View style={[styles.today, filled && styles.todayOnBand]} />}
    </View>
  );
}

export function DayCell({ marking: { day, name } }) {
  'use memo';
  const styles = useStyles();
  const press = useContext(DayPressContext);
  const { remarks, past } = useContext(MarksContext)[day];
  return (
    <Tappable
      label={remarks ? `${name}, ${remarks}` : name}
      disabled={past}
      onPress={() => press(day)}
      style={styles.cell}
    >
      <Face day={day} />
    </Tappable>
  );
}

const BAND = 40;

const useStyles = makeStyles(({ colors, touch }) => ({
  cell: { alignSelf: 'stretch', height: touch, justifyContent: 'center' },
  band: { height: BAND, alignItems: 'center', justifyContent: 'center' },
  // A plain day has this shape too, unseen, so that offering it needs no new layout.
  alone: { marginHorizontal: 2, borderRadius: BAND / 2 },
  offered: { backgroundColor: colors.wash },
  selected: { backgroundColor: colors.fill },
  clash: { backgroundColor: colors.badWash },
  opens: {
    marginLeft: 2,
    borderTopLeftRadius: BAND / 2,
    borderBottomLeftRadius: BAND / 2,
  },
  closes: {
    marginRight: 2,
    borderTopRightRadius: BAND / 2,
    borderBottomRightRadius: BAND / 2,
  },
  number: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  // As faint as a contrast of 4.5 allows: these days still answer a tap, with the reason.
  dimmed: { color: colors.quiet, fontWeight: '300', opacity: 0.82 },
  past: { opacity: 0.4 },
  taken: {
    color: colors.bad,
    fontWeight: '400',
    textDecorationLine: 'line-through',
  },
  onBand: { color: colors.onFill },
  today: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  todayOnBand: { backgroundColor: colors.onFill },
}));
