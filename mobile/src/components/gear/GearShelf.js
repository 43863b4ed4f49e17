import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useLargeText, useTheme } from '../../theme';
import { formatDistance } from '../../utils/text';
import { GearTile } from './GearTile';

const TILE_WIDTH = 140;
const LARGE_TILE_WIDTH = 220;

const whereFrom = ({ store }) =>
  `${formatDistance(store.distanceKm)} · ${store.name}`;

/** A sideways row of tiles. `inset` pads its ends. */
export function GearShelf({ items, onOpen, captionOf = whereFrom, inset = 0 }) {
  const { space } = useTheme();
  const width = useLargeText() ? LARGE_TILE_WIDTH : TILE_WIDTH;
  const shelf = useRef(null);
  const isScrolled = useRef(false);
  // A list recycles its shelves: the tiles are kept, but not another store's scroll position.
  const firstId = items[0]?.id;
  useEffect(() => {
    if (isScrolled.current) shelf.current.scrollTo({ x: 0, animated: false });
  }, [firstId]);

  return (
    <ScrollView
      ref={shelf}
      horizontal
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.x !== 0;
      }}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: space(3), paddingHorizontal: inset }}
    >
      {items.map((item, place) => (
        <GearTile
          key={place}
          item={item}
          caption={captionOf(item)}
          width={width}
          onPress={() => onOpen(item)}
        />
      ))}
    </ScrollView>
  );
}
