import type { Clock } from '@core/clock';
import { LacreError, type ErrorCode } from '@core/errors';
import type { TrustStore } from '../trust/trust-store';
import { checkSigner, probeResponder, type SignerStanding } from './check-signer';
import { requestRecord, requestTimestamp, type Stamp } from './request-token';
import type { AuthoritySettings } from './settings';

/**
 * The outside services that evidence rests on. Every answer is verified before it is returned.
 * A failure is a `LacreError` whose `cause` tells the operator why.
 */
export interface Authorities {
  checkSigner(certificate: Uint8Array): Promise<SignerStanding>;
  timestamp(digest: Uint8Array): Promise<Stamp>;
  conserve(digest: Uint8Array): Promise<Stamp>;
  probeOcsp(): Promise<void>;
}

function failAs(code: ErrorCode): (cause: unknown) => never {
  return cause => {
    throw cause instanceof LacreError ? cause : new LacreError(code, { cause });
  };
}

export function createAuthorities(
  settings: AuthoritySettings,
  trust: TrustStore,
  clock: Clock,
): Authorities {
  const context = { settings, trust, clock };
  return {
    checkSigner: der => checkSigner(der, context).catch(failAs('certificate_untrusted')),
    timestamp: digest => requestTimestamp(digest, context).catch(failAs('timestamp_unavailable')),
    conserve: digest => requestRecord(digest, context).catch(failAs('conservation_unavailable')),
    probeOcsp: () => probeResponder(context).catch(failAs('certificate_status_unavailable')),
  };
}
