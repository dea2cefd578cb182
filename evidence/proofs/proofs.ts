/** What a signature and an approval both yield. It is plain data, fit for a row or a worker. */
interface Proof {
  statement: Uint8Array;
  statementTsr: Uint8Array;
  /** The whole NOM-151 answer: over `documentP7s`, or over an autograph's statement. */
  record: Uint8Array;
  recordId: string;
  timestampAt: Date;
  /** It rests on an anchor that is not trusted for production. */
  testEvidence: boolean;
}

/** One signer's evidence on one document. */
export interface SignatoryProof extends Proof {
  certificate: Uint8Array;
  /** The certificate's issuers, nearest first. */
  chain: Uint8Array[];
  ocspResponse: Uint8Array;
  statementP7s: Uint8Array;
  documentP7s: Uint8Array;
  documentTsr: Uint8Array;
}

/** An approval's or a simple signature's evidence, shared by all of the envelope's documents. */
export interface AutographProof extends Proof {
  autograph: Uint8Array;
}
