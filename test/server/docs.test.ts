import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { untilProcessed } from '@lotlap/dev/client';
import { startWebReceiver } from '@lotlap/dev/receivers/webhook';
import { sampleLap } from '@lotlap/dev/sample/index';
import { expect, onTestFinished, test } from 'vitest';
import { untilDelivered } from '../support/deliveries.ts';
import { findTool } from '../support/needs.ts';
import { ROOT } from '../support/prepared.ts';
import { startScriptedFtp } from '../support/scripted-ftp.ts';
import { giveSampleLap } from '../support/seed.ts';
import { useServer } from '../support/use-server.ts';

const server = await useServer();
const pages = ['api', 'integrations']
  .map((name) => readFileSync(join(ROOT, `docs/${name}.md`), 'utf8'))
  .join();

/** An example shows some of the fields and items, and "…" for any text. */
function like(example) {
  if (example === '…') return expect.any(String);
  if (Array.isArray(example)) return expect.arrayContaining(example.map(like));
  if (!(example instanceof Object)) return example;
  return expect.objectContaining(
    Object.fromEntries(Object.entries(example).map(([name, value]) => [name, like(value)])),
  );
}

test.skipIf(!findTool('curl'))(
  "the docs' examples give the replies and deliveries that they show",
  async () => {
    const { api } = await server.addDealer();
    const [hook, ftp] = [await startWebReceiver(), await startScriptedFtp()];
    onTestFinished(() => [hook, ftp].forEach((receiver) => receiver.stop()));
    await api.targets.add({
      kind: 'api',
      protocol: 'http',
      host: '127.0.0.1',
      port: hook.port,
      secret: 'secret',
    });
    await api.targets.add({ kind: 'ftp', protocol: 'ftp', host: '127.0.0.1', port: ftp.port });
    const env = {
      PATH: process.env.PATH,
      LOTLAP: server.url,
      KEY: (await api.keys.create('Docs')).key,
      ID: randomUUID(),
    };

    const examples = [...pages.matchAll(/```sh\n(.*?)```\n\n```json\n(.*?)```/gs)];
    expect(examples).toHaveLength(pages.match(/```sh/g).length);
    for (const [, command, reply] of examples) {
      const { stdout } = await promisify(execFile)('sh', ['-c', command], {
        env,
        cwd: dirname(sampleLap[0].path),
      });
      expect(JSON.parse(stdout), command).toEqual(like(JSON.parse(reply)));

      // What the text leaves to the reader: the other frames, and waiting.
      const vehicle = await untilProcessed(api, env.ID);
      if (vehicle.photoCount === 0) await giveSampleLap(server.services, vehicle, 'captured');
      env.TOUR_URL = vehicle.tourUrl;
    }

    await untilDelivered(server);
    expect(JSON.parse(hook.received[0].body)).toEqual(
      like(JSON.parse(/```json\n([^`]*tour\.published[^`]*)```/.exec(pages)[1])),
    );
    expect(ftp.files.get('lotlap.csv').toString().split('\r\n')[0]).toBe(/```csv\n(.*)/.exec(pages)[1]);
  },
);
