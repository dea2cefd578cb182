import * as v from 'valibot';
import { checkSignedAttributes, timestampTokenOf } from '../pki/check-cms';
import { checkTimestamp } from '../pki/check-token';
import { sha256 } from '../pki/digest';
import { readCms } from '../pki/read-cms';
import { readToken } from '../pki/token';
import type { Ledger } from '../proofs/ledger';
import type { TrustStore } from '../trust/trust-store';
import { orNull } from '../verify/checklist';
import {
  sealTerms,
  signLayout,
  type SealTerms,
  type SealTools,
  type SignedLayout,
} from './sign-layout';

const SEAL_ENTRY = 'seal';

const KeptSeal = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ date: v.string(), testEvidence: v.boolean(), cms: v.string() }),
);

interface Digested {
  digest: Uint8Array;
}

function writeKeptSeal({ terms: { date, testEvidence }, cms }: SignedLayout<Digested>): Buffer {
  const kept = { date, testEvidence, cms: Buffer.from(cms).toString('base64') };
  return Buffer.from(JSON.stringify(kept));
}

/** Since it was made, the pages, the seal's certificate or the trusted authorities may have changed. */
function stillHolds({ terms, layout, cms }: SignedLayout<Digested>, trust: TrustStore): boolean {
  const seal = readCms(cms);
  const stamp = orNull(() => {
    checkSignedAttributes(seal, layout.digest);
    return checkTimestamp(readToken(timestampTokenOf(seal)), sha256(seal.signature), trust);
  });
  if (!stamp || !seal.signer.der.equals(terms.certificate)) return false;
  return terms.testEvidence || !stamp.testEvidence;
}

/** Like `signLayout`, but a later attempt lays out the same bytes and reuses the seal it paid for. */
export async function signLayoutOnce<Layout extends Digested>(
  proofs: Parameters<typeof signLayout>[0],
  layOut: (terms: SealTerms) => Promise<Layout>,
  { ledger, trust, ...tools }: SealTools & { ledger: Ledger; trust: TrustStore },
): Promise<SignedLayout<Layout>> {
  const entry = ledger.entries.get(SEAL_ENTRY);
  if (entry) {
    const kept = v.parse(KeptSeal, Buffer.from(entry.content).toString());
    const terms = sealTerms(tools.sealKey, new Date(kept.date), kept.testEvidence);
    const signed = { terms, layout: await layOut(terms), cms: Buffer.from(kept.cms, 'base64') };
    if (stillHolds(signed, trust)) return signed;
  }
  return ledger.keep(SEAL_ENTRY, signLayout(proofs, layOut, tools), writeKeptSeal);
}
