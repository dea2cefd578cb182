const LOCAL_HEADER = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
const END_RECORD = 0x06054b50;
const END_RECORD_BYTES = 22;

export interface ZipProgress {
  add: (chunk: Uint8Array) => void;
  /** How many files have arrived whole. */
  files: () => number;
  isWhole: () => boolean;
}

const viewOf = (bytes: number[]): DataView => new DataView(Uint8Array.from(bytes).buffer);

/** Follows one of the server's ZIPs as it arrives, from each file's header to the next. */
export function followZip(): ZipProgress {
  let started = 0;
  let toSkip = 0;
  let inDirectory = false;
  /** The header that is arriving or, in the directory, its last bytes. */
  let kept: number[] = [];

  function readHeader(): void {
    const header = viewOf(kept);
    inDirectory = header.getUint32(0, true) !== LOCAL_HEADER;
    if (inDirectory) return;
    // Its data, its name and its extra fields.
    toSkip = header.getUint32(18, true) + header.getUint16(26, true) + header.getUint16(28, true);
    started++;
    kept = [];
  }

  return {
    add(chunk) {
      let rest = chunk;
      while (rest.length > 0 && !inDirectory) {
        const taken = Math.min(rest.length, toSkip || LOCAL_HEADER_BYTES - kept.length);
        if (toSkip > 0) toSkip -= taken;
        else if (kept.push(...rest.subarray(0, taken)) === LOCAL_HEADER_BYTES) readHeader();
        rest = rest.subarray(taken);
      }
      if (!inDirectory) return;
      kept = [...kept, ...rest.subarray(-END_RECORD_BYTES)].slice(-END_RECORD_BYTES);
    },
    files: () => (toSkip > 0 ? started - 1 : started),
    isWhole: () => inDirectory && viewOf(kept).getUint32(0, true) === END_RECORD,
  };
}
