import { systemClock } from '@core/clock';
import { LacreError } from '@core/errors';
import { toLine } from '@core/text';
import { createAuthorities, type Authorities } from '@evidence/authorities/authorities';
import type { AuthoritySettings } from '@evidence/authorities/settings';
import { isInForce, parseCertificate } from '@evidence/pki/certificate';
import { ensure } from '@evidence/pki/ensure';
import type { Purpose } from '@evidence/trust/anchor';
import { readCertificatesAt } from '@evidence/trust/certificate-files';
import type { TrustStore } from '@evidence/trust/trust-store';
import { anchorWarnings } from '@server/platform/seals/expiry';
import { randomBytes } from 'node:crypto';
import type { Examination } from './examination';

function trustIn(trust: TrustStore, purpose: Purpose, owner: string): Examination {
  return {
    name: `trust in ${purpose}`,
    remedy: `Download ${owner}'s certificates and pass them to "lacre trust add".`,
    run: async () =>
      ensure(
        trust[purpose].some(({ der }) => isInForce(parseCertificate(der), systemClock())),
        'None is in force',
      ),
  };
}

async function tryResponder(authorities: Authorities, certificateFile?: string): Promise<string> {
  if (!certificateFile) {
    await authorities.probeOcsp();
    return 'answers; add --certificate FILE to see that it vouches for a real e.firma';
  }
  const signer = (await readCertificatesAt(certificateFile)).find(each => !each.isAuthority);
  ensure(signer, `${certificateFile} is not a signer’s certificate`);
  const status = await authorities.checkSigner(signer.der).then(
    () => 'good',
    (error: unknown) => {
      if (error instanceof LacreError && error.code === 'certificate_revoked') return 'revoked';
      throw error;
    },
  );
  return `says that “${toLine(signer.name)}” is ${status}`;
}

export function authorityExaminations(
  settings: AuthoritySettings,
  trust: TrustStore,
  certificateFile?: string,
): Examination[] {
  const authorities = createAuthorities(settings, trust, systemClock);
  const endingSoon = (purpose: Purpose): { warnings: string[] } => ({
    warnings: anchorWarnings(trust[purpose], systemClock()),
  });
  const responder = 'Check LACRE_OCSP_URL, and that the responder admits this machine.';
  return [
    trustIn(trust, 'signers', 'SAT'),
    trustIn(trust, 'timestamps', 'your time-stamp authority'),
    trustIn(trust, 'records', 'your record provider'),
    {
      name: 'OCSP',
      remedy: certificateFile
        ? `${responder} The .cer file must be in force, with its issuer in the trust folder.`
        : responder,
      run: async () => ({
        note: await tryResponder(authorities, certificateFile),
        ...endingSoon('ocsp'),
      }),
    },
    {
      name: 'time stamps',
      remedy: "Check LACRE_TIMESTAMP_*, the authority's root in the trust folder, and the clock.",
      async run() {
        await authorities.timestamp(randomBytes(32));
        return endingSoon('timestamps');
      },
    },
    {
      name: 'conservation records',
      remedy: "Check LACRE_RECORD_*, and the provider's certificate and root in the trust folder.",
      async run() {
        await authorities.conserve(randomBytes(32));
        return endingSoon('records');
      },
    },
  ];
}
