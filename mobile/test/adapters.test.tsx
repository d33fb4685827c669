import { addEventListener, configure } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { DeviceMotion } from 'expo-sensors';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createNativeDevice } from '@/device/native';
import { disk } from './support/fileSystem';

const mockView = { props: null, takePictureAsync: jest.fn() };

jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/fileSystem').imageManipulator);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: (props) => void Object.assign(props.ref, { current: Object.assign(mockView, { props }) }),
}));

const { camera, motion, photos, outputs, picker, network } = createNativeDevice('https://lot.test');

beforeEach(() => disk.clear());

test('motion arrives in radians, and leaves as the degrees that the back camera points', () => {
  const aims = [];
  const stop = motion.watch((aim) => aims.push(aim));
  const [[emit]] = DeviceMotion.addListener.mock.calls;
  const sidewaysFacingEast = { alpha: 0, beta: 0, gamma: -Math.PI / 2, timestamp: 1 };
  emit({ rotationRate: null });
  emit({ rotation: sidewaysFacingEast, rotationRate: { alpha: 3, beta: 4, gamma: 12 } });
  emit({ rotation: sidewaysFacingEast, rotationRate: null });
  emit({ rotation: { alpha: Math.PI / 6, beta: Math.PI / 3, gamma: 0, timestamp: 2 } });
  const near = (degrees) => expect.closeTo(degrees, 5);
  expect(aims).toMatchObject([
    { headingDeg: near(90), pitchDeg: near(0), rollDeg: near(0), landscape: true, turnDegPerS: 13 },
    { headingDeg: near(330), pitchDeg: near(-30), landscape: false, turnDegPerS: null },
  ]);
  stop();
  expect(DeviceMotion.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['undetermined', 'undecided'],
  ['denied', 'denied'],
])('camera permission %s reads as %s', async (status, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status, granted: status === 'granted' });
  expect(await camera.permission()).toBe(expected);
});

test('the interior camera asks for a size that the platform has', () => {
  render(<camera.Viewfinder kind="interior" onReady={jest.fn()} onError={jest.fn()} />);
  expect(mockView.props.pictureSize).toBe(Platform.OS === 'ios' ? 'Photo' : '4032x3024');
});

test.each(['interior', 'exterior'])(
  'a photo shot upright with the %s camera has its upright size',
  async (kind) => {
    const onReady = jest.fn();
    render(<camera.Viewfinder kind={kind} onReady={onReady} onError={jest.fn()} />);
    mockView.props.onCameraReady();
    const reportedSize =
      Platform.OS === 'ios' ? { width: 3024, height: 4032 } : { width: 4032, height: 3024 };
    mockView.takePictureAsync.mockImplementationOnce(async ({ exif }) => ({
      ...reportedSize,
      exif: exif ? { Orientation: 6 } : undefined,
    }));
    expect(await onReady.mock.calls[0][0].shoot()).toMatchObject({ width: 3024, height: 4032 });
  },
);

test('a chosen file that cannot be decoded has a size of zero', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ width: -1, height: -1 }] });
  expect(await picker.choose(false)).toMatchObject([{ width: 0, height: 0 }]);
});

test('the exterior camera requests the 16:9 ratio of its viewfinder', () => {
  render(<camera.Viewfinder kind="exterior" onReady={jest.fn()} onError={jest.fn()} />);
  expect(mockView.props).toMatchObject({ ratio: '16:9', pictureSize: '3840x2160' });
});

test('photo orientation follows the accelerometer, so that the rotation lock does not affect it', () => {
  render(<camera.Viewfinder kind="exterior" onReady={jest.fn()} onError={jest.fn()} />);
  expect(mockView.props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('a kept and released photo and its preview leave nothing in the cache', async () => {
  disk.set('file:///cache/shot.jpg', { width: 3024, height: 4032 });
  await photos.keep('a.original', 'file:///cache/shot.jpg');
  photos.release('file:///cache/shot.jpg');
  await photos.shrink('a.original', 'a.preview', 1024);
  expect(Object.fromEntries(disk)).toEqual({
    'file:///documents/photos/a.original.jpg': { width: 3024, height: 4032 },
    'file:///documents/photos/a.preview.jpg': { width: 768, height: 1024 },
  });
  expect(await photos.part('a.original')).toMatchObject({ uri: 'file:///documents/photos/a.original.jpg' });

  await photos.remove('a.original');
  await photos.remove('a.original');
  expect([await photos.list(), await photos.part('a.original')]).toEqual([['a.preview'], null]);
});

test('a temporary photo can be kept a second time, as a retried import does', async () => {
  disk.set('file:///cache/picked.jpg', { width: 4032, height: 3024 });
  await photos.keep('first', 'file:///cache/picked.jpg');
  await photos.keep('second', 'file:///cache/picked.jpg');
  expect(await photos.list()).toEqual(['first', 'second']);
});

test('sharing needs no photo access, and saving asks only to add', async () => {
  const video = { uri: 'https://lot.test/file', name: 'A1.mp4', mimeType: 'video/mp4' };
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  expect(await outputs.save(video)).toBeNull();
  await outputs.share(video);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/A1.mp4', { mimeType: 'video/mp4' });
  expect(Asset.create).not.toHaveBeenCalled();

  await outputs.save(video);
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/A1.mp4');
  expect(requestPermissionsAsync.mock.calls).toEqual([[true], [true]]);
});

test('a close-up says why when the camera is denied, and gives nothing when cancelled', async () => {
  requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  await expect(picker.shoot()).rejects.toThrow('Camera access is off');
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await picker.shoot()).toEqual([]);
});

test('the network is probed at our own server, and a VPN over mobile data is not Wi-Fi', () => {
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://lot.test/health' }),
  );
  const onWifi = [];
  network.watch(({ wifi }) => onWifi.push(wifi));
  const [emit] = addEventListener.mock.calls.at(-1);
  for (const [type, isConnectionExpensive] of [
    ['wifi', true],
    ['cellular', false],
    ['vpn', true],
    ['ethernet', false],
  ])
    emit({ isConnected: true, type, details: { isConnectionExpensive } });
  expect(onWifi).toEqual([true, false, false, true]);
});
