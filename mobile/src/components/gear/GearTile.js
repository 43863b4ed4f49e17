import { View } from 'react-native';
import { makeStyles, styleOnce } from '../../theme';
import { Icon, Photo, Stack, Tappable, Text } from '../ui';
import { gearPrice } from './gearPrice';

export function GearPrice({ item, variant = 'strong' }) {
  'use memo';
  const { amount, unit } = gearPrice(item);
  return (
    <Text variant="caption" color="quiet">
      <Text variant={variant} color="accent" plain>
        {amount}
      </Text>{' '}
      {unit}
    </Text>
  );
}

/** Marks gear that can be bought after trying it. It lies over the top left of its parent. */
export function KeepBadge({ style }) {
  const styles = useStyles();
  return (
    <Stack row gap={1} style={[styles.badge, style]}>
      <Icon name="sparkles" size={11} color="onFill" />
      <Text color="onFill" maxFontSizeMultiplier={1.2} style={styles.badgeText}>
        Try & keep
      </Text>
    </Stack>
  );
}

export function GearTile({ item, caption, dimmed, width, onPress }) {
  'use memo';
  const styles = useStyles();
  return (
    <Tappable
      onPress={onPress}
      style={[styles.tile, styleOnce(`tile ${width}`, () => ({ width }))]}
    >
      <Photo
        url={item.photoUrl}
        thumb
        style={[styles.photo, dimmed && styles.dimmed]}
      />
      <View>
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <GearPrice item={item} />
        {Boolean(caption) && (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      {item.keepable && <KeepBadge />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: { gap: space(2) },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.button },
  dimmed: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  badgeText: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
}));
