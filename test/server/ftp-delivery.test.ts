import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listen } from '@lotlap/dev/ports';
import { FTP_LOGIN, startFtpReceiver } from '@lotlap/dev/receivers/ftp';
import { parse } from 'csv-parse/sync';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { testPolicy, untilDelivered } from '../support/deliveries.ts';
import { findTool } from '../support/needs.ts';
import { reservePort } from '../support/ports.ts';
import { makeCertificate, startSftp, startVsftpd } from '../support/real-servers.ts';
import { startScriptedFtp } from '../support/scripted-ftp.ts';
import { useServer } from '../support/use-server.ts';

const [vsftpd, rclone, openssl] = ['vsftpd', 'rclone', 'openssl'].map(findTool);
const certificate = openssl && makeCertificate(openssl, 'receiver.test');

const server = await useServer({ handIn: () => testPolicy(certificate?.cert) });
const { api, addSampleVehicle } = await server.addDealer();
const car = await addSampleVehicle();

afterEach(async () => {
  await server.sql('delete from delivery_targets');
  await api.vehicles.unpublish(car.id);
});

const addTarget = (fields) =>
  api.targets.add({ kind: 'ftp', protocol: 'ftp', host: 'receiver.test', ...fields });
const tryTarget = async (fields) => api.targets.test((await addTarget(fields)).id);
const FILES = [
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((number) => `${car.vin}_0${number}.jpg`),
  `${car.vin}.json`,
  'lotlap.csv',
];

function untilTestEnds(receiver) {
  onTestFinished(async () => void (await receiver.stop()));
  return receiver;
}

async function localFtp() {
  const root = await mkdtemp(join(tmpdir(), 'lotlap-test-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const receiver = untilTestEnds(await startFtpReceiver(root, await reservePort()));
  return { ...receiver, login: { port: receiver.port, ...FTP_LOGIN } };
}

async function publish(id = car.id) {
  await api.vehicles.publish(id);
  await untilDelivered(server);
  return (await api.deliveries.list(id))[0];
}

describe.each([
  ['ftp-srv', 'ftp', true, localFtp],
  ['vsftpd', 'ftp', vsftpd, async () => untilTestEnds(await startVsftpd(vsftpd))],
  [
    'vsftpd, which demands TLS session reuse,',
    'ftps',
    vsftpd && certificate,
    async () => untilTestEnds(await startVsftpd(vsftpd, certificate)),
  ],
  ['rclone', 'sftp', rclone, async () => untilTestEnds(await startSftp(rclone))],
])('%s over %s', (_, protocol, available, start) => {
  test.skipIf(!available)(
    'gets the stills, manifest and list, newer ones over them, and loses them on unpublish',
    async () => {
      const { root, login } = await start();
      const target = await addTarget({ protocol, ...login, path: 'tours/in' });
      const folder = join(root, 'tours/in');
      const read = (name) => readFile(join(folder, name));
      expect(await api.targets.test(target.id)).toMatchObject({ ok: true });

      await publish();
      expect(await publish()).toMatchObject({ state: 'sent', attempt: 1, error: null });
      expect((await readdir(folder)).sort()).toEqual(FILES.toSorted());

      const manifest = (await server.call('GET', `${car.tourUrl}/manifest.json`)).body;
      expect(JSON.parse(await read(`${car.vin}.json`))).toEqual(manifest);
      const [row] = parse(await read('lotlap.csv'), { columns: true });
      expect(row).toMatchObject({ VIN: car.vin, Stock: car.stockNo, SpinUrl: car.tourUrl });
      const photos = row.PhotoUrls.split('|');
      expect([photos[0], new Set(photos).size]).toEqual([manifest.spin.posterUrl, 8]);
      for (const [at, url] of photos.entries())
        expect((await server.call('GET', url)).bytes.equals(await read(FILES[at]))).toBe(true);

      await api.vehicles.unpublish(car.id);
      await untilDelivered(server);
      expect(await readdir(folder)).toEqual(['lotlap.csv']);
      expect(parse(await read('lotlap.csv'), { columns: true })).toEqual([]);
    },
  );

  test.skipIf(!available)('says that a password is wrong', async () => {
    const { login } = await start();
    expect(await tryTarget({ protocol, ...login, secret: 'not-it' })).toEqual({
      ok: false,
      message: expect.stringMatching(/530 Login incorrect|did not accept this login/),
    });
  });
});

test("acceptance check 9: wrong credentials fail after three attempts with the server's message, and Retry sends it", async () => {
  const { login } = await localFtp();
  const target = await addTarget({ ...login, secret: 'not-it' });
  await api.vehicles.publish(car.id);
  await untilDelivered(server);
  const [failed] = await api.deliveries.list(car.id);
  expect(failed).toMatchObject({ state: 'failed', attempt: 3, error: '530 Login incorrect.' });
  expect(await api.vehicles.get(car.id)).toMatchObject({ status: 'published', deliveryFailed: true });
  expect(await api.targets.list()).toMatchObject([{ lastOk: false, lastResult: '530 Login incorrect.' }]);

  await api.targets.update(target.id, { secret: login.secret });
  await api.deliveries.retry(failed.id);
  await untilDelivered(server);
  expect(await api.deliveries.list(car.id)).toMatchObject([{ id: failed.id, state: 'sent' }]);
  expect((await api.vehicles.get(car.id)).deliveryFailed).toBe(false);
});

test('deleting a duplicate leaves the files of the live car with that VIN', async () => {
  const { root, login } = await localFtp();
  await addTarget(login);
  const twin = await addSampleVehicle('ready', { vin: car.vin });
  await publish();
  await publish(twin.id);
  await api.vehicles.remove(twin.id);
  await untilDelivered(server);
  expect((await readdir(root)).sort()).toEqual(FILES.toSorted());
  expect(JSON.parse(await readFile(join(root, `${car.vin}.json`))).url).toBe(car.tourUrl);
});

test('a stock number becomes neither a path nor a formula', async () => {
  const { root, login } = await localFtp();
  await addTarget({ ...login, path: 'in', photoName: '{stock}-{n}' });
  const odd = await addSampleVehicle('ready', { stockNo: '=1+1/../x' });
  await publish(odd.id);
  expect(await readdir(root)).toEqual(['in']);
  expect(await readdir(join(root, 'in'))).toContain('(3d)1(2b)1(2f)(2e)(2e)(2f)x-1.jpg');
  expect(parse(await readFile(join(root, 'in/lotlap.csv')), { columns: true })).toMatchObject([
    { Stock: "'=1+1/../x" },
  ]);

  await expect(api.vehicles.update(odd.id, { stockNo: 'a\r\nDELE b' })).rejects.toMatchObject({
    status: 400,
  });
  await expect(addTarget({ path: 'a\r\nDELE b' })).rejects.toMatchObject({ status: 400 });
  await api.vehicles.remove(odd.id);
  await untilDelivered(server);
  expect(await readdir(join(root, 'in'))).toEqual(['lotlap.csv']);
});

test.each(['drop', 'withhold'])(
  'a server with a wrong passive address that once does "%s" ends with whole files, the manifest after the stills',
  async (fault) => {
    const ftp = untilTestEnds(await startScriptedFtp((count) => count === 5 && fault));
    await addTarget({ port: ftp.port });
    expect(await publish()).toMatchObject({ state: 'sent', attempt: 2 });
    expect(ftp.appeared).toEqual([...FILES.slice(0, 4), ...FILES]);
    expect([...ftp.files.keys()].sort()).toEqual(FILES.toSorted());
    for (const name of FILES.slice(0, 8)) expect([...ftp.files.get(name).subarray(-2)]).toEqual([0xff, 0xd9]);
  },
);

describe.skipIf(!vsftpd)('a server that refuses every rename', () => {
  const start = async () => untilTestEnds(await startVsftpd(vsftpd, undefined, ['cmds_denied=RNFR']));

  test('fails the connection test', async () => {
    expect(await tryTarget((await start()).login)).toEqual({
      ok: false,
      message: expect.stringMatching(/^550 .*could not be renamed$/),
    });
  });

  test('keeps the file that a delivery would replace', async () => {
    const { root, login } = await start();
    await writeFile(join(root, FILES[0]), 'previous photo');
    await addTarget(login);
    expect(await publish()).toMatchObject({ state: 'failed' });
    expect(await readFile(join(root, FILES[0]), 'utf8')).toBe('previous photo');
  });
});

test.skipIf(!vsftpd)('unpublishing fails on a server that refuses to delete the files', async () => {
  const { login } = untilTestEnds(await startVsftpd(vsftpd, undefined, ['cmds_denied=DELE']));
  await addTarget(login);
  await publish();
  await api.vehicles.unpublish(car.id);
  await untilDelivered(server);

  const [delivery] = await api.deliveries.list(car.id);
  expect(delivery).toMatchObject({ state: 'failed', error: expect.stringContaining('could not be deleted') });
});

test.skipIf(!rclone)('an SFTP path that starts with ~ is in the home directory', async () => {
  const { root, login } = untilTestEnds(await startSftp(rclone));
  await tryTarget({ protocol: 'sftp', ...login, path: '~/in' });
  expect(await readdir(root)).toEqual(['in']);
});

describe('"Test connection" says which protocol to choose', () => {
  test.each(['ftp', 'ftps'])('for an SSH greeting on a target set to %s', async (protocol) => {
    const ssh = createServer((socket) => socket.on('error', () => {}).write('SSH-2.0-OpenSSH_9.2\r\n'));
    onTestFinished(() => void ssh.close());
    expect(await tryTarget({ protocol, port: await listen(ssh) })).toEqual({
      ok: false,
      message: 'This server speaks SFTP. Choose SFTP',
    });
  });

  test('for a plain FTP server', async () => {
    const { login } = await localFtp();
    expect((await tryTarget({ ...login, protocol: undefined })).message).toContain('Choose plain FTP');
    expect((await tryTarget({ ...login, protocol: 'sftp' })).message).toContain('speaks FTP, not SFTP');
  });

  test.skipIf(!vsftpd || !certificate)(
    'for a server that demands FTPS, whose certificate must match its name',
    async () => {
      const { login } = untilTestEnds(await startVsftpd(vsftpd, certificate));
      expect((await tryTarget(login)).message).toMatch(/^530 .*Choose FTPS$/);
      expect((await tryTarget({ ...login, protocol: 'ftps', host: 'misnamed.test' })).message).toContain(
        'certificate of misnamed.test is not trusted',
      );
    },
  );
});

test.skipIf(!rclone)(
  'an SFTP server with another key gets no password until the owner enters it again',
  async () => {
    const first = await startSftp(rclone);
    const { id } = await addTarget({ protocol: 'sftp', ...first.login });
    expect((await api.targets.test(id)).ok).toBe(true);
    await first.stop();

    untilTestEnds(await startSftp(rclone, first.login.port));
    expect((await api.targets.test(id)).message).toContain('key has changed');
    await api.targets.update(id, { secret: first.login.secret });
    expect((await api.targets.test(id)).ok).toBe(true);
  },
);
