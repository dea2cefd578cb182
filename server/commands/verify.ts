import { LOCALES, type Locale } from '@core/locale';
import { emptyTrust } from '@evidence/trust/trust-store';
import { verifyFile } from '@evidence/verify/verify-file';
import { Command, Option } from 'commander';
import { readFile, writeFile } from 'node:fs/promises';
import { asSetupError, configuredTrustFolder, openTrustFolder, trustOption } from './trust-folder';
import { describeReport } from './verify-text';

interface VerifyOptions {
  trust?: string;
  json?: boolean;
  original?: string;
  lang: Locale;
}

async function verify(file: string, options: VerifyOptions): Promise<void> {
  const bytes = await readFile(file).catch(asSetupError);
  const folder = options.trust ?? configuredTrustFolder();
  if (!folder) console.error('No trust folder was given, so nothing is trusted: use --trust.\n');
  const trust = folder ? await openTrustFolder(folder) : emptyTrust();

  const { report, original } = await verifyFile(bytes, trust, file);
  console.log(
    options.json ? JSON.stringify(report, null, 2) : describeReport(report, options.lang),
  );
  process.exitCode = report.verdict === 'valid' ? 0 : 1;

  if (!options.original) return;
  if (original) await writeFile(options.original, original, { flag: 'wx' }).catch(asSetupError);
  else console.error('\nNo original was written: this file does not prove one.');
}

export function verifyCommand(): Command {
  return new Command('verify')
    .description('check a signed PDF or an evidence file offline; exits with 0 only if it is valid')
    .argument('<file>', 'a signed PDF or an evidence ZIP')
    .addOption(trustOption())
    .option('--json', 'print the report as JSON')
    .option('--original <file>', 'write the document that was signed to a new file')
    .addOption(
      new Option('--lang <language>', 'the report’s language').choices(LOCALES).default('en'),
    )
    .action(verify);
}
