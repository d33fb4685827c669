import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeDevice } from '@/device/native';
import { API_URL } from './addresses';
import { DevApp } from './DevApp';

const device = createNativeDevice(API_URL);

registerRootComponent(() => createElement(DevApp, { device }));
