import { readCertificate } from '@core/credential/certificate';
import { signEnvelope } from '@core/credential/sign-envelope';
import { unlockKey } from '@core/credential/unlock-key';
import { newRsaKey } from '@dev/authorities/identity';
import { startAuthorities } from '@dev/authorities/start-authorities';
import { createAuthorities } from '@evidence/authorities/authorities';
import { MANIFEST } from '@evidence/package/layout';
import { sealDocument } from '@evidence/package/seal-document';
import { appendEvidence, openBase } from '@evidence/pdf/append-evidence';
import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { dict } from '@evidence/pdf/objects';
import { openSealedPdf } from '@evidence/pdf/open-sealed-pdf';
import { digestForSeal } from '@evidence/pdf/seal-digests';
import { sha256, sha256Hex } from '@evidence/pki/digest';
import { sealCapacity, signSeal } from '@evidence/pki/seal';
import { makeSealKey } from '@evidence/pki/seal-key';
import { collectAutographProof } from '@evidence/proofs/collect-autograph-proof';
import { collectSignatoryProofs } from '@evidence/proofs/collect-signatory-proofs';
import { loadTrust, saveAnchor } from '@evidence/trust/trust-store';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { autographPng, textPdf } from './pdfs';

const PASSWORD = '12345678a';
const DISTINCT_KEYS = 3;

export const PARTY = {
  name: 'XOCHILT CASAS CHAVEZ',
  email: 'xochilt@example.com',
  taxId: 'CACX7605101P8',
  character: 'party',
};
export const WITNESS = {
  name: 'FERNANDO CASTILLO ÑABARRO',
  email: 'fernando@example.com',
  taxId: 'CAÑF770131PA3',
  character: 'witness',
};
export const REPRESENTATIVE = {
  name: 'ESCUELA KEMPER URGATE SA DE CV',
  email: 'kemper@example.com',
  taxId: 'EKU9003173C9',
  representativeTaxId: 'VADA800927DJ3',
  character: 'legal_representative',
};
export const NAMED_REPRESENTATIVE = {
  ...REPRESENTATIVE,
  holderName: REPRESENTATIVE.name,
  name: 'Adriana Valle Díaz',
  representedTaxId: REPRESENTATIVE.taxId,
  representedName: 'Escuela Kemper Urgate',
};
export const WORKER = {
  name: 'Ingrid Xodar Jiménez',
  email: 'ingrid@example.com',
  taxId: 'XOJI740919U48',
  character: 'party',
  method: 'autograph',
};
export const REVIEWER = { name: 'Revisión jurídica', email: 'revision@example.com' };
const CREATOR = { name: 'Administración', email: 'administracion@example.com' };

/** A signer's `marks` are `{ page, x, y, width, height }`. */
function describeEnvelope(original, { title, fileName, signers, reviewers }, now) {
  const participants = [
    ...reviewers.map(person => ({ ...person, role: 'reviewer', character: null, method: null })),
    ...signers.map(person => ({ method: 'efirma', ...person, role: 'signatory' })),
  ].map(person => ({
    representedTaxId: null,
    representedName: null,
    ...person,
    id: randomUUID(),
    expectedTaxId: person.representativeTaxId ?? person.taxId ?? null,
  }));
  const documentId = randomUUID();
  return {
    id: randomUUID(),
    title,
    creator: CREATOR,
    ordering: 'sequential',
    sentAt: now,
    completedAt: now,
    documents: [{ id: documentId, position: 0, fileName, sha256: sha256Hex(original) }],
    participants,
    marks: participants.flatMap(({ id: participantId, marks = [] }) =>
      marks.map(place => ({ participantId, documentId, ...place })),
    ),
  };
}

function auditTrailOf({ participants, sentAt }) {
  const event = (type, actor) => ({ type, at: sentAt, actor, details: {} });
  const signings = participants.map(each =>
    event(each.role === 'reviewer' ? 'approved' : 'signed', each),
  );
  return [event('sent', CREATOR), ...signings, event('completed', null)];
}

/** Makes genuine packages, with the sandbox's authorities and no server. */
export async function startSealing({
  clock = () => new Date(),
  extraTrustFolder = undefined,
} = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'lacre-sealing-'));
  const sandbox = await startAuthorities({ dataDir, clock, extraTrustFolder });
  const sealKey = await makeSealKey('Lacre sandbox', clock());
  await saveAnchor(sandbox.trustFolder, 'seals', sealKey.certificate);
  const trust = await loadTrust(sandbox.trustFolder);
  const authorities = createAuthorities(sandbox.settings, trust, clock);
  const tools = { sealKey, authorities, clock };
  const privateKeys = {};
  const unlockedKeys = {};

  async function credentialOf(signer, position) {
    // Keys are slow to make, so they come round again; neighbours never share one.
    const turn = signer.files ? signer.id : position % DISTINCT_KEYS;
    const privateKey = signer.files ? undefined : await (privateKeys[turn] ??= newRsaKey());
    const files =
      signer.files ??
      (await sandbox.issueCredential({
        ...signer,
        name: signer.holderName ?? signer.name,
        password: PASSWORD,
        privateKey,
      }));
    const certificate = readCertificate(files.certificate);
    return {
      certificate,
      key: (unlockedKeys[turn] ??= unlockKey(files.key, PASSWORD, certificate)),
    };
  }

  async function sign(envelope, signer) {
    const { certificate, key } = await credentialOf(signer, envelope.participants.indexOf(signer));
    const documentHashes = Object.fromEntries(
      envelope.documents.map(each => [each.id, each.sha256]),
    );
    const task = { envelope, participantId: signer.id, certificate, key, documentHashes };
    const request = await signEnvelope(task, { sha256, randomBytes });
    return (await collectSignatoryProofs({ ...task, request }, tools)).proofs[0];
  }

  /** The input of a completed envelope. */
  async function prepare({
    original: given = undefined,
    facts: stored = undefined,
    ...options
  } = {}) {
    const original = given ?? (await textPdf());
    const defaults = {
      title: 'Arrendamiento de oficina 2027',
      fileName: 'Contrato.pdf',
      signers: [PARTY, WITNESS],
      reviewers: [REVIEWER],
    };
    const envelope = describeEnvelope(original, { ...defaults, ...options }, clock().toISOString());
    const facts = stored ?? (await inspectPdf(original));
    const [signatures, simpleSignatures, approvals] = [{}, {}, {}];
    for (const person of envelope.participants) {
      if (person.method === 'efirma') signatures[person.id] = await sign(envelope, person);
      else {
        const autograph = person.autograph ?? autographPng();
        const drawn = { envelope, participantId: person.id, autograph };
        const proofs = person.role === 'reviewer' ? approvals : simpleSignatures;
        proofs[person.id] = await collectAutographProof(drawn, authorities);
      }
    }
    return {
      original,
      document: { ...envelope.documents[0], sizeBytes: original.length, ...facts },
      envelope,
      signatures,
      simpleSignatures,
      approvals,
      auditTrail: auditTrailOf(envelope),
      verificationUrl: `https://firma.example.com/verify/${randomBytes(16).toString('base64url')}`,
    };
  }

  async function seal(options = {}) {
    const input = await prepare(options);
    return { input, ...(await sealDocument(input, tools)) };
  }

  /** What a forger could make: any pages and any attachments, sealed with any key. */
  async function reseal({ original, attachments, shown = original, withKey = sealKey }) {
    const base = await openBase(shown, 'original');
    const unsealed = appendEvidence(
      shown === original ? base : { ...base, kind: 'rewritten', original },
      {
        label: 'resealed',
        date: clock(),
        capacity: sealCapacity(withKey),
        attachments,
        pages: [dict({ Type: 'Page', MediaBox: [0, 0, 612, 792] })],
      },
    );
    const { digest, finish } = digestForSeal(unsealed);
    finish((await signSeal(digest, withKey, authorities)).cms);
    return Buffer.concat(unsealed.parts);
  }

  /** The strongest forger: one who holds the operator's own seal, and mends the manifest's hashes. */
  async function forge(signedPdf, change) {
    const { original, attachments } = openSealedPdf(signedPdf);
    const files = new Map(attachments);
    const manifest = JSON.parse(Buffer.from(files.get(MANIFEST)).toString());
    files.delete(MANIFEST);
    await change(files, manifest);
    manifest.files = Object.fromEntries([...files].map(([at, bytes]) => [at, sha256Hex(bytes)]));
    files.set(MANIFEST, Buffer.from(JSON.stringify(manifest)));
    return reseal({ original, attachments: files });
  }

  async function close() {
    await sandbox.close();
    await rm(dataDir, { recursive: true });
  }

  const { trustFolder } = sandbox;
  return { sandbox, dataDir, trust, trustFolder, tools, prepare, seal, reseal, forge, close };
}
