import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { LOSS_PHRASES } from './losses';

test('the installed pdf.js still logs each phrase that is listened for', () => {
  const source = ['pdf.mjs', 'pdf.worker.mjs']
    .map(name => readFileSync(`node_modules/pdfjs-dist/legacy/build/${name}`, 'utf8'))
    .join()
    .replace('decodeScan - ${partialMsg}', 'decodeScan - unexpected');
  expect(LOSS_PHRASES.filter(phrase => !source.includes(phrase))).toEqual([]);
});
