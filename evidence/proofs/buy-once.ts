import type { Authorities } from '../authorities/authorities';
import type { SignerStanding } from '../authorities/check-signer';
import type { Stamp } from '../authorities/request-token';
import { parseCertificate } from '../pki/certificate';
import { checkResponder, isCloseToTimestamp, statusIn } from '../pki/check-ocsp';
import { checkRecord, checkTimestamp } from '../pki/check-token';
import { sha256 } from '../pki/digest';
import { readOcspAnswer } from '../pki/ocsp';
import { readToken, tokenIn, type Token } from '../pki/token';
import type { Standing } from '../trust/chain';
import type { TrustStore } from '../trust/trust-store';
import { orNull } from '../verify/checklist';
import type { Ledger } from './ledger';

/** What a time stamp is wanted for. Two documents with the same bytes get one each. */
interface Purpose {
  documentId?: string;
  /** The time of the status answer that the stamp must be close to. */
  ocspAt?: Date;
}

/** The authorities, told enough to judge whether an earlier answer will do. */
export interface Supplier extends Pick<Authorities, 'conserve'> {
  checkSigner(
    certificate: Uint8Array,
    toBeStamped: { digest: Uint8Array; documentId?: string }[],
  ): Promise<SignerStanding>;
  timestamp(digest: Uint8Array, purpose?: Purpose): Promise<Stamp>;
}

type EntryKind = 'status' | 'timestamp' | 'record';

function entryName(kind: EntryKind, digest: Uint8Array, documentId = ''): string {
  return `${kind} ${Buffer.from(digest).toString('hex')} ${documentId}`;
}

/** When each kept answer of a kind was bought, oldest first. */
export function purchaseTimes({ entries }: Ledger, kind: EntryKind): string[] {
  const ofKind = [...entries].filter(([name]) => name.startsWith(`${kind} `));
  return ofKind.map(([, { boughtAt }]) => boughtAt).sort();
}

/** Buys only what the ledger lacks. A kept answer is checked again, as trust may have changed. */
export function buyOnce(authorities: Authorities, trust: TrustStore, ledger: Ledger): Supplier {
  function keptStamp(name: string, check: (token: Token) => Standing): Stamp | null {
    const response = ledger.entries.get(name)?.content;
    if (!response) return null;
    return orNull(() => {
      const token = readToken(tokenIn(response));
      const { testEvidence } = check(token);
      return { response, token: token.der, time: token.time, serial: token.serial, testEvidence };
    });
  }

  function keptTimestamp(digest: Uint8Array, { documentId, ocspAt }: Purpose): Stamp | null {
    const name = entryName('timestamp', digest, documentId);
    const stamp = keptStamp(name, token => checkTimestamp(token, digest, trust));
    return stamp && (!ocspAt || isCloseToTimestamp(ocspAt, stamp.time)) ? stamp : null;
  }

  function keptStanding(name: string, der: Uint8Array, now: SignerStanding): SignerStanding | null {
    const ocspResponse = ledger.entries.get(name)?.content;
    const [issuerDer] = now.chain;
    if (!ocspResponse || !issuerDer) return null;
    return orNull(() => {
      const [answer, issuer] = [readOcspAnswer(ocspResponse), parseCertificate(issuerDer)];
      const testEvidence = checkResponder(answer, issuer, trust).testEvidence || now.testEvidence;
      const { knownAt } = statusIn(answer, parseCertificate(der), issuer);
      return { chain: now.chain, ocspResponse, ocspAt: knownAt, testEvidence };
    });
  }

  function keep(name: string, order: Promise<Stamp>): Promise<Stamp> {
    return ledger.keep(name, order, ({ response }) => response);
  }

  return {
    // The status is asked every time, so a certificate revoked since then signs nothing. But a
    // verifier wants the answer from the time of the stamps: where all are kept, that one is used.
    async checkSigner(certificate, toBeStamped) {
      const standing = await authorities.checkSigner(certificate);
      const name = entryName('status', sha256(certificate));
      const kept = keptStanding(name, certificate, standing);
      const isStamped = ({ ocspAt }: SignerStanding): boolean =>
        toBeStamped.every(({ digest, documentId }) =>
          keptTimestamp(digest, { documentId, ocspAt }),
        );
      if (kept && isStamped(kept)) return kept;
      ledger.note(name, standing.ocspResponse);
      return standing;
    },

    async timestamp(digest, purpose = {}) {
      const name = entryName('timestamp', digest, purpose.documentId);
      return keptTimestamp(digest, purpose) ?? keep(name, authorities.timestamp(digest));
    },

    async conserve(digest) {
      const name = entryName('record', digest);
      const kept = keptStamp(name, token => checkRecord(token, digest, trust));
      return kept ?? keep(name, authorities.conserve(digest));
    },
  };
}
