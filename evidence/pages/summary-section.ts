import { senderText } from '@core/messages/sender';
import type { Manifest } from '../package/manifest';
import { parseCertificate } from '../pki/certificate';
import { line, row, space, stack, type Block } from './blocks';
import { bilingual, card, columns, field, FULL, heading, passage } from './cards';
import { formatTime } from './formats';
import { qrCode } from './qr-code';
import { COLOR, COLUMN_WIDTH, TEXT } from './style';
import { teamNote } from './team-note';
import { PASSAGES, WORDS } from './words';

const QR_SIDE = 92;

function opening(verificationUrl: string): Block {
  const text = stack([
    line(WORDS.title.es, TEXT.title),
    line(WORDS.title.en, TEXT.subtitle),
    space(7),
    passage(PASSAGES.summary, COLUMN_WIDTH - QR_SIDE - 24),
  ]);
  const caption = row([15, bilingual(WORDS.verify, TEXT.label)]);
  return row(
    [0, text],
    [COLUMN_WIDTH - QR_SIDE, stack([qrCode(verificationUrl, QR_SIDE), caption], 7)],
  );
}

function notice(subject: 'readingCopy' | 'attachedOnly'): Block {
  const title = bilingual(WORDS[subject], { ...TEXT.strong, color: COLOR.waiting });
  const text = passage(PASSAGES[subject], FULL);
  return stack([space(10), card([title, text], COLOR.waitingTint, COLOR.waiting)]);
}

function describeFile({ document, envelope }: Manifest): string {
  const number = envelope.documents.filter(other => other.position <= document.position).length;
  return [
    `Documento ${number} de ${envelope.documents.length}`,
    `${document.pageCount} ${document.pageCount === 1 ? 'página' : 'páginas'}`,
    `${document.sizeBytes.toLocaleString('es-MX')} bytes`,
  ].join(' · ');
}

export function summarySection(
  manifest: Manifest,
  followsPages: boolean,
  teamLogo?: Uint8Array,
): Block[] {
  const { document, envelope, verificationUrl } = manifest;
  const { creator, teamName } = envelope;
  return [
    opening(verificationUrl),
    ...(document.base === 'rewritten'
      ? [notice(followsPages ? 'readingCopy' : 'attachedOnly')]
      : []),
    heading(WORDS.document),
    card([
      field(WORDS.envelope, envelope.title, {
        width: FULL,
        style: TEXT.name,
        note: `ID ${envelope.id}`,
      }),
      columns(
        field(WORDS.file, document.fileName, { note: describeFile(manifest) }),
        field(WORDS.creator, senderText(creator.name, teamName).es, { note: creator.email }),
      ),
      ...(teamName ? [teamNote(teamLogo)] : []),
      columns(
        field(WORDS.sentAt, formatTime(envelope.sentAt)),
        field(WORDS.completedAt, formatTime(envelope.completedAt)),
      ),
      field(WORDS.originalHash, document.sha256, { width: FULL }),
    ]),
  ];
}

export function verificationSection(verificationUrl: string, sealCertificate: Uint8Array): Block[] {
  const { name, fingerprint } = parseCertificate(sealCertificate);
  return [
    heading(WORDS.howToVerify),
    card([
      passage(PASSAGES.howToVerify, FULL),
      field(WORDS.address, verificationUrl, { width: FULL }),
      field(WORDS.seal, name, { width: FULL, note: `SHA-256 ${fingerprint}` }),
      passage(PASSAGES.acrobat, FULL),
    ]),
  ];
}
