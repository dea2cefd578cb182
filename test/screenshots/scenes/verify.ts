import { REPORT_TEXTS } from '@/lang/report';
import { SCAN_TEXTS } from '@/lang/scan';
import { VERIFY_TEXTS } from '@/lang/verify';
import { EARLIER_SEALS } from '@core/messages/report';
import { verifyFile } from '@evidence/verify/verify-file';
import { button, pickFiles, text } from '@test/support/browser';
import { fileOf } from '@test/support/envelopes';
import { rezipped } from '@test/support/reports';
import { startSealing } from '@test/support/sealed-package';
import { signedDocument } from '@test/support/signed-document';
import {
  otherProductsPdf,
  signedInEveryWay,
  signedReadingCopy,
} from '@test/support/verified-files';
import { encode } from 'uqr';
import type { Scenes } from '../scene';

/** Replaces the camera with a sheet of paper, on which `printCode` puts a QR code. */
const PAPER_CAMERA = `{
  const paper = Object.assign(document.createElement('canvas'), { width: 720, height: 960 });
  const pen = paper.getContext('2d');
  let rows = [];
  setInterval(() => {
    pen.fillStyle = '#ded9cf';
    pen.fillRect(0, 0, 720, 960);
    pen.fillStyle = '#222';
    const corner = -rows.length * 4;
    rows.forEach((row, y) => row.forEach((isDark, x) => {
      if (isDark) pen.fillRect(360 + corner + x * 8, 435 + corner + y * 8, 8, 8);
    }));
  }, 200);
  window.printCode = code => { rows = code; };
  navigator.mediaDevices.getUserMedia = async () => paper.captureStream();
}`;

const scenes: Scenes = async ({ people: { xochilt, fernando, kemper }, say, open, shoot }) => {
  const { signed, evidence, tampered, recordPath } = await signedDocument(
    [xochilt, kemper],
    [fernando],
  );
  const page = await open({ path: '/verify' });
  async function check(label, file, scene: string) {
    await pickFiles(button(page, say(label)), file);
    await page.getByRole('heading', { name: file.name }).waitFor();
    await shoot(page, scene);
  }

  await button(page, say(VERIFY_TEXTS.chooseFile)).waitFor();
  await shoot(page, 'verify');
  await check(VERIFY_TEXTS.chooseFile, signed, 'verify-valid');
  await text(page, say(REPORT_TEXTS.details)).click();
  await shoot(page, 'verify-details');
  await check(REPORT_TEXTS.checkAnother, tampered, 'verify-tampered');
  await check(REPORT_TEXTS.checkAnother, await fileOf('Borrador.pdf'), 'verify-unsigned');
  await check(REPORT_TEXTS.checkAnother, await signedReadingCopy(xochilt), 'verify-reading-copy');
  await check(
    REPORT_TEXTS.checkAnother,
    await signedInEveryWay(signed, kemper, xochilt, fernando),
    'verify-caveats',
  );
  for (const [scene, words] of Object.entries({
    company: REPORT_TEXTS.signatories,
    simple: REPORT_TEXTS.simpleSignatures,
    earlier: EARLIER_SEALS,
  })) {
    await page
      .getByRole('heading', { name: say(words) })
      .evaluate(each => each.scrollIntoView({ block: 'start' }));
    await shoot(page, `verify-${scene}`);
  }

  const otherService = await startSealing();
  const { signedPdf: theirs } = await otherService.seal().finally(otherService.close);
  // Revoking the sandbox's own seal would change the other scenes.
  const theirTrustRevoked = {
    ...otherService.trust,
    revokedSeals: [otherService.tools.sealKey.certificate],
  };
  const extra = 'Anexo_Contrato_Arrendamiento_Local_2027_definitivo.pdf';
  for (const [scene, name, bytes] of [
    ['incomplete', 'Contrato.pdf', signed.bytes.subarray(0, signed.bytes.length * 0.95)],
    ['other-signatures', 'Pagaré.pdf', otherProductsPdf()],
    ['extra-file', evidence.name, await rezipped(evidence.bytes, zip => zip.file(extra, ''))],
    ['unknown-seal', 'Contrato ajeno.pdf', theirs],
  ]) {
    await check(REPORT_TEXTS.checkAnother, { name, bytes }, `verify-${scene}`);
  }
  await text(page, say(REPORT_TEXTS.details)).click();
  await shoot(page, 'verify-unknown-seal-details');

  await page.goto(recordPath);
  await text(page, say(VERIFY_TEXTS.recordExists)).waitFor();
  await shoot(page, 'verify-record');
  await check(
    VERIFY_TEXTS.checkTheFile,
    (await signedDocument([fernando])).signed,
    'verify-other-file',
  );
  await page.goto(`/verify/${'0'.repeat(32)}`);
  await text(page, say(VERIFY_TEXTS.noRecord)).waitFor();
  await shoot(page, 'verify-no-record');
  await check(VERIFY_TEXTS.checkTheFile, signed, 'verify-not-compared');

  await page.route('**/verifications', async route => {
    const { report } = await verifyFile(theirs, theirTrustRevoked);
    await route.fulfill({ json: report });
  });
  await page.goto('/verify');
  await check(VERIFY_TEXTS.chooseFile, { ...signed, bytes: theirs }, 'verify-revoked-seal');

  await page.addInitScript(PAPER_CAMERA);
  await page.goto('/verify/scan');
  await button(page, say(SCAN_TEXTS.allow)).waitFor();
  await shoot(page, 'verify-camera-permission');
  await button(page, say(SCAN_TEXTS.allow)).click();
  await text(page, say(SCAN_TEXTS.aim)).waitFor();
  await shoot(page, 'verify-scan');
  await page.evaluate(`printCode(${JSON.stringify(encode('https://example.com/menu').data)})`);
  await text(page, say(SCAN_TEXTS.foreignCode)).waitFor();
  await shoot(page, 'verify-scan-foreign');
};

export default scenes;
