import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { Stack } from './Stack';
import { Text } from './Text';

function OpenViewer({ urls, index, onClose, isPrivate }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(index);
  const step = (by) => setShown((shown + by + urls.length) % urls.length);
  const position = `${shown + 1} of ${urls.length}`;

  return (
    <Modal
      aria-label="Photos"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <IconButton
          icon="close"
          label="Close photos"
          variant="overlay"
          onPress={onClose}
          style={styles.close}
        />
        <Photo
          url={urls[shown]}
          isPrivate={isPrivate}
          label={`Photo ${position}`}
          contentFit="contain"
          style={styles.photo}
        />
        {urls.length > 1 && (
          <Stack row justify="center" gap={6} style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="overlay"
              onPress={() => step(-1)}
            />
            <Text color="onFill">{position}</Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="overlay"
              onPress={() => step(1)}
            />
          </Stack>
        )}
      </View>
    </Modal>
  );
}

/** Closed while `index` is null. */
export function PhotoViewer(props) {
  return props.index === null ? null : <OpenViewer {...props} />;
}

const useStyles = makeStyles(({ colors, space }) => ({
  viewer: { flex: 1, backgroundColor: colors.backdrop },
  close: { alignSelf: 'flex-end', margin: space(3) },
  photo: { flex: 1, backgroundColor: colors.backdrop },
  pager: { padding: space(4) },
}));
