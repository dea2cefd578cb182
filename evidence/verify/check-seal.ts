import type { Report } from '@core/schemas/report';
import type { SealedPdf } from '../pdf/open-sealed-pdf';
import { isInForce } from '../pki/certificate';
import { checkSignedAttributes, checkSigningCertificate, timestampTokenOf } from '../pki/check-cms';
import { checkTimestamp } from '../pki/check-token';
import { sha256 } from '../pki/digest';
import { ensure, RevokedSealError, UntrustedError } from '../pki/ensure';
import { readCms } from '../pki/read-cms';
import { readToken } from '../pki/token';
import { anchorFor } from '../trust/chain';
import { isRevoked, type TrustStore } from '../trust/trust-store';
import { lazily, orNull, type Checklist } from './checklist';

type SealFacts = Omit<NonNullable<Report['seal']>, 'signedSha256'>;

export function checkSeal(pdf: SealedPdf, trust: TrustStore, list: Checklist): SealFacts | null {
  const cms = lazily(() => readCms(pdf.cms));
  const stamp = lazily(() => readToken(timestampTokenOf(cms())));

  list.run('seal', () => {
    checkSignedAttributes(cms(), pdf.digest);
    checkSigningCertificate(cms());
  });
  list.run('coverage', () =>
    ensure(pdf.appended.length === 0, 'Something was added after sealing'),
  );
  // Pinned, never chained: the authority behind a seal issues certificates to others too.
  list.run('seal_trust', () => {
    const { signer } = cms();
    if (isRevoked(signer.der, trust))
      throw new RevokedSealError(`The seal “${signer.name}” was revoked`);
    if (anchorFor(signer, trust.seals)) return;
    throw new UntrustedError(`The seal “${signer.name}” is not among the trusted seals`);
  });
  list.runAnchored('seal_timestamp', () => {
    ensure(isInForce(cms().signer, stamp().time), 'The seal’s certificate was not in force');
    return checkTimestamp(stamp(), sha256(cms().signature), trust);
  });

  return orNull(() => {
    const { name, fingerprint } = cms().signer;
    return { name, fingerprint, sealedAt: orNull(() => stamp().time.toISOString()) };
  });
}
