import { ScrollView } from 'react-native';
import { useTheme } from '../../theme';
import { formatDistance } from '../../utils/text';
import { GearTile } from './GearTile';

const TILE_WIDTH = 140;

const whereFrom = ({ store }) =>
  `${store.name} · ${formatDistance(store.distanceKm)}`;

/** A sideways row of tiles. `inset` pads its ends. */
export function GearShelf({ items, onOpen, captionOf = whereFrom, inset = 0 }) {
  const { space } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: space(3), paddingHorizontal: inset }}
    >
      {items.map((item) => (
        <GearTile
          key={item.id}
          item={item}
          caption={captionOf(item)}
          width={TILE_WIDTH}
          onPress={() => onOpen(item)}
        />
      ))}
    </ScrollView>
  );
}
