import { Refusal } from './problem.ts';

export const VEHICLE_STATUSES = ['draft', 'captured', 'processing', 'ready', 'published', 'failed'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

const MOVES = {
  lapCompleted: { from: ['draft'], to: 'captured' },
  lapRestarted: { from: VEHICLE_STATUSES, to: 'draft' },
  saved: { from: ['captured', 'processing', 'failed', 'ready', 'published'], to: 'processing' },
  /** A retake is processed with the saved settings, once there are some. */
  retaken: { from: ['processing', 'failed', 'ready', 'published'], to: 'processing' },
  processed: { from: ['processing'], to: 'ready' },
  processingFailed: { from: ['processing'], to: 'failed' },
  published: { from: ['ready', 'published'], to: 'published' },
  edited: { from: ['published'], to: 'ready' },
  unpublished: { from: ['published'], to: 'ready' },
} satisfies Record<string, { from: readonly VehicleStatus[]; to: VehicleStatus }>;

export type VehicleEvent = keyof typeof MOVES;

export const allows = (status: VehicleStatus, event: VehicleEvent) =>
  MOVES[event].from.some((from) => from === status);

/** An event that does not apply leaves the status as it is. */
export const statusAfter = (status: VehicleStatus, event: VehicleEvent): VehicleStatus =>
  allows(status, event) ? MOVES[event].to : status;

/** What stands between a vehicle and publishing or exporting. */
export const NEXT_STEP: Record<VehicleStatus, string | null> = {
  draft: 'Shoot every angle of the spin first',
  captured: 'Save the spin in the editor first',
  processing: 'The spin is still processing',
  failed: 'Processing failed. Save the spin again',
  ready: null,
  published: null,
};

export function requireAllowed(status: VehicleStatus, event: 'saved' | 'published') {
  const step = NEXT_STEP[status];
  if (step && !allows(status, event)) throw new Refusal('not_ready', step);
}
