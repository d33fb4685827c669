import {
  type ApiKey,
  type Background,
  type Dealership,
  DEFAULT_ANGLE_COUNT,
  type Delivery,
  type DeliveryTarget,
  Refusal,
  type RenderJob,
  statusAfter,
  type UploadReceipt,
  type User,
  type VehicleDetail,
  type VehicleEvent,
} from '@lotlap/domain';
import type { FilePart } from '@/api/types';
import { TEST_DEALERSHIP, TEST_LOGINS } from '../logins.ts';

/** Hermes has no `crypto.randomUUID`. */
export const newId = () =>
  '10000000-1000-4000-8000-100000000000'.replace(/[01]/g, () => Math.floor(Math.random() * 16).toString(16));

export const now = () => new Date().toISOString();

export const addressOf = (file: FilePart) => ('uri' in file ? file.uri : URL.createObjectURL(file));

export function find<Item extends { id: string }>(items: Item[], id: string, what: string) {
  const item = items.find((each) => each.id === id);
  if (!item) throw new Refusal('not_found', `${what} not found`);
  return item;
}

export function take<Item extends { id: string }>(items: Item[], id: string, what: string) {
  items.splice(items.indexOf(find(items, id, what)), 1);
}

export const move = (vehicle: VehicleDetail, event: VehicleEvent) =>
  Object.assign(vehicle, { status: statusAfter(vehicle.status, event), updatedAt: now() });

/** One dealership. `jobMs` is how long each step of a job takes. */
export function createStore(jobMs: number) {
  const dealership: Dealership = {
    id: newId(),
    name: TEST_DEALERSHIP,
    defaultAngles: DEFAULT_ANGLE_COUNT,
    wifiOnly: false,
    defaultBackgroundId: null,
  };
  return {
    dealership,
    users: TEST_LOGINS.map((login): User => ({
      ...login,
      id: newId(),
      dealershipId: dealership.id,
      createdAt: now(),
    })),
    /** Newest first. */
    vehicles: [] as VehicleDetail[],
    renders: [] as RenderJob[],
    backgrounds: [] as Background[],
    targets: [] as DeliveryTarget[],
    deliveries: [] as Delivery[],
    keys: [] as ApiKey[],
    deleted: new Set<string>(),
    receipts: new Map<string, UploadReceipt>(),
    later: (step: () => void, steps = 1) => void setTimeout(step, jobMs * steps),
  };
}

export type Store = ReturnType<typeof createStore>;
