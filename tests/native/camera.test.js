import {render, screen} from '@testing-library/react-native';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import {File, Paths} from 'expo-file-system';
import {useForm} from 'react-hook-form';
import sharp from 'sharp';
import PhotoField from '../../src/components/work/PhotoField';
import {keptPhoto} from '../../src/services/device/keptPhoto';
import {Providers, tap} from './screens';

require('@shopify/react-native-skia/jestSetup');

// expo-camera's own JavaScript runs over these two fakes of its native side.
const mockCamera = {isAllowed: true, takePicture: null};
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  __esModule: true,
  default: {
    requestCameraPermissionsAsync: async () => ({
      granted: mockCamera.isAllowed,
    }),
  },
}));
jest.mock('expo-camera/build/ExpoCamera', () => {
  const {useEffect, useImperativeHandle} = require('react');
  return function NativeCamera({ref, onCameraReady}) {
    useImperativeHandle(ref, () => mockCamera);
    useEffect(() => void setTimeout(onCameraReady, 100), [onCameraReady]);
    return null;
  };
});

const jpegOf = background =>
  sharp({create: {width: 300, height: 400, channels: 3, background}})
    .jpeg()
    .toBuffer();

async function photograph(jpeg) {
  const file = new File(Paths.cache, 'camera.jpg');
  mockCamera.takePicture = async () => {
    file.write(new Uint8Array(jpeg));
    return {uri: file.uri};
  };
  await tap('Open the camera');
  await tap('Take the photo');
}

const Step = () => <PhotoField form={useForm()} />;

let face;
let dark;
beforeAll(async () => {
  // Expo's own decoder knows only UTF-8.
  global.TextDecoder = require('node:util').TextDecoder;
  global.CanvasKit = await CanvasKitInit();
  [face, dark] = await Promise.all(['#3b2219', '#0a0c0a'].map(jpegOf));
  jest.useFakeTimers();
});

test('a photo is kept for the upload, and a black one does not replace it', async () => {
  render(<Step />, {wrapper: Providers});
  await photograph(face);
  expect(screen.queryByText(/too dark/)).toBeNull();
  await photograph(dark);
  expect(screen.getByText(/too dark/)).toBeVisible();
  expect(Buffer.from(await keptPhoto.bytes())).toEqual(face);
});

test('a refused camera is reported', async () => {
  mockCamera.isAllowed = false;
  render(<Step />, {wrapper: Providers});
  await tap('Open the camera');
  expect(screen.getByText(/allow/i)).toBeVisible();
});
