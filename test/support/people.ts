import type { Locale } from '@core/locale';
import type { CredentialRequest, IssuedCredential } from '@dev/authorities/credentials';
import type { ReceivedMail } from '@dev/mailbox';
import { signInCodeIn } from '@dev/sign-in-code';
import { TEST_KEY_PASSWORD, TEST_LOGINS, type TestLogin } from '@dev/test-logins';
import { randomInt } from 'node:crypto';
import { clientOf } from './client';
import { waitFor } from './wait-for';

/** A running server with its stand-ins, in this process or another. */
export interface Place {
  url: string;
  mailTo(address: string): Promise<ReceivedMail[]>;
  issueCredential(request: CredentialRequest): Promise<IssuedCredential>;
}

export interface TestCredential extends IssuedCredential {
  password: string;
}

/** A sandbox reached through its console's calls. */
export function placeAt(url: string, consoleUrl: string): Place {
  return {
    url,
    mailTo: async to => (await fetch(`${consoleUrl}/mail?to=${encodeURIComponent(to)}`)).json(),
    async issueCredential(request) {
      const headers = { 'content-type': 'application/json' };
      const reply = await fetch(`${consoleUrl}/credentials`, {
        method: 'POST',
        headers,
        body: JSON.stringify(request),
      });
      const { certificate, key } = await reply.json();
      return { certificate: Buffer.from(certificate, 'base64'), key: Buffer.from(key, 'base64') };
    },
  };
}

/** The code that `ask` causes to be mailed. */
export async function codeFrom(place: Place, email: string, ask: () => Promise<unknown>) {
  const codes = async () => (await place.mailTo(email)).flatMap(mail => signInCodeIn(mail) ?? []);
  const earlier = await codes();
  await ask();
  return waitFor(`a code for ${email}`, async () =>
    (await codes()).find(code => !earlier.includes(code)),
  );
}

const TAGS = 16 ** 6;
// Counted, since six random digits can come twice. The start differs for another process's sake.
let lastTag = randomInt(TAGS);
const nextTag = () => (++lastTag % TAGS).toString(16).padStart(6, '0');

/** A new account for a test login, under an address that no other test has. */
export async function signIn(
  place: Place,
  login: keyof typeof TEST_LOGINS = 'xochilt',
  { locale = 'en', ...changes }: Partial<TestLogin> & { locale?: Locale } = {},
) {
  const unique = `${login}.${nextTag()}@example.com`;
  const holder: TestLogin = { ...TEST_LOGINS[login], email: unique, ...changes };
  const { email, name } = holder;
  // The benchmarks also sign in to 1.0.0, whose reply has fewer fields.
  const open = clientOf(place).unchecked;
  const code = await codeFrom(place, email, () => open('requestCode', { body: { email } }));
  const { token } = await open('verifyCode', { body: { email, code } });
  const client = clientOf(place, token);
  const user = await client.api('updateMe', { body: { fullName: name, locale } });

  async function issueCredential(
    request: Partial<CredentialRequest> = {},
  ): Promise<TestCredential> {
    const whole = { ...holder, name: name.toUpperCase(), password: TEST_KEY_PASSWORD, ...request };
    return { ...(await place.issueCredential(whole)), password: whole.password };
  }

  let own: Promise<TestCredential> | undefined;
  return {
    ...holder,
    ...client,
    token,
    user,
    issueCredential,
    credential: () => (own ??= issueCredential()),
  };
}

export type Person = Awaited<ReturnType<typeof signIn>>;
