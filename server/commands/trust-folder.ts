import { loadTrust, type TrustStore } from '@evidence/trust/trust-store';
import { readDataSettings } from '@server/platform/settings/read-settings';
import { SetupError } from '@server/platform/setup-error';
import { Option } from 'commander';
import { statSync } from 'node:fs';

export function trustOption(): Option {
  return new Option('--trust <folder>', 'the trust folder (default: the server’s)');
}

/** Null on a machine where no server is set up. */
export function configuredTrustFolder(): string | null {
  const { LACRE_TRUST_DIR, LACRE_DATA_DIR } = process.env;
  return LACRE_TRUST_DIR || (LACRE_DATA_DIR ? readDataSettings(process.env).trustFolder : null);
}

/** For failures that come from the paths and files that the user named. */
export function asSetupError(error: unknown): never {
  throw new SetupError(error instanceof Error ? error.message : String(error));
}

export async function openTrustFolder(folder: string): Promise<TrustStore> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new SetupError(`There is no trust folder at ${folder}: \`lacre trust add\` makes one`);
  }
  return loadTrust(folder).catch(asSetupError);
}
