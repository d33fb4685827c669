import {
  DEFAULT_RESOLUTION,
  type Hotspot,
  statusAfter,
  type Vehicle,
  type VehicleDetail,
  type VehicleEvent,
  WHOLE_SPHERE,
  zoomLevelCount,
} from '@lotlap/domain';
import type { Change, Entry } from './changes';

/** `detailed` is false while only its row in the list is known, and the server may hold more. */
export type KnownVehicle = VehicleDetail & { detailed: boolean };

type Of<Type> = Extract<Change, { type: Type }>;

const NO_MEDIA = { frames: [], spin: null, panorama: null, hotspots: [] };

export const fromSummary = (vehicle: Vehicle): KnownVehicle => ({
  ...vehicle,
  ...NO_MEDIA,
  detailed: vehicle.photoCount === 0,
});

function draft({ vehicleId, queuedAt }: Entry, { fields }: Of<'addVehicle'>): KnownVehicle {
  const createdAt = new Date(queuedAt).toISOString();
  return fromSummary({
    ...fields,
    trim: fields.trim ?? null,
    color: fields.color ?? null,
    mileage: fields.mileage ?? null,
    mileageUnit: fields.mileageUnit ?? 'mi',
    id: vehicleId,
    dealershipId: '',
    status: 'draft',
    photoCount: 0,
    thumbnailUrl: null,
    publicSlug: '',
    tourUrl: '',
    live: false,
    offLot: false,
    deliveryFailed: false,
    createdAt,
    updatedAt: createdAt,
  });
}

const after = (event: VehicleEvent, vehicle: KnownVehicle): KnownVehicle => ({
  ...vehicle,
  status: statusAfter(vehicle.status, event),
});

function withFacts(vehicle: KnownVehicle, { fields }: Of<'editVehicle'>) {
  const edited = { ...vehicle, ...fields };
  if (edited.angleCount === vehicle.angleCount) return after('edited', edited);
  const frames = vehicle.frames.filter(({ kind }) => kind === 'interior');
  const hotspots = vehicle.hotspots.filter(({ target }) => target === 'interior');
  return after('lapRestarted', {
    ...edited,
    frames,
    hotspots,
    photoCount: frames.length,
    spin: null,
    thumbnailUrl: null,
  });
}

function withFrame(vehicle: KnownVehicle, { photoId, size, facts }: Of<'frame'>) {
  const { kind, index, headingDeg, capturedAt } = facts;
  const old = vehicle.frames.find((frame) => frame.kind === kind && frame.index === index);
  const otherLap = kind === 'exterior' && facts.angleCount !== vehicle.angleCount;
  if (otherLap || old?.id === photoId || (old && Date.parse(old.capturedAt) > Date.parse(capturedAt)))
    return vehicle;

  const frame = { ...size, id: photoId, vehicleId: vehicle.id, kind, index, headingDeg, capturedAt };
  const frames = [
    ...vehicle.frames.filter((other) => other !== old),
    { ...frame, remoteKey: '', previewUrl: null, fault: null },
  ];
  const next = { ...vehicle, frames, photoCount: Math.max(vehicle.photoCount, frames.length) };
  if (kind === 'interior') return after('edited', next);
  const whole = frames.filter((other) => other.kind === kind).length === vehicle.angleCount;
  // A retake can complete the lap behind an unsent Save, which the outbox then sends after it.
  return after(vehicle.spin ? 'saved' : 'retaken', whole ? after('lapCompleted', next) : next);
}

function withSpin(vehicle: KnownVehicle, { settings }: Of<'saveSpin'>) {
  const { id, angleCount, spin } = vehicle;
  const maxResolution = settings.maxResolution ?? spin?.maxResolution ?? DEFAULT_RESOLUTION;
  return after('saved', {
    ...vehicle,
    spin: {
      ...(spin ?? { id, vehicleId: id, angleCount, pictures: null }),
      ...settings,
      backgroundId: settings.backgroundId ?? null,
      crop: settings.crop ?? null,
      maxResolution,
      zoomLevels: zoomLevelCount(maxResolution),
      progress: 0,
      error: null,
    },
  });
}

const withPanorama = (vehicle: KnownVehicle, { photoId, size }: Of<'panorama'>) =>
  after('edited', {
    ...vehicle,
    frames: vehicle.frames.filter(({ kind }) => kind === 'exterior'),
    panorama: {
      id: photoId,
      vehicleId: vehicle.id,
      state: 'ready',
      error: null,
      remoteKey: photoId,
      widthPx: size.width,
      heightPx: size.height,
      band: WHOLE_SPHERE,
      url: null,
      smallUrl: null,
    },
  });

function hotspotsAfter(
  { id: vehicleId, hotspots }: KnownVehicle,
  change: Extract<Change, { hotspotId: string }>,
) {
  const id = change.hotspotId;
  const edit = (fields: Partial<Hotspot>) =>
    hotspots.map((spot) => (spot.id === id ? { ...spot, ...fields } : spot));
  switch (change.type) {
    case 'addHotspot':
      return hotspots.some((spot) => spot.id === id)
        ? hotspots
        : [...hotspots, { ...change.fields, id, vehicleId, photoUrl: null }];
    case 'editHotspot':
      return edit(change.fields.photoKey === null ? { ...change.fields, photoUrl: null } : change.fields);
    case 'closeup':
      return edit({ photoKey: change.photoId, photoUrl: null });
    case 'deleteHotspot':
      return hotspots.filter((spot) => spot.id !== id);
  }
}

/** The vehicle as the server will have it once the entry is sent. Applying an entry twice changes nothing more. */
export function applyEntry(vehicle: KnownVehicle | null, entry: Entry): KnownVehicle | null {
  const { change } = entry;
  if (change.type === 'addVehicle') return vehicle ?? draft(entry, change);
  if (!vehicle || change.type === 'deleteVehicle') return null;
  switch (change.type) {
    case 'editVehicle':
      return withFacts(vehicle, change);
    case 'frame':
      return withFrame(vehicle, change);
    case 'panorama':
      return withPanorama(vehicle, change);
    case 'saveSpin':
      return withSpin(vehicle, change);
    default:
      return after('edited', { ...vehicle, hotspots: hotspotsAfter(vehicle, change) });
  }
}
