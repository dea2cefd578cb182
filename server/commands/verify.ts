import { LOCALES, type Locale } from '@core/locale';
import type { Verdict } from '@core/schemas/report';
import type { Collection } from '@evidence/collection/open-collection';
import { emptyTrust, type TrustStore } from '@evidence/trust/trust-store';
import { verifyFile } from '@evidence/verify/verify-file';
import { openCollection, verifyCollection } from '@server/operations/verify-collection';
import { SetupError } from '@server/platform/setup-error';
import { Command, Option } from 'commander';
import { readFile, writeFile } from 'node:fs/promises';
import { asSetupError, configuredTrustFolder, openTrustFolder, trustOption } from './trust-folder';
import { describeCollection } from './verify-collection-text';
import { describeReport } from './verify-text';

const PROGRESS_EVERY_FILES = 200;

interface VerifyOptions {
  trust?: string;
  json?: boolean;
  original?: string;
  lang: Locale;
}

async function trustFor(options: VerifyOptions): Promise<TrustStore> {
  const folder = options.trust ?? configuredTrustFolder();
  if (!folder) console.error('No trust folder was given, so nothing is trusted: use --trust.\n');
  return folder ? openTrustFolder(folder) : emptyTrust();
}

function conclude(report: { verdict: Verdict }, text: string, { json }: VerifyOptions): void {
  console.log(json ? JSON.stringify(report, null, 2) : text);
  process.exitCode = report.verdict === 'valid' ? 0 : 1;
}

async function verifyOne(file: string, options: VerifyOptions): Promise<void> {
  const bytes = await readFile(file).catch(asSetupError);
  const { report, original } = await verifyFile(bytes, await trustFor(options), file);
  conclude(report, describeReport(report, options.lang), options);

  if (!options.original) return;
  if (original) await writeFile(options.original, original, { flag: 'wx' }).catch(asSetupError);
  else console.error('\nNo original was written: this file does not prove one.');
}

async function verifyMany(collection: Collection, options: VerifyOptions): Promise<void> {
  if (options.original) throw new SetupError('--original takes one signed PDF or evidence file');
  const report = await verifyCollection(collection, await trustFor(options), (checked, total) => {
    if (checked % PROGRESS_EVERY_FILES === 0) console.error(`Checked ${checked} of ${total} files`);
  });
  conclude(report, describeCollection(report, options.lang), options);
}

async function verify(place: string, options: VerifyOptions): Promise<void> {
  const collection = await openCollection(place).catch(asSetupError);
  if (!collection) return verifyOne(place, options);
  return verifyMany(collection, options).finally(() => collection.close?.());
}

export function verifyCommand(): Command {
  return new Command('verify')
    .description('check signed files offline; exits with 0 only if all are valid')
    .argument('<file>', 'a signed PDF, an evidence ZIP, an export’s ZIP or a folder')
    .addOption(trustOption())
    .option('--json', 'print the report as JSON')
    .option('--original <file>', 'write the document that was signed to a new file')
    .addOption(
      new Option('--lang <language>', 'the report’s language').choices(LOCALES).default('en'),
    )
    .action(verify);
}
