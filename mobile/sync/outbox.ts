import { ApiError } from '@/api/error';
import { RETRY_DELAYS_MS } from '@/constants/timing';
import type { Clock } from '@/utils/clock';
import { Observable } from '@/utils/observable';
import { messageOf } from '@/utils/text';
import { type Change, type Entry, photoOf, supersedes, waitsFor } from './changes';
import type { Connection } from './connection';
import type { Records } from './records';

/** How many of each travel at once. Edits have their own lane, so that they never wait behind a day's photos. */
const LANES = { photo: 2, edit: 1 };
const NONE: Entry[] = [];

const laneOf = (entry: Entry) => (photoOf(entry.change) ? 'photo' : 'edit');

type OutboxParts = {
  records: Records<Entry>;
  connection: Connection;
  clock: Clock;
  newId(): string;
  /** Resolves once the server has the change and the device has noted that. */
  send(entry: Entry, signal: AbortSignal): Promise<void>;
  /** After an entry has left storage, whether it was sent or not. */
  onGone(entry: Entry): Promise<void>;
};

/** The ordered queue of unsent changes. An entry is stored before it shows, and removed only after it is sent. */
export class Outbox extends Observable {
  entries: Entry[] = [];
  private readonly byVehicle = new Map<string, Entry[]>();
  private readonly transfers = new Map<string, AbortController>();
  private lastQueuedAt = 0;
  private running = false;
  private wifiOnly = true;
  private cancelWake = () => {};

  constructor(private readonly parts: OutboxParts) {
    super();
  }

  /** False when storage also holds entries from a newer version of the app. */
  async load() {
    const { values, complete } = await this.parts.records.all();
    for (const entry of values.sort((a, b) => a.queuedAt - b.queuedAt)) await this.admit(entry);
    this.lastQueuedAt = values.at(-1)?.queuedAt ?? 0;
    return complete;
  }

  /** Sends until the returned function is called. */
  start() {
    this.running = true;
    const unsubscribe = this.parts.connection.subscribe(() => this.pump());
    this.pump();
    return () => {
      this.running = false;
      unsubscribe();
      this.pump();
    };
  }

  setWifiOnly(wifiOnly: boolean) {
    this.wifiOnly = wifiOnly;
    this.pump();
  }

  /** The same array until one of that vehicle's entries changes. */
  of(vehicleId: string) {
    return this.byVehicle.get(vehicleId) ?? NONE;
  }

  async add(vehicleId: string, change: Change) {
    this.lastQueuedAt = Math.max(this.lastQueuedAt + 1, this.parts.clock.now());
    const entry: Entry = {
      id: this.parts.newId(),
      vehicleId,
      queuedAt: this.lastQueuedAt,
      change,
      failures: 0,
      retryAt: 0,
      problem: null,
      sending: false,
    };
    await this.parts.records.set(entry.id, entry);
    await this.admit(entry);
    return entry;
  }

  /** Gives an entry its tries again, optionally with a corrected change. */
  retry(entry: Entry, change = entry.change) {
    return this.revise(entry, { change, failures: 0, retryAt: 0, problem: null });
  }

  /** Gives entries that are not being sent to another vehicle. Each is rewritten in place, so none can be lost. */
  async handOver(entries: Entry[], vehicleId: string) {
    for (const entry of entries) {
      const moved = { ...entry, vehicleId, queuedAt: ++this.lastQueuedAt };
      await this.parts.records.set(moved.id, moved);
      this.replace(entry, null);
      await this.admit(moved);
    }
  }

  async discard(entries: Entry[]) {
    for (const entry of entries) {
      this.transfers.get(entry.id)?.abort();
      this.replace(entry, null);
    }
    // Out of storage before anything later is sent, or a restart could replay this over it.
    for (const entry of entries) {
      await this.parts.records.remove(entry.id);
      await this.parts.onGone(entry);
    }
    this.pump();
  }

  private admit(entry: Entry) {
    // An edit on its way cannot be called back, so it stays and the newer one follows it.
    const pointless = this.of(entry.vehicleId).filter(
      (earlier) =>
        supersedes(entry.change, earlier.change) && !(earlier.sending && laneOf(earlier) === 'edit'),
    );
    this.entries = [...this.entries, entry];
    this.byVehicle.set(entry.vehicleId, [...this.of(entry.vehicleId), entry]);
    return this.discard(pointless);
  }

  private current({ id, vehicleId }: Entry) {
    return this.of(vehicleId).find((entry) => entry.id === id);
  }

  private replace({ id, vehicleId }: Entry, next: Entry | null) {
    const swap = (entries: Entry[]) => entries.flatMap((entry) => (entry.id === id ? (next ?? []) : entry));
    this.entries = swap(this.entries);
    this.byVehicle.set(vehicleId, swap(this.of(vehicleId)));
  }

  private async revise(entry: Entry, fields: Partial<Entry>) {
    const current = this.current(entry);
    if (!current) return;
    const next = { ...current, ...fields };
    this.replace(entry, next);
    const storing = this.parts.records.set(next.id, { ...next, sending: false });
    this.pump();
    await storing;
  }

  private pump() {
    const { connection, clock } = this.parts;
    const photosMayGo = this.running && (connection.wifi || !this.wifiOnly);
    if (!photosMayGo) for (const transfer of this.transfers.values()) transfer.abort();
    this.cancelWake();

    if (this.running && connection.online) {
      const free = { ...LANES, photo: photosMayGo ? LANES.photo : 0 };
      for (const entry of this.entries) if (entry.sending) free[laneOf(entry)]--;
      let soonestMs = Infinity;
      for (const entry of this.entries) {
        if (entry.sending || entry.problem || free[laneOf(entry)] <= 0) continue;
        const waitMs = entry.retryAt - clock.now();
        // A longer wait than any delay means that the phone's clock was set back.
        if (waitMs > 0 && waitMs <= Math.max(...RETRY_DELAYS_MS)) soonestMs = Math.min(soonestMs, waitMs);
        else if (!this.of(entry.vehicleId).some((other) => waitsFor(entry, other))) {
          free[laneOf(entry)]--;
          // If storage fails here, the stored entry stays and is sent again at the next start.
          this.attempt(entry).catch((error) => console.warn('The outbox could not be updated', error));
        }
      }
      if (soonestMs < Infinity) this.cancelWake = clock.after(soonestMs, () => this.pump());
    }
    this.notify();
  }

  private async attempt(entry: Entry) {
    const transfer = new AbortController();
    if (laneOf(entry) === 'photo') this.transfers.set(entry.id, transfer);
    this.replace(entry, { ...entry, sending: true });
    let setback: Partial<Entry> | null = null;
    try {
      await this.parts.send(entry, transfer.signal);
      await this.parts.records.remove(entry.id);
    } catch (error) {
      setback = transfer.signal.aborted ? {} : await this.setbackFor(entry, error);
    }
    this.transfers.delete(entry.id);
    const superseded = this.of(entry.vehicleId).some(
      (later) => later.queuedAt > entry.queuedAt && supersedes(later.change, entry.change),
    );
    await (setback && !superseded
      ? this.revise(entry, { ...setback, sending: false })
      : this.discard([entry]));
  }

  private async setbackFor({ failures }: Entry, error: unknown): Promise<Partial<Entry>> {
    const message = messageOf(error);
    if (error instanceof ApiError) {
      if (error.kind === 'unauthorised') {
        this.running = false;
        return {};
      }
      // Lost signal uses no try. If the server answers other calls, the trouble is this one's own.
      if (error.kind === 'offline' && !(await this.parts.connection.probe())) return {};
      if (error.kind !== 'offline' && error.kind !== 'server')
        return { problem: { message, code: error.code } };
    }
    const delayMs = RETRY_DELAYS_MS[failures];
    return delayMs === undefined
      ? { problem: { message } }
      : { failures: failures + 1, retryAt: this.parts.clock.now() + delayMs };
  }
}
