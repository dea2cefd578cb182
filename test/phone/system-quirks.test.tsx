import { readdirSync } from 'node:fs';
import { addCredential } from '../acceptance/driver';
import { backend, launchApp } from './launch';

it('keeps no download that was cut short, which Android reports as a success', async () => {
  const { sandbox, signIn, createDraft, sha256 } = await backend();
  const creator = await signIn(sandbox);
  const [document] = (await createDraft(creator)).documents;
  const app = await launchApp({ as: creator });
  await app.see('Draft');
  const { loadDocumentFile } = require('@/api/document-files');
  const { readBytes } = require('@/device/files');

  const wholeFetch = globalThis.fetch;
  globalThis.fetch = async (...request) => {
    const response = await wholeFetch(...request);
    const parts = [{ value: new Uint8Array(await response.arrayBuffer()).slice(0, 100) }];
    const reader = { read: async () => parts.pop() ?? { done: true }, cancel: async () => {} };
    return Object.defineProperty(response, 'body', { value: { getReader: () => reader } });
  };
  await expect(loadDocumentFile(document.id, 'original')).rejects.toThrow('Could not reach');

  globalThis.fetch = wholeFetch;
  const file = await loadDocumentFile(document.id, 'original');
  expect(sha256(await readBytes(file))).toBe(document.sha256);
});

it('leaves no copy of a picked key on disk, not even the one that iOS makes', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const signer = await signIn(sandbox);
  const { id } = await sendEnvelope(signer, { participants: [signatory(signer)] });
  const app = await launchApp({ as: signer, path: `/envelope/${id}/sign` });
  await addCredential(app, await signer.credential());

  const files = readdirSync(app.device.disk, { recursive: true });
  expect(files.filter(name => /\.(key|cer)$/.test(name))).toHaveLength(0);
});

it('gives the system’s back button, where there is one, to an open search', async () => {
  const { sandbox, signIn } = await backend();
  const app = await launchApp({ as: await signIn(sandbox) });
  const { BackHandler, Platform } = require('react-native');
  const { act } = require('@testing-library/react-native');
  await app.see('No envelopes yet');
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockClear();

  await app.press('Search');
  const presses = [];
  act(() => listen.mock.calls.forEach(([, onBack]) => presses.push(onBack())));

  expect([presses, await app.button('Stop searching')]).toEqual(
    Platform.OS === 'android' ? [[true], 'absent'] : [[], 'enabled'],
  );
});
