import { mkdtempSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { backend, launchApp } from './launch';

jest.mock('react-native/Libraries/Linking/Linking', () => ({
  default: { getInitialURL: async () => globalThis.openedWith },
}));

const inbox = path.join(mkdtempSync(path.join(tmpdir(), 'lacre-shared-')), 'Inbox');
mkdirSync(inbox);
afterAll(() => rmSync(path.dirname(inbox), { recursive: true }));

/** As each system does: iOS opens the app with a copy, and Android with an intent. */
function shareWithApp({ name, bytes }) {
  const copy = pathToFileURL(path.join(inbox, name));
  writeFileSync(path.join(inbox, name), bytes);
  const payload = { value: 'content://chat/1', contentUri: copy.href, originalName: name };
  globalThis.openedWith = Platform.OS === 'ios' ? copy.href : 'lacre://expo-sharing';
  return launchApp({ path: null, incoming: [payload] });
}

it('makes an envelope of a PDF that another app shares, across a sign-in', async () => {
  const { sandbox, signIn, fileOf, codeFrom } = await backend();
  const sender = await signIn(sandbox);
  const app = await shareWithApp(await fileOf('Pagaré de enero.pdf'));
  await app.see('Pagaré de enero.pdf');
  expect((await sender.api('listEnvelopes')).items).toEqual([]);

  await app.press('Send for signature');
  await app.type('E-mail', sender.email);
  await app.type('Code', await codeFrom(sandbox, sender.email, () => app.press('Send me a code')));
  await app.see('2 pages');
  expect((await sender.api('listEnvelopes')).items).toMatchObject([
    { documents: [{ fileName: 'Pagaré de enero.pdf' }] },
  ]);
  expect(readdirSync(inbox)).toHaveLength(0);
});

it('verifies a shared PDF for someone who has no account', async () => {
  const app = await shareWithApp(await (await backend()).fileOf('Contrato.pdf'));
  await app.press('Verify');
  await app.see('Check another');
});
