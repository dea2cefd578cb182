import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { backend, launchApp } from './launch';

const mockCamera = { status: 'granted', answer: 'granted' };

jest.mock('expo-camera', () => {
  const permission = async () => ({
    status: mockCamera.status,
    granted: mockCamera.status === 'granted',
    canAskAgain: mockCamera.status === 'undetermined',
  });
  return {
    CameraView: 'CameraView',
    useCameraPermissions: require('expo').createPermissionHook({
      getMethod: permission,
      requestMethod() {
        mockCamera.status = mockCamera.answer;
        return permission();
      },
    }),
  };
});

function scan(app, data: string) {
  const { onBarcodeScanned } = app.screen.UNSAFE_getByType('CameraView').props;
  // A camera reports the same code many times a second.
  require('@testing-library/react-native').act(() =>
    [1, 2, 3].forEach(() => onBarcodeScanned({ data })),
  );
}

async function signedPdf() {
  const { sandbox, signIn, sendEnvelope, signatory, sign, whenSealed, download } = await backend();
  const signer = await signIn(sandbox);
  const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
  await whenSealed(signer, await sign(signer, envelope));
  return download(signer, envelope.documents[0].id, 'signed');
}

it('scans a code signed out, buzzes once for each, and checks the record’s file', async () => {
  const bytes = await signedPdf();
  const printed = execFileSync('pdftotext', ['-', '-'], { input: bytes, encoding: 'utf8' });

  Object.assign(mockCamera, { status: 'undetermined', answer: 'granted' });
  const app = await launchApp({ path: '/verify' });
  const { haptics } = require('@/device/haptics');
  const buzzes = [jest.spyOn(haptics, 'failure'), jest.spyOn(haptics, 'success')];
  await app.press('Scan a QR code');
  await app.press('Continue');
  await app.see('Point at');
  scan(app, 'https://example.com/menu');
  await app.see('This is not a Lacre code');
  scan(app, /http\S+\/verify\/\w+/.exec(printed)[0]);
  await app.see('This record exists');
  expect(buzzes.map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  expect(app.screen.UNSAFE_queryByType('CameraView')).toBeNull();

  await app.pickFiles('Check the file', { name: 'Firmado.pdf', bytes });
  await app.see('This is the file that the QR code names');
  await app.see(/^Valid$/);
  expect(readdirSync(app.device.disk, { recursive: true }).join()).not.toContain('.pdf');
});

it('says that a file could not be compared with a code that has no record', async () => {
  const bytes = await signedPdf();
  const app = await launchApp({ path: `/verify/${'0'.repeat(32)}` });
  await app.see('There is no such record');
  await app.pickFiles('Check the file', { name: 'Firmado.pdf', bytes });
  await app.see('could not be compared with the QR code');
  await app.see('Valid, but not compared');

  await app.pickFiles('Check another file', {
    name: 'Cortado.pdf',
    bytes: bytes.subarray(0, -900),
  });
  await app.see('This file is incomplete');
});

it('calls an autograph a simple signature, and lists the signatures that came before it', async () => {
  const { sandbox, signIn, sendEnvelope, signatory, whenSealed, download, autographPng } =
    await backend();
  const signer = await signIn(sandbox);
  const { id, documents } = await sendEnvelope(signer, {
    documents: [{ name: 'Firmado.pdf', bytes: await signedPdf() }],
    participants: [{ ...signatory(signer), method: 'autograph' }],
  });
  const body = { autograph: autographPng().toString('base64'), consent: true };
  await whenSealed(signer, await signer.api('signSimple', { id, body }));
  const bytes = await download(signer, documents[0].id, 'signed');

  const app = await launchApp({ path: '/verify' });
  await app.pickFiles('Choose a file', { name: 'Firmado.pdf', bytes });
  await app.see('Party · Simple signature');
  await app.see('Person who signs · According to the sender');
  await app.see(/^Earlier signatures$/);
});

it('offers the settings after a refusal, and scans on the return from them', async () => {
  Object.assign(mockCamera, { status: 'undetermined', answer: 'denied' });
  const app = await launchApp({ path: '/verify/scan' });
  const { AppState, Linking } = require('react-native');
  await app.press('Continue');
  await app.press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  mockCamera.status = 'granted';
  await require('@testing-library/react-native').act(async () => {
    AppState.addEventListener.mock.lastCall[1]('active');
  });
  await app.see('Point at');
});
