import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;
// The last two levels take many times as long, for a few percent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes the .br and .gz twins that the server sends, so that it compresses nothing itself. */
export async function compressWeb(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter(name =>
    COMPRESSIBLE.test(name),
  );
  await Promise.all(
    names.map(async name => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}
