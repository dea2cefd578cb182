import { AwsClient } from 'aws4fetch';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ensureCondaTool, findTool } from '../tools';
import { freePorts, startDaemon } from './daemon';
import type { TlsFiles } from './private-ca';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap(part => [
  `-${part}.port.grpc`,
  `-${part}.port`,
]);

const PROBES_AT_ONCE = 16;

export interface Bucket {
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A throwaway S3-compatible store on loopback, installed first if need be. */
export async function startSeaweed(
  tls?: TlsFiles,
): Promise<{ bucket: Bucket; stop(): Promise<void> }> {
  const weed =
    findTool({ programs: ['weed'] }) ?? (await ensureCondaTool('seaweedfs>=4.18', 'weed'));

  const folder = mkdtempSync(path.join(tmpdir(), 'lacre-seaweed-'));
  const ports = await freePorts(PORT_FLAGS.length);
  const keys = { accessKeyId: 'lacre', secretAccessKey: randomUUID() };
  const url = `${tls ? 'https' : 'http'}://127.0.0.1:${ports.at(-1)}/lacre`;
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [{ name: 'lacre', credentials, actions: ['Admin', 'Read', 'Write'] }];
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 });
  const stop = await startDaemon(
    weed,
    [
      `-logdir=${folder}`,
      'server',
      `-dir=${folder}`,
      ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
      ...['-master.raftHashicorp', '-master.electionTimeout=1s'],
      ...['-master.volumeSizeLimitMB=256', '-volume.max=100', '-volume.minFreeSpace=0'],
      ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
      ...['-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
      ...(tls ? [`-s3.cert.file=${tls.cert}`, `-s3.key.file=${tls.key}`] : []),
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    {
      cwd: folder,
      killSignal: 'SIGKILL',
      async probe() {
        await client.fetch(url, { method: 'PUT' });
        // It fails some of the first writes that come at once, even after it has taken one alone.
        const answers = await Promise.all(
          Array.from({ length: PROBES_AT_ONCE }, (_, index) =>
            client.fetch(`${url}/ready-${index}`, { method: 'PUT', body: 'ready' }),
          ),
        );
        const refused = answers.find(({ ok }) => !ok);
        if (refused) throw new Error(`The store answered ${refused.status}`);
      },
    },
  );
  return {
    bucket: { url, ...keys },
    stop: () => stop().then(() => rmSync(folder, { recursive: true })),
  };
}
