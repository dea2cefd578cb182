import { signLayoutOnce } from '@evidence/package/seal-once';
import { checkSignedAttributes } from '@evidence/pki/check-cms';
import { sha256 } from '@evidence/pki/digest';
import { readCms } from '@evidence/pki/read-cms';
import { startSealing } from '@test/support/sealed-package';
import { afterAll, expect, it } from 'vitest';

const sealing = await startSealing();
afterAll(() => sealing.close());

it('a retry reuses its seal, unless an upgrade has changed the pages since', async () => {
  const entries = new Map();
  async function keep(name, order, contentOf) {
    entries.set(name, { content: contentOf(await order) });
    return order;
  }
  async function seal(digest: Buffer) {
    const tools = { ...sealing.tools, trust: sealing.trust, ledger: { entries, keep } };
    return Buffer.from((await signLayoutOnce({}, async () => ({ digest }), tools)).cms);
  }
  const [before, after] = ['before', 'after'].map(pages => sha256(Buffer.from(pages)));

  const first = await seal(before);
  expect(await seal(before)).toEqual(first);
  const second = await seal(after);
  expect(() => checkSignedAttributes(readCms(first), after)).toThrow();
  expect(() => checkSignedAttributes(readCms(second), after)).not.toThrow();
});
