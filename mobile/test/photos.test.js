import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PhotoRequests } from '../src/components/photos/PhotoRequests';
import { heldUri } from '../src/services/heldPhotos';
import { pickPhotos } from '../src/services/photos';

let mockCameraAllowed;
let mockShot;

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    useCameraPermissions: () => [
      null,
      async () => ({ granted: mockCameraAllowed }),
    ],
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({
          uri: mockShot,
          width: 6048,
          height: 8064,
        }),
      }));
      useEffect(onCameraReady, [onCameraReady]);
      return null;
    },
  };
});

function cachedFile(name) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(name);
  return file.uri;
}
const contentOf = (photo) => new File(heldUri(photo)).textSync();

async function tap(name) {
  const button = await screen.findByRole(
    'button',
    { name },
    { timeout: 60_000 },
  );
  await act(async () => void fireEvent.press(button));
}

const library = (...names) =>
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: names.map((name) => ({
      uri: cachedFile(name),
      width: 800,
      height: 600,
    })),
  });

test('a large camera shot becomes a small JPEG', async () => {
  mockCameraAllowed = true;
  mockShot = cachedFile('shot.heic');
  const picked = pickPhotos();
  render(<PhotoRequests />);
  await tap('Take a photo');
  await tap('Take the photo');
  expect((await picked).map(contentOf)).toEqual(['shot.heic']);
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({
    height: 1600,
  });
});

test('a refused camera and an unreadable file each say so, and leave the choice open', async () => {
  mockCameraAllowed = false;
  const picked = pickPhotos({ max: 2 });
  render(<PhotoRequests />);
  await tap('Take a photo');
  expect(screen.getByText(/The camera is not available/)).toBeOnTheScreen();

  library('notes.txt');
  await tap('Choose from library');
  expect(screen.getByText(/not a photo/)).toBeOnTheScreen();

  library('1.png', '2.png', '3.png');
  await tap('Choose from library');
  expect((await picked).map(contentOf)).toEqual(['1.png', '2.png']);
});
