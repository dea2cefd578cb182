import { sha256Hex } from '@evidence/pki/digest';
import { createRequire } from 'node:module';
import path from 'node:path';
import { AnnotationMode, getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { runTool } from './pdf-tools';

const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

async function paintWithPdfjs(pdf, number: number) {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const { canvas } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE_STORAGE }).promise;
  return sha256Hex(canvas.data());
}

/** A hash of each page up to `last`, as the app's viewer paints it. None if the file won't open. */
export async function pdfjsPictures(file: Uint8Array, last: number) {
  const task = getDocument({
    data: new Uint8Array(file),
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    wasmUrl: `${PDFJS}/wasm/`,
    isEvalSupported: false,
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  const pdf = await task.promise.catch(() => ({ numPages: 0 }));
  const pictures = [];
  for (let number = 1; number <= Math.min(last, pdf.numPages); number++)
    pictures.push(await paintWithPdfjs(pdf, number).catch(() => 'unpaintable'));
  await task.destroy();
  return pictures;
}

/** The same, as poppler paints it. */
export function popplerPictures(file: Uint8Array, last: number) {
  const { stdout } = runTool('pdftoppm', ['-r', '72', '-l', String(last), '-'], { input: file });
  const [, ...pages] = stdout.toString('latin1').split(/P6\n(?=\d+ \d+\n255\n)/);
  return pages.map(page => sha256Hex(Buffer.from(page, 'latin1')));
}

/** The crop box and rotation of each page up to `last`. */
async function pdfjsFrames(file: Uint8Array, last: number) {
  const task = getDocument({ data: new Uint8Array(file), verbosity: VerbosityLevel.ERRORS });
  const frames = [];
  for (let number = 1; number <= last; number++) {
    const page = await task.promise.then(pdf => pdf.getPage(number)).catch(() => null);
    frames.push(page && [...page.view, page.rotate]);
  }
  await task.destroy();
  return frames;
}

/** For each page up to `last`, whether poppler crops or turns it otherwise than pdf.js. */
async function framedOtherwise(file: Uint8Array, last: number) {
  const info = runTool('pdfinfo', ['-box', '-l', String(last), '-'], { input: file }).stdout;
  return (await pdfjsFrames(file, last)).map((frame, at) => {
    const numbers = ['CropBox', 'rot'].flatMap(key =>
      new RegExp(`^Page +${at + 1} ${key}: +(.*)`, 'm').exec(info.toString())?.[1].split(/ +/),
    );
    return frame?.some((value, place) => Math.abs(value - Number(numbers[place])) > 0.01);
  });
}

/** The viewers in which a signed PDF is not its original's pages, followed by one more at least. */
export async function viewersThatDiffer(
  original: Uint8Array,
  signed: Uint8Array,
  pageCount: number,
) {
  const differing = [];
  for (const [viewer, paint] of Object.entries({
    pdfjs: pdfjsPictures,
    poppler: popplerPictures,
  })) {
    const [before, after] = [
      await paint(original, pageCount + 1),
      await paint(signed, pageCount + 1),
    ];
    const showsEvidence = after.length > pageCount && after.pop() !== 'unpaintable';
    // A file that only the app's viewer can open is mended for the others.
    const isMended = viewer === 'poppler' && before.length === 0;
    let isSame = isMended || before.join() === after.join();
    if (!isSame && viewer === 'poppler' && before.length === after.length) {
      // A page that it framed otherwise than the signers' viewer is meant to change.
      const wasOtherwise = await framedOtherwise(original, pageCount);
      isSame = before.every((picture, at) => wasOtherwise[at] || picture === after[at]);
    }
    if (!showsEvidence || !isSame) differing.push(viewer);
  }
  if ((await framedOtherwise(signed, pageCount)).includes(true)) differing.push('their frames');
  return differing;
}
