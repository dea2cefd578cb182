import { mkdir } from 'node:fs/promises';
import { AUTHORITY_SERVICES, type Fault } from './authorities/serve-routes';
import {
  startAuthorities,
  type AuthorityOptions,
  type SandboxAuthorities,
} from './authorities/start-authorities';
import { startMailbox, type Mailbox } from './mailbox';

export const STAND_IN_SERVICES = [...AUTHORITY_SERVICES, 'mail'] as const;

/** Everything outside that a server talks to. */
export interface StandIns {
  authorities: SandboxAuthorities;
  mailbox: Mailbox;
  /** The ordinary settings that point a server at them. */
  env: Record<string, string>;
  setFault(service: (typeof STAND_IN_SERVICES)[number], fault: Fault): void;
  close(): Promise<void>;
}

export async function startStandIns(options: AuthorityOptions): Promise<StandIns> {
  await mkdir(options.dataDir, { recursive: true, mode: 0o700 });
  const authorities = await startAuthorities(options);
  const mailbox = await startMailbox(options.dataDir);
  const { ocsp, timestamp, conservation } = authorities.settings;
  return {
    authorities,
    mailbox,
    env: {
      LACRE_DATA_DIR: options.dataDir,
      LACRE_SENDERS: '*',
      LACRE_OPERATOR_NAME: 'Escuela Kemper Urgate',
      LACRE_PRIVACY_URL: 'https://example.com/aviso-de-privacidad',
      LACRE_SMTP_URL: mailbox.url,
      LACRE_MAIL_FROM: 'Lacre <lacre@example.com>',
      LACRE_OCSP_URL: ocsp.url,
      LACRE_TIMESTAMP_URL: timestamp.url,
      LACRE_RECORD_URL: conservation.url,
      LACRE_RECORD_POLICY: conservation.policy,
    },
    setFault: (service, fault) =>
      service === 'mail' ? mailbox.setFault(fault) : authorities.setFault(service, fault),
    close: async () => void (await Promise.all([authorities.close(), mailbox.close()])),
  };
}
