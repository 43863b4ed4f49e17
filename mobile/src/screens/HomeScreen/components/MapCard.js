import { gearOf } from '../../../api/search';
import { GearPrice, KeepBadge } from '../../../components/gear/GearTile';

import { Photo, Rating, Stack, Tappable, Text } from '../../../components/ui';
import { makeStyles, useLargeText } from '../../../theme';
import { formatDistance } from '../../../utils/text';
import { useOpenResult } from '../useOpenResult';
import { basketSummary } from './BasketOffer';

export const MAP_CARD_HEIGHT = 112;

/** A store's best match; or, if several kinds of gear were asked for, all of them together. */
export function MapCard({ store, width }) {
  const styles = useStyles();
  const { openItem, fillBasket } = useOpenResult();
  // Large text needs the photo's room.
  const hasPhoto = !useLargeText();
  const [first] = gearOf(store);
  const basket = basketSummary(store);
  const shown = basket ? { ...first, ...basket, keepable: false } : first;
  const storeName = store.isOwn ? 'Your store' : store.name;
  const more = store.matchCount - (basket?.count ?? 1);

  return (
    <Tappable
      onPress={() => (basket ? fillBasket(store) : openItem(first))}
      style={[styles.card, { width }]}
    >
      {hasPhoto && <Photo url={shown.photoUrl} thumb style={styles.photo} />}
      <Stack grow gap={0.5}>
        <Text variant="strong" numberOfLines={1}>
          {shown.title}
        </Text>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {more > 0 ? `${storeName} · ${more} more` : storeName}
        </Text>
        <Stack row gap={1}>
          <Rating average={store.ratingAvg} count={store.ratingCount} />
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            style={styles.distance}
          >
            · {formatDistance(store.distanceKm)}
          </Text>
        </Stack>
        <GearPrice item={shown} variant="header" />
      </Stack>
      {hasPhoto && shown.keepable && <KeepBadge style={styles.badge} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    minHeight: MAP_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    padding: 7,
    paddingRight: space(3),
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.panel,
  },
  photo: { width: 96, height: 96, borderRadius: 14 },
  badge: { top: 11, left: 11 },
  distance: { flexShrink: 1 },
}));
