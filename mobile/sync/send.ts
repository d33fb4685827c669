import type { Upload, VehicleDetail } from '@lotlap/domain';
import { ApiError } from '@/api/error';
import type { Api } from '@/api/types';
import type { Change, Entry } from './changes';
import type { PhotoLibrary } from './photoLibrary';

/** Answers the vehicle where the server's reply holds it, and otherwise the change as the server took it. */
export async function sendChange(
  api: Api,
  library: PhotoLibrary,
  { vehicleId, change }: Entry,
  signal: AbortSignal,
): Promise<VehicleDetail | Change> {
  async function upload(captureId: string, fields: Upload) {
    const file = await library.original(captureId);
    if (!file)
      throw new ApiError(422, { code: 'unreadable', message: 'The photo is no longer on this device' });
    const { remoteKey } = await api.vehicles.upload(vehicleId, { ...fields, captureId }, file, { signal });
    // The original goes once this returns.
    await library.preview(captureId);
    return remoteKey;
  }

  switch (change.type) {
    case 'addVehicle':
      return api.vehicles.create({ ...change.fields, id: vehicleId });
    case 'editVehicle':
      return api.vehicles.update(vehicleId, change.fields);
    case 'saveSpin':
      return api.vehicles.saveSpin(vehicleId, change.settings);
    case 'panorama':
    case 'closeup': {
      const photoKey = await upload(change.photoId, { kind: change.type });
      await library.rename(change, photoKey);
      // A newer close-up may have replaced this one meanwhile.
      if (signal.aborted) throw new ApiError(null);
      if (change.type === 'closeup') await api.hotspots.update(change.hotspotId, { photoKey });
      return { ...change, photoId: photoKey };
    }
    case 'deleteVehicle':
      await api.vehicles.remove(vehicleId);
      break;
    case 'frame':
      await upload(change.photoId, change.facts);
      break;
    case 'addHotspot':
      await api.hotspots.add(vehicleId, { ...change.fields, id: change.hotspotId });
      break;
    case 'editHotspot':
      await api.hotspots.update(change.hotspotId, change.fields);
      break;
    case 'deleteHotspot':
      await api.hotspots.remove(change.hotspotId);
  }
  return change;
}
