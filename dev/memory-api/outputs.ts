import {
  DEFAULT_PHOTO_NAME,
  DEFAULT_PORTS,
  type Delivery,
  type DeliveryEvent,
  isSameServer,
  newRenderSchema,
  newTargetSchema,
  parseOrRefuse,
  Refusal,
  type RenderJob,
  requireAllowed,
  SECRET_AGAIN_MESSAGE,
  targetChangesSchema,
} from '@lotlap/domain';
import type { Api } from '@/api/types';
import { find, newId, now, type Store, take } from './store.ts';

/** Nothing is sent anywhere: each delivery turns to `sent` on a timer. */
export function deliver({ targets, deliveries, later }: Store, vehicleId: string, event: DeliveryEvent) {
  const version = (deliveries.find((each) => each.vehicleId === vehicleId)?.version ?? 0) + 1;
  for (const { id: targetId, protocol, host } of targets.filter(({ enabled }) => enabled)) {
    const delivery: Delivery = {
      id: newId(),
      vehicleId,
      targetId,
      protocol,
      host,
      event,
      version,
      state: 'pending',
      attempt: 0,
      error: null,
      superseded: false,
      sentAt: null,
      createdAt: now(),
    };
    deliveries.unshift(delivery);
    later(() => Object.assign(delivery, { state: 'sent', attempt: 1, sentAt: now() }));
  }
}

const needsServer = () =>
  Promise.reject(new Refusal('invalid', 'Only the real server reads inventory feeds'));

export function outputsApi(
  store: Store,
  switches: { failRenders: boolean },
): Pick<Api, 'renders' | 'targets' | 'deliveries' | 'inventory'> {
  const { targets, deliveries, later } = store;
  const rendersOf = (vehicleId: string) => store.renders.filter((render) => render.vehicleId === vehicleId);

  return {
    renders: {
      list: async (vehicleId) => rendersOf(vehicleId),
      get: async (id) => find(store.renders, id, 'Export'),
      async start(vehicleId, input) {
        const { format, resolution = 'HD' } = parseOrRefuse(newRenderSchema, input);
        const { status, thumbnailUrl } = find(store.vehicles, vehicleId, 'Vehicle');
        if (format !== 'pdf') requireAllowed(status, 'published');
        const same = rendersOf(vehicleId).find(
          (job) => job.format === format && job.resolution === resolution && job.state !== 'failed',
        );
        if (same) return same;

        const job: RenderJob = {
          id: newId(),
          vehicleId,
          format,
          resolution,
          state: 'queued',
          progress: 0,
          outputKey: null,
          fileUrl: null,
          bytes: null,
          error: null,
          createdAt: now(),
        };
        store.renders.unshift(job);
        const done = { state: 'done', progress: 1, outputKey: job.id, fileUrl: thumbnailUrl };
        later(() => Object.assign(job, { state: 'running', progress: 0.5 }));
        later(
          () =>
            Object.assign(
              job,
              switches.failRenders ? { state: 'failed', error: 'The failure switch is on' } : done,
            ),
          2,
        );
        return job;
      },
    },
    targets: {
      list: async () => targets,
      async add(input) {
        const { secret, ...fields } = parseOrRefuse(newTargetSchema, input);
        const protocol = fields.protocol ?? (fields.kind === 'api' ? 'https' : 'ftps');
        const id = newId();
        const defaults = {
          protocol,
          port: DEFAULT_PORTS[protocol],
          path: '',
          username: null,
          enabled: true,
          photoName: DEFAULT_PHOTO_NAME,
        };
        targets.push({
          ...defaults,
          ...fields,
          id,
          dealershipId: store.dealership.id,
          secretRef: `target.${id}`,
          lastResult: null,
          lastOk: null,
        });
        return find(targets, id, 'Target');
      },
      async update(id, input) {
        const { secret, ...changes } = parseOrRefuse(targetChangesSchema, input);
        const target = find(targets, id, 'Target');
        if (secret === undefined && !isSameServer(target, { ...target, ...changes }))
          throw new Refusal('invalid', SECRET_AGAIN_MESSAGE, { secret: SECRET_AGAIN_MESSAGE });
        return Object.assign(target, changes);
      },
      remove: async (id) => take(targets, id, 'Target'),
      test: async (id) => ({
        ok: false,
        message: `The in-memory API does not connect to ${find(targets, id, 'Target').host}`,
      }),
    },
    deliveries: {
      list: async (vehicleId) => deliveries.filter((delivery) => delivery.vehicleId === vehicleId),
      retry: async (id) => void find(deliveries, id, 'Delivery'),
    },
    inventory: {
      status: async () => ({ feed: null, syncs: [] }),
      previewFile: needsServer,
      importFile: needsServer,
      saveFeed: needsServer,
      previewFeed: needsServer,
      syncFeed: needsServer,
      removeFeed: needsServer,
    },
  };
}
