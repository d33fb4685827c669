import { vehicleTitle } from '@lotlap/domain';
import { Observable } from '@/utils/observable';
import { photoOf } from './changes';
import type { LotVehicle } from './lot';
import type { Records } from './records';

/** A summary of the outbox entries that were discarded because the server had deleted their vehicle. */
export type DroppedWork = {
  vehicleId: string;
  title: string;
  stockNo: string;
  photoCount: number;
  hotspotCount: number;
};

/** Persists one `DroppedWork` for each such vehicle until the user dismisses it. */
export class DroppedWorkLog extends Observable {
  items: DroppedWork[] = [];

  constructor(private readonly records: Records<DroppedWork>) {
    super();
  }

  async load() {
    this.items = (await this.records.all()).values;
  }

  async add(vehicle: LotVehicle) {
    const changes = vehicle.unsent.map(({ change }) => change);
    const hotspotIds = new Set(changes.flatMap((change) => ('hotspotId' in change ? change.hotspotId : [])));
    const item = {
      vehicleId: vehicle.id,
      title: vehicleTitle(vehicle),
      stockNo: vehicle.stockNo,
      photoCount: changes.filter(photoOf).length,
      hotspotCount: hotspotIds.size,
    };
    await this.records.set(vehicle.id, item);
    this.items = [...this.items.filter(({ vehicleId }) => vehicleId !== vehicle.id), item];
    this.notify();
  }

  async dismiss(vehicleId: string) {
    await this.records.remove(vehicleId);
    this.items = this.items.filter((item) => item.vehicleId !== vehicleId);
    this.notify();
  }
}
