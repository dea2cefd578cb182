import { systemClock } from '@core/clock';
import { LacreError } from '@core/errors';
import { isInForce, parseCertificate } from '@evidence/pki/certificate';
import { ensure } from '@evidence/pki/ensure';
import { loadTrust, type TrustStore } from '@evidence/trust/trust-store';
import { openDatabase } from '@server/platform/database/database';
import { migrate } from '@server/platform/database/migrate';
import { describeError } from '@server/platform/describe-error';
import { createMailer } from '@server/platform/mail/mailer';
import { sealWarnings } from '@server/platform/seals/expiry';
import { checkOperatorsKey, openOperatorsKey } from '@server/platform/seals/operators-key';
import { withStoredSeals } from '@server/platform/seals/seal-table';
import type { Settings } from '@server/platform/settings/settings';
import { openStorage } from '@server/platform/storage/open-storage';
import { MIGRATIONS } from '@server/schema/migrations';
import { randomBytes, X509Certificate } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import type { Examination, Findings } from './examination';
import { authorityExaminations } from './examine-authorities';
import { readStoredSeals } from './seals';

export interface DoctorOptions {
  /** The path of a signer's certificate. */
  certificate?: string;
  mailTo?: string;
}

export interface Diagnosis extends Findings {
  name: string;
  failure: { reason: string; remedy: string } | null;
}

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

async function tryMail(settings: Settings, to?: string): Promise<Findings> {
  const mailer = createMailer(settings.mail);
  await mailer.check();
  if (!to)
    return { note: 'accepts the connection; add --mail-to ADDRESS to see that it also relays' };
  const text = 'lacre doctor sent this to check the mail server.';
  const answer = await mailer
    .send({ to, subject: 'Lacre test message', text })
    .finally(mailer.close);
  ensure(answer === 'sent', 'The mail server refuses this address');
  return { note: `took a message for ${to}` };
}

async function tryTls(certificate: Buffer): Promise<void> {
  const { raw } = new X509Certificate(certificate);
  ensure(isInForce(parseCertificate(raw), systemClock()), 'The certificate is not in force');
}

async function trySeal(
  settings: Settings,
  { path, password }: NonNullable<Settings['seal']>,
  trust: TrustStore,
): Promise<Findings> {
  const key = openOperatorsKey(await readFile(path), password);
  const stored = await readStoredSeals(settings);
  checkOperatorsKey(key, withStoredSeals(trust, stored), systemClock());
  return { warnings: sealWarnings(key.certificate, systemClock()) };
}

function ownCertificates(settings: Settings, trust: TrustStore): Examination[] {
  const { tls, seal } = settings;
  return [
    tls && { name: 'TLS', remedy: 'Renew LACRE_TLS_CERT.', run: () => tryTls(tls.cert) },
    seal && {
      name: 'seal',
      remedy: 'Check LACRE_SEAL_P12.',
      run: () => trySeal(settings, seal, trust),
    },
  ].filter(examination => examination !== null);
}

function examinations(
  settings: Settings,
  trust: TrustStore,
  options: DoctorOptions,
): Examination[] {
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
      remedy: 'Check LACRE_SMTP_URL and LACRE_MAIL_FROM. Off loopback the server must offer TLS.',
      run: () => tryMail(settings, options.mailTo),
    },
    ...authorityExaminations(settings.authorities, trust, options.certificate),
    ...ownCertificates(settings, trust),
  ];
}

/** Really uses each service that the settings name. */
export async function* diagnose(
  settings: Settings,
  options: DoctorOptions = {},
): AsyncGenerator<Diagnosis> {
  const trust = await loadTrust(settings.trustFolder);
  for (const { name, remedy, run } of examinations(settings, trust, options)) {
    try {
      yield { name, failure: null, ...(await run()) };
    } catch (error) {
      const reason = describeError((error instanceof LacreError && error.cause) || error);
      yield { name, failure: { reason, remedy } };
    }
  }
}
