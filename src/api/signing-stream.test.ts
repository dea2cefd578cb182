import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { readSigningStages } from './signing-stream';
import { UnreachableError } from './unreachable-error';

const linesOf = (...lines) => Buffer.from(lines.map(line => `${JSON.stringify(line)}\n`).join(''));
const envelope = { title: 'Cesión de derechos, año 2027' };
const ANSWER = linesOf(
  { stage: 'timestamping' },
  { stage: 'conserving' },
  { stage: 'done', envelope },
);

it('reads the same stages wherever the network splits the answer', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(ANSWER.length), { size: 'medium' }), async cuts => {
      const starts = [0, ...cuts.toSorted((a, b) => a - b)];
      const chunks = starts.map((start, index) => ANSWER.subarray(start, starts[index + 1]));
      const onStage = vi.fn();
      expect(await readSigningStages(ReadableStream.from(chunks), onStage)).toEqual(envelope);
      expect(onStage.mock.calls).toEqual([['timestamping'], ['conserving']]);
    }),
  );
});

it('reports a stage while the answer is still open', async () => {
  const open = new ReadableStream({
    start: stream => stream.enqueue(linesOf({ stage: 'timestamping' })),
  });
  expect(await new Promise(resolve => readSigningStages(open, resolve))).toBe('timestamping');
});

it('throws the error that ends the answer', async () => {
  const failure = linesOf({ error: { code: 'timestamp_unavailable', message: 'Down' } });
  await expect(readSigningStages(ReadableStream.from([failure]), vi.fn())).rejects.toMatchObject({
    code: 'timestamp_unavailable',
  });
});

it('never takes a cut answer for a signature', async () => {
  const cut = ReadableStream.from([ANSWER.subarray(0, -5)]);
  const broken = new ReadableStream({ start: stream => stream.error(new Error('Reset')) });
  await expect(readSigningStages(cut, vi.fn())).rejects.toThrow(UnreachableError);
  await expect(readSigningStages(broken, vi.fn())).rejects.toThrow(UnreachableError);
});
