import { waitFor } from '@test/support/wait-for';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { isLoopback } from '../loopback';
import { createMailer } from './mailer';

vi.mock('../loopback', { spy: true });

/** A mail server without TLS, which gives every recipient this refusal, if any. */
async function mailerOfPlainServer(refusal = '') {
  const onData = vi.fn((stream, _session, done) => stream.on('end', done).resume());
  const onConnect = vi.fn((_session, done) => done());
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_recipient, _session, done) {
      const responseCode = parseInt(refusal);
      done(responseCode ? Object.assign(new Error(refusal.slice(4)), { responseCode }) : null);
    },
    onConnect,
    onData,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}?ignoreTLS=true`;
  const mailer = createMailer({ url, from: 'firma@example.com', timeoutMs: 60_000 });
  onTestFinished(mailer.close);
  return {
    smtp,
    onConnect,
    onData,
    sendTo: (to: string) => mailer.send({ to, subject: 'Hola', text: 'Hola' }),
  };
}

describe('the mailer', () => {
  it('says when a mail was taken', async () => {
    const { sendTo } = await mailerOfPlainServer();
    expect(await sendTo('signer@example.com')).toBe('sent');
  });

  it('sends a burst over few connections, and goes on when the server drops them', async () => {
    const { smtp, sendTo, onConnect, onData } = await mailerOfPlainServer();
    for (let count = 0; count < 6; count++) await sendTo('signer@example.com');
    expect(onConnect.mock.calls.length).toBeLessThanOrEqual(2);
    for (const connection of smtp.connections) connection.close();
    expect(await sendTo('signer@example.com')).toBe('sent');
    expect(onData).toHaveBeenCalledTimes(7);
  });

  it('does not send again by itself a mail whose answer was lost', async () => {
    const { smtp, sendTo, onData } = await mailerOfPlainServer();
    await sendTo('first@example.com');
    onData.mockImplementationOnce(stream =>
      stream.resume().on('end', () => smtp.connections.forEach(each => each.close())),
    );
    await expect(sendTo('second@example.com')).rejects.toMatchObject({ code: 'mail_unavailable' });
    await sendTo('third@example.com');
    expect(onData).toHaveBeenCalledTimes(3);
  });

  it('sends a mail while many others hang', async () => {
    const { sendTo, onData } = await mailerOfPlainServer();
    const answers: (() => void)[] = [];
    const hanging = Array.from({ length: 12 }, () => {
      onData.mockImplementationOnce((stream, _session, done) =>
        stream.resume().on('end', () => answers.push(done)),
      );
      return sendTo('crowd@example.com');
    });
    await waitFor('the mails to arrive', () => answers.length === hanging.length);
    expect(await sendTo('signer@example.com')).toBe('sent');
    answers.forEach(answer => answer());
    await Promise.all(hanging);
  });

  it.each([
    '550 5.1.1 <sender@example.com>: Recipient address rejected: User unknown in relay recipient table',
    '501 5.1.3 Bad recipient address syntax',
    '556 5.1.10 Domain does not accept mail',
    '550 5.2.1 Mailbox disabled',
    '550 5.4.1 Recipient address rejected: Access denied',
    '550 Unrouteable address',
    '550 <relay@example.com>: no such mailbox',
  ])('gives an address up after %s', async refusal => {
    const { sendTo } = await mailerOfPlainServer(refusal);
    expect(await sendTo('signer@example.com')).toBe('undeliverable');
  });

  it.each([
    '451 4.3.0 Try again later',
    '450 4.1.1 Recipient address rejected: unverified address',
    '554 5.7.1 <signer@example.com>: Relay access denied',
    '554 5.7.1 <signer@example.com>: Recipient address rejected: Access denied',
    '553 5.7.1 <firma@example.com>: Sender address rejected: not owned by user',
    '550 5.7.1 Unable to relay',
    '550 5.1.0 <firma@example.com>: Sender address rejected: User unknown',
    '553 5.1.8 Domain of address firma@example.com does not exist',
    '550 5.4.5 Daily quota exceeded',
    '530 Authentication required',
    '550 relay not permitted',
    '550 Sender verify failed',
    '550 Too many invalid recipients',
    '550 Client host 5.1.1.9 is blocked',
    "553 sorry, that domain isn't in my list of allowed rcpthosts (#5.7.1)",
  ])('takes %s for an outage, and keeps its words', async refusal => {
    const { sendTo } = await mailerOfPlainServer(refusal);
    await expect(sendTo('signer@example.com')).rejects.toMatchObject({
      code: 'mail_unavailable',
      cause: { response: refusal },
    });
  });

  it('sends nothing to a server that is not local and offers no TLS', async () => {
    vi.mocked(isLoopback).mockReturnValueOnce(false);
    const { sendTo, onData } = await mailerOfPlainServer();
    await expect(sendTo('signer@example.com')).rejects.toMatchObject({ cause: { code: 'ETLS' } });
    expect(onData).not.toHaveBeenCalled();
  });
});
