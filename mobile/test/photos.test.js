import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PhotoRequests } from '../src/components/photos/PhotoRequests';
import { pickPhotos } from '../src/services/photos';

let mockCameraAllowed;
const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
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
          uri: 'file:///shot.heic',
          width: 6048,
          height: 8064,
        }),
      }));
      useEffect(onCameraReady, [onCameraReady]);
      return null;
    },
  };
});
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release() {},
      async renderAsync() {
        if (uri.endsWith('.txt')) throw new Error('Cannot decode');
        return {
          release() {},
          saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
        };
      },
    }),
  },
}));

async function tap(name) {
  const button = await screen.findByRole(
    'button',
    { name },
    { timeout: 60_000 },
  );
  await act(async () => void fireEvent.press(button));
}

const library = (...uris) =>
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: uris.map((uri) => ({ uri, width: 800, height: 600 })),
  });

test('a large camera shot becomes a small JPEG', async () => {
  mockCameraAllowed = true;
  const picked = pickPhotos();
  render(<PhotoRequests />);
  await tap('Take a photo');
  await tap('Take the photo');
  expect(await picked).toEqual([
    { id: expect.any(String), uri: 'file:///shot.heic.jpeg' },
  ]);
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
});

test('a refused camera and an unreadable file each say so, and leave the choice open', async () => {
  mockCameraAllowed = false;
  const picked = pickPhotos({ max: 2 });
  render(<PhotoRequests />);
  await tap('Take a photo');
  expect(screen.getByText(/The camera is not available/)).toBeOnTheScreen();

  library('file:///notes.txt');
  await tap('Choose from library');
  expect(screen.getByText(/not a photo/)).toBeOnTheScreen();

  library('file:///1.png', 'file:///2.png', 'file:///3.png');
  await tap('Choose from library');
  expect((await picked).map((photo) => photo.uri)).toEqual([
    'file:///1.png.jpeg',
    'file:///2.png.jpeg',
  ]);
});
