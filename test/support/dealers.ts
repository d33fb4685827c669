import { randomUUID } from 'node:crypto';
import { signIn } from '@lotlap/dev/client';
import type { Mailbox } from '@lotlap/dev/mailbox';
import type { NewVehicle, Role } from '@lotlap/domain';
import { addDealership, type Services } from '@lotlap/server';
import { giveSampleLap, newCar, seedVehicles } from './seed.ts';

const newEmail = (role: Role) => `${role}-${randomUUID().slice(0, 8)}@dealer.test`;

/** Calls the API with no client in between. A FormData body goes as multipart, and any other as JSON. */
export const caller =
  (url: string, token?: string) => async (method: string, path: string, body?: unknown) => {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : (body as FormData),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : null,
    };
  };

export function dealersOf(services: Services, mailbox: Mailbox) {
  const url = services.settings.PUBLIC_URL;

  async function signInAs(email: string) {
    const session = await signIn(url, mailbox.codesFor, email);
    return { ...session, email, call: caller(url, session.token) };
  }

  /** A new dealership, with its owner signed in. */
  async function addDealer({ name = 'Harbor Motors', email = newEmail('owner') } = {}) {
    const { dealershipId } = await addDealership(services, { name, owner: email });
    const owner = await signInAs(email);
    const { vehicles, staff } = owner.api;
    const addVehicle = (fields?: Partial<NewVehicle>) => vehicles.create(newCar(fields));

    return {
      ...owner,
      dealershipId,
      addVehicle,
      seedVehicles: (count: number) => seedVehicles(services, dealershipId, count),
      addStaff: async (role: Role = 'photographer') =>
        signInAs((await staff.add({ email: newEmail(role), role })).email),

      /** The sample car with its 36 frames, and unless only `captured` its finished spin on white. */
      async addSampleVehicle(
        status: 'captured' | 'ready' | 'published' = 'ready',
        fields?: Partial<NewVehicle>,
      ) {
        const vehicle = await addVehicle({ ...fields, angleCount: 36 });
        await giveSampleLap(services, vehicle, status === 'captured' ? status : 'ready');
        return status === 'published' ? vehicles.publish(vehicle.id) : vehicles.get(vehicle.id);
      },
    };
  }

  return { addDealer, signInAs };
}
