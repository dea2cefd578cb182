import type { FieldValues } from '@core/schemas/template-field';
import { findFields, type PdfField } from '@evidence/fill/find-fields';
import {
  prepareTemplate,
  type Misfit,
  type PlacedBox,
  type PreparedTemplate,
} from '@evidence/fill/prepare-template';
import type { PdfFacts } from '@evidence/pdf/inspect-pdf';
import { readFileSync, writeFileSync } from 'node:fs';
import type { ScratchFile } from '../storage/storage';
import { serveTasks } from './serve-tasks';

export interface TemplateFile extends ScratchFile {
  boxes: readonly PlacedBox[];
}

interface CheckTask {
  template: TemplateFile;
  rows: readonly FieldValues[];
}

interface FillTask {
  template: TemplateFile;
  values: FieldValues;
  path: string;
}

const TURN_MS = 100;
/** Parsed, a document takes many times its size. The latest is kept however large. */
const KEPT_BYTES = 4 * 1024 * 1024;
const KEPT_TEMPLATES = 20;

const kept = new Map<string, PreparedTemplate>();
let keptBytes = 0;

async function prepared({
  path,
  sha256,
  sizeBytes,
  boxes,
}: TemplateFile): Promise<PreparedTemplate> {
  const key = JSON.stringify([sha256, boxes]);
  const known = kept.get(key);
  if (known) return known;
  if (keptBytes + sizeBytes > KEPT_BYTES || kept.size >= KEPT_TEMPLATES) {
    kept.clear();
    keptBytes = 0;
  }
  const template = await prepareTemplate(readFileSync(path), boxes);
  kept.set(key, template);
  keptBytes += sizeBytes;
  return template;
}

// Files cross by path, so that the server never holds one in memory.
const tasks = {
  findFields: (path: string): Promise<PdfField[]> => findFields(readFileSync(path)),

  /** Checks as many of the first rows as one turn allows. */
  async check({ template, rows }: CheckTask): Promise<Misfit[][]> {
    const { check } = await prepared(template);
    const end = performance.now() + TURN_MS;
    const checked: Misfit[][] = [];
    for (const values of rows) {
      checked.push(check(values));
      if (performance.now() > end) break;
    }
    return checked;
  },

  async fill({ template, values, path }: FillTask): Promise<ScratchFile & PdfFacts> {
    const { bytes, ...facts } = await (await prepared(template)).fill(values);
    const isUnchanged = facts.sha256 === template.sha256;
    if (!isUnchanged) writeFileSync(path, bytes, { mode: 0o600 });
    return { ...facts, sizeBytes: bytes.length, path: isUnchanged ? template.path : path };
  },
};

export type FillTasks = typeof tasks;

serveTasks(tasks);
