import { TEST_EVIDENCE } from '@core/messages/terms';
import type { Manifest } from '../package/manifest';
import type { Canvas } from './canvas';
import { mexicoCityOffset } from './formats';
import { drawSealMark } from './seal-mark';
import { COLOR, COLUMN_WIDTH, PAGE, TEXT } from './style';
import { widthOf } from './text';
import { inBoth, WORDS } from './words';

const HEADER = { y: 42, height: 24 };
const FOOTER_Y = 738;

function drawBrand(canvas: Canvas): void {
  const { y, height } = HEADER;
  drawSealMark(canvas, { x: PAGE.left, y, width: height, height });
  canvas.text('Lacre', PAGE.left + height + 7, y, { ...TEXT.name, size: 14, lineHeight: height });
}

function drawTestMark(canvas: Canvas): void {
  const { y, height } = HEADER;
  const style = { ...TEXT.strong, color: COLOR.bad, lineHeight: height };
  const width = widthOf(inBoth(TEST_EVIDENCE), style) + height;
  const x = PAGE.right - width;
  canvas.panel({ x, y, width, height }, height / 2, COLOR.badTint, COLOR.bad);
  canvas.text(inBoth(TEST_EVIDENCE), x + height / 2, y, style);
}

/** What every evidence page carries, so that one found loose still says what it belongs to. */
export function drawFrames(pages: readonly Canvas[], manifest: Manifest): void {
  const offset = mexicoCityOffset(manifest.envelope.completedAt);
  const zone = `Horas en Tiempo Universal Coordinado (UTC) / Times in UTC · Ciudad de México: ${offset}`;
  const original = `${WORDS.originalHash.es}: ${manifest.document.sha256}`;

  pages.forEach((canvas, index) => {
    const number = `Evidencia ${index + 1} de ${pages.length}`;
    drawBrand(canvas);
    if (manifest.testEvidence) drawTestMark(canvas);
    canvas.rule({ x: PAGE.left, y: FOOTER_Y, width: COLUMN_WIDTH, height: 0.5 }, COLOR.hairline);
    canvas.text(zone, PAGE.left, FOOTER_Y + 5, TEXT.note);
    canvas.text(number, PAGE.right - widthOf(number, TEXT.label), FOOTER_Y + 5, TEXT.label);
    canvas.text(original, PAGE.left, FOOTER_Y + 16, TEXT.note);
  });
}
