import { createRequire } from 'node:module';
import path from 'node:path';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PNG } from 'pngjs';
import { runTool } from './pdf-tools';

const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

async function pdfjs(file: Uint8Array, number: number, intent = 'display') {
  const pdf = await getDocument({
    data: new Uint8Array(file),
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport, intent }).promise;
  const { width, height, data } = context.getImageData(0, 0, canvas.width, canvas.height);
  await pdf.destroy();
  return { width, height, data };
}

async function poppler(file: Uint8Array, number: number) {
  const options = ['-png', '-cropbox', '-r', '72', '-f', `${number}`, '-l', `${number}`, '-'];
  return PNG.sync.read(runTool('pdftoppm', options, { input: file }).stdout);
}

/** Each gives a page as displayed, in RGBA. */
export const PAINTERS = { pdfjs, poppler };

/** The pixels that differ between two pictures of one size. */
export function changedPixels(before, { width, data }) {
  const changed = [];
  for (let at = 0; at < data.length; at += 4) {
    if ([0, 1, 2].every(channel => before.data[at + channel] === data[at + channel])) continue;
    const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
    changed.push({ x: x + 0.5, y: y + 0.5 });
  }
  return changed;
}
