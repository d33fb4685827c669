import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { useRef } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { JPEG_QUALITY, PICTURE_ASPECTS } from '@/constants/capture';
import type { Camera, Permission, Photo, ViewfinderProps } from '../types';

/** iOS takes only its presets. Android takes the nearest smaller size. */
const PICTURE_SIZES = { exterior: '3840x2160', interior: Platform.OS === 'ios' ? 'Photo' : '4032x3024' };

/** Android's CameraX ranks aspect ratio above `pictureSize`, and defaults to 4:3. */
const ASPECT_RATIOS = { exterior: '16:9', interior: '4:3' } as const;

/** EXIF orientations 5 to 8 swap width and height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

const permissionOf = ({ granted, status }: PermissionResponse): Permission =>
  granted ? 'granted' : status === 'undetermined' ? 'undecided' : 'denied';

function Viewfinder({ kind, onReady, onError }: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  const aspect = PICTURE_ASPECTS[kind];

  async function shoot(): Promise<Photo> {
    if (!view.current) throw new Error('The camera is closed');
    const { uri, width, height, exif } = await view.current.takePictureAsync({
      quality: JPEG_QUALITY,
      shutterSound: false,
      skipProcessing: true,
      exif: Platform.OS === 'android',
    });
    // Unprocessed, an Android photo reports the sensor's sides and is turned by its EXIF tag alone.
    const isTransposed = exif?.Orientation >= FIRST_TRANSPOSED_ORIENTATION;
    return {
      uri,
      name: 'photo.jpg',
      width: isTransposed ? height : width,
      height: isTransposed ? width : height,
    };
  }

  return (
    <CameraView
      ref={view}
      facing="back"
      animateShutter={false}
      pictureSize={PICTURE_SIZES[kind]}
      ratio={ASPECT_RATIOS[kind]}
      // With the user's rotation lock on, iOS would otherwise tag landscape photos as portrait.
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady({ aspect, shoot })}
      onMountError={({ message }) => onError(message)}
    />
  );
}

export const camera: Camera = {
  permission: async () => permissionOf(await ExpoCamera.getCameraPermissionsAsync()),
  ask: async () => permissionOf(await ExpoCamera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
