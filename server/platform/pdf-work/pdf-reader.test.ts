import { MAX_PDF_BYTES } from '@core/limits';
import { folderForTest } from '@test/support/platform';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createPdfReader } from './pdf-reader';

it('gives each file whole, with nothing of the one before', () => {
  const [read, path] = [createPdfReader(), join(folderForTest(), 'file')];
  for (const [fill, size] of [900, 0, 10, MAX_PDF_BYTES, MAX_PDF_BYTES + 1, 5].entries()) {
    const bytes = Buffer.alloc(size, fill + 1);
    writeFileSync(path, bytes);
    expect(read(path).equals(bytes), `${size} bytes`).toBe(true);
  }
});
