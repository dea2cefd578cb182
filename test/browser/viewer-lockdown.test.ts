import { text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { createDraft } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { hasSamples, readSample } from '@test/support/samples';
import { inkOn, likeness, popplerInk, totalInk } from '@test/support/viewer-ink';
import { clausesPdf, greyJpeg2000Pdf } from '@test/support/viewer-pdfs';
import { documentPath, drawnPage } from '@test/support/viewer-screen';
import { expect, test } from 'vitest';

// As in iOS Lockdown Mode: no compiler, and so no WebAssembly.
const { sandbox, open } = await startBrowserSuite({ browserArgs: ['--js-flags=--jitless'] });
const xochilt = await signIn(sandbox);

async function inkOf(bytes: Buffer) {
  const { documents } = await createDraft(xochilt, { documents: [{ name: 'Scan.pdf', bytes }] });
  const page = await open({ as: xochilt, path: documentPath(documents[0]) });
  const ink = await inkOn(drawnPage(page, 1));
  const used = await drawnPage(page, 1).evaluate(() => [typeof WebAssembly, document.fonts.size]);
  expect(used).toEqual(['undefined', 0]);
  expect(await text(page, 'could not be shown').count()).toBe(0);
  return ink;
}

test('draws a JPEG 2000 picture with no WebAssembly', async () => {
  expect(totalInk(await inkOf(greyJpeg2000Pdf()))).toBeCloseTo(0.5, 2);
});

test('draws text with no web font', async () => {
  const pdf = clausesPdf(1);
  expect(likeness(await inkOf(pdf), popplerInk(pdf))).toBeGreaterThan(0.9);
});

test.skipIf(!hasSamples).each(['image-jpx-linearized.pdf', 'scan-jbig2-ocr-pdfa2.pdf'])(
  'draws %s as poppler does',
  async name => {
    const pdf = readSample('pdf', name);
    expect(likeness(await inkOf(pdf), popplerInk(pdf))).toBeGreaterThan(0.9);
  },
);
