import { View } from 'react-native';
import {
  Icon,
  IconButton,
  Stack,
  Tappable,
  Text,
} from '../../../components/ui';
import { useSearch } from '../../../state/search';
import { makeStyles } from '../../../theme';
import { formatRange } from '../../../utils/days';
import { countSheetFilters } from '../filters';

function Half({ label, value, icon, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.half}
    >
      {icon && <Icon name={icon} color="accent" />}
      <Stack gap={0} style={styles.words}>
        <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
      </Stack>
    </Tappable>
  );
}

export function SearchCapsule({ placeName, onWhere, onWhen, onFilters }) {
  const styles = useStyles();
  const range = useSearch((state) => state.range);
  const count = useSearch((state) => countSheetFilters(state.filters));
  return (
    <View role="search" style={styles.capsule}>
      <Half label="Where" value={placeName} icon="location" onPress={onWhere} />
      <View style={styles.divider} />
      <Half
        label="When"
        value={range ? formatRange(range.start, range.end) : 'Add dates'}
        onPress={onWhen}
      />
      <IconButton
        icon="options-outline"
        label="Filters"
        badge={count}
        onPress={onFilters}
        style={styles.filters}
      />
    </View>
  );
}

const useStyles = makeStyles(
  ({ colors, fieldHeight, radius, shadow, space, tabBar }) => ({
    capsule: {
      minHeight: fieldHeight,
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: space(3),
      marginHorizontal: tabBar.inset,
      paddingLeft: space(1),
      paddingRight: 5,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.fieldOutline,
      backgroundColor: colors.panel,
      ...shadow,
    },
    half: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: 96,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space(2),
      paddingLeft: space(3),
      paddingRight: space(1),
    },
    words: { flexShrink: 1 },
    divider: { width: 1, height: 28, backgroundColor: colors.fieldOutline },
    filters: { backgroundColor: colors.wash },
  }),
);
