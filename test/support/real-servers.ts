import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { until } from '@lotlap/dev/client';
import { AwsClient } from 'aws4fetch';
import { reservePort } from './ports.ts';
import { startProgram } from './processes.ts';

const SECRET = 'right-secret';

function newHome() {
  const home = mkdtempSync(join(tmpdir(), 'lotlap-test-'));
  mkdirSync(join(home, 'root'));
  return { home, root: join(home, 'root') };
}

async function run(home: string, port: number, command: string, args: string[]) {
  const program = startProgram(command, args, { HOME: home }, home);
  await program.listensOn(port);
  return () => program.stop().then(() => rmSync(home, { recursive: true, force: true, maxRetries: 5 }));
}

/** A self-signed certificate for one host name. */
export function makeCertificate(openssl: string, host: string) {
  const { home } = newHome();
  const request = `req -x509 -newkey rsa:2048 -nodes -days 2 -keyout key -out cert -subj /CN=${host} -addext subjectAltName=DNS:${host}`;
  execFileSync(openssl, request.split(' '), { cwd: home, stdio: 'ignore' });
  const [key, cert] = ['key', 'cert'].map((name) => readFileSync(join(home, name), 'utf8'));
  rmSync(home, { recursive: true });
  return { key: key!, cert: cert! };
}

/** With a certificate it demands FTPS, and that data connections reuse the TLS session. */
export async function startVsftpd(
  program: string,
  certificate?: { key: string; cert: string },
  more: string[] = [],
) {
  const { home, root } = newHome();
  const port = await reservePort();
  writeFileSync(join(home, 'passwords'), `${SECRET}\n`);
  writeFileSync(join(home, 'tls.pem'), Object.values(certificate ?? {}).join(''));
  const switchedOn = [
    'listen',
    'run_as_launching_user',
    'anonymous_enable',
    'secure_email_list_enable',
    'write_enable',
    'anon_upload_enable',
    'anon_mkdir_write_enable',
    'anon_other_write_enable',
  ];
  if (certificate)
    switchedOn.push(
      'ssl_enable',
      'allow_anon_ssl',
      'force_anon_logins_ssl',
      'force_anon_data_ssl',
      'require_ssl_reuse',
    );
  const settings = [
    ...switchedOn.map((name) => `${name}=YES`),
    ...`listen_address=127.0.0.1 listen_port=${port} seccomp_sandbox=NO anon_umask=022 delay_failed_login=0`.split(
      ' ',
    ),
    `anon_root=${root}`,
    `email_password_file=${home}/passwords`,
    `rsa_cert_file=${home}/tls.pem`,
    ...more,
  ];
  writeFileSync(join(home, 'settings'), `${settings.join('\n')}\n`);
  return {
    root,
    login: { port, username: 'anonymous', secret: SECRET },
    stop: await run(home, port, program, [join(home, 'settings')]),
  };
}

/** Each start makes a new host key. */
export async function startSftp(rclone: string, previousPort?: number) {
  const { home, root } = newHome();
  const port = previousPort ?? (await reservePort());
  const args = [
    'serve',
    'sftp',
    root,
    `--addr=127.0.0.1:${port}`,
    '--user=lotlap',
    `--pass=${SECRET}`,
    '--dir-cache-time=0s',
  ];
  return {
    root,
    login: { port, username: 'lotlap', secret: SECRET },
    stop: await run(home, port, rclone, args),
  };
}

/** SeaweedFS with one empty bucket. */
export async function startS3(weed: string) {
  const { home, root } = newHome();
  const credentials = [{ accessKey: 'lotlap', secretKey: SECRET }];
  writeFileSync(
    join(home, 's3.json'),
    JSON.stringify({
      identities: [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }],
    }),
  );
  const port = await reservePort();
  const args =
    `server -dir=${root} -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=256 -volume.max=100 -s3 -s3.port=${port} -s3.port.iceberg=0 -s3.config=s3.json`.split(
      ' ',
    );
  for (const name of [
    'master.port',
    'volume.port',
    'filer.port',
    'master.port.grpc',
    'volume.port.grpc',
    'filer.port.grpc',
    's3.port.grpc',
  ])
    args.push(`-${name}=${await reservePort()}`);
  const stop = await run(home, port, weed, args);

  const admin = new AwsClient({
    accessKeyId: 'lotlap',
    secretAccessKey: SECRET,
    service: 's3',
    region: 'us-east-1',
  });
  const bucketUrl = `http://127.0.0.1:${port}/media`;
  // The gateway listens before the filer and the volume server behind it are ready.
  const repeatRequest = (url: string, init: RequestInit, expectedStatuses: number[]) =>
    until(async () => {
      const response = await admin.fetch(url, init).catch(() => null);
      return response && expectedStatuses.includes(response.status);
    });
  await repeatRequest(bucketUrl, { method: 'PUT' }, [200, 409]);
  await repeatRequest(`${bucketUrl}/probe`, { method: 'PUT', body: 'probe' }, [200]);
  await repeatRequest(`${bucketUrl}/probe`, { method: 'DELETE' }, [204]);
  return { url: `http://lotlap:${SECRET}@127.0.0.1:${port}/media`, stop };
}
