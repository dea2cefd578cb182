import type { AuthoritySettings } from '@evidence/authorities/settings';
import type { LevelWithSilent } from 'pino';

export type DatabaseSettings = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

export interface S3Settings {
  kind: 's3';
  /** The bucket, and any prefix within it, ending in a slash. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs: number;
}

export type StorageSettings = { kind: 'disk'; folder: string } | S3Settings;

export interface MailSettings {
  url: string;
  from: string;
  timeoutMs: number;
}

/** Where things are kept: all that backup, restore and audit need. */
export interface DataSettings {
  dataDir: string;
  database: DatabaseSettings;
  storage: StorageSettings;
  trustFolder: string;
}

export interface Settings extends DataSettings {
  /** The origin that people reach, with no trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  tls: { cert: Buffer; key: Buffer } | null;
  /** Addresses and ranges of the proxies that end TLS for this server. */
  trustedProxies: string[];
  mail: MailSettings;
  authorities: AuthoritySettings;
  seal: { path: string; password: string } | null;
  webFolder: string | null;
  /** The addresses and @domains that may send envelopes. Null for everyone. */
  senders: string[] | null;
  /** Who runs this install, and where their privacy notice is. */
  operatorName: string | null;
  privacyUrl: string | null;
  browserSigning: boolean;
  allowPrivateWebhooks: boolean;
  appLinks: {
    appleAppId: string | null;
    android: { packageName: string; fingerprints: string[] } | null;
  };
  /** Worker processes for each of inspecting, sealing and verifying. */
  pdfWorkers: number;
  /** Where their bundles are, for a server that runs from source. */
  workerFolder?: string;
  logLevel: LevelWithSilent;
}
