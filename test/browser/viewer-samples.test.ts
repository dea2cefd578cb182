import { text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { createDraft } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { hasSamples, readSample, sampleManifest } from '@test/support/samples';
import { inkOn, likeness, popplerInk, totalInk } from '@test/support/viewer-ink';
import { documentPath, drawnPage } from '@test/support/viewer-screen';
import { expect, test } from 'vitest';

const { sandbox, open } = await startBrowserSuite();

test.skipIf(!hasSamples)(
  'the 32 samples without a password show, with their page count and the ink that poppler draws',
  { timeout: 400_000 },
  async () => {
    const samples = sampleManifest('pdf').filter(({ encryption }) => encryption === 'none');
    expect(samples).toHaveLength(32);
    const xochilt = await signIn(sandbox);
    const page = await open({ as: xochilt, deviceScaleFactor: 2 });

    for (const { file: name, pages } of samples) {
      const bytes = readSample('pdf', name);
      const { documents } = await createDraft(xochilt, { documents: [{ name, bytes }] });
      await page.goto(documentPath(documents[0]));
      expect.soft(await text(page, /^1 \/ /).textContent(), name).toBe(`1 / ${pages}`);

      const [ours, popplers] = [await inkOn(drawnPage(page, 1)), popplerInk(bytes)];
      expect.soft(await text(page, 'could not be shown').count(), name).toBe(0);
      // The two smooth thin strokes differently. One sample is a blank page.
      expect.soft(totalInk(ours), name).toBeGreaterThanOrEqual(totalInk(popplers) / 2.5);
      expect.soft(totalInk(ours), name).toBeLessThanOrEqual(totalInk(popplers) * 2.5);
      if (totalInk(popplers) > 0) expect.soft(likeness(ours, popplers), name).toBeGreaterThan(0.9);
    }
  },
);
