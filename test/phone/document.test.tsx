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

const act = work => require('@testing-library/react-native').act(work);
const webViewIn = app => app.screen.UNSAFE_getByType(require('react-native-webview').WebView);

it('confines the WebView, and returns to the page after its process dies or misbehaves', async () => {
  const { app } = await phoneReading();
  const webView = () => webViewIn(app).props;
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

it('hands the viewer a pack with no network, and opens anew once it has one that failed', async () => {
  const { app } = await phoneReading();
  const { instance: viewer } = webViewIn(app);
  async function read(id) {
    await act(async () => viewer.tell({ type: 'read', id, pack: 'cmaps', offset: 15, length: 5 }));
    return waitFor('the part', () => viewer.heard.find(message => message.id === id));
  }
  await app.setAirplaneMode(true);
  expect((await read(7)).bytes).toBe(btoa('cmaps'));
  await app.setAirplaneMode(false);

  const fullDisk = jest
    .spyOn(require('expo-asset').Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: () => Promise.reject(new Error('No space left')) });
  expect((await read(8)).bytes).toBeNull();
  await act(async () => viewer.tell({ type: 'incomplete', lacks: 'cmaps' }));
  await app.see('needs a download');
  fullDisk.mockRestore();
  await waitFor('the warning to go', () => !app.screen.queryByText(/needs a download/));
  await app.see('2 / 2');
  expect(webViewIn(app).instance).not.toBe(viewer);
});

it('copies a pack out of the app once for two reads at a time', async () => {
  const { app } = await phoneReading();
  const { instance: viewer } = webViewIn(app);
  const copies = jest.spyOn(require('expo-asset').Asset, 'fromModule');
  await act(async () => {
    for (const id of [7, 8])
      viewer.tell({ type: 'read', id, pack: 'cmaps', offset: 15, length: 5 });
  });
  await waitFor('the second part', () => viewer.heard.find(message => message.id === 8));
  expect(copies.mock.calls).toEqual([['cmaps.pack']]);
  copies.mockRestore();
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

  const app = earlier.restart(documentPath(document, '?page=1'));
  await app.seeInDocument('Contrato');
  await app.see('Draft for page 2');
  expect(await posted()).toHaveLength(0);
  await app.press('Post comment');
  await app.see('Comments on page 2');
  const comment = await waitFor('the comment to arrive', async () => (await posted())[0]);
  expect(comment).toMatchObject({ page: 2, body: 'Written on the plane' });
});

it('leads from a link through the documents to Sign, and counts that as viewing', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const reader = await signIn(sandbox);
  const { id, documents } = await sendEnvelope(reader, {
    documents: ['Lease.pdf', 'Annex.pdf'],
    participants: [signatory(reader)],
  });
  const app = await launchApp({ as: reader, path: documentPath(documents[0]) });
  await app.press('Next document');
  await app.see('Document 2 of 2');
  await waitFor(
    'the viewing',
    async () => (await reader.api('getEnvelope', { id })).participants[0].viewedAt,
  );
  await app.press('Sign');
  await app.press('Close');
  await app.see('Reject');
  expect(app.screen.queryByTestId('viewer', { includeHiddenElements: true })).toBeNull();
});

it('opens at the same page after a restart, and shares the original with no network', async () => {
  const { app: earlier, document } = await phoneReading();
  await waitFor('the page to be saved', () =>
    [...earlier.device.storage.values()].join().includes(`"${document.id}":2`),
  );
  const app = earlier.restart(documentPath(document));
  await app.see('2 / 2');

  await app.setAirplaneMode(true);
  await app.press('Document options');
  await app.press('Share or save the original');
  await waitFor('the share sheet', () => app.device.shared.length > 0);
  const shared = app.device.shared.map(({ name, bytes }) => [name, bytes.length]);
  expect(shared).toEqual([[document.fileName, document.sizeBytes]]);
});

it('finds text, and ends the search when it is closed', async () => {
  const { app } = await phoneReading();
  await app.press('Find in the document');
  await app.type('Find', 'VALOR LÉGAL');
  await app.see('Match 1 of 2');
  await app.press('Next match');
  await app.press('Close the search');
  await app.see('2 / 2');
  // The envelope may arrive at any point, and its marks are then sent to the viewer.
  const searching = webViewIn(app).instance.heard.filter(({ type }) => type !== 'boxes');
  expect(searching.slice(-2)).toEqual([
    { type: 'step-match', by: 1 },
    { type: 'find', query: '' },
  ]);
});

it('shows where a link leads, says when it did not open, and opens no other scheme', async () => {
  const { app } = await phoneReading();
  const { openURL } = require('react-native').Linking;
  const tapLink = address =>
    act(async () => webViewIn(app).instance.tell({ type: 'link', address }));
  openURL.mockRejectedValueOnce(new Error('No app')).mockResolvedValueOnce(true);

  await tapLink('mailto:legal@example.com');
  await app.see('legal@example.com');
  expect(openURL).not.toHaveBeenCalled();
  await app.press('Open link');
  await app.see('No app on this device');
  await app.press('Open link');
  await waitFor('the sheet to close', () => !app.screen.queryByTestId('modal'));

  await tapLink('lacre://credential');
  await app.see('This link cannot be opened');
  expect(await app.button('Open link')).toBe('absent');
  expect(openURL.mock.calls).toEqual([['mailto:legal@example.com'], ['mailto:legal@example.com']]);
});

it('gives the comments the whole screen while the keyboard is up, and keeps what is typed', async () => {
  const { app } = await phoneReading();
  const { fireEvent } = require('@testing-library/react-native');
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  await act(async () => require('react-native').Dimensions.set({ window }));
  await app.press('Comments: 0');
  await app.type('Add a comment', 'And the parking?');
  const leave = height =>
    fireEvent(app.screen.getByText('Comments on page 2'), 'layout', {
      nativeEvent: { layout: { height } },
    });

  leave(300);
  expect(await app.button('Back')).toBe('absent');
  leave(800);
  expect(await app.button('Back')).toBe('enabled');
  expect(app.screen.getByDisplayValue('And the parking?')).toBeTruthy();
});

it('says so when the page loads and never runs, and offers the file', async () => {
  const { app } = await phoneReading();
  await act(async () => webViewIn(app).props.onRenderProcessGone());
  jest
    .spyOn(require('react-native-webview').WebView.prototype, 'tell')
    .mockImplementation(() => {});
  await app.press('Retry');
  await act(async () => webViewIn(app).props.onLoad());
  await app.press('Share or save');
  await waitFor('the share sheet', () => app.device.shared.length > 0);
  expect(app.device.shared).toHaveLength(1);
});

it('has the envelope beneath an invitation’s document, for the edge swipe', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const reader = await signIn(sandbox);
  const { participants } = await sendEnvelope(reader, { participants: [signatory(reader)] });
  const path = new URL(participants[0].invitationUrl).pathname;
  const app = await launchApp({ as: reader, path });
  await app.see('1 / 2');
  await act(async () => require('expo-router').router.back());
  await app.see('Reject');
});
