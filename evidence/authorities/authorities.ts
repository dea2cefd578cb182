import type { Clock } from '@core/clock';
import { LacreError, type ErrorCode } from '@core/errors';
import type { TrustSource, TrustStore } from '../trust/trust-store';
import { checkSigner, probeResponder, type SignerStanding } from './check-signer';
import type { AuthorityContext } from './context';
import { NotServedError } from './http';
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

/** The order reached the authority, and its answer came too late or was of no use. */
export function mayHaveBeenCharged(failure: unknown): boolean {
  return (
    failure instanceof LacreError &&
    ['timestamp_unavailable', 'conservation_unavailable'].includes(failure.code) &&
    !(failure.cause instanceof NotServedError)
  );
}

export function createAuthorities(
  settings: AuthoritySettings,
  trust: TrustStore | TrustSource,
  clock: Clock,
): Authorities {
  async function ask<Answer>(
    failure: ErrorCode,
    request: (context: AuthorityContext) => Promise<Answer>,
  ): Promise<Answer> {
    const context = { settings, clock, trust: typeof trust === 'function' ? await trust() : trust };
    return request(context).catch((cause: unknown) => {
      throw cause instanceof LacreError ? cause : new LacreError(failure, { cause });
    });
  }

  return {
    checkSigner: der => ask('certificate_untrusted', context => checkSigner(der, context)),
    timestamp: digest => ask('timestamp_unavailable', context => requestTimestamp(digest, context)),
    conserve: digest => ask('conservation_unavailable', context => requestRecord(digest, context)),
    probeOcsp: () => ask('certificate_status_unavailable', probeResponder),
  };
}
