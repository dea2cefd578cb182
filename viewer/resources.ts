import { base64 } from '@scure/base';

// Resources follow the script in the page, so that a file starts to open while they are parsed.
const pageParsed = new Promise(resolve => document.addEventListener('DOMContentLoaded', resolve));

function embeddedText(id: string): string {
  const text = document.getElementById(id)?.textContent;
  if (!text) throw new Error(`The viewer was built without ${id}`);
  return text;
}

async function embeddedFile(path: string): Promise<Uint8Array> {
  await pageParsed;
  return base64.decode(embeddedText(path));
}

const addresses: Record<string, string> = {};

export function scriptAddress(id: string): string {
  const type = 'text/javascript';
  return (addresses[id] ??= URL.createObjectURL(new Blob([embeddedText(id)], { type })));
}

export async function importScript(id: string): Promise<unknown> {
  await pageParsed;
  return import(scriptAddress(id));
}

/** Settings for iOS Lockdown Mode, which takes away WebAssembly and a document's own fonts. */
export async function lockdownSettings(): Promise<object> {
  await pageParsed;
  return {
    useWasm: false,
    // pdf.js appends its JPEG 2000 script's name to this. After a "#" that changes nothing.
    wasmUrl: `${scriptAddress('wasm/openjpeg_nowasm_fallback.js')}#/`,
    disableFontFace: true,
  };
}

/** pdf.js would fetch these from a server; here they are part of the page. */
export const EMBEDDED_RESOURCES = {
  CMapReaderFactory: class {
    async fetch({ name }: { name: string }): Promise<object> {
      return { cMapData: await embeddedFile(`cmaps/${name}.bcmap`), isCompressed: true };
    }
  },
  StandardFontDataFactory: class {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return embeddedFile(`standard_fonts/${filename}`);
    }
  },
  WasmFactory: class {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return embeddedFile(`wasm/${filename}`);
    }
  },
};
