import { View } from 'react-native';
import { makeStyles, useLargeText } from '../../theme';
import { Badge, labelWithBadge } from './Badge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const flexWrap = useLargeText() ? 'wrap' : 'nowrap';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { flexWrap }, style]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'onFill' : 'quiet';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            label={labelWithBadge(option.label, option.badge)}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text
              variant="label"
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
            <Badge count={option.badge} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.button + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space(2),
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.fill },
  label: { flexShrink: 1 },
}));
