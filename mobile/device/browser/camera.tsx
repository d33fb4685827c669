import { useEffect, useRef } from 'react';
import { JPEG_QUALITY } from '@/constants/capture';
import type { Camera, Lens, ViewfinderProps } from '../types';
import { jpegOf } from './blobs';

// expo-camera asks a browser for no size, and gets 640 × 480.
const BACK_CAMERA = { video: { facingMode: 'environment', width: { ideal: 3840 }, height: { ideal: 2160 } } };
const PERMISSIONS = { granted: 'granted', prompt: 'undecided', denied: 'denied' } as const;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

const openStream = async () => navigator.mediaDevices.getUserMedia(BACK_CAMERA);
const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

const lensOf = (video: HTMLVideoElement): Lens => ({
  aspect: video.videoWidth / video.videoHeight,
  instant: true,
  async shoot() {
    const { videoWidth: width, videoHeight: height } = video;
    return { uri: jpegOf(video, width, height, JPEG_QUALITY), name: 'photo.jpg', width, height };
  },
});

function Viewfinder({ onReady, onError }: ViewfinderProps) {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const video = element.current!;
    // Until a frame has been presented, a photo can come out black.
    video.onresize = () => video.requestVideoFrameCallback(() => onReady(lensOf(video)));
    const opening = openStream().then(
      (stream) => (video.srcObject = stream),
      () =>
        onError(
          window.isSecureContext
            ? 'No camera was found, or another app is using it.'
            : 'A browser allows the camera only on an https address.',
        ),
    );
    return () => void opening.then((stream) => stream && closeStream(stream));
  }, [onReady, onError]);
  return <video ref={element} aria-hidden autoPlay muted playsInline style={FILL} />;
}

export const camera: Camera = {
  async permission() {
    try {
      return PERMISSIONS[(await navigator.permissions.query({ name: 'camera' })).state];
    } catch {
      return 'undecided';
    }
  },
  async ask() {
    try {
      closeStream(await openStream());
    } catch (error) {
      // The viewfinder explains any other failure.
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
    }
    return 'granted';
  },
  async openSettings() {
    throw new Error(
      'In a browser, press the icon beside the address, open the site settings and allow Camera.',
    );
  },
  Viewfinder,
};
