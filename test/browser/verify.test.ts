import { button, pickFiles, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { signIn } from '@test/support/people';
import { rezipped } from '@test/support/reports';
import { startSealing } from '@test/support/sealed-package';
import { signedDocument } from '@test/support/signed-document';
import { otherProductsPdf, signedReadingCopy } from '@test/support/verified-files';
import { clausesPdf } from '@test/support/viewer-pdfs';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';

const film = path.join(mkdtempSync(path.join(tmpdir(), 'lacre-camera-')), 'film.y4m');
afterAll(() => rmSync(path.dirname(film), { recursive: true }));

const { sandbox, open } = await startBrowserSuite({
  browserArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
});
const [xochilt, fernando] = await Promise.all([signIn(sandbox), signIn(sandbox, 'fernando')]);
const ours = await signedDocument([xochilt], [fernando]);
const otherService = await startSealing();
const { signedPdf: theirs } = await otherService.seal({ original: clausesPdf(2) });
await otherService.close();

/** Gives Chromium's fake camera the top of a PDF's first evidence page to film. */
function holdUpToCamera(pdf: Uint8Array) {
  const [width, height] = [1200, 720];
  const options = `-gray -f 3 -l 3 -r 150 -W ${width} -H ${height}`.split(' ');
  const light = execFileSync('pdftoppm', options, { input: pdf }).subarray(-width * height);
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 C420jpeg\nFRAME\n`);
  writeFileSync(film, Buffer.concat([header, light, Buffer.alloc(light.length / 2, 128)]));
}

const saysValid = page => text(page, /^Valid$/).isVisible();

test('a stranger checks a signed PDF and its evidence file', async () => {
  const page = await open({ path: '/verify' });
  await pickFiles(button(page, 'Choose a file'), ours.signed);
  for (const words of [
    xochilt.name.toUpperCase(),
    xochilt.taxId,
    fernando.email,
    'Test evidence',
  ]) {
    await text(page, words).waitFor();
  }
  expect(await saysValid(page)).toBe(true);
  await text(page, 'Details').click();
  await text(page, 'Certificate status at signing').waitFor();

  await pickFiles(button(page, 'Check another file'), ours.evidence);
  await text(page, ours.evidence.name).waitFor();
  expect(await saysValid(page)).toBe(true);
});

test('tampered, unsigned and foreign files are each told apart from valid ones', async () => {
  const page = await open({ path: '/verify' });
  for (const [file, ...expected] of [
    [ours.tampered, 'Not valid', 'What failed', 'Operator’s seal'],
    [{ name: 'Original.pdf', bytes: clausesPdf(2) }, 'No Lacre signatures'],
    [{ name: 'Carta.docx', bytes: Buffer.from('Dear all,') }, 'No Lacre signatures'],
    [{ name: 'Ajeno.pdf', bytes: theirs }, 'Not confirmed'],
  ]) {
    await pickFiles(button(page, 'Choose a file'), file);
    for (const words of expected) await text(page, words).waitFor();
    expect(await saysValid(page)).toBe(false);
    expect(await text(page, 'Passed').count()).toBe(0);
    await button(page, 'Close').click();
  }
});

test('an evidence page’s code finds its record, and only its own file is called valid', async () => {
  holdUpToCamera(ours.signed.bytes);
  const page = await open({ path: '/verify', permissions: ['camera'] });
  const requested: string[] = [];
  await button(page, 'Scan a QR code').waitFor();
  page.on('request', request => requested.push(request.url()));
  await button(page, 'Scan a QR code').click();
  await text(page, 'This record exists').waitFor();
  expect(page.url()).toBe(sandbox.url + ours.recordPath);
  expect(await text(page, /valid/i).count()).toBe(0);
  expect(requested.filter(url => url.endsWith('.wasm'))).toHaveLength(1);
  expect(requested.filter(url => !url.startsWith(sandbox.url))).toEqual([]);

  await pickFiles(button(page, 'Check the file'), (await signedDocument([fernando])).signed);
  await text(page, 'This is not the file that the QR code names').waitFor();
  expect(await saysValid(page)).toBe(false);
  await pickFiles(button(page, 'Check another file'), ours.evidence);
  await text(page, 'This is the file that the QR code names').waitFor();
  expect(await saysValid(page)).toBe(true);
});

test('another service’s code is named and not followed', async () => {
  holdUpToCamera(theirs);
  const page = await open({ path: '/verify/scan', permissions: ['camera'] });
  await text(page, 'belongs to another service (firma.example.com)').waitFor();
  await button(page, 'Check a file instead').click();
  await button(page, 'Choose a file').waitFor();
  expect(page.url()).toBe(`${sandbox.url}/verify`);
});

test('a file is not plainly valid beside a code that has no record', async () => {
  const page = await open({ path: `/verify/${'0'.repeat(32)}` });
  await text(page, 'There is no such record').waitFor();
  await pickFiles(button(page, 'Check the file'), ours.signed);
  await text(page, xochilt.taxId).waitFor();
  expect(await saysValid(page)).toBe(false);
  await text(page, 'could not be compared with the QR code: this service has no record').waitFor();
});

test('nor beside a code whose record did not load, until it does', async () => {
  const page = await open({ path: '/verify' });
  const recordCall = '**/verifications/*';
  await page.route(recordCall, route => route.fulfill({ status: 500, body: '' }));
  await page.goto(ours.recordPath);
  await pickFiles(button(page, 'Check the file'), ours.signed);
  await text(page, xochilt.taxId).waitFor();
  expect(await saysValid(page)).toBe(false);
  await text(page, 'could not be compared with the QR code, because its record').waitFor();
  expect(await saysValid(page)).toBe(false);

  await page.unroute(recordCall);
  await button(page, 'Compare again').click();
  await text(page, 'This is the file that the QR code names').waitFor();
  expect(await saysValid(page)).toBe(true);
});

test('each refusal gives its cause in Spanish, without scrolling on a small phone', async () => {
  const page = await open({ path: '/verify', locale: 'es' });
  await page.setViewportSize({ width: 320, height: 568 });
  const { signed, evidence } = ours;
  for (const [name, bytes, cause] of [
    ['Cortado.pdf', signed.bytes.subarray(0, signed.bytes.length * 0.95), 'está incompleto'],
    ['Otro.pdf', otherProductsPdf(), 'firma de otro producto'],
    [
      'Con extra.zip',
      await rezipped(evidence.bytes, zip => zip.file('verify.sh', '')),
      'verify.sh',
    ],
    ['Ajeno.pdf', theirs, 'cualquiera pudo haberlo hecho'],
  ]) {
    await pickFiles(button(page, 'Elegir un archivo'), { name, bytes });
    const { y, height } = await text(page, cause).boundingBox();
    const footer = await button(page, 'Verificar otro archivo').boundingBox();
    expect(y + height, name).toBeLessThan(footer.y);
    await button(page, 'Cerrar').click();
  }
});

test('under an unknown seal, neither the title nor the summary is confirmed', async () => {
  const page = await open({ path: '/verify' });
  await pickFiles(button(page, 'Choose a file'), { name: 'Ajeno.pdf', bytes: theirs });
  await text(page, 'only what the file says of itself').waitFor();
  await text(page, 'Details').click();
  await text(page, 'Unchanged since it was sealed').waitFor();
  expect(await text(page, /^Yes$/).count()).toBe(0);
});

test('a reading copy is called one', async () => {
  const page = await open({ path: '/verify' });
  await pickFiles(button(page, 'Choose a file'), await signedReadingCopy(xochilt));
  await text(page, 'The pages shown are a reading copy').waitFor();
  expect(await saysValid(page)).toBe(true);
});
