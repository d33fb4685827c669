import {
  allows,
  DEFAULT_RESOLUTION,
  frameCountOf,
  IDENTITY,
  parseOrRefuse,
  requireAllowed,
  requireFrameFits,
  type SpinPictures,
  type SpinSettings,
  spinSettingsSchema,
  type Upload,
  uploadSchema,
  type VehicleDetail,
  WHOLE_SPHERE,
  zoomLevelCount,
} from '@lotlap/domain';
import type { FilePart } from '@/api/types';
import { addressOf, move, newId, now, type Store } from './store.ts';

/* No pixels are made here: every result is the uploaded photo as it is. */

const SIZE = { width: 1600, height: 1200 };

export const picturesOf = ({ frames }: VehicleDetail): SpinPictures => ({
  ...SIZE,
  frames: frames
    .filter(({ kind }) => kind === 'exterior')
    .map(({ remoteKey }) => ({ url: remoteKey, smallUrl: remoteKey, transform: IDENTITY })),
});

export function processSpin(store: Store, vehicle: VehicleDetail, input: SpinSettings) {
  const {
    backgroundId = null,
    crop = null,
    maxResolution = vehicle.spin?.maxResolution ?? DEFAULT_RESOLUTION,
    ...look
  } = parseOrRefuse(spinSettingsSchema, input);
  requireAllowed(vehicle.status, 'saved');
  const { id: vehicleId, angleCount } = vehicle;
  const settings = { ...look, backgroundId, crop, maxResolution, zoomLevels: zoomLevelCount(maxResolution) };
  const spin = {
    id: newId(),
    pictures: null,
    ...vehicle.spin,
    ...settings,
    vehicleId,
    angleCount,
    progress: 0,
    error: null,
  };
  vehicle.spin = spin;
  store.later(() => {
    if (vehicle.spin !== spin) return;
    vehicle.spin = { ...spin, progress: 1, pictures: picturesOf(vehicle) };
    store.renders = store.renders.filter((render) => render.vehicleId !== vehicleId);
    move(vehicle, 'processed');
  });
  return move(vehicle, 'saved');
}

function stitch(store: Store, vehicle: VehicleDetail, url: string) {
  const shape = {
    id: newId(),
    vehicleId: vehicle.id,
    error: null,
    widthPx: 2048,
    heightPx: 1024,
    band: WHOLE_SPHERE,
  };
  vehicle.panorama = { ...shape, state: 'stitching', remoteKey: null, url: null, smallUrl: null };
  store.later(() => (vehicle.panorama = { ...shape, state: 'ready', remoteKey: url, url, smallUrl: url }));
}

export function acceptUpload(store: Store, vehicle: VehicleDetail, input: Upload, file: FilePart) {
  const upload = parseOrRefuse(uploadSchema, input);
  if ('index' in upload) requireFrameFits(upload, vehicle.angleCount);
  const earlier = upload.captureId && store.receipts.get(upload.captureId);
  if (earlier) return earlier;

  const url = addressOf(file);
  const receipt = { id: upload.captureId ?? newId(), remoteKey: url };
  store.receipts.set(receipt.id, receipt);
  if (upload.kind === 'panorama') stitch(store, move(vehicle, 'edited'), url);
  if (!('index' in upload)) return receipt;

  const { kind, index, headingDeg, capturedAt = now() } = upload;
  const current = vehicle.frames.find((frame) => frame.kind === kind && frame.index === index);
  if (current && current.capturedAt > capturedAt) return receipt;

  const frame = {
    ...receipt,
    ...SIZE,
    vehicleId: vehicle.id,
    kind,
    index,
    headingDeg,
    capturedAt,
    previewUrl: url,
    fault: null,
  };
  vehicle.frames = [...vehicle.frames.filter((each) => each !== current), frame].sort(
    (a, b) => a.index - b.index,
  );
  vehicle.photoCount = vehicle.frames.length;
  vehicle.thumbnailUrl ??= url;

  const complete =
    vehicle.frames.filter((each) => each.kind === kind).length === frameCountOf(kind, vehicle.angleCount);
  if (kind === 'interior' && complete) stitch(store, vehicle, url);
  if (kind === 'exterior' && vehicle.spin && allows(vehicle.status, 'retaken'))
    processSpin(store, vehicle, vehicle.spin);
  else move(vehicle, kind === 'exterior' && complete ? 'lapCompleted' : 'edited');
  return receipt;
}
