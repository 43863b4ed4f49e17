import { gearOf } from '../../../api/search';
import { GearPhoto, GearPrice } from '../../../components/gear/GearTile';
import { gearLabel } from '../../../components/gear/gearPrice';
import { Rating, Stack, Tappable, Text } from '../../../components/ui';
import { makeStyles } from '../../../theme';
import { formatDistance } from '../../../utils/text';
import { useOpenResult } from '../useOpenResult';
import { basketSummary } from './BasketOffer';

export const MAP_CARD_HEIGHT = 112;

/** A store's best match; or, if several kinds of gear were asked for, all of them together. */
export function MapCard({ store, width }) {
  const styles = useStyles();
  const { openItem, fillBasket } = useOpenResult();
  const [cheapest] = gearOf(store);
  const basket = basketSummary(store);
  const shown = basket ? { ...cheapest, ...basket, keepable: false } : cheapest;
  const storeName = store.isOwn ? 'Your store' : store.name;
  const more = store.matchCount - (basket?.count ?? 1);

  return (
    <Tappable
      label={gearLabel(shown, storeName, formatDistance(store.distanceKm))}
      onPress={() => (basket ? fillBasket(store) : openItem(cheapest))}
      style={[styles.card, { width }]}
    >
      <GearPhoto item={shown} style={styles.photo} />
      <Stack grow gap={0.5}>
        <Text variant="strong" numberOfLines={1}>
          {shown.title}
        </Text>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {more > 0 ? `+${more} more at ${storeName}` : storeName}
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
  distance: { flexShrink: 1 },
}));
