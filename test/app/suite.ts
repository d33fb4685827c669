import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startServer } from '../support/server.ts';
import { launchPhoneBrowser, openPhone, type Phone } from './phone.ts';

/** A server and a browser for one file of tests. A test fails if the app threw while it ran. */
export function appSuite({ worker }: { worker: boolean }) {
  const phones: Phone[] = [];
  const suite = {
    server: null as unknown as Awaited<ReturnType<typeof startServer>>,
    browser: null as unknown as Awaited<ReturnType<typeof launchPhoneBrowser>>,
    async phone(options?: Parameters<typeof openPhone>[2]) {
      const phone = await openPhone(suite.browser, suite.server, options);
      phones.push(phone);
      return phone;
    },
  };
  beforeAll(async () => {
    suite.server = await startServer({ worker, webApp: true });
    suite.browser = await launchPhoneBrowser();
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(({ context }) => context.close()));
    expect(used.flatMap(({ errors }) => errors)).toEqual([]);
  });
  afterAll(async () => {
    await suite.browser?.close();
    await suite.server?.stop();
  });
  return suite;
}

/** Options for `expect.poll`, whose default timeout of 1 s is too short for a loaded machine. */
export const POLL_OPTIONS = { timeout: 90_000 };
