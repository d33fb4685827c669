import { openAsBlob } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { headingOf } from '@lotlap/domain';
import { createHttpApi } from '@/api/http';
import type { Api, ApiFactory } from '@/api/types';

/** Scripts and tests share the machine with the server, so they allow longer than the app does. */
const SCRIPT_TIMEOUT_MS = 120_000;

export const createScriptApi = (baseUrl: string) => createHttpApi(baseUrl, SCRIPT_TIMEOUT_MS);

/** Polls until `check` gives something. */
export async function until<Found>(check: () => Found | Promise<Found>, limitMs = 280_000) {
  for (const deadline = Date.now() + limitMs; Date.now() < deadline; await sleep(100)) {
    const found = await check();
    if (found) return found as Exclude<NonNullable<Found>, false>;
  }
  throw new Error(`Still not so after ${limitMs / 1000} s: ${check}`);
}

export const apiWith = (factory: ApiFactory, token: string | null) =>
  factory({ token: () => token, onUnauthorised() {}, onReachable() {} });

/** Signs in as a person would, and returns the app's own client. */
export async function signIn(
  server: string | ApiFactory,
  codesFor: (email: string) => string[],
  email: string,
) {
  const factory = typeof server === 'string' ? createScriptApi(server) : server;
  const { auth } = apiWith(factory, null);
  const earlier = codesFor(email).length;
  await auth.requestCode(email);
  const session = await auth.verify(email, await until(() => codesFor(email)[earlier]));
  return { ...session, api: apiWith(factory, session.token) };
}

export async function uploadLap(api: Api, vehicleId: string, photos: string[]) {
  for (const [index, path] of photos.entries()) {
    await api.vehicles.upload(
      vehicleId,
      { kind: 'exterior', index, headingDeg: headingOf(index, photos.length) },
      await openAsBlob(path),
    );
  }
}

export const untilProcessed = (api: Api, vehicleId: string) =>
  until(async () => {
    const vehicle = await api.vehicles.get(vehicleId);
    return vehicle.status !== 'processing' && vehicle.panorama?.state !== 'stitching' && vehicle;
  });
