import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBrowserDevice } from '@/device/browser';
import { API_URL } from './addresses';
import { DevApp } from './DevApp';
import { standInCamera } from './standInCamera';
import { Walk } from './walk';

const onDesktop = !/Android|iPhone|iPad/.test(navigator.userAgent);
const walk = onDesktop ? new Walk() : undefined;
const device = {
  ...createBrowserDevice(API_URL),
  ...(walk && { camera: standInCamera(walk), motion: walk }),
};

registerRootComponent(() => createElement(DevApp, { device, walk, basePath: '' }));
