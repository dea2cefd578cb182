import { signedWithCompanyCredential } from '@core/credential/signer-checks';
import { CONSENT } from '@core/format-2/consent';
import type { Translated } from '@core/locale';
import { APPROVAL_NOTE } from '@core/messages/report';
import {
  namedCompany,
  SAME_SIGNER_NOTE,
  sendersWordOn,
  type LabelledFact,
} from '@core/messages/signers';
import {
  CHARACTER_NAMES,
  METHOD_NAMES,
  ROLE_NAMES,
  SOURCE_NAMES,
  WHAT_A_SIMPLE_SIGNATURE_PROVES,
} from '@core/messages/terms';
import type { ManifestParticipant } from '../package/manifest';
import type { ParticipantProof, ParticipantProofs } from '../package/participant-proofs';
import { sameSignerAs } from '../package/same-signer';
import { parseCertificate } from '../pki/certificate';
import { producedAtOf } from '../pki/ocsp';
import { readCms } from '../pki/read-cms';
import { tokenIn } from '../pki/token';
import type { AutographProof, SignatoryProof } from '../proofs/proofs';
import { readAutographs, type GrayImage } from './autograph';
import { paragraph, space, stack, type Block } from './blocks';
import { bilingual, card, columns, field, FULL, HALF, heading, passage, THIRD } from './cards';
import { formatTime } from './formats';
import { holderIn } from './holder-in';
import { formatMexicoCityTime } from './local-time';
import { PEOPLE_WORDS } from './people-words';
import { COLOR, TEXT } from './style';
import { inBoth, WORDS } from './words';

const AUTOGRAPH = { height: 72, margin: 8 };
const FROM_CERTIFICATE = inBoth(SOURCE_NAMES.certificate);
const FROM_SENDER = inBoth(SOURCE_NAMES.sender);

function numbered({ es, en }: Translated, index: number, count: number): Translated {
  return { es: `${es} ${index + 1} de ${count}`, en };
}

function issuerOf(response: Uint8Array): string {
  return readCms(tokenIn(response)).signer.name;
}

function stampAndRecord(proof: SignatoryProof | AutographProof, width: number): Block[] {
  const { timestampAt, statementTsr, recordId, record } = proof;
  return [
    field(PEOPLE_WORDS.timestamp, formatTime(timestampAt), { width, note: issuerOf(statementTsr) }),
    field(PEOPLE_WORDS.record, recordId, { width, note: issuerOf(record) }),
  ];
}

function localTimeAndEmail({
  participant,
  proof,
}: ParticipantProof<{ timestampAt: Date }>): Block[] {
  return [
    field(PEOPLE_WORDS.localTime, formatMexicoCityTime(proof.timestampAt)),
    field(WORDS.email, participant.email),
  ];
}

function characterField({ character }: ManifestParticipant, width: number): Block {
  const name = character && CHARACTER_NAMES[character];
  return field(PEOPLE_WORDS.character, name?.es ?? '', { width, note: name?.en });
}

function sendersField({ label, value }: LabelledFact): Block {
  return field(label, value, { width: FULL, style: TEXT.strong, note: FROM_SENDER });
}

function statusCheck({ ocspResponse }: SignatoryProof): Block {
  return field(PEOPLE_WORDS.status, inBoth(PEOPLE_WORDS.good), {
    width: THIRD,
    style: { ...TEXT.strong, color: COLOR.good },
    note: `OCSP, ${formatTime(producedAtOf(ocspResponse))}`,
  });
}

function signatureRows(signature: ParticipantProof<SignatoryProof>, label: Translated): Block[] {
  const { participant, proof } = signature;
  const { holderName, taxId, serial } = holderIn(proof.certificate);
  const [issuer] = proof.chain.map(parseCertificate);
  const signerTaxId = participant.expectedTaxId ?? taxId;
  const prominent = { width: FULL, style: TEXT.name };
  const identity = signedWithCompanyCredential(participant, taxId)
    ? [
        field(label, `${CHARACTER_NAMES.legal_representative.es} ${signerTaxId}`, prominent),
        field(PEOPLE_WORDS.companyCredential, `${holderName} (${taxId})`, {
          width: FULL,
          style: TEXT.strong,
          note: FROM_CERTIFICATE,
        }),
      ]
    : [field(label, holderName, { ...prominent, note: FROM_CERTIFICATE })];

  return [
    ...identity,
    ...sendersWordOn({ ...participant, taxId, invitedName: participant.name }).map(sendersField),
    columns(
      field(WORDS.taxId, signerTaxId, { width: THIRD }),
      characterField(participant, THIRD),
      field(PEOPLE_WORDS.serial, serial, { width: THIRD, note: issuer?.name }),
    ),
    columns(...stampAndRecord(proof, THIRD), statusCheck(proof)),
    columns(...localTimeAndEmail(signature), space(0)),
  ];
}

function autographPanel(image: GrayImage | null = null): Block {
  if (!image) return paragraph(inBoth(PEOPLE_WORDS.autographAttached), TEXT.note, HALF);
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

function autographRows(
  drawn: ParticipantProof<AutographProof>,
  label: Translated,
  image?: GrayImage | null,
): Block[] {
  const { participant, proof } = drawn;
  const { name, method, expectedTaxId } = participant;
  const person = [
    field(label, name, { style: TEXT.name, note: FROM_SENDER }),
    ...(method ? [field(PEOPLE_WORDS.method, inBoth(METHOD_NAMES[method]))] : []),
  ];
  const capacity = expectedTaxId
    ? [
        columns(
          field(WORDS.taxId, expectedTaxId, { note: FROM_SENDER }),
          characterField(participant, HALF),
        ),
      ]
    : [];
  return [
    columns(stack(person, 6), autographPanel(image)),
    ...namedCompany(participant).map(sendersField),
    ...capacity,
    columns(...stampAndRecord(proof, HALF)),
    columns(...localTimeAndEmail(drawn)),
  ];
}

function simpleSignatureTerms(): Block {
  return card([
    passage(WHAT_A_SIMPLE_SIGNATURE_PROVES, FULL),
    stack([bilingual(PEOPLE_WORDS.consent, TEXT.label), passage(CONSENT, FULL)]),
  ]);
}

function sectionOf(cards: Block[], ...opening: Block[]): Block[] {
  return cards.length > 0 ? [...opening, ...cards] : [];
}

export function peopleSection({
  signatures,
  simpleSignatures,
  approvals,
}: ParticipantProofs): Block[] {
  const drawn = [...simpleSignatures, ...approvals];
  const images = readAutographs(drawn.map(({ proof }) => proof.autograph));
  const signatories = [...signatures, ...simpleSignatures].map(({ participant }) => participant);
  const certificates = new Map(
    signatures.map(each => [each.participant.id, each.proof.certificate]),
  );

  function signatoryCard(signer: ManifestParticipant, rows: (label: Translated) => Block[]): Block {
    const label = numbered(ROLE_NAMES.signatory, signatories.indexOf(signer), signatories.length);
    const isDoubled = sameSignerAs(signer, signatories, id => certificates.get(id)).length > 0;
    const warning = paragraph(
      inBoth(SAME_SIGNER_NOTE),
      { ...TEXT.label, color: COLOR.waiting },
      FULL,
    );
    return card([...rows(label), ...(isDoubled ? [warning] : [])]);
  }

  return [
    ...sectionOf(
      signatures.map(each => signatoryCard(each.participant, label => signatureRows(each, label))),
      heading(PEOPLE_WORDS.signatures),
    ),
    ...sectionOf(
      simpleSignatures.map(each =>
        signatoryCard(each.participant, label =>
          autographRows(each, label, images[drawn.indexOf(each)]),
        ),
      ),
      heading(PEOPLE_WORDS.simpleSignatures),
      simpleSignatureTerms(),
    ),
    ...sectionOf(
      approvals.map((each, index) => {
        const label = numbered(ROLE_NAMES.reviewer, index, approvals.length);
        const note = paragraph(inBoth(APPROVAL_NOTE), TEXT.note, FULL);
        return card([...autographRows(each, label, images[drawn.indexOf(each)]), note]);
      }),
      heading(PEOPLE_WORDS.approvals),
    ),
  ];
}
