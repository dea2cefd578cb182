import { sealPdf } from '@evidence/package/seal-pdf';
import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { viewersThatDiffer } from '@test/support/page-pictures';
import { startSealing } from '@test/support/sealed-package';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { oddPdf, RARE_RECIPES, recipes } from './odd-pdfs/generate';
import { withOriginal } from './with-original';

const FILES = Number(process.env.LACRE_ODD_PDFS ?? 120);

const sealing = await startSealing();
afterAll(() => sealing.close());
// A page that reached the manifest would paint this title.
const input = await sealing.prepare({ title: 'Renta 0 g 0 0 99 99 re f 2027', reviewers: [] });

it('an odd file is refused, or looks the same once sealed', { timeout: FILES * 2000 }, async () => {
  const outcomes = { original: 0, rewritten: 0 };
  const faults = [];
  for (const recipe of fc.sample(recipes, { numRuns: FILES, examples: RARE_RECIPES })) {
    const original = oddPdf(recipe, sealing.dataDir);
    const facts = await inspectPdf(original).catch(error => error);
    const outcome = facts.base ?? facts.problem;
    if (outcome) outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    else faults.push(`${facts}: ${JSON.stringify(recipe)}`);
    if (!facts.base) continue;

    const { parts } = await sealPdf(withOriginal(input, original, facts), sealing.tools);
    const bytes = Buffer.concat(parts);
    const viewers = await viewersThatDiffer(original, bytes, facts.pageCount);
    if (viewers.length > 0) faults.push(`Differs in ${viewers}: ${JSON.stringify(recipe)}`);
  }

  console.table({ generated: FILES, ...outcomes, faults: faults.length });
  expect(faults).toEqual([]);
  // Refusing every file would keep the rule too.
  expect(Math.min(outcomes.original, outcomes.rewritten)).toBeGreaterThan(FILES / 10);
});
