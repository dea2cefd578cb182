import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createUploadRoom } from './upload-room';

const SHARE = 100_000_000;

/** Uploads that never end. Each says whether it was let in. */
function endlessUploads() {
  const holdRoom = createUploadRoom();
  return (party: string, sizeBytes: number, room = 'open') => {
    let admitted = false;
    const work = () => new Promise(() => (admitted = true));
    holdRoom({ room, party, sizeBytes, shareBytes: SHARE }, work).catch(() => undefined);
    return admitted;
  };
}

it('leaves a whole share beside a party that has filled its own, and in another room', () => {
  const upload = endlessUploads();
  expect([upload('a', SHARE), upload('a', 1), upload('b', SHARE)]).toEqual([true, false, true]);
  expect([upload('c', SHARE), upload('c', SHARE, 'signed in')]).toEqual([false, true]);
});

it('stays under three shares, and has room for a small file whatever five parties hold', () => {
  const request = fc.tuple(fc.constantFrom(...'abcde'), fc.integer({ min: 1, max: SHARE }));
  const holds = fc.property(fc.array(request, { maxLength: 80, size: 'max' }), requests => {
    const upload = endlessUploads();
    const admitted = requests.filter(([party, size]) => upload(party, size));
    expect(admitted.reduce((sum, [, size]) => sum + size, 0)).toBeLessThan(3 * SHARE);
    expect(upload('bystander', SHARE / 25)).toBe(true);
  });
  fc.assert(holds);
});
