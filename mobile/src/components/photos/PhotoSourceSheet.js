import { useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { preparePhoto } from '../../services/preparePhoto';
import { plural } from '../../utils/text';
import { Notice, Panel, Row, toast } from '../ui';
import { SheetFrame } from '../ui/SheetFrame';
import { CameraCapture } from './CameraCapture';

const UNREADABLE = 'That file is not a photo that can be read. Choose another.';
const NO_CAMERA =
  'The camera is not available. Allow it in your settings, or choose from the library.';

/** Stays open under the picker: iOS cannot present one from a sheet that is closing. */
export function PhotoSourceSheet({ max, answer }) {
  const [, requestCamera] = useCameraPermissions();
  const [isShooting, setShooting] = useState(false);
  const [isPreparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState(null);

  function fail(message) {
    setShooting(false);
    setPreparing(false);
    setProblem(message);
  }

  async function deliver(pictures) {
    setPreparing(true);
    const photos = [];
    // One at a time: several decoded camera files would exhaust a phone's memory.
    for (const picture of pictures.slice(0, max)) {
      await preparePhoto(picture).then(
        (photo) => photos.push(photo),
        () => {},
      );
    }
    if (photos.length === 0) return fail(UNREADABLE);
    const leftOut = pictures.length - photos.length;
    const reason =
      pictures.length > max
        ? `There is room for ${max}.`
        : 'It could not be read.';
    if (leftOut > 0)
      toast.info(`${plural(leftOut, 'file')} left out. ${reason}`);
    return answer(photos);
  }

  async function openCamera() {
    const { granted } = await requestCamera();
    if (granted) setShooting(true);
    else fail(NO_CAMERA);
  }

  function openLibrary() {
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: max > 1,
      selectionLimit: max,
      orderedSelection: true,
    }).then(
      ({ canceled, assets }) => canceled || deliver(assets),
      () => fail(UNREADABLE),
    );
  }

  return (
    <SheetFrame
      title={max > 1 ? 'Add photos' : 'Add a photo'}
      onClose={() => answer([])}
    >
      {isPreparing && (
        <Notice icon="hourglass-outline">Preparing your photos…</Notice>
      )}
      {problem && !isPreparing && <Notice tone="bad">{problem}</Notice>}
      <Panel flush>
        <Row
          icon="camera-outline"
          title="Take a photo"
          disabled={isPreparing}
          onPress={openCamera}
        />
        <Row
          icon="images-outline"
          title="Choose from library"
          disabled={isPreparing}
          onPress={openLibrary}
        />
      </Panel>
      {isShooting && (
        <CameraCapture
          onTaken={(picture) => deliver([picture])}
          onFailure={() => fail(NO_CAMERA)}
          onClose={() => setShooting(false)}
        />
      )}
    </SheetFrame>
  );
}
