import { SEAL } from '@core/seal-drawing';
import { PathBuilder } from '@libpdf/core';
import type { Box, Canvas } from './canvas';
import { COLOR } from './style';

function sealOperators(): string {
  const scale = 1 / SEAL.size;
  const operators = [`${scale} 0 0 ${scale} 0.5 0.5 cm`];
  const outline = (svgPath: string): PathBuilder =>
    new PathBuilder(
      content => operators.push(Buffer.from(content).toString()),
      () => null,
    ).appendSvgPath(svgPath);

  outline(SEAL.wax).fill({ color: COLOR.primary });
  for (const { d, width } of SEAL.impressions)
    outline(d).stroke({
      color: COLOR.paper,
      borderWidth: width,
      lineCap: 'round',
      lineJoin: 'round',
    });
  return operators.join('\n');
}

const OPERATORS = sealOperators();

export function drawSealMark(canvas: Canvas, box: Box): void {
  canvas.figure(OPERATORS, box);
}
