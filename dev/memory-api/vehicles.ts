import {
  hotspotChangesSchema,
  newHotspotSchema,
  newVehicleSchema,
  parseOrRefuse,
  Refusal,
  requireAllowed,
  settleHotspot,
  stockTakenMessage,
  vehicleChangesSchema,
  type VehicleDetail,
  VEHICLES_PER_PAGE,
} from '@lotlap/domain';
import type { Api } from '@/api/types';
import { deliver } from './outputs.ts';
import { acceptUpload, picturesOf, processSpin } from './pictures.ts';
import { find, move, newId, now, type Store, take } from './store.ts';

const BLANK = {
  trim: null,
  color: null,
  mileage: null,
  mileageUnit: 'mi',
  status: 'draft',
  photoCount: 0,
  thumbnailUrl: null,
  live: false,
  offLot: false,
  deliveryFailed: false,
  spin: null,
  panorama: null,
} as const;

export function vehiclesApi(store: Store): Pick<Api, 'vehicles' | 'hotspots'> {
  const { vehicles, dealership, deleted } = store;
  const get = (id: string) => find(vehicles, id, 'Vehicle');
  const getHotspot = (id: string) =>
    find(
      vehicles.flatMap(({ hotspots }) => hotspots),
      id,
      'Hotspot',
    );

  function requireFreeStock(id: string, stockNo = '') {
    const message = stockTakenMessage(stockNo);
    if (vehicles.some((other) => other.id !== id && other.stockNo.toUpperCase() === stockNo.toUpperCase()))
      throw new Refusal('stock_taken', message, { stockNo: message });
  }

  function earlier<Item extends { id: string }>(items: Item[], id: string) {
    if (deleted.has(id)) throw new Refusal('deleted', 'This was deleted');
    return items.find((item) => item.id === id);
  }

  return {
    vehicles: {
      async list({ search = '', status, page = 1 }) {
        const matches = vehicles.filter(
          (each) =>
            (!status || each.status === status) &&
            `${each.stockNo}\n${each.vin}`.toUpperCase().includes(search.trim().toUpperCase()),
        );
        return {
          items: matches.slice((page - 1) * VEHICLES_PER_PAGE, page * VEHICLES_PER_PAGE),
          total: matches.length,
          page,
        };
      },
      get: async (id) => get(id),
      async create(input) {
        const {
          id = newId(),
          angleCount = dealership.defaultAngles,
          ...fields
        } = parseOrRefuse(newVehicleSchema, input);
        if (earlier(vehicles, id)) return get(id);
        requireFreeStock(id, fields.stockNo);
        const place = {
          id,
          dealershipId: dealership.id,
          publicSlug: id,
          tourUrl: `https://tours.lotlap.test/tours/${id}`,
        };
        const vehicle: VehicleDetail = {
          ...BLANK,
          ...fields,
          ...place,
          angleCount,
          frames: [],
          hotspots: [],
          createdAt: now(),
          updatedAt: now(),
        };
        vehicles.unshift(vehicle);
        return vehicle;
      },
      async update(id, input) {
        const vehicle = get(id);
        const changes = parseOrRefuse(vehicleChangesSchema, input);
        requireFreeStock(id, changes.stockNo);
        const newLap = (changes.angleCount ?? vehicle.angleCount) !== vehicle.angleCount;
        const frames = vehicle.frames.filter(({ kind }) => kind === 'interior');
        Object.assign(vehicle, changes, newLap && { frames, photoCount: frames.length, spin: null });
        return move(vehicle, newLap ? 'lapRestarted' : 'edited');
      },
      async remove(id) {
        deleted.add(id);
        take(vehicles, id, 'Vehicle');
      },
      upload: async (id, upload, file) => acceptUpload(store, get(id), upload, file),
      saveSpin: async (id, settings) => processSpin(store, get(id), settings),
      async previewSpin(id) {
        requireAllowed(get(id).status, 'saved');
        return picturesOf(get(id));
      },
      async publish(id) {
        requireAllowed(get(id).status, 'published');
        deliver(store, id, 'published');
        return Object.assign(move(get(id), 'published'), { live: true });
      },
      async unpublish(id) {
        if (get(id).live) deliver(store, id, 'unpublished');
        return Object.assign(move(get(id), 'unpublished'), { live: false });
      },
    },
    hotspots: {
      async add(vehicleId, input) {
        const vehicle = get(vehicleId);
        const { id = newId(), ...typed } = parseOrRefuse(newHotspotSchema, input);
        if (!earlier(vehicle.hotspots, id)) {
          const fields = settleHotspot(typed, vehicle.angleCount);
          move(vehicle, 'edited').hotspots.push({ ...fields, id, vehicleId, photoUrl: fields.photoKey });
        }
        return getHotspot(id);
      },
      async update(id, changes) {
        const hotspot = getHotspot(id);
        const fields = settleHotspot(
          { ...hotspot, ...parseOrRefuse(hotspotChangesSchema, changes) },
          get(hotspot.vehicleId).angleCount,
        );
        move(get(hotspot.vehicleId), 'edited');
        return Object.assign(hotspot, fields, { photoUrl: fields.photoKey });
      },
      async remove(id) {
        deleted.add(id);
        take(move(get(getHotspot(id).vehicleId), 'edited').hotspots, id, 'Hotspot');
      },
    },
  };
}
