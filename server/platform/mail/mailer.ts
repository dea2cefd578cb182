import { LacreError } from '@core/errors';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import type { MailSettings } from '../settings/settings';
import { blamesRecipient } from './blames-recipient';

/** A burst of mail shares its connections, each of which costs a handshake and a login. */
const KEEP_IDLE_MS = 5000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Pictures that the HTML names by `cid`. */
  attachments?: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  /**
   * `undeliverable` means that the mail server refuses this recipient for good.
   * Whatever is worth trying again throws `mail_unavailable`.
   */
  send(mail: Mail): Promise<'sent' | 'undeliverable'>;
  /** Connects and signs in, sending nothing. */
  check(): Promise<void>;
  /** Ends its idle connections, and each other one once its mail has gone. */
  close(): void;
}

export function createMailer({ url, from, timeoutMs }: MailSettings): Mailer {
  const { protocol, hostname, port, username, password } = new URL(url);
  const secure = protocol === 'smtps:';
  const local = isLoopback(hostname);
  // The URL itself is not handed over: its query could switch TLS off.
  const transport = createTransport({
    pool: true,
    // Jobs bound what is sent at once, and a sign-in code must not queue behind them.
    maxConnections: Infinity,
    // For a connection that the other side has just dropped. Any further try is the caller's.
    maxRequeues: 1,
    idleTimeout: KEEP_IDLE_MS,
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port || (secure ? 465 : 587)),
    secure,
    requireTLS: !local,
    ignoreTLS: local,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ to, ...content }) {
      try {
        await transport.sendMail({
          ...content,
          from,
          to: { name: '', address: to },
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return 'sent';
      } catch (cause) {
        if (blamesRecipient(cause)) return 'undeliverable';
        throw new LacreError('mail_unavailable', { cause });
      }
    },
    async check() {
      await transport.verify();
    },
    close: () => transport.close(),
  };
}
