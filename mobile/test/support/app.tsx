import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '@/app/App';
import { createMemoryApi } from '../../../dev/memory-api/index';
import { memoryStorage } from '../../../dev/mobile/memoryStorage';
import { CAR } from './cars';
import { memoryPhotos, photoNamed } from './photos';

const OWNER = 'owner@lotlap.test';

// Under jest's timers this is simulated time, so a slow machine cannot run it out.
configure({ asyncUtilTimeout: 10_000 });

export const see = async (text) => (await screen.findAllByText(text))[0];
export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  const found = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }));
  await act(async () => void fireEvent.press(found.at(-1)));
}

let shots = 0;

function Viewfinder({ onReady }) {
  useEffect(
    () => onReady({ aspect: 4 / 3, shoot: async () => photoNamed(`shot-${shots++}.jpg`) }),
    [onReady],
  );
  return null;
}

/** The whole app on the in-memory API, with a device that records what is asked of it. */
export async function openApp({
  email = OWNER,
  prepare = async (_server) => {},
  wrapApi = (api) => api,
} = {}) {
  const memory = createMemoryApi({ jobMs: 100 });
  const listeners = { motion: null, network: null };
  const listen = (name) => (listener) => ((listeners[name] = listener), () => {});
  const device = {
    camera: {
      permission: jest.fn(async () => 'granted'),
      ask: jest.fn(),
      openSettings: jest.fn(async () => {}),
      Viewfinder,
    },
    motion: { prepare() {}, watch: listen('motion') },
    network: { watch: listen('network') },
    photos: memoryPhotos(),
    storage: memoryStorage(),
    secrets: memoryStorage(),
    picker: { choose: jest.fn(), shoot: jest.fn() },
    outputs: {
      save: jest.fn(),
      share: jest.fn(),
      shareLink: jest.fn(async () => true),
      printer: { inline: async (uri) => `data:${uri}`, print: jest.fn(async () => 'file:///report.pdf') },
    },
    holdScreen: jest.fn(() => jest.fn()),
    keepAwake: jest.fn(() => jest.fn()),
    buzz: jest.fn(),
  };

  let token = null;
  const api = memory.factory({ token: () => token, onUnauthorised() {}, onReachable() {} });
  async function addReadyCar() {
    const { id } = await api.vehicles.create({ ...CAR, angleCount: 24 });
    for (let index = 0; index < 24; index++)
      await api.vehicles.upload(
        id,
        { kind: 'exterior', index, headingDeg: index * 15 },
        { uri: `https://lot.test/${index}` },
      );
    await api.vehicles.saveSpin(id, { backgroundMode: 'white', aligned: true });
    return id;
  }
  async function seed() {
    await api.auth.requestCode(OWNER);
    ({ token } = await api.auth.verify(OWNER, memory.codesFor(OWNER)[0]));
    await prepare({ api, addReadyCar });
  }
  await Promise.all([seed(), jest.advanceTimersByTimeAsync(1000)]);

  render(<App createApi={(listener) => wrapApi(memory.factory(listener))} device={device} />);
  await type('E-mail address', email);
  await press('Send code');
  await see('Enter your code');
  await type('Six-digit code', memory.codesFor(email).at(-1));
  await see('Inventory');

  return {
    api,
    device,
    switches: memory.switches,
    async aim(headingDeg, landscape = true) {
      await act(async () =>
        listeners.motion({ headingDeg, landscape, pitchDeg: 0, rollDeg: 0, turnDegPerS: 0, absolute: true }),
      );
      await pass(20);
    },
    setOnline: (connected) =>
      act(async () => {
        memory.switches.offline = !connected;
        listeners.network({ connected, wifi: connected });
      }),
  };
}
