import { readCertificate } from './certificate';
import { CredentialError, type CredentialProblem } from './credential-error';
import { blocksIn, type CredentialBlock } from './credential-file';
import { keyFileOf } from './encrypted-key';
import { MAX_CREDENTIAL_FILES } from './limits';
import { hasPair, type FoundFiles, type NamedFile } from './picked-files';

export interface SortedFiles extends FoundFiles {
  /** Why they make no whole e.firma, where one of them is to blame. */
  problem: CredentialProblem | null;
}

/** The most telling first. */
const PROBLEMS = [
  'invoice_seal',
  'key_unencrypted',
  'key_unsupported',
  'not_key',
  'not_certificate',
  'bundle_unreadable',
  'not_taxpayer_certificate',
  'certificate_request',
  'not_credential',
] as const satisfies CredentialProblem[];

/** For a file whose contents say nothing. */
function problemByName(name: string): CredentialProblem {
  if (/\.key$/i.test(name)) return 'not_key';
  if (/\.(cer|crt)$/i.test(name)) return 'not_certificate';
  if (/\.(pfx|p12)$/i.test(name)) return 'bundle_unreadable';
  return /\.(req|ren|sdg)$/i.test(name) ? 'certificate_request' : 'not_credential';
}

function addBlock(found: FoundFiles, name: string, block: CredentialBlock): void {
  switch (block.content) {
    case 'certificate': {
      const { der, publicKey, ...facts } = readCertificate(block.der);
      if (!facts.isEfirma) throw new CredentialError('invoice_seal');
      found.certificates.push({ name, bytes: der, facts });
      break;
    }
    case 'key':
      found.keys.push({ name, bytes: keyFileOf(block) });
      break;
    case 'pkcs12':
      found.bundles.push({ name, bytes: block.der });
      break;
    case 'plain_key':
      throw new CredentialError('key_unencrypted');
    case 'request':
      throw new CredentialError('certificate_request');
    case 'other':
      throw new CredentialError(problemByName(name));
  }
}

/** Finds the parts of e.firmas among files, by their contents. Whatever else is there is left. */
export function sortFiles(files: readonly NamedFile[]): SortedFiles {
  if (files.length > MAX_CREDENTIAL_FILES) throw new CredentialError('too_many_files');
  const found: FoundFiles = { certificates: [], keys: [], bundles: [] };
  const problems = new Set<CredentialProblem>();

  for (const { name, bytes } of files) {
    const noteFailure = (read: () => void): void => {
      try {
        read();
      } catch (error) {
        problems.add(error instanceof CredentialError ? error.problem : problemByName(name));
      }
    };
    noteFailure(() => {
      const blocks = blocksIn(bytes);
      if (blocks.length === 0) problems.add(problemByName(name));
      for (const block of blocks) noteFailure(() => addBlock(found, name, block));
    });
  }

  const { certificates, keys, bundles } = found;
  if (bundles.length > 0 || hasPair(found)) return { ...found, problem: null };
  if (certificates.length > 0) problems.delete('invoice_seal');
  return {
    ...found,
    // A key that comes with an invoice seal is the seal's.
    keys: problems.has('invoice_seal') ? [] : keys,
    problem: PROBLEMS.find(problem => problems.has(problem)) ?? null,
  };
}
