import type { Vehicle } from '@lotlap/domain';
import { Observable } from '@/utils/observable';
import { fromSummary, type KnownVehicle } from './apply';
import type { Records } from './records';
import { newestFirst } from './rows';

/** How many of the newest vehicles stay on the device as rows, and how many of the last used with their media. */
export const KEPT_ROWS = 500;
const KEPT_DETAILS = 40;

export type StoredVehicle = { usedAt: number; vehicle: KnownVehicle };

const summaryOf = ({ frames, spin, panorama, hotspots, detailed, ...summary }: KnownVehicle): Vehicle =>
  summary;

const sameSummary = (known: Vehicle, fetched: Vehicle) =>
  (Object.keys(fetched) as (keyof Vehicle)[]).every((field) => known[field] === fetched[field]);

/** What the server last said of each vehicle. */
export class VehicleCache extends Observable {
  readonly vehicles = new Map<string, KnownVehicle>();
  /** Counts this device's writes. A reply to a read that began before a write must not undo it. */
  writes = 0;
  private readonly lastWrite = new Map<string, number>();
  private readonly stored = new Set<string>();
  private storedRows: KnownVehicle[] = [];

  constructor(
    private readonly details: Records<StoredVehicle>,
    private readonly rows: Records<Vehicle[]>,
    private readonly now: () => number,
  ) {
    super();
  }

  async load(hasUnsent: (id: string) => boolean) {
    const [{ values }, rows] = await Promise.all([this.details.all(), this.rows.get('newest')]);
    for (const [rank, { vehicle }] of values.sort((a, b) => b.usedAt - a.usedAt).entries()) {
      if (rank < KEPT_DETAILS || hasUnsent(vehicle.id)) this.vehicles.set(vehicle.id, vehicle);
      else await this.details.remove(vehicle.id);
    }
    for (const row of rows ?? []) {
      if (row.updatedAt > (this.vehicles.get(row.id)?.updatedAt ?? '')) this.mergeRow(row);
    }
  }

  writtenSince(id: string, writes: number) {
    return (this.lastWrite.get(id) ?? 0) > writes;
  }

  /** Notes the result of this device's own write. Null means deleted. */
  wrote(id: string, vehicle: KnownVehicle | null) {
    this.lastWrite.set(id, ++this.writes);
    return vehicle ? this.keep(vehicle) : this.forget([id]);
  }

  async keep(vehicle: KnownVehicle) {
    const { id } = vehicle;
    const same = JSON.stringify(vehicle) === JSON.stringify(this.vehicles.get(id));
    if (same && this.stored.has(id)) return;
    if (!same) this.vehicles.set(id, vehicle);
    this.stored.delete(id);
    this.notify();
    await this.details.set(id, { usedAt: this.now(), vehicle });
    this.stored.add(id);
  }

  mergeRows(rows: Vehicle[], deletedIds: string[]) {
    for (const row of rows) this.mergeRow(row);
    return this.forget(deletedIds);
  }

  private mergeRow(row: Vehicle) {
    const known = this.vehicles.get(row.id);
    if (known && sameSummary(known, row)) return;
    const detailed = known?.frames.length === row.photoCount;
    this.vehicles.set(row.id, known ? { ...known, ...row, detailed } : fromSummary(row));
  }

  private async forget(ids: string[]) {
    for (const id of ids) this.vehicles.delete(id);
    this.notify();
    await Promise.all([...ids.map((id) => this.details.remove(id)), this.storeRows(ids.length > 0)]);
  }

  private async storeRows(always: boolean) {
    const rows = [...this.vehicles.values()].sort(newestFirst).slice(0, KEPT_ROWS);
    if (!always && rows.every((row, at) => row === this.storedRows[at])) return;
    this.storedRows = rows;
    await this.rows.set('newest', rows.map(summaryOf));
  }
}
