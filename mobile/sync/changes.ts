import type {
  AngleCount,
  FrameKind,
  FrameUpload,
  HotspotFields,
  ProblemCode,
  Size,
  SpinSettings,
  VehicleChanges,
  VehicleFields,
} from '@lotlap/domain';

export type FrameFacts = Omit<FrameUpload, 'captureId'> & { capturedAt: string };

/** One write to one vehicle. Each is safe to send twice. `photoId` names a file on the device. */
export type Change =
  | { type: 'addVehicle'; fields: VehicleFields & { angleCount: AngleCount } }
  | { type: 'editVehicle'; fields: VehicleChanges }
  | { type: 'deleteVehicle' }
  | { type: 'frame'; photoId: string; size: Size; facts: FrameFacts }
  | { type: 'panorama'; photoId: string; size: Size }
  | { type: 'saveSpin'; settings: SpinSettings }
  | { type: 'addHotspot'; hotspotId: string; fields: HotspotFields }
  | { type: 'editHotspot'; hotspotId: string; fields: Partial<Omit<HotspotFields, 'target'>> }
  | { type: 'deleteHotspot'; hotspotId: string }
  | { type: 'closeup'; hotspotId: string; photoId: string };

export type Entry = {
  id: string;
  vehicleId: string;
  /** Milliseconds since 1970, and always above that of every earlier entry. */
  queuedAt: number;
  change: Change;
  failures: number;
  retryAt: number;
  /** Why it waits for the user. With a code the server refused it; without one its retries ran out. */
  problem: { message: string; code?: ProblemCode } | null;
  /** Never stored as true. */
  sending: boolean;
};

export const photoOf = (change: Change) => ('photoId' in change ? change.photoId : null);

export const setsFacts = (change: Change) => change.type === 'addVehicle' || change.type === 'editVehicle';

export const isFrame = (change: Change, kind: FrameKind, index?: number | null) =>
  change.type === 'frame' && change.facts.kind === kind && (index == null || change.facts.index === index);

const showsInterior = (change: Change) => change.type === 'panorama' || isFrame(change, 'interior');

const sameHotspot = (a: Change, b: Change) =>
  'hotspotId' in a && 'hotspotId' in b && a.hotspotId === b.hotspotId;

/** Whether a change makes an earlier one to the same vehicle pointless. */
export function supersedes(change: Change, earlier: Change): boolean {
  switch (change.type) {
    case 'deleteVehicle':
      return true;
    case 'editVehicle':
      return Boolean(change.fields.angleCount) && belongsToLap(earlier);
    case 'frame':
      return isFrame(earlier, change.facts.kind, change.facts.index);
    case 'panorama':
      return showsInterior(earlier);
    case 'saveSpin':
      return earlier.type === 'saveSpin';
    case 'deleteHotspot':
      return sameHotspot(change, earlier);
    case 'editHotspot':
      return change.fields.photoKey === null && earlier.type === 'closeup' && sameHotspot(change, earlier);
    case 'closeup':
      return earlier.type === 'closeup' && sameHotspot(change, earlier);
    default:
      return false;
  }
}

const belongsToLap = (change: Change) =>
  isFrame(change, 'exterior') ||
  change.type === 'saveSpin' ||
  (change.type === 'addHotspot' && change.fields.target === 'exterior');

/** Whether an entry must let another for the same vehicle go first. One bad photo holds up no other. */
export function waitsFor({ change, queuedAt }: Entry, other: Entry): boolean {
  // A retake replaces a frame that was ahead of the Save with one that is behind it.
  if (change.type === 'saveSpin' && isFrame(other.change, 'exterior')) return true;
  if (other.queuedAt >= queuedAt) return false;
  if (setsFacts(other.change) || sameHotspot(change, other.change)) return true;
  if (change.type === 'addHotspot') {
    const { target, frameIndex } = change.fields;
    return target === 'interior' ? showsInterior(other.change) : isFrame(other.change, target, frameIndex);
  }
  return isFrame(change, 'interior') && other.change.type === 'panorama';
}
