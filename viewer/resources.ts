import { readRange } from './file-parts';
import { noteLack, reportIncomplete } from './incomplete';
import type { PackIndex } from './packs';

function embeddedText(id: string): string {
  const text = document.getElementById(id)?.textContent;
  if (!text) throw new Error(`The viewer was built without ${id}`);
  return text;
}

function addressOf(script: BlobPart): string {
  return URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
}

export function workerAddress(): string {
  return addressOf(embeddedText('worker'));
}

const INDEX = JSON.parse(embeddedText('packs')) as PackIndex;

async function packedFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const place = INDEX[path];
  if (!place) throw new Error(`The viewer was built without ${path}`);
  const [pack, begin, end] = place;
  return readRange(begin, end, pack).catch((error: unknown) => {
    noteLack(pack);
    throw error;
  });
}

/** Without it pdf.js draws on, with another font or with none, so the reader is told here. */
function neededFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  return packedFile(path).catch((error: unknown) => {
    reportIncomplete();
    throw error;
  });
}

export async function importScript(path: string): Promise<unknown> {
  return import(addressOf(await neededFile(path)));
}

/** Settings for iOS Lockdown Mode, which takes away WebAssembly and a document's own fonts. */
export async function lockdownSettings(): Promise<object> {
  // pdf.js wants this address beforehand. A picture that then finds no decoder is logged as a loss.
  const decoder = await packedFile('wasm/openjpeg_nowasm_fallback.js').catch(() => '');
  return {
    useWasm: false,
    // pdf.js appends its JPEG 2000 script's name to this. After a "#" that changes nothing.
    wasmUrl: `${addressOf(decoder)}#/`,
    disableFontFace: true,
  };
}

/** pdf.js would fetch these from a server; here the app hands them over. */
export const PACKED_RESOURCES = {
  CMapReaderFactory: class {
    async fetch({ name }: { name: string }): Promise<object> {
      return { cMapData: await neededFile(`cmaps/${name}.bcmap`), isCompressed: true };
    }
  },
  StandardFontDataFactory: class {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return neededFile(`standard_fonts/${filename}`);
    }
  },
  WasmFactory: class {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return neededFile(`wasm/${filename}`);
    }
  },
};
