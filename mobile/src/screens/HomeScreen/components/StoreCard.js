import { memo } from 'react';
import { View } from 'react-native';
import { gearOf } from '../../../api/search';
import { GearShelf } from '../../../components/gear/GearShelf';
import { GearPrice, KeepBadge } from '../../../components/gear/GearTile';

import {
  Divider,
  Icon,
  Photo,
  Rating,
  Stack,
  StatusChip,
  Tappable,
  Text,
} from '../../../components/ui';
import { makeStyles, useLargeText, useTheme } from '../../../theme';
import { categories } from '../../../utils/labels';
import { formatDistance } from '../../../utils/text';
import { useOpenResult } from '../useOpenResult';
import { BasketOffer } from './BasketOffer';

function OnlyMatch({ item, onPress }) {
  'use memo';
  const styles = useStyles();
  const isLarge = useLargeText();
  return (
    <Tappable
      onPress={onPress}
      style={[styles.only, !isLarge && styles.beside]}
    >
      <Photo url={item.photoUrl} thumb style={styles.photo} />
      <Stack grow={!isLarge} gap={1}>
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="overline" color="quiet">
          {categories[item.category].label}
        </Text>
        <GearPrice item={item} variant="header" />
      </Stack>
      {item.keepable && <KeepBadge />}
    </Tappable>
  );
}

export const StoreCard = memo(function StoreCard({ store }) {
  'use memo';
  const styles = useStyles();
  const { space } = useTheme();
  const isLarge = useLargeText();
  const lines = isLarge ? 2 : 1;
  const { openItem, openStore } = useOpenResult();
  const gear = gearOf(store);
  const more = store.matchCount - gear.length;
  const facts = [
    formatDistance(store.distanceKm),
    store.city,
    more > 0 && `${more} more`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.card}>
      {gear.length === 1 ? (
        <OnlyMatch item={gear[0]} onPress={() => openItem(gear[0])} />
      ) : (
        <GearShelf
          items={gear}
          inset={space(3)}
          captionOf={() => null}
          onOpen={openItem}
        />
      )}
      {store.basket && <BasketOffer store={store} style={styles.inset} />}
      <View style={styles.inset}>
        <Divider />
        <Tappable
          onPress={() => openStore(store)}
          style={[styles.store, isLarge && styles.stacked]}
        >
          <Stack grow={!isLarge} gap={0}>
            <Text variant="strong" numberOfLines={lines}>
              {store.name}
            </Text>
            <Text variant="caption" color="quiet" numberOfLines={lines}>
              {facts}
            </Text>
          </Stack>
          <View>
            {store.isOwn ? (
              <StatusChip tone="info" label="Your store" />
            ) : (
              <Rating average={store.ratingAvg} count={store.ratingCount} />
            )}
          </View>
          {!isLarge && <Icon name="chevron-forward" size={18} color="quiet" />}
        </Tappable>
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    gap: space(3),
    paddingTop: space(3),
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  inset: { paddingHorizontal: space(3) },
  only: { gap: space(3), marginHorizontal: space(3) },
  beside: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: 140, aspectRatio: 4 / 3, borderRadius: radius.button },
  store: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: space(3),
  },
}));
