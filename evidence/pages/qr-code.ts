import { encode } from 'uqr';
import type { Block } from './blocks';

export function qrCode(text: string, side: number): Block {
  const { data, size } = encode(text, { ecc: 'M', border: 0 });
  const runs = data.flatMap((modules, y) => {
    const bits = modules.map(Number).join('');
    return Array.from(bits.matchAll(/1+/g), run => `${run.index} ${y} ${run[0].length} 1 re`);
  });
  const scale = (1 / size).toFixed(6);
  const operators = `${scale} 0 0 ${scale} 0 0 cm 0 g ${runs.join('\n')} f`;
  return {
    height: side,
    draw: (canvas, x, y) => canvas.figure(operators, { x, y, width: side, height: side }),
  };
}
