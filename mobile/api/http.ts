import type { ColumnMatch } from '@lotlap/domain';
import { createHttpClient } from '@/config/httpClient';
import { PATHS } from './paths';
import type { ApiFactory, FilePart } from './types';

/** The server reads a whole feed before it answers. */
const FEED_REPLY_MS = 60_000;

export const createHttpApi =
  (baseUrl: string, timeoutMs?: number): ApiFactory =>
  (listener) => {
    const { call, send } = createHttpClient(baseUrl, listener, timeoutMs);
    const list = async <Item>(url: string) => (await call<{ items: Item[] }>('GET', url)).items;
    const sendFeed = <Reply>(url: string, file: FilePart, columns?: ColumnMatch) =>
      send<Reply>(url, { columns: JSON.stringify(columns) }, file, { replyMs: FEED_REPLY_MS });

    return {
      auth: {
        requestCode: (email) => call('POST', PATHS.code, { email }),
        verify: (email, code) => call('POST', PATHS.verify, { email, code }),
        account: () => call('GET', PATHS.account),
        signOut: () => call('POST', PATHS.signOut),
      },
      dealership: { update: (changes) => call('PATCH', PATHS.dealership, changes) },
      staff: {
        list: () => list(PATHS.users()),
        add: (user) => call('POST', PATHS.users(), user),
        setRole: (id, role) => call('PATCH', PATHS.users(id), { role }),
        remove: (id) => call('DELETE', PATHS.users(id)),
      },
      backgrounds: {
        list: () => list(PATHS.backgrounds()),
        add: (name, file) => send(PATHS.backgrounds(), { name }, file),
        remove: (id) => call('DELETE', PATHS.backgrounds(id)),
      },
      vehicles: {
        list: (query) => call('GET', PATHS.vehicles(), query),
        get: (id) => call('GET', PATHS.vehicles(id)),
        create: (vehicle) => call('POST', PATHS.vehicles(), vehicle),
        update: (id, changes) => call('PATCH', PATHS.vehicles(id), changes),
        remove: (id) => call('DELETE', PATHS.vehicles(id)),
        upload: (id, upload, file, transfer) => send(PATHS.vehicles(id, 'frames'), upload, file, transfer),
        saveSpin: (id, settings) => call('PUT', PATHS.vehicles(id, 'spin'), settings),
        previewSpin: (id, settings) => call('POST', PATHS.vehicles(id, 'spin/preview'), settings),
        publish: (id) => call('POST', PATHS.vehicles(id, 'publish')),
        unpublish: (id) => call('POST', PATHS.vehicles(id, 'unpublish')),
      },
      hotspots: {
        add: (vehicleId, hotspot) => call('POST', PATHS.vehicles(vehicleId, 'hotspots'), hotspot),
        update: (id, changes) => call('PATCH', PATHS.hotspots(id), changes),
        remove: (id) => call('DELETE', PATHS.hotspots(id)),
      },
      renders: {
        list: (vehicleId) => list(PATHS.vehicles(vehicleId, 'renders')),
        start: (vehicleId, render) => call('POST', PATHS.vehicles(vehicleId, 'renders'), render),
        get: (id) => call('GET', PATHS.renders(id)),
      },
      targets: {
        list: () => list(PATHS.targets()),
        add: (target) => call('POST', PATHS.targets(), target),
        update: (id, changes) => call('PATCH', PATHS.targets(id), changes),
        remove: (id) => call('DELETE', PATHS.targets(id)),
        test: (id) => call('POST', PATHS.targets(id, 'test')),
      },
      deliveries: {
        list: (vehicleId) => list(PATHS.vehicles(vehicleId, 'deliveries')),
        retry: (id) => call('POST', PATHS.deliveries(id, 'retry')),
      },
      inventory: {
        status: () => call('GET', PATHS.inventory),
        previewFile: (file, columns) => sendFeed(PATHS.imports('preview'), file, columns),
        importFile: (file, columns) => sendFeed(PATHS.imports(), file, columns),
        saveFeed: (feed) => call('PUT', PATHS.feed(), feed),
        previewFeed: (columns) => call('POST', PATHS.feed('preview'), { columns }, FEED_REPLY_MS),
        syncFeed: () => call('POST', PATHS.feed('sync')),
        removeFeed: () => call('DELETE', PATHS.feed()),
      },
      keys: {
        list: () => list(PATHS.keys()),
        create: (name) => call('POST', PATHS.keys(), { name }),
        revoke: (id) => call('DELETE', PATHS.keys(id)),
      },
    };
  };
