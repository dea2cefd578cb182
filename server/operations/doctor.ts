import { systemClock } from '@core/clock';
import { LacreError } from '@core/errors';
import { createAuthorities } from '@evidence/authorities/authorities';
import { isInForce, parseCertificate } from '@evidence/pki/certificate';
import { ensure } from '@evidence/pki/ensure';
import type { Purpose } from '@evidence/trust/anchor';
import { loadTrust, type TrustStore } from '@evidence/trust/trust-store';
import { openDatabase } from '@server/platform/database/database';
import { migrate } from '@server/platform/database/migrate';
import { describeError } from '@server/platform/describe-error';
import { createMailer } from '@server/platform/mail/mailer';
import { openOperatorsKey } from '@server/platform/seals/operators-key';
import type { Settings } from '@server/platform/settings/settings';
import { openStorage } from '@server/platform/storage/open-storage';
import { MIGRATIONS } from '@server/schema/migrations';
import { randomBytes, X509Certificate } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';

interface Examination {
  name: string;
  remedy: string;
  run(): Promise<unknown>;
}

export interface Diagnosis {
  name: string;
  failure: { reason: string; remedy: string } | null;
}

const isCurrent = (der: Uint8Array): boolean => isInForce(parseCertificate(der), systemClock());

async function tryDatabase(settings: Settings): Promise<void> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = openDatabase(settings.database);
  await migrate(database, MIGRATIONS).finally(() => database.destroy());
}

async function tryStorage(settings: Settings): Promise<void> {
  const storage = await openStorage(settings);
  const { key, sha256 } = await storage.keep(randomBytes(1024));
  ensure((await storage.hash(key)) === sha256, 'A file came back changed');
  await storage.remove(key);
}

function trustIn(trust: TrustStore, purpose: Purpose, owner: string): Examination {
  return {
    name: `trust in ${purpose}`,
    remedy: `Download ${owner}'s certificates and pass them to "lacre trust add".`,
    run: async () =>
      ensure(
        trust[purpose].some(({ der }) => isCurrent(der)),
        'None is in force',
      ),
  };
}

function ownCertificates({ tls, seal }: Settings): Examination[] {
  const inForce = (name: string, remedy: string, read: () => Promise<Uint8Array>): Examination => ({
    name,
    remedy,
    run: async () => ensure(isCurrent(await read()), 'The certificate is not in force'),
  });
  return [
    tls && inForce('TLS', 'Renew LACRE_TLS_CERT.', async () => new X509Certificate(tls.cert).raw),
    seal &&
      inForce(
        'seal',
        'Check LACRE_SEAL_P12.',
        async () => openOperatorsKey(await readFile(seal.path), seal.password).certificate,
      ),
  ].filter(examination => examination !== null);
}

function examinations(settings: Settings, trust: TrustStore): Examination[] {
  const authorities = createAuthorities(settings.authorities, trust, systemClock);
  const writableFolder = 'Check that LACRE_DATA_DIR is writable and has room.';
  return [
    {
      name: 'database',
      remedy: settings.database.kind === 'sqlite' ? writableFolder : 'Check LACRE_DATABASE_URL.',
      run: () => tryDatabase(settings),
    },
    {
      name: 'storage',
      remedy:
        settings.storage.kind === 'disk'
          ? writableFolder
          : 'Check LACRE_STORAGE_*, that the bucket exists, and that the key may put, get and delete.',
      run: () => tryStorage(settings),
    },
    {
      name: 'SMTP',
      remedy: 'Check LACRE_SMTP_URL. Off loopback the server must offer TLS.',
      run: () => createMailer(settings.mail).check(),
    },
    trustIn(trust, 'signers', 'SAT'),
    trustIn(trust, 'timestamps', 'your time-stamp authority'),
    trustIn(trust, 'records', 'your record provider'),
    {
      name: 'OCSP',
      remedy: 'Check LACRE_OCSP_URL, and that the responder admits this machine.',
      run: () => authorities.probeOcsp(),
    },
    {
      name: 'time stamps',
      remedy: "Check LACRE_TIMESTAMP_*, the authority's root in the trust folder, and the clock.",
      run: () => authorities.timestamp(randomBytes(32)),
    },
    {
      name: 'conservation records',
      remedy: "Check LACRE_RECORD_*, and the provider's certificate and root in the trust folder.",
      run: () => authorities.conserve(randomBytes(32)),
    },
    ...ownCertificates(settings),
  ];
}

/** Really uses each service that the settings name. */
export async function* diagnose(settings: Settings): AsyncGenerator<Diagnosis> {
  const trust = await loadTrust(settings.trustFolder);
  for (const { name, remedy, run } of examinations(settings, trust)) {
    try {
      await run();
      yield { name, failure: null };
    } catch (error) {
      const reason = describeError((error instanceof LacreError && error.cause) || error);
      yield { name, failure: { reason, remedy } };
    }
  }
}
