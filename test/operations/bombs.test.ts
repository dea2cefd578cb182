import { throwIfRefused } from '@core/api/client';
import { MAX_PDF_BYTES } from '@core/limits';
import { createDraft, upload } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { PDF_BOMBS, ZIP_BOMB } from './support/bombs';
import { siteForTest } from './support/site-for-test';
import { verifyOnline } from './support/verify-online';

it('refuses bombs and oversize bodies without holding them, while other calls answer', async () => {
  const site = await siteForTest();
  const server = await site.serve();
  const creator = await signIn(site);
  const draft = await createDraft(creator);
  const add = (bytes: Uint8Array) => upload(creator, draft.id, { name: 'Anexo.pdf', bytes });
  const figures: Record<string, object> = {};

  async function outcomeOf(name: string, call: Promise<unknown>) {
    const startedAt = performance.now();
    let outcome: unknown;
    let largestMb = 0;
    void call.catch(error => error.code ?? error).then(result => (outcome = result ?? 'accepted'));
    while (!outcome) {
      largestMb = Math.max(largestMb, ...(await server.memory()).values());
      expect(await creator.api('getEnvelope', { id: draft.id })).toEqual(draft);
    }
    figures[name] = {
      outcome,
      ms: Math.round(performance.now() - startedAt),
      mb: Math.round(largestMb),
    };
    expect(largestMb, name).toBeLessThan(1024);
    return outcome;
  }

  for (const [name, bytes] of Object.entries(PDF_BOMBS)) {
    expect(await outcomeOf(name, add(bytes)), name).toMatch(/^(too_large|not_pdf)$/);
    expect((await verifyOnline(site, bytes)).verdict).toBe('unsigned');
  }
  const verdict = verifyOnline(site, ZIP_BOMB).then(report => report.verdict);
  expect(await outcomeOf('a gigabyte in a ZIP', verdict)).toMatch(/^(too_large|invalid)$/);
  expect(await outcomeOf('a 50 MB upload', add(Buffer.alloc(2 * MAX_PDF_BYTES)))).toBe('too_large');
  const longJson = creator.send('/envelopes', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ title: 'x'.repeat(2 ** 20) }),
  });
  expect(await outcomeOf('a 1 MB title', longJson.then(throwIfRefused))).toBe('too_large');

  expect(await upload(creator, draft.id, 'Anexo.pdf')).toMatchObject({ position: 1 });
  expect(readdirSync(path.join(site.dataDir, 'files/scratch'))).toEqual([]);
  console.table(figures);
});
