import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { text } from './browser';
import type { TestFile } from './envelopes';
import { folderForTest } from './platform';
import { waitFor } from './wait-for';

/** Drags real files in, and drops them once the page says any `promise`. A name can have a folder. */
export async function dropFiles(page: Page, promise: string | null, ...files: TestFile[]) {
  const root = folderForTest();
  for (const { name, bytes } of files) {
    mkdirSync(path.join(root, path.dirname(name)), { recursive: true });
    writeFileSync(path.join(root, name), bytes);
  }
  const dragged = new Set(files.map(({ name }) => path.join(root, name.split('/')[0])));
  const data = { items: [], files: [...dragged], dragOperationsMask: 1 };
  const session = await page.context().newCDPSession(page);
  const drag = (type, x, y) => session.send('Input.dispatchDragEvent', { type, x, y, data });
  const { width, height } = page.viewportSize();
  // In a wide window the files come in over the document, whose frame may still be loading.
  await waitFor(`"${promise}"`, async () => {
    for (const type of ['dragEnter', 'dragOver']) await drag(type, width * 0.8, height / 2);
    return promise === null || text(page.getByRole('dialog'), promise).isVisible();
  });
  for (const type of ['dragEnter', 'dragOver', 'drop']) await drag(type, 2, 2);
}
