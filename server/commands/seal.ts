import { lastDayOf, parseCertificate } from '@evidence/pki/certificate';
import { readDataSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';
import { describeCertificate, parseFingerprint } from './certificate-text';

const REVOKED = `Revoked. No server of this install calls a file with this seal valid any more.
If it was the seal in use, Lacre makes a new one; with LACRE_SEAL_P12, sealing waits until you replace that file.
Tell everyone who has a copy of your /seals.pem.`;

async function list(): Promise<void> {
  const { sealsOf } = await import('@server/operations/seals');
  const lines = (await sealsOf(readDataSettings(process.env))).map(seal => {
    const certificate = parseCertificate(seal.certificate);
    const dates = `first used on ${seal.createdAt.slice(0, 10)}, in force until ${lastDayOf(certificate)}`;
    return describeCertificate(certificate, `${seal.revoked ? 'REVOKED' : 'trusted'}, ${dates}`);
  });
  console.log(lines.join('\n') || 'There is no seal until a server has started.');
}

async function revoke(fingerprint: string): Promise<void> {
  const { revokeSeal } = await import('@server/operations/seals');
  await revokeSeal(readDataSettings(process.env), fingerprint);
  console.log(REVOKED);
}

export function sealCommand(): Command {
  const seal = new Command('seal').description('manage the seals of this install');
  seal.command('list').description('show every seal, oldest first').action(list);
  seal
    .command('revoke')
    .description('stop trusting a compromised seal, and every file that it sealed, for good')
    .argument('<fingerprint>', 'its SHA-256 fingerprint', parseFingerprint)
    .action(revoke);
  return seal;
}
