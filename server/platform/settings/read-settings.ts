import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Environment } from './environment';
import { readAuthorities } from './read-authorities';
import { readListener } from './read-listener';
import type { DataSettings, S3Settings, Settings } from './settings';

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_PDF_WORKERS = 2;

const readTimeout = (env: Environment): number =>
  env.optional('LACRE_TIMEOUT_MS') ?? DEFAULT_TIMEOUT_MS;

function readS3(env: Environment): S3Settings {
  return {
    kind: 's3',
    url: env.required('LACRE_STORAGE_URL', 'the bucket').replace(/\/?$/, '/'),
    region: env.optional('LACRE_STORAGE_REGION') ?? 'us-east-1',
    accessKeyId: env.required('LACRE_STORAGE_ACCESS_KEY', 'the access key ID for the bucket'),
    secretAccessKey: env.required('LACRE_STORAGE_SECRET_KEY', 'the secret key for the bucket'),
    timeoutMs: readTimeout(env),
  };
}

function readData(env: Environment): DataSettings {
  const dataDir = env.required('LACRE_DATA_DIR', 'the folder for this server’s data');
  const databaseUrl = env.optional('LACRE_DATABASE_URL');
  return {
    dataDir,
    trustFolder: env.optional('LACRE_TRUST_DIR') ?? join(dataDir, 'trust'),
    database: databaseUrl
      ? { kind: 'postgres', url: databaseUrl }
      : { kind: 'sqlite', file: join(dataDir, 'lacre.sqlite') },
    storage: env.has('LACRE_STORAGE_URL')
      ? readS3(env)
      : { kind: 'disk', folder: join(dataDir, 'files') },
  };
}

function readWebFolder(env: Environment): string | null {
  const folder = env.optional('LACRE_WEB_DIR') ?? null;
  if (folder && !existsSync(join(folder, 'index.html'))) {
    env.refuse('LACRE_WEB_DIR', 'must be a folder that holds index.html');
  }
  return folder;
}

function readAndroidApp(env: Environment): Settings['appLinks']['android'] {
  if (!env.has('LACRE_ANDROID_PACKAGE') && !env.has('LACRE_ANDROID_FINGERPRINTS')) return null;
  return {
    packageName: env.required('LACRE_ANDROID_PACKAGE', 'the Android app’s package name'),
    fingerprints: env.required('LACRE_ANDROID_FINGERPRINTS', 'the app’s signing certificate') || [],
  };
}

function readSeal(env: Environment): Settings['seal'] {
  if (!env.has('LACRE_SEAL_P12') && !env.has('LACRE_SEAL_PASSWORD')) return null;
  const file = env.required('LACRE_SEAL_P12', 'the file that LACRE_SEAL_PASSWORD opens');
  const password = env.optional('LACRE_SEAL_PASSWORD') ?? '';
  return file ? { path: file.path, password } : null;
}

function readSenders(env: Environment): Settings['senders'] {
  const purpose = 'who may send envelopes, such as @example.com, or * for everyone';
  const senders = env.required('LACRE_SENDERS', purpose) || [];
  return senders.includes('*') ? null : senders;
}

export function readDataSettings(variables: NodeJS.ProcessEnv): DataSettings {
  return Environment.read(variables, readData);
}

/** Throws a `SetupError` that lists every problem. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  return Environment.read(variables, env => ({
    ...readListener(env),
    ...readData(env),
    mail: {
      url: env.required('LACRE_SMTP_URL', 'the mail server, as smtp://user:password@host:587'),
      from: env.required('LACRE_MAIL_FROM', 'the sender of every mail'),
      timeoutMs: readTimeout(env),
    },
    authorities: readAuthorities(env, readTimeout(env)),
    seal: readSeal(env),
    webFolder: readWebFolder(env),
    senders: readSenders(env),
    operatorName: env.optional('LACRE_OPERATOR_NAME') ?? null,
    privacyUrl: env.optional('LACRE_PRIVACY_URL') ?? null,
    browserSigning: env.optional('LACRE_BROWSER_SIGNING') ?? true,
    allowPrivateWebhooks: env.optional('LACRE_ALLOW_PRIVATE_WEBHOOKS') ?? false,
    appLinks: {
      appleAppId: env.optional('LACRE_APPLE_APP_ID') ?? null,
      android: readAndroidApp(env),
    },
    pdfWorkers: env.optional('LACRE_PDF_WORKERS') ?? DEFAULT_PDF_WORKERS,
    logLevel: env.optional('LACRE_LOG_LEVEL') ?? 'info',
  }));
}
