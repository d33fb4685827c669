import { type App, MEMBER } from '../http/routing.ts';
import type { Services } from '../services.ts';
import { refOf } from '../vehicles/records.ts';
import { ANSWERS_VEHICLE, vehicleReply } from '../vehicles/routes.ts';
import { publish, unpublish } from './publishing.ts';

export function publishingRoutes(app: App, services: Services) {
  app.post(
    '/vehicles/:id/publish',
    { config: MEMBER, schema: { summary: 'Publish the vehicle as it now is', ...ANSWERS_VEHICLE } },
    async (request) => {
      await publish(services, refOf(request));
      return vehicleReply(services, request);
    },
  );

  app.post(
    '/vehicles/:id/unpublish',
    { config: MEMBER, schema: { summary: 'Take the tour down', ...ANSWERS_VEHICLE } },
    async (request) => {
      await unpublish(services.db, refOf(request));
      return vehicleReply(services, request);
    },
  );
}
