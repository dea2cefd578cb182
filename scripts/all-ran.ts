import { readdirSync } from 'node:fs';
import path from 'node:path';

const TEST_FILE = /\.(test|spec)\.[cm]?[jt]sx?$/;
/** `npm run test:interop` runs the files in `interop`. */
const SKIPPED_FOLDER = /^(\..*|node_modules|dist|interop)$/;

export function testFilesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap(entry => {
    const place = path.join(folder, entry.name);
    if (!entry.isDirectory()) return TEST_FILE.test(entry.name) ? [place] : [];
    return SKIPPED_FOLDER.test(entry.name) ? [] : testFilesIn(place);
  });
}

/** Each runner passes when it finds nothing, and neither knows of a file that both overlook. */
export function ensureAllRan(expected: string[], ran: string[]): void {
  if (ran.length === 0) throw new Error('No test file matches.');
  const missed = expected.filter(file => !ran.includes(file));
  if (missed.length > 0) throw new Error(`Neither vitest nor jest ran ${missed.join(', ')}.`);
}
