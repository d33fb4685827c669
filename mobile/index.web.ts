import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createHttpApi } from '@/api/http';
import { App } from '@/app/App';
import { createBrowserDevice } from '@/device/browser';

const apiUrl = window.location.origin;
const services = { createApi: createHttpApi(apiUrl), device: createBrowserDevice(apiUrl) };

registerRootComponent(() => createElement(App, { ...services, basePath: process.env.EXPO_BASE_URL ?? '' }));
