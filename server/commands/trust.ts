import { lastDayOf, parseCertificate } from '@evidence/pki/certificate';
import { addAnchors, type Refusal } from '@evidence/trust/add-anchors';
import { PURPOSES, type Anchor, type Purpose } from '@evidence/trust/anchor';
import { readCertificatesAt } from '@evidence/trust/certificate-files';
import { SetupError } from '@server/platform/setup-error';
import { Command, InvalidArgumentError, Option } from 'commander';
import { describeCertificate, parseFingerprint } from './certificate-text';
import { asSetupError, configuredTrustFolder, openTrustFolder, trustOption } from './trust-folder';

interface AddOptions {
  trust?: string;
  for?: Purpose;
  fingerprint?: string[];
  policy?: string[];
  test?: boolean;
}

const CONFIRM = 'ask its owner for the SHA-256 fingerprint and pass it with --fingerprint';

const REFUSALS: Record<Refusal, string> = {
  no_purpose: `It is not recognised: say what it is for with --for, ${CONFIRM}.`,
  unconfirmed: `It is not recognised for this purpose: ${CONFIRM}.`,
  test_authority:
    'It belongs to SAT’s test set, whose private keys are public. Only --test adds it.',
  revoked: 'Its key is in the folder’s revoked/, and is never trusted again.',
  not_an_authority: 'Signers are trusted through their authority, and this is not one.',
  delegated_responder: 'It is not needed: an authority’s own OCSP responder is trusted through it.',
};

function addFingerprint(typed: string, earlier: string[] = []): string[] {
  return [...earlier, parseFingerprint(typed)];
}

function addPolicy(typed: string, earlier: string[] = []): string[] {
  if (/^[0-2](\.\d+)+$/.test(typed.trim())) return [...earlier, typed.trim()];
  throw new InvalidArgumentError('A policy is an OID, such as 2.16.484.101.10.316.2.1.1.2.1.');
}

function folderFrom({ trust }: { trust?: string }): string {
  const folder = trust ?? configuredTrustFolder();
  if (!folder) throw new SetupError('Name the trust folder with --trust, or set LACRE_DATA_DIR');
  return folder;
}

function describeAnchor({ der, production }: Anchor): string {
  const certificate = parseCertificate(der);
  const lastDay = lastDayOf(certificate);
  return describeCertificate(
    certificate,
    `${production ? 'production' : 'tests only'}, until ${lastDay}`,
  );
}

function describePolicies(policies: string[]): string {
  const none =
    'none, so no record is trusted: ask your provider for its NOM-151 policy, and run\n' +
    '  lacre trust add --policy <oid>';
  return `record policies:\n  ${policies.join('\n  ') || none}`;
}

async function add(paths: string[], options: AddOptions): Promise<void> {
  const folder = folderFrom(options);
  const certificates = await readCertificatesAt(...paths).catch(asSetupError);
  if (paths.length === 0 && !options.policy) {
    throw new SetupError('Name the certificates to add, or a record policy with --policy');
  }
  if (paths.length > 0 && certificates.length === 0) {
    throw new SetupError('No .cer, .crt, .der or .pem file was found');
  }
  const { added, refused } = await addAnchors(folder, certificates, {
    purpose: options.for,
    fingerprints: options.fingerprint ?? [],
    recordPolicies: options.policy ?? [],
    forTests: options.test ?? false,
  }).catch(asSetupError);

  if (added.length > 0 || paths.length === 0) {
    const trust = await openTrustFolder(folder);
    for (const purpose of new Set(added.map(each => each.purpose))) {
      const anchors = trust[purpose].filter(({ der }) =>
        added.some(each => each.certificate.der.equals(der)),
      );
      console.log([`Added to ${purpose}:`, ...anchors.map(describeAnchor)].join('\n'));
    }
    if (options.policy || added.some(({ purpose }) => purpose === 'records')) {
      console.log(describePolicies(trust.recordPolicies));
    }
  }
  if (refused.length > 0) console.error('Not added:');
  for (const { certificate, refusal } of refused) {
    console.error(describeCertificate(certificate, REFUSALS[refusal]));
    if (refusal !== 'delegated_responder') process.exitCode = 1;
  }
}

async function list(options: { trust?: string }): Promise<void> {
  const trust = await openTrustFolder(folderFrom(options));
  for (const purpose of PURPOSES) {
    console.log(`${purpose}:\n${trust[purpose].map(describeAnchor).join('\n') || '  none'}`);
  }
  const revoked = trust.revokedSeals.map(der =>
    describeCertificate(parseCertificate(der), 'never trusted'),
  );
  if (revoked.length > 0) console.log(['revoked seals:', ...revoked].join('\n'));
  console.log(describePolicies(trust.recordPolicies));
}

export function trustCommand(): Command {
  const trust = new Command('trust').description(
    'manage the certificates that evidence must lead to',
  );
  trust
    .command('add')
    .description('import certificates; SAT’s and the Secretaría de Economía’s are recognised')
    .argument('[paths...]', 'certificates in DER or PEM, or folders or ZIP files of them')
    .addOption(new Option('--for <purpose>', 'what to trust them for').choices(PURPOSES))
    .option(
      '--fingerprint <sha256>',
      'confirm one that is not recognised; repeatable',
      addFingerprint,
    )
    .option('--policy <oid>', 'trust NOM-151 records of this policy; repeatable', addPolicy)
    .option('--test', 'for tests only: evidence that rests on them has no legal value')
    .addOption(trustOption())
    .action(add);
  trust.command('list').description('show what is trusted').addOption(trustOption()).action(list);
  return trust;
}
