import { View } from 'react-native';
import { makeStyles } from '../../theme';

export function ProgressBar({ value, label, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  done: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
