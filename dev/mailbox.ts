import { once } from 'node:events';
import { appendFileSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Fault } from './authorities/serve-routes';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailbox {
  url: string;
  /** Newest first; everyone's where no address is given. */
  mailTo(address?: string): ReceivedMail[];
  setFault(fault: Fault): void;
  close(): Promise<void>;
}

function refusal(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

function refusalOf(recipient: string): Error | undefined {
  if (recipient.endsWith('.invalid')) return refusal(550, 'No such mailbox');
  // What Postfix tells a client that has not signed in.
  if (recipient.endsWith('@no-relay.test')) return refusal(554, '5.7.1 Relay access denied');
  return undefined;
}

/** Puts each attached picture where the HTML names it, as a mail reader does. */
function htmlOf({ html = '', attachments }: Email): string {
  return html.replace(/"cid:([^"]+)"/g, (reference, id: string) => {
    const picture = attachments.find(({ contentId }) => contentId === `<${id}>`);
    return picture ? `"data:${picture.mimeType};base64,${picture.content}"` : reference;
  });
}

/** An SMTP server that keeps what it receives. */
export async function startMailbox(dataDir: string): Promise<Mailbox> {
  const file = path.join(dataDir, 'mailbox.jsonl');
  const lines = readFileSync(file, { encoding: 'utf8', flag: 'a+' }).split('\n').slice(0, -1);
  const received = lines.map(line => JSON.parse(line) as ReceivedMail);
  let fault: Fault = {};

  async function receive(message: Readable, recipients: string[]): Promise<void> {
    const parsed = await PostalMime.parse(await buffer(message), { attachmentEncoding: 'base64' });
    const { subject = '', text = '' } = parsed;
    const html = htmlOf(parsed);
    for (const mail of recipients.map(to => ({ to, subject, text, html }))) {
      appendFileSync(file, `${JSON.stringify(mail)}\n`);
      received.push(mail);
    }
  }

  async function admitSender(): Promise<void> {
    const { down, delayMs, nonsense } = fault;
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    if (down) throw refusal(421, 'Service not available');
    if (nonsense) throw refusal(999, '<html>');
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_sender, _session, done) => void admitSender().then(() => done(), done),
    onRcptTo: ({ address }, _session, done) => done(refusalOf(address)),
    onData(message, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receive(message, recipients).then(() => done(), done);
    },
  });
  // A sender that hangs up midway is its own concern.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo: address => received.filter(({ to }) => !address || to === address).reverse(),
    setFault: next => void (fault = next),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
