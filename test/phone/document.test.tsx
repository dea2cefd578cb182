import { documentPath } from '../support/viewer-screen';
import { waitFor } from '../support/wait-for';
import { backend, launchApp } from './launch';

async function phoneReading() {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const reader = await signIn(sandbox);
  const [document] = (await sendEnvelope(reader, { participants: [signatory(reader)] })).documents;
  const app = await launchApp({ as: reader, path: documentPath(document) });
  await app.press(/^Page 1 \/ /);
  await app.press('Next page');
  await app.see('2 / 2');
  return { app, reader, document };
}

it('confines the WebView, and returns to the page after its process dies or misbehaves', async () => {
  const { app } = await phoneReading();
  const { act } = require('@testing-library/react-native');
  const webView = () => app.screen.UNSAFE_getByType(require('react-native-webview').WebView).props;
  const mayLoad = url => webView().onShouldStartLoadWithRequest({ url });
  expect(webView()).toMatchObject({ source: { html: '<!doctype html>' }, allowFileAccess: false });
  expect(['about:blank', 'https://example.com', 'file:///a.pdf', 'tel:1'].filter(mayLoad)).toEqual([
    'about:blank',
  ]);

  const oversizedRead = JSON.stringify({ type: 'read', id: 0, offset: 0, length: 2 ** 30 });
  for (const fault of [
    () => webView().onRenderProcessGone(),
    () => webView().onContentProcessDidTerminate(),
    () => webView().onMessage({ nativeEvent: { data: oversizedRead } }),
  ]) {
    await act(async () => fault());
    await app.see('The document could not be shown');
    await app.press('Retry');
    await app.see('2 / 2');
  }
});

it('keeps a comment typed offline over a restart, and posts it only when asked', async () => {
  const { app: earlier, reader, document } = await phoneReading();
  const posted = async () => (await reader.api('listComments', { id: document.id })).items;
  await earlier.setAirplaneMode(true);
  await earlier.press('Comments: 0');
  await earlier.type('Add a comment', 'Written on the plane');
  await earlier.see('kept as a draft');
  expect(await earlier.button('Post comment')).toBe('disabled');
  await waitFor('the draft to be saved', () =>
    [...earlier.device.storage.values()].join().includes('plane'),
  );
  await earlier.setAirplaneMode(false);

  const app = earlier.restart(documentPath(document));
  await app.see('1 / 2');
  await app.see('Draft for page 2');
  expect(await posted()).toHaveLength(0);
  await app.press('Post comment');
  await app.see('Comments on page 2');
  expect((await posted())[0]).toMatchObject({ page: 2, body: 'Written on the plane' });
});
