import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { text } from './browser';
import type { TestFile } from './envelopes';
import { folderForTest } from './platform';

/** Drags real files over the page, and drops them once it says `promise`. A name can have a folder. */
export async function dropFiles(page: Page, promise: string, ...files: TestFile[]) {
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
  await drag('dragEnter', 2, 2);
  await text(page.getByRole('dialog'), promise).waitFor();
  // In a wide window, this is over the document.
  await drag('dragOver', width * 0.8, height / 2);
  await drag('dragOver', width * 0.8, height / 2 + 1);
  await drag('drop', width * 0.8, height / 2 + 1);
}
