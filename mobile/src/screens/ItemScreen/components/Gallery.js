import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Photo, PhotoViewer, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../ItemScreen.styles';

export function Gallery({ photos }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const [opened, setOpened] = useState(null);

  return (
    <View
      style={styles.gallery}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setPage(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {photos.map((url, index) => (
            <Tappable
              key={url}
              label={`Open photo ${index + 1} of ${photos.length}`}
              onPress={() => setOpened(index)}
            >
              <Photo url={url} style={[styles.photo, { width }]} />
            </Tappable>
          ))}
        </ScrollView>
      )}
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text
            variant="label"
            color="onFill"
          >{`${page + 1} / ${photos.length}`}</Text>
        </View>
      )}
      <PhotoViewer
        urls={photos}
        index={opened}
        onClose={() => setOpened(null)}
      />
    </View>
  );
}
