import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestFile } from '../support/envelopes';

/** What a phone holds outside the app's memory. The stand-ins in native/ read and write it. */
export function newDevice() {
  const disk = mkdtempSync(path.join(tmpdir(), 'lacre-phone-'));
  for (const folder of ['document', 'cache']) mkdirSync(path.join(disk, folder));
  return {
    disk,
    size: { width: 390, height: 844 },
    keychain: new Map<string, string>(),
    storage: new Map<string, string>(),
    /** Aborted in airplane mode. */
    radio: new AbortController(),
    networkListeners: new Set<() => void>(),
    /** What the person chooses in the next file picker. Nothing cancels it. */
    nextPick: [] as TestFile[],
    /** What the person chooses in the next date dialog. */
    nextDay: 0,
    shared: [] as TestFile[],
    /** What another app has shared, on Android. */
    incoming: [] as object[],
    notices: [] as { title: string; body: string }[],
  };
}

export type Device = ReturnType<typeof newDevice>;

/** The device as this launch found it, so that a killed app can write nothing more. */
export const device: Device = globalThis.device;
