import type { VehicleQuery } from '@lotlap/domain';
import { ApiError } from '@/api/error';
import type { PhotoFiles, Storage } from '@/device/types';
import type { Clock } from '@/utils/clock';
import { Observable } from '@/utils/observable';
import { applyEntry, type KnownVehicle } from './apply';
import type { Change, Entry } from './changes';
import type { Connection } from './connection';
import { DroppedWorkLog } from './droppedWork';
import { Outbox } from './outbox';
import { PhotoLibrary } from './photoLibrary';
import { Records } from './records';
import { absentFrom } from './rows';
import { sendChange } from './send';
import { VehicleCache } from './vehicleCache';

/** A vehicle as screens show it: the server's last word, with this device's unsent changes on top. */
export type LotVehicle = KnownVehicle & { unsent: Entry[] };

type LotParts = {
  userId: string;
  connection: Connection;
  storage: Storage;
  photos: PhotoFiles;
  clock: Clock;
  newId(): string;
};

const RECHECKS_PER_PAGE = 10;

const isMissing = (error: unknown) => error instanceof ApiError && error.kind === 'missing';

const previewKeys = ({ frames, hotspots, panorama }: KnownVehicle) =>
  [...frames.map(({ id }) => id), ...hotspots.map(({ photoKey }) => photoKey), panorama?.remoteKey].filter(
    (key) => key != null,
  );

/** One user's copy of the dealership's vehicles, which works with no network and catches up with one. */
export class Lot extends Observable {
  readonly outbox: Outbox;
  readonly library: PhotoLibrary;
  readonly droppedWork: DroppedWorkLog;
  private readonly cache: VehicleCache;
  private readonly views = new Map<
    string,
    { known?: KnownVehicle; unsent: Entry[]; view: LotVehicle | null }
  >();
  private everyVehicle: LotVehicle[] | null = null;

  static async open(parts: LotParts) {
    const lot = new Lot(parts);
    const complete = await lot.outbox.load();
    await lot.droppedWork.load();
    await lot.cache.load((id) => lot.outbox.of(id).length > 0);
    const waiting = lot.outbox.entries.flatMap(({ change }) => ('photoId' in change ? change : []));
    if (complete)
      await lot.library.sweep(
        waiting.map(({ photoId }) => photoId),
        lot.all().flatMap(previewKeys),
      );
    for (const change of waiting) lot.library.prepare(change);
    return lot;
  }

  private constructor(readonly parts: LotParts) {
    super();
    const records = <Value>(name: string) => new Records<Value>(parts.storage, `${parts.userId}/${name}`);
    this.library = new PhotoLibrary(parts.photos, parts.userId);
    this.droppedWork = new DroppedWorkLog(records('dropped'));
    this.cache = new VehicleCache(records('vehicle'), records('rows'), () => parts.clock.now());
    this.outbox = new Outbox({
      ...parts,
      records: records('outbox'),
      send: (entry, signal) => this.send(entry, signal),
      onGone: async ({ change }) =>
        'photoId' in change ? this.library.dropOriginal(change.photoId) : undefined,
    });
    for (const source of [this.cache, this.outbox]) {
      source.subscribe(() => {
        this.everyVehicle = null;
        this.notify();
      });
    }
  }

  /** The same object until something about it changes. Null when it is deleted or not known here. */
  vehicle(id: string): LotVehicle | null {
    const known = this.cache.vehicles.get(id);
    const unsent = this.outbox.of(id);
    const last = this.views.get(id);
    if (last && last.known === known && last.unsent === unsent) return last.view;
    const applied = unsent.reduce(applyEntry, known ?? null);
    const view = applied && { ...applied, unsent };
    this.views.set(id, { known, unsent, view });
    return view;
  }

  all(): LotVehicle[] {
    return (this.everyVehicle ??= [
      ...new Set([...this.cache.vehicles.keys(), ...this.outbox.entries.map(({ vehicleId }) => vehicleId)]),
    ].flatMap((id) => this.vehicle(id) ?? []));
  }

  /** Resolves once the change would survive the app being killed. */
  async submit(vehicleId: string, change: Change) {
    await this.persistVehicle(vehicleId);
    return this.outbox.add(vehicleId, change);
  }

  async reassignEntries(entries: Entry[], vehicleId: string) {
    await this.persistVehicle(vehicleId);
    await this.outbox.handOver(entries, vehicleId);
  }

  async loadPage(query: VehicleQuery) {
    const { writes } = this.cache;
    const page = await this.parts.connection.api.vehicles.list(query);
    const untouched = ({ id }: { id: string }) => !this.cache.writtenSince(id, writes);
    const absent = absentFrom(page, query, [...this.cache.vehicles.values()])
      .filter(untouched)
      .map(({ id }) => id);
    // Absent from the whole list means deleted. Absent from a filtered one may only mean changed.
    const filtered = Boolean(query.search || query.status);
    // A vehicle with outbox entries goes through `refresh`, which records them in `droppedWork`.
    const needsRefresh = (id: string) => filtered || this.outbox.of(id).length > 0;
    const deletedIds = absent.filter((id) => !needsRefresh(id));
    const refreshIds = absent.filter(needsRefresh).slice(0, RECHECKS_PER_PAGE);
    await this.cache.mergeRows(page.items.filter(untouched), deletedIds);
    await Promise.all(refreshIds.map((id) => this.refresh(id)));
    return page;
  }

  /** Answers whether the vehicle still exists. */
  async refresh(id: string) {
    if (this.outbox.of(id).some(({ change }) => change.type === 'addVehicle')) return true;
    const { writes } = this.cache;
    try {
      const detail = await this.parts.connection.api.vehicles.get(id);
      if (!this.cache.writtenSince(id, writes)) await this.cache.keep({ ...detail, detailed: true });
      return true;
    } catch (error) {
      if (!isMissing(error)) throw error;
      await this.forget(id);
      return false;
    }
  }

  /** These need a connection, so they skip the outbox. */
  async setLive(id: string, action: 'publish' | 'unpublish') {
    await this.cache.wrote(id, { ...(await this.parts.connection.api.vehicles[action](id)), detailed: true });
  }

  private async send(entry: Entry, signal: AbortSignal) {
    const { vehicleId: id, change } = entry;
    try {
      const reply = await sendChange(this.parts.connection.api, this.library, entry, signal);
      if (change.type === 'deleteVehicle') return await this.forget(id);
      const known = this.cache.vehicles.get(id) ?? null;
      const next =
        'type' in reply ? applyEntry(known, { ...entry, change: reply }) : { ...reply, detailed: true };
      await this.cache.wrote(id, next);
    } catch (error) {
      if (!isMissing(error)) throw error;
      if (change.type === 'addVehicle') return this.forget(id);
      // What is missing is the vehicle or a hotspot, which leaves nothing to send; or else a background.
      if ((await this.refresh(id)) && !('hotspotId' in change)) throw error;
    }
  }

  /** After a restart, outbox entries can be displayed only if their vehicle is in storage too. */
  private async persistVehicle(id: string) {
    const known = this.cache.vehicles.get(id);
    if (known && this.outbox.of(id).length === 0) await this.cache.keep(known);
  }

  private async forget(id: string) {
    // Null if this device requested the deletion.
    const vehicle = this.vehicle(id);
    if (vehicle && vehicle.unsent.length > 0) await this.droppedWork.add(vehicle);
    const known = this.cache.vehicles.get(id);
    await this.cache.wrote(id, null);
    await this.outbox.discard(this.outbox.of(id));
    if (known) await this.library.dropPreviews(previewKeys(known));
  }
}
