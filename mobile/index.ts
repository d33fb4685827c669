import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createHttpApi } from '@/api/http';
import { App } from '@/app/App';
import { createNativeDevice } from '@/device/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error("Set EXPO_PUBLIC_API_URL to the Lotlap server's address, and build the app again.");

const services = { createApi: createHttpApi(apiUrl), device: createNativeDevice(apiUrl) };

registerRootComponent(() => createElement(App, services));
