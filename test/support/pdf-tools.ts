import JSZip from 'jszip';
import { spawnSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function runTool(program: string, args: string[], options = {}) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    maxBuffer: 2 ** 29,
    ...options,
  });
  if (error) throw error;
  return { status, stdout, stderr };
}

const textFrom = (program: string, ...args: string[]) => runTool(program, args).stdout.toString();

export function saveIn(folder: string, contents: Uint8Array, name = `${randomUUID()}.pdf`) {
  const file = path.join(folder, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, contents);
  return file;
}

export async function unpackIn(parent: string, zip: Uint8Array) {
  const folder = path.join(parent, randomUUID());
  for (const entry of Object.values((await JSZip.loadAsync(zip)).files))
    saveIn(folder, await entry.async('nodebuffer'), entry.name);
  return folder;
}

/** A hash of the first pages as poppler paints them, form values and annotations included. */
export function pictureOf(file: string, pageCount: number) {
  const resolution = pageCount > 20 ? '12' : '50';
  const { stdout } = runTool('pdftoppm', ['-r', resolution, '-l', String(pageCount), file]);
  if (stdout.length === 0) throw new Error(`${file} did not render`);
  return createHash('sha256').update(stdout).digest('hex');
}

/** The text of each page from `first` on, with runs of spaces as one. */
export function pageTextsOf(file: string, first = 1) {
  const pages = textFrom('pdftotext', '-raw', '-f', String(first), file, '-').split('\f');
  return pages.slice(0, -1).map(page => page.replace(/\s+/g, ' '));
}

/** The kinds of fault that qpdf finds, without the places where it finds them. */
export function faultsOf(file: string) {
  const { stderr } = runTool('qpdf', ['--check', file]);
  const faults = stderr.toString().replaceAll(file, '').replace(/\d+/g, 'N').split('\n');
  return [...new Set(faults.filter(Boolean))];
}

export function signaturesOf(file: string) {
  const [, ...reports] = textFrom('pdfsig', '-nocert', file).split(/^Signature #/m);
  return reports
    .filter(report => report.includes('Signed Ranges'))
    .map(report => ({
      valid: report.includes('Signature is Valid'),
      whole: report.includes('- Total document signed'),
    }));
}

export const xmpOf = (pdf: Uint8Array) =>
  runTool('pdfinfo', ['-meta', '-'], { input: pdf }).stdout.toString();

const describedByQpdf = (file: string, key: string) =>
  JSON.parse(textFrom('qpdf', '--json', `--json-key=${key}`, file))[key];

export const attachmentKeysOf = (file: string) => Object.keys(describedByQpdf(file, 'attachments'));

export const attachmentOf = (file: string, key: string) =>
  runTool('qpdf', [`--show-attachment=${key}`, file]).stdout;

export function formValuesOf(file: string) {
  const fields = describedByQpdf(file, 'acroform').fields.filter(each => each.fieldtype !== '/Sig');
  return fields.map(({ fullname, value }) => [fullname, value]);
}
