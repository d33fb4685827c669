import {
  type AngleCount,
  headingOf,
  type HotspotFields,
  MAX_HOTSPOTS,
  Refusal,
  requirePanoramaShape,
  type SpinSettings,
  stockTakenMessage,
  type Vehicle,
  type VehicleChanges,
  type VehicleFields,
} from '@lotlap/domain';
import type { Photo } from '@/device/types';
import { type Change, type Entry, type FrameFacts, isFrame, setsFacts } from './changes';
import type { Lot } from './lot';

/** How long a form waits to hear that its stock number is free. After that, a refusal pauses the vehicle. */
const VERDICT_WAIT_MS = 2_500;

export type Shot = Omit<FrameFacts, 'capturedAt' | 'angleCount'> & { photo: Photo };

const stockTaken = (message: string) => new Refusal('stock_taken', message, { stockNo: message });

/** Everything a user can do to a vehicle with no network. Each resolves once the change is safely stored. */
export function createEdits(lot: Lot) {
  const { outbox, library } = lot;
  const { clock, connection, newId, photos } = lot.parts;

  function vehicleOf(id: string) {
    const vehicle = lot.vehicle(id);
    if (!vehicle) throw new Refusal('deleted', 'This vehicle has been deleted');
    return vehicle;
  }

  /** The entry as it stands after its first try, or undefined once it is sent. */
  const verdictOn = ({ id, vehicleId }: Entry) =>
    new Promise<Entry | undefined>((resolve) => {
      const check = (timedOut = false) => {
        const entry = outbox.of(vehicleId).find((other) => other.id === id);
        if (!timedOut && connection.online && entry && !entry.problem && entry.failures === 0) return;
        stops.forEach((stop) => stop());
        resolve(entry);
      };
      const stops = [outbox.subscribe(check), clock.after(VERDICT_WAIT_MS, () => check(true))];
      check();
    });

  async function submitFacts(id: string, change: Extract<Change, { type: 'addVehicle' | 'editVehicle' }>) {
    const { stockNo } = change.fields;
    if (!stockNo) return void (await lot.submit(id, change));

    // Online, the server knows better than a row that may be old.
    const holder = lot
      .all()
      .find((other) => other.id !== id && other.stockNo.toLowerCase() === stockNo.toLowerCase());
    if (holder && !connection.online) throw stockTaken(stockTakenMessage(stockNo));

    for (const entry of outbox.of(id)) {
      const earlier = entry.change;
      if (!setsFacts(earlier) || !earlier.fields.stockNo) continue;
      await outbox.retry(entry, { ...earlier, fields: { ...earlier.fields, stockNo } } as Change);
    }
    const entry = await verdictOn(await lot.submit(id, change));
    const refusal = outbox.of(id).find(({ problem }) => problem?.code === 'stock_taken')?.problem;
    if (!entry || !refusal) return;
    await outbox.discard([entry]);
    throw stockTaken(refusal.message);
  }

  async function submitPhoto(id: string, photo: Photo, change: Extract<Change, { photoId: string }>) {
    await library.keep(change, photo.uri);
    await lot.submit(id, change);
  }

  const sizeOf = ({ width, height }: Photo) => ({ width, height });

  async function submitFrame(id: string, { photo, ...shot }: Shot) {
    const { frames, angleCount } = vehicleOf(id);
    const old = frames.find(({ kind, index }) => kind === shot.kind && index === shot.index);
    // The later photo wins, so a retake must be later even if this phone's clock runs behind another's.
    const capturedAt = new Date(
      Math.max(clock.now(), old ? Date.parse(old.capturedAt) + 1 : 0),
    ).toISOString();
    const facts = { ...shot, capturedAt, angleCount };
    await submitPhoto(id, photo, { type: 'frame', photoId: newId(), size: sizeOf(photo), facts });
  }

  return {
    async addVehicle(fields: VehicleFields, angleCount: AngleCount) {
      const id = newId();
      await submitFacts(id, { type: 'addVehicle', fields: { ...fields, angleCount } });
      return id;
    },

    async editVehicle(id: string, fields: VehicleChanges) {
      if (Object.keys(fields).length > 0) await submitFacts(id, { type: 'editVehicle', fields });
    },

    /** For a vehicle that never reached the server, because the inventory already had that car. */
    async mergeInto(id: string, twin: Vehicle) {
      const { angleCount, unsent } = vehicleOf(id);
      const shotSpin = unsent.some(({ change }) => isFrame(change, 'exterior'));
      if (shotSpin && angleCount !== twin.angleCount)
        await lot.submit(twin.id, { type: 'editVehicle', fields: { angleCount } });
      await lot.reassignEntries(
        unsent.filter(({ change }) => !setsFacts(change)),
        twin.id,
      );
      await outbox.discard(outbox.of(id));
    },

    deleteVehicle: (id: string) => lot.submit(id, { type: 'deleteVehicle' }),

    async addFrame(id: string, shot: Shot) {
      await submitFrame(id, shot);
      photos.release(shot.photo.uri);
    },

    /** `lap` has one photo for each angle, clockwise from the nose. Safe to retry after a failure. */
    async importLap(id: string, angleCount: AngleCount, lap: Photo[]) {
      if (angleCount !== vehicleOf(id).angleCount)
        await lot.submit(id, { type: 'editVehicle', fields: { angleCount } });
      for (const [index, photo] of lap.entries())
        await submitFrame(id, { kind: 'exterior', index, headingDeg: headingOf(index, angleCount), photo });
      for (const photo of lap) photos.release(photo.uri);
    },

    async importPanorama(id: string, photo: Photo) {
      if (photo.width > 0) requirePanoramaShape(photo);
      await submitPhoto(id, photo, { type: 'panorama', photoId: newId(), size: sizeOf(photo) });
      photos.release(photo.uri);
    },

    saveSpin(id: string, settings: SpinSettings) {
      // This entry supersedes an unsent one, which may hold the only record of `maxResolution`.
      const unsent = outbox
        .of(id)
        .map(({ change }) => change)
        .findLast((change) => change.type === 'saveSpin');
      const maxResolution = settings.maxResolution ?? unsent?.settings.maxResolution;
      return lot.submit(id, { type: 'saveSpin', settings: { ...settings, maxResolution } });
    },

    async addHotspot(id: string, hotspotId: string, fields: HotspotFields) {
      if (vehicleOf(id).hotspots.length >= MAX_HOTSPOTS)
        throw new Refusal('invalid', `A vehicle can have at most ${MAX_HOTSPOTS} hotspots`);
      await lot.submit(id, { type: 'addHotspot', hotspotId, fields });
    },

    async editHotspot(id: string, hotspotId: string, { target, ...fields }: Partial<HotspotFields>) {
      if (Object.keys(fields).length > 0) await lot.submit(id, { type: 'editHotspot', hotspotId, fields });
    },

    async setCloseup(id: string, hotspotId: string, photo: Photo) {
      await submitPhoto(id, photo, { type: 'closeup', hotspotId, photoId: newId() });
      photos.release(photo.uri);
    },

    deleteHotspot: (id: string, hotspotId: string) => lot.submit(id, { type: 'deleteHotspot', hotspotId }),
  };
}

export type Edits = ReturnType<typeof createEdits>;
