import { Report } from '@core/schemas/report';
import { openSealedPdf } from '@evidence/pdf/open-sealed-pdf';
import { sha256, sha256Hex } from '@evidence/pki/digest';
import { loadTrust } from '@evidence/trust/trust-store';
import { checkSignatory } from '@evidence/verify/check-signatory';
import { Checklist, worstResult } from '@evidence/verify/checklist';
import { formatNumbered } from '@evidence/verify/formats';
import { verifyFile } from '@evidence/verify/verify-file';
import fc from 'fast-check';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { expect, test } from 'vitest';

const numRuns = Number(process.env.LACRE_FUZZ_RUNS ?? 250);

// A package sealed anew has other keys and signatures, so the seed alone would not repeat a run.
const stored = (name: string) => path.join(import.meta.dirname, 'fuzzed', name);
const trust = await loadTrust(stored('trust'));
const envelope = JSON.parse(readFileSync(stored('envelope.json'), 'utf8'));
const evidenceZip = readFileSync(stored('evidence.zip'));
const signedPdf = await (await JSZip.loadAsync(evidenceZip)).file('signed.pdf').async('nodebuffer');
const { cms, attachments, original } = openSealedPdf(signedPdf);

/** Copies of the bytes with one to three of them changed, from `start` on. */
function changed(bytes: Uint8Array, start = 0) {
  const change = fc.tuple(
    fc.integer({ min: start, max: bytes.length - 1 }),
    fc.integer({ min: 1, max: 255 }),
  );
  return fc
    .uniqueArray(change, { minLength: 1, maxLength: 3, selector: ([at]) => at })
    .map(changes => {
      const copy = Buffer.from(bytes);
      for (const [at, mask] of changes) copy[at] ^= mask;
      return copy;
    });
}

const forAll = (files, check) =>
  fc.assert(
    fc.asyncProperty(files, async file => {
      const outcome = await verifyFile(file, trust);
      v.parse(Report, outcome.report);
      check(outcome);
    }),
    { numRuns, endOnFailure: true },
  );

// The seal's own value is the one part of a PDF that it cannot sign, so the file's hash may differ.
const withoutFileHash = report => ({ ...report, seal: { ...report.seal, signedSha256: null } });

function withSeal(value: Buffer) {
  const file = Buffer.from(signedPdf);
  file.write(value.toString('hex'), file.indexOf(Buffer.from(cms).toString('hex')));
  return file;
}

test.each([
  ['a signed PDF', signedPdf, changed(signedPdf)],
  ['its seal', signedPdf, changed(cms).map(withSeal)],
  ['an evidence file', evidenceZip, changed(evidenceZip)],
  ['its directory', evidenceZip, changed(evidenceZip, evidenceZip.length - 1500)],
])(
  'changed bytes in %s never give "valid" with another original or report',
  async (_, genuine, files) => {
    const expected = (await verifyFile(genuine, trust)).report;
    expect(expected.verdict).toBe('valid');
    await forAll(files, ({ report, original }) => {
      if (report.verdict !== 'valid') return;
      expect(withoutFileHash(report)).toEqual(withoutFileHash(expected));
      expect(sha256Hex(original)).toBe(envelope.documents[0].sha256);
    });
  },
);

test('no change before the seal’s value, where the pages are, leaves a PDF intact', async () => {
  const valueAt = Buffer.from(signedPdf).indexOf(Buffer.from(cms).toString('hex'));
  const files = changed(signedPdf.subarray(0, valueAt)).map(head =>
    Buffer.concat([head, signedPdf.subarray(valueAt)]),
  );
  await forAll(files, ({ report }) => expect(report.intact).toBe(false));
});

test('changed bytes in a signer’s own files never pass with other facts', () => {
  const [signer] = envelope.participants;
  const contents = { format: formatNumbered(1), envelope, originalDigest: sha256(original), trust };
  function check(files) {
    const list = new Checklist(signer.id);
    const facts = checkSignatory(signer, { ...contents, files }, list);
    return { ...facts, result: worstResult(list.checks) };
  }
  const expected = check(attachments);
  expect(expected.result).toBe('passed');
  const own = [...attachments].filter(([path]) => path.includes(signer.id));
  const variants = own.map(([path, bytes]) =>
    changed(bytes).map(copy => new Map(attachments).set(path, copy)),
  );
  fc.assert(
    fc.property(fc.oneof(...variants), files => {
      const found = check(files);
      if (found.result === 'passed') expect(found).toEqual(expected);
    }),
    { numRuns, endOnFailure: true },
  );
});
