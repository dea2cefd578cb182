import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { isLoopback } from '../loopback';
import { createMailer } from './mailer';

vi.mock('../loopback', { spy: true });

/** A mail server without TLS, which answers a recipient such as 550@ with that code. */
async function mailerOfPlainServer() {
  const onData = vi.fn((stream, _session, done) => stream.on('end', done).resume());
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const responseCode = parseInt(address);
      done(responseCode ? Object.assign(new Error('No'), { responseCode }) : null);
    },
    onData,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}?ignoreTLS=true`;
  const mailer = createMailer({ url, from: 'firma@example.com', timeoutMs: 60_000 });
  return { onData, sendTo: (to: string) => mailer.send({ to, subject: 'Hola', text: 'Hola' }) };
}

describe('the mailer', () => {
  it('tells an address that will never work from a failure worth retrying', async () => {
    const { sendTo } = await mailerOfPlainServer();
    expect(await sendTo('signer@example.com')).toBe('sent');
    expect(await sendTo('550@example.com')).toBe('undeliverable');
    await expect(sendTo('451@example.com')).rejects.toMatchObject({ code: 'mail_unavailable' });
  });

  it('sends nothing to a server that is not local and offers no TLS', async () => {
    vi.mocked(isLoopback).mockReturnValueOnce(false);
    const { sendTo, onData } = await mailerOfPlainServer();
    await expect(sendTo('signer@example.com')).rejects.toMatchObject({ cause: { code: 'ETLS' } });
    expect(onData).not.toHaveBeenCalled();
  });
});
