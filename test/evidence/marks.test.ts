import { layOutPdf, sealPdf } from '@evidence/package/seal-pdf';
import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { verifyFile } from '@evidence/verify/verify-file';
import { changedPixels, PAINTERS } from '@test/support/page-pixels';
import { faultsOf, pageTextsOf, saveIn, signaturesOf } from '@test/support/pdf-tools';
import { onePagePdf, rawPdf, rawStream } from '@test/support/pdfs';
import { PARTY, REVIEWER, startSealing, WORKER } from '@test/support/sealed-package';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { afterAll, describe, expect, it } from 'vitest';
import { oddPdf, RARE_RECIPES, recipes } from './odd-pdfs/generate';
import { withOriginal } from './with-original';

const sealing = await startSealing();
afterAll(() => sealing.close());

function opaquePng(isInk) {
  const png = new PNG({ width: 100, height: 100 });
  for (let at = 0; at < 100 * 100; at++) {
    const shade = isInk(at % 100, Math.floor(at / 100)) ? 0 : 255;
    png.data.set([shade, shade, shade, 255], 4 * at);
  }
  return PNG.sync.write(png);
}

/** No turn or mirror of it looks the same: a bar at the top left, and a dot at the bottom right. */
const LOPSIDED = opaquePng((x, y) => (x < 60 && y < 25) || (x > 97 && y > 97));
const input = await sealing.prepare({
  signers: [PARTY, { ...WORKER, autograph: LOPSIDED }],
  reviewers: [{ ...REVIEWER, autograph: opaquePng(() => true) }],
});
const [ALL_BLACK, BY_EFIRMA, BY_AUTOGRAPH] = input.envelope.participants.map(({ id }) => id);
const PLACE = { page: 1, x: 1000, y: 2000, width: 5000, height: 2000 };
const WHOLE_PAGE = { page: 1, x: 0, y: 0, width: 10_000, height: 10_000 };

async function inputWith(original, places) {
  const marks = places.map(place => ({ documentId: input.document.id, ...place }));
  const marked = { ...input, envelope: { ...input.envelope, marks } };
  return withOriginal(marked, original, await inspectPdf(original));
}

const sealWith = async (original, places) =>
  Buffer.concat((await sealPdf(await inputWith(original, places), sealing.tools)).parts);

function inPixels({ x, y, width, height }, picture) {
  const [across, down] = [picture.width / 10_000, picture.height / 10_000];
  return { x: x * across, y: y * down, width: width * across, height: height * down };
}

const isIn = (box, { x, y }) =>
  x > box.x - 1 && x < box.x + box.width + 1 && y > box.y - 1 && y < box.y + box.height + 1;

/** Two pages that share their contents and their list of annotations. */
function twinPages({ origin, size, crop, rotate, unit, inherits, flips, leftOver, isCopy }) {
  const box = insets => {
    const corners = [...origin, origin[0] + size[0], origin[1] + size[1]];
    const [a, b, c, d] = corners.map((edge, at) => edge + (at < 2 ? insets[at] : -insets[at]));
    return `[${(flips ? [c, d, a, b] : [a, b, c, d]).join(' ')}]`;
  };
  const frame = `/MediaBox${box([0, 0, 0, 0])}${crop ? `/CropBox${box(crop)}` : ''}/Rotate ${rotate}`;
  const page = `<</Type/Page/Parent 2 0 R/Contents 5 0 R/Annots 6 0 R/UserUnit ${unit}${inherits ? '' : frame}>>`;
  return rawPdf([
    `<</Type/Catalog/Pages 2 0 R${isCopy ? '/ByteRange[]' : ''}>>`,
    `<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/Resources<<>>${inherits ? frame : ''}>>`,
    page,
    page,
    rawStream(`1 0 0 1 ${origin.join(' ')} cm 0.8 g 20 30 150 90 re f ${leftOver}`),
    '[7 0 R]',
    `<</Type/Annot/Subtype/Square/F 4/Rect${box([70, 90, 110, 130])}/AP<</N 8 0 R>>>>`,
    rawStream('1 0.9 0.6 rg 0 0 1 1 re f', '/Subtype/Form/BBox[0 0 1 1]'),
  ]);
}

const between = (min, max) => fc.integer({ min, max });
// A crop box may overhang. Poppler ignores one that is larger than the media box, and pdf.js does not.
const cropInsets = fc
  .tuple(...Array(4).fill(between(-30, 50)))
  .filter(([left, bottom, right, top]) => left + right >= 0 && bottom + top >= 0);
const frames = fc.record({
  origin: fc.tuple(
    between(-500, 500),
    between(-999, 999).map(twice => twice / 2),
  ),
  size: fc.tuple(between(300, 450), between(300, 450)),
  crop: fc.option(cropInsets, { freq: 3 }),
  rotate: fc.constantFrom(0, 90, 180, 270, -90, 450),
  unit: fc.constantFrom(1, 2),
  inherits: fc.boolean(),
  flips: fc.boolean(),
  leftOver: fc.constantFrom('', 'q q 3 0 0 3 0 0 cm', '0 0 1 1 re W n', '3 Tr 50 Tc'),
  isCopy: fc.boolean(),
});
const placesIn = top =>
  fc.record({
    x: between(0, 5000),
    y: between(top, top + 1000),
    width: between(2500, 5000),
    height: between(2500, 3900),
  });

it('marks land upright in their boxes, and change no other pixel', { timeout: 300_000 }, () => {
  const cases = [frames, between(1, 2), placesIn(0), placesIn(5100)];
  const property = fc.asyncProperty(...cases, async (frame, page, upper, lower) => {
    const original = twinPages(frame);
    const signed = await sealWith(original, [
      { participantId: BY_AUTOGRAPH, page, ...upper },
      { participantId: BY_EFIRMA, page, ...lower },
    ]);
    expect(original.equals(signed.subarray(0, original.length))).toBe(!frame.isCopy);

    for (const paint of Object.values(PAINTERS)) {
      const twin = 3 - page;
      expect(changedPixels(await paint(original, twin), await paint(signed, twin))).toHaveLength(0);

      const picture = await paint(signed, page);
      const changed = changedPixels(await paint(original, page), picture);
      const [drawn, written] = [upper, lower].map(place => inPixels(place, picture));
      const [ink, letters] = [drawn, written].map(box => changed.filter(dot => isIn(box, dot)));
      expect(ink.length + letters.length).toBe(changed.length);
      expect(letters.length).toBeGreaterThan(150);

      const side = 0.88 * Math.min(drawn.width, drawn.height);
      const mean = axis => ink.reduce((sum, dot) => sum + dot[axis], 0) / ink.length;
      expect(Math.abs(drawn.x + drawn.width / 2 - 0.2 * side - mean('x'))).toBeLessThan(2);
      expect(Math.abs(drawn.y + drawn.height / 2 - 0.375 * side - mean('y'))).toBeLessThan(2);
    }
  });
  return fc.assert(property, { numRuns: 40, endOnFailure: true });
});

it('on an odd file, a mark changes nothing outside its box', { timeout: 300_000 }, async () => {
  const faults = [];
  let marked = 0;
  for (const recipe of fc.sample(recipes, { numRuns: 80, examples: RARE_RECIPES })) {
    const original = oddPdf(recipe, sealing.dataDir);
    if (!(await inspectPdf(original).catch(() => null))) continue;
    const plain = await sealWith(original, []);
    const signed = await sealWith(original, [{ participantId: ALL_BLACK, ...PLACE }]);
    for (const paint of Object.values(PAINTERS)) {
      const before = await paint(plain, 1).catch(() => null);
      const changed = before ? changedPixels(before, await paint(signed, 1)) : [];
      if (changed.length > 0) marked++;
      if (!changed.every(dot => isIn(inPixels(PLACE, before), dot)))
        faults.push(`${paint.name}: ${JSON.stringify(recipe)}`);
    }
  }
  expect(faults).toEqual([]);
  expect(marked).toBeGreaterThan(40);
});

describe.each(Object.entries(PAINTERS))('in %s', (_, paint) => {
  function luminanceAt({ width, data }, x, y) {
    const [red, green, blue] = [...data.subarray(4 * (y * width + x))]
      .slice(0, 3)
      .map(value => (value / 255) ** 2.2);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  }

  it.each([
    [1, 4.5],
    [20, 2.3],
  ])('black print under %i all-black autographs keeps a contrast of %d', async (count, least) => {
    const marks = Array(count).fill({ participantId: ALL_BLACK, ...WHOLE_PAGE });
    const picture = await paint(await sealWith(onePagePdf(), marks), 1);
    const [print, paper] = [luminanceAt(picture, 40, 160), luminanceAt(picture, 100, 100)];
    expect(paper).toBeLessThan(0.3);
    expect(paper / print).toBeGreaterThan(least);
  });

  it('a page that draws its own /Annots as a resource stays as it was', async () => {
    const original = onePagePdf({
      page: '/Annots[/Indexed/DeviceRGB 0<ff0000>]',
      resources: '/ColorSpace 3 0 R',
      content: '/Annots cs 0 sc 10 10 50 50 re f',
    });
    const signed = await sealWith(original, [{ participantId: BY_EFIRMA, ...PLACE }]);
    expect(changedPixels(await paint(original, 1), await paint(signed, 1))).toHaveLength(0);
  });
});

it('marks print as they show', async () => {
  const signed = await sealWith(onePagePdf(), [{ participantId: BY_EFIRMA, ...PLACE }]);
  const printed = await PAINTERS.pdfjs(signed, 1, 'print');
  expect(changedPixels(await PAINTERS.pdfjs(onePagePdf(), 1), printed)).not.toHaveLength(0);
  expect(changedPixels(await PAINTERS.pdfjs(signed, 1), printed)).toHaveLength(0);
});

it('the same marks are laid out as the same bytes', async () => {
  const marks = [BY_EFIRMA, BY_AUTOGRAPH].map(participantId => ({ participantId, ...PLACE }));
  const { certificate } = sealing.tools.sealKey;
  const terms = { date: new Date(0), testEvidence: true, certificate, capacity: 8 };
  const layOut = async () =>
    Buffer.concat((await layOutPdf(await inputWith(onePagePdf(), marks), terms)).parts);
  expect((await layOut()).equals(await layOut())).toBe(true);
});

it('another document’s marks are not drawn', async () => {
  const elsewhere = { participantId: BY_EFIRMA, ...PLACE, documentId: input.envelope.id };
  const signed = saveIn(sealing.dataDir, await sealWith(onePagePdf(), [elsewhere]));
  expect(pageTextsOf(signed)[0].trim()).toBe('');
});

it('an e.firma’s mark has the certificate’s name, tax ID and time, in a file that verifies', async () => {
  const signer = { ...PARTY, name: 'Xochi', holderName: PARTY.name, marks: [PLACE] };
  const { signedPdf, input: sealed } = await sealing.seal({ signers: [signer], reviewers: [] });
  const [{ timestampAt }] = Object.values(sealed.signatures);
  const file = saveIn(sealing.dataDir, signedPdf);

  const [text] = pageTextsOf(file);
  const clock = new Date(timestampAt - 6 * 3_600_000).toISOString().slice(11, 19).replace(/^0/, '');
  for (const fact of [PARTY.name, PARTY.taxId, `${clock} UTC-6`]) expect(text).toContain(fact);
  expect(faultsOf(file)).toEqual([]);
  expect(signaturesOf(file)).toEqual([{ valid: true, whole: true }]);
  expect((await verifyFile(signedPdf, sealing.trust)).report.verdict).toBe('valid');
});
