import { siteForTest } from '@test/operations/support/site-for-test';
import { observer, sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { eventually } from '@test/support/platform';
import { describe, expect, it } from 'vitest';
import { startPostfix } from './support/postfix';
import { asRemote, diagnosis, tryTls, VERIFIED, WITH_CA } from './support/remote';

const through = (url: string) => ({ ...WITH_CA, LACRE_SMTP_URL: asRemote(url) });
const withoutLogin = (url: string) => url.replace(/lacre:.*@/, '');

describe.runIf(process.getuid() === 0)('Postfix', () => {
  it.each(['startTlsUrl', 'implicitTlsUrl'])('has its certificate verified: %s', async kind => {
    const [site, postfix] = [await siteForTest(), await startPostfix()];
    expect(await tryTls(site, 'SMTP', 'LACRE_SMTP_URL', postfix[kind])).toEqual(VERIFIED);
  });

  it('fails the doctor with each of its refusals, and where it offers no TLS', async () => {
    const [site, postfix] = [await siteForTest(), await startPostfix()];
    const send = (url: string, env = {}, to = 'ana@example.net') =>
      diagnosis(site, 'SMTP', { ...through(url), ...env }, '--mail-to', to);
    const url = postfix.startTlsUrl;

    expect(await send(postfix.noTlsUrl)).toMatch(/^FAIL.*STARTTLS/);
    expect(await send(url.replace('lacre:', 'lacre:wrong'))).toMatch(/^FAIL.*535 5\.7\.8/);
    expect(await send(withoutLogin(url))).toMatch(/^FAIL.*554 5\.7\.1.*Relay access denied/);
    expect(await send(url, { LACRE_MAIL_FROM: 'other@example.com' })).toMatch(/^FAIL.*553 5\.7\.1/);
    expect(await send(url, {}, 'nobody@example.org')).toMatch(/^FAIL.*refuses this address/);
    expect(await send(url)).toMatch(/^ok/);
    await eventually(async () => expect(await postfix.mailTo('ana@example.net')).toHaveLength(1));
  });

  it('gets an invitation that it refused to relay, once the login is mended', async () => {
    const [site, postfix] = [await siteForTest(), await startPostfix()];
    const working = await site.serve(through(postfix.startTlsUrl));
    const sender = await signIn({ ...site, mailTo: postfix.mailTo });
    await working.stop('SIGTERM');

    const refused = await site.serve(through(withoutLogin(postfix.startTlsUrl)));
    const { id } = await sendEnvelope(sender, {
      title: 'Compraventa en Peñón',
      ordering: 'parallel',
      participants: [
        signatory({ ...sender, email: 'ana@example.net' }),
        observer({ name: 'Nadie', email: 'nobody@example.org' }),
      ],
    });
    await eventually(() => expect(refused.output.stdout).toContain('Relay access denied'));
    await refused.stop('SIGTERM');

    await site.serve(through(postfix.startTlsUrl));
    await eventually(async () => {
      const { participants } = await sender.api('getEnvelope', { id });
      expect(participants.map(({ lastMail }) => lastMail.status)).toEqual(['sent', 'failed']);
      const [invitation] = await postfix.mailTo('ana@example.net');
      expect(invitation.subject).toContain('Compraventa en Peñón');
      // RFC 3848's word for a message that came over TLS from someone who had signed in.
      expect(invitation.headers.find(({ key }) => key === 'received').value).toContain('ESMTPSA');
    });
  });
});
