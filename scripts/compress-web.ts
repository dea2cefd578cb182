import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico|wasm|pack)$/;
/** What people wait for on a first visit. The best level saves 8%, and takes many times as long. */
const WAITED_FOR = /\.(js|html)$|(LacreSans|Foxit).*\.pack$/;

/** Writes the .br and .gz twins that the server sends, so that it compresses nothing itself. */
export async function compressWeb(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter(name =>
    COMPRESSIBLE.test(name),
  );
  await Promise.all(
    names.map(async name => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      const params = { [constants.BROTLI_PARAM_QUALITY]: WAITED_FOR.test(name) ? 11 : 9 };
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}
