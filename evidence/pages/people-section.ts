import { readCertificate } from '@core/credential/certificate';
import { signedWithCompanyCredential } from '@core/credential/signer-checks';
import type { Translated } from '@core/locale';
import { APPROVAL_NOTE } from '@core/messages/report';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import type { ParticipantProof, ParticipantProofs } from '../package/participant-proofs';
import { parseCertificate } from '../pki/certificate';
import { readOcspAnswer } from '../pki/ocsp';
import { readCms } from '../pki/read-cms';
import { tokenIn } from '../pki/token';
import type { AutographProof, SignatoryProof } from '../proofs/proofs';
import { readAutographs, type GrayImage } from './autograph';
import { paragraph, stack, type Block } from './blocks';
import { card, columns, field, FULL, HALF, heading, THIRD } from './cards';
import { formatTime } from './formats';
import { COLOR, TEXT } from './style';
import { inBoth, WORDS } from './words';

const AUTOGRAPH = { height: 72, margin: 8 };

function numbered({ es, en }: Translated, index: number, count: number): Translated {
  return { es: `${es} ${index + 1} de ${count}`, en };
}

function issuerOf(response: Uint8Array): string {
  return readCms(tokenIn(response)).signer.name;
}

function stampAndRecord(proof: SignatoryProof | AutographProof, width: number): Block[] {
  const { timestampAt, statementTsr, recordId, record } = proof;
  return [
    field(WORDS.timestamp, formatTime(timestampAt), { width, note: issuerOf(statementTsr) }),
    field(WORDS.record, recordId, { width, note: issuerOf(record) }),
  ];
}

function statusCheck({ ocspResponse }: SignatoryProof): Block {
  return field(WORDS.status, inBoth(WORDS.good), {
    width: THIRD,
    style: { ...TEXT.strong, color: COLOR.good },
    note: `OCSP, ${formatTime(readOcspAnswer(ocspResponse).producedAt)}`,
  });
}

function signatoryCard(
  { participant, proof }: ParticipantProof<SignatoryProof>,
  label: Translated,
): Block {
  const { holderName, taxId, serial } = readCertificate(proof.certificate);
  const [issuer] = proof.chain.map(parseCertificate);
  const signerTaxId = participant.expectedTaxId ?? taxId;
  const character = participant.character && CHARACTER_NAMES[participant.character];
  const prominent = { width: FULL, style: TEXT.name, note: participant.email };
  // A company's certificate gives its representative's tax ID, and not their name.
  const identity = signedWithCompanyCredential(participant, taxId)
    ? [
        field(label, `${CHARACTER_NAMES.legal_representative.es} ${signerTaxId}`, prominent),
        field(WORDS.companyCredential, `${holderName} (${taxId})`, {
          width: FULL,
          style: TEXT.strong,
        }),
      ]
    : [field(label, holderName, prominent)];

  return card([
    ...identity,
    columns(
      field(WORDS.taxId, signerTaxId, { width: THIRD }),
      field(WORDS.character, character?.es ?? '', { width: THIRD, note: character?.en }),
      field(WORDS.serial, serial, { width: THIRD, note: issuer?.name }),
    ),
    columns(statusCheck(proof), ...stampAndRecord(proof, THIRD)),
  ]);
}

function autographPanel(image: GrayImage | null): Block {
  if (!image) return paragraph(inBoth(WORDS.autographAttached), TEXT.note, HALF);
  const { height: room, margin } = AUTOGRAPH;
  const scale = Math.min((HALF - 2 * margin) / image.width, (room - 2 * margin) / image.height, 1);
  const [width, height] = [Math.max(image.width * scale, 1), Math.max(image.height * scale, 1)];
  return {
    height: room,
    draw(canvas, x, y) {
      canvas.panel({ x, y, width: HALF, height: room }, 6, COLOR.paper, COLOR.hairline);
      canvas.image(image, { x: x + (HALF - width) / 2, y: y + (room - height) / 2, width, height });
    },
  };
}

function reviewerCard(
  { participant, proof }: ParticipantProof<AutographProof>,
  label: Translated,
  autograph: GrayImage | null,
): Block {
  const person = [
    field(label, participant.name, { style: TEXT.name }),
    field(WORDS.email, participant.email),
  ];
  return card([
    columns(stack(person, 6), autographPanel(autograph)),
    columns(...stampAndRecord(proof, HALF)),
    paragraph(inBoth(APPROVAL_NOTE), TEXT.note, FULL),
  ]);
}

export function peopleSection({ signatures, approvals }: ParticipantProofs): Block[] {
  const autographs = readAutographs(approvals.map(({ proof }) => proof.autograph));
  return [
    heading(WORDS.signatures),
    ...signatures.map((signature, index) =>
      signatoryCard(signature, numbered(ROLE_NAMES.signatory, index, signatures.length)),
    ),
    ...(approvals.length > 0 ? [heading(WORDS.approvals)] : []),
    ...approvals.map((approval, index) =>
      reviewerCard(
        approval,
        numbered(ROLE_NAMES.reviewer, index, approvals.length),
        autographs[index] ?? null,
      ),
    ),
  ];
}
