import { addCredential, signWith } from '../acceptance/driver';
import type { Person } from '../support/people';
import { waitFor } from '../support/wait-for';
import { backend, launchApp } from './launch';

async function signInOnPhone(app: Awaited<ReturnType<typeof launchApp>>, email: string) {
  const { sandbox, codeFrom } = await backend();
  await app.type('E-mail', email);
  await app.type('Code', await codeFrom(sandbox, email, () => app.press('Send me a code')));
}

const sessionEnds = (person: Person) =>
  waitFor('the token to die', async () => (await person.send('/me')).status === 401);

it('keeps the e.firma when a session expires, and wipes it for another account', async () => {
  const { sandbox, signIn, clientOf, sendEnvelope, signatory } = await backend();
  const xochilt = await signIn(sandbox);
  const fernando = await signIn(sandbox, 'fernando');
  const { id } = await sendEnvelope(xochilt, { participants: [signatory(xochilt)] });

  let app = await launchApp({ path: `/envelope/${id}/sign` });
  await signInOnPhone(app, xochilt.email);
  const credential = await xochilt.credential();
  await addCredential(app, credential);
  await signWith(app, credential.password);
  await app.see('Back to the envelope');

  async function expireAndSignIn(email: string) {
    const token = app.device.keychain.get('lacre.v1.token');
    expect([...app.device.storage.values()].join()).not.toContain(token);
    await clientOf(sandbox, token).api('signOut');
    app = app.restart();
    await signInOnPhone(app, email);
  }

  await expireAndSignIn(xochilt.email);
  await app.see('Arrendamiento 2027');
  expect(app.device.keychain.size).toBeGreaterThan(1);

  await expireAndSignIn(fernando.email);
  await app.see('No envelopes yet');
  expect([...app.device.keychain.keys()]).toEqual(['lacre.v1.token']);
});

it('starts signed out after a reinstall, and ends the session that the keychain still held', async () => {
  const { sandbox, signIn } = await backend();
  const xochilt = await signIn(sandbox);
  const earlier = await launchApp({ as: xochilt });
  await earlier.see('No envelopes yet');
  earlier.device.storage.clear();

  const app = earlier.restart();
  await app.see('Send me a code');
  expect(app.device.keychain.size).toBe(0);
  await sessionEnds(xochilt);
});

it('signs out offline, keeps no token, and ends the session once connected after a restart', async () => {
  const { sandbox, signIn } = await backend();
  const xochilt = await signIn(sandbox);
  const earlier = await launchApp({ as: xochilt, path: '/profile' });
  await earlier.press('Sign out');
  await earlier.setAirplaneMode(true);
  await earlier.press('Sign out');
  await earlier.see('the server has not confirmed it yet');
  expect(earlier.device.keychain.size).toBe(0);
  expect([...earlier.device.storage.values()].join()).not.toContain(xochilt.token);

  const app = earlier.restart();
  await app.see('the server has not confirmed it yet');
  expect((await xochilt.send('/me')).status).toBe(200);

  await app.setAirplaneMode(false);
  await sessionEnds(xochilt);
  await waitFor('the notice to go', () => !app.screen.queryByText(/has not confirmed/));
});
