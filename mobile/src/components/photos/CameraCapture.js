import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { IconButton, Stack } from '../ui';

export function CameraCapture({ onTaken, onFailure, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useRef(null);
  const [isReady, setReady] = useState(false);
  const [facing, setFacing] = useState('back');

  return (
    <Modal
      aria-label="Camera"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View
        style={[
          styles.window,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <CameraView
          ref={camera}
          facing={facing}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={styles.preview}
        />
        <Stack row justify="space-around" style={styles.controls}>
          <IconButton
            icon="close"
            label="Close the camera"
            variant="overlay"
            onPress={onClose}
          />
          <IconButton
            icon="camera"
            label="Take the photo"
            variant="filled"
            disabled={!isReady}
            onPress={() =>
              camera.current.takePictureAsync().then(onTaken, onFailure)
            }
            style={styles.shutter}
          />
          <IconButton
            icon="camera-reverse-outline"
            label="Switch camera"
            variant="overlay"
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Stack>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  window: { flex: 1, backgroundColor: colors.backdrop },
  preview: { flex: 1 },
  controls: { padding: space(6) },
  shutter: {
    width: 76,
    height: 76,
    borderWidth: 4,
    borderColor: colors.onFill,
  },
}));
