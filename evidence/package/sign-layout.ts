// Apart from the layout, so that the process that holds the key loads no PDF parser.
import type { Clock } from '@core/clock';
import type { Authorities } from '../authorities/authorities';
import { checkSealInForce, sealCapacity, signSeal } from '../pki/seal';
import type { SealKey } from '../pki/seal-key';
import type { Proofs } from './seal-input';

export interface SealTools {
  sealKey: SealKey;
  authorities: Pick<Authorities, 'timestamp' | 'conserve'>;
  clock: Clock;
}

/** What a layout needs to know of its seal. None of it is secret. */
export interface SealTerms {
  date: Date;
  testEvidence: boolean;
  certificate: Uint8Array;
  /** Bytes to leave for the seal's CMS. */
  capacity: number;
}

/** A layout, with the seal that belongs in it. */
export interface SignedLayout<Layout> {
  terms: SealTerms;
  layout: Layout;
  cms: Uint8Array;
}

export function sealTerms(sealKey: SealKey, date: Date, testEvidence: boolean): SealTerms {
  return { date, testEvidence, certificate: sealKey.certificate, capacity: sealCapacity(sealKey) };
}

/** Has the PDF laid out, wherever that is done, and signs its digest. */
export function signLayout<Layout extends { digest: Uint8Array }>(
  { signatures, simpleSignatures, approvals }: Proofs,
  layOut: (terms: SealTerms) => Promise<Layout>,
  { sealKey, authorities, clock }: SealTools,
): Promise<SignedLayout<Layout>> {
  async function signAs(testEvidence: boolean): Promise<SignedLayout<Layout>> {
    const terms = sealTerms(sealKey, clock(), testEvidence);
    // The time stamp would show this too, but only once it is paid for.
    checkSealInForce(sealKey, terms.date);
    const layout = await layOut(terms);
    const seal = await signSeal(layout.digest, sealKey, authorities);
    // Only now is it known what the seal's own time stamp rests on, and the pages must say so.
    return seal.testEvidence && !testEvidence ? signAs(true) : { terms, layout, cms: seal.cms };
  }
  const proofs = Object.values({ ...signatures, ...simpleSignatures, ...approvals });
  return signAs(proofs.some(proof => proof.testEvidence));
}
