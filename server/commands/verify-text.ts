import type { Locale, Translated } from '@core/locale';
import {
  APPROVAL_NOTE,
  ASPECT_ANSWERS,
  aspectsOf,
  CHECK_LABELS,
  explainVerdict,
  READING_COPY_NOTE,
  RESULT_NAMES,
  SIGNED_THE_ORIGINAL,
  UNCONFIRMED_FACTS,
  VERDICT_NAMES,
} from '@core/messages/report';
import { CHARACTER_NAMES, TEST_EVIDENCE } from '@core/messages/terms';
import type { CheckResult, Report, ReportedApproval, ReportedSigner } from '@core/schemas/report';
import { toLine } from '@core/text';

const MARKS: Record<CheckResult, string> = { passed: '✓', failed: '✗', untrusted: '?' };

const LABELS = {
  envelope: { en: 'Envelope', es: 'Sobre' },
  document: { en: 'Document', es: 'Documento' },
  hash: { en: 'SHA-256', es: 'SHA-256' },
  seal: { en: 'Sealed by', es: 'Sellado por' },
  fingerprint: { en: 'Fingerprint', es: 'Huella' },
  sealedAt: { en: 'Sealed at', es: 'Sellado el' },
  representative: { en: 'Representative', es: 'Representante' },
  certificate: { en: 'Certificate', es: 'Certificado' },
  issuer: { en: 'Issued by', es: 'Emitido por' },
  timestamp: CHECK_LABELS.timestamp,
  record: { en: 'Record ID', es: 'Constancia' },
} satisfies Record<string, Translated>;

type Facts = Partial<Record<keyof typeof LABELS, string | null>>;

/** Text from the file goes through `toLine`, so it cannot move the cursor or reverse a line. */
export function describeReport(report: Report, locale: Locale): string {
  const facts = (values: Facts): string[] =>
    (Object.keys(LABELS) as (keyof Facts)[]).flatMap(key =>
      values[key] ? `  ${LABELS[key][locale].padEnd(16)}${toLine(values[key])}` : [],
    );

  const problems = (participantId: string | null): string[] =>
    report.checks
      .filter(check => check.participantId === participantId && check.result !== 'passed')
      .map(({ name, result, detail }) =>
        `  ${MARKS[result]} ${RESULT_NAMES[result][locale]}: ${CHECK_LABELS[name][locale]} (${name}). ${toLine(detail ?? '')}`.trimEnd(),
      );

  const person = (
    proofs: ReportedSigner | ReportedApproval,
    who: (string | null)[],
    more: Facts = {},
  ): string[] => [
    `${MARKS[proofs.result]} ${toLine(who.filter(Boolean).join(' · '))}`,
    ...facts({ ...more, timestamp: proofs.timestampAt, record: proofs.conservationRecordId }),
    ...problems(proofs.participantId),
  ];

  const { verdict, intact, document, seal } = report;
  const aspects = verdict === 'unsigned' ? [] : aspectsOf(report);
  const lineIf = (applies: boolean, text: Translated): string[] => (applies ? [text[locale]] : []);
  const sections = [
    [
      VERDICT_NAMES[verdict][locale].toUpperCase(),
      explainVerdict(report)[locale],
      ...lineIf(report.readingCopy, READING_COPY_NOTE),
      ...lineIf(report.testEvidence, TEST_EVIDENCE),
    ],
    aspects.map(({ name, result }) => {
      const answer = result === 'passed' ? '' : `: ${ASPECT_ANSWERS[result][locale]}`;
      return `${MARKS[result]} ${name[locale]}${answer}`;
    }),
    [
      ...lineIf(!intact && Boolean(document ?? seal), UNCONFIRMED_FACTS),
      ...facts({
        envelope: document?.envelopeTitle,
        document: document?.fileName,
        hash: document?.originalSha256,
        seal: seal?.name,
        fingerprint: seal?.fingerprint,
        sealedAt: seal?.sealedAt,
      }),
      ...problems(null),
    ],
    lineIf(!intact && report.signers.length > 0, SIGNED_THE_ORIGINAL),
    ...report.signers.map(signer =>
      person(
        signer,
        [
          signer.name ?? signer.participantId,
          signer.taxId,
          signer.character && CHARACTER_NAMES[signer.character][locale],
        ],
        {
          representative: signer.representativeTaxId,
          certificate: signer.certSerial,
          issuer: signer.certIssuer,
        },
      ),
    ),
    ...report.approvals.map(approval => person(approval, [approval.email, APPROVAL_NOTE[locale]])),
  ];
  return sections.flatMap(lines => (lines.length > 0 ? lines.join('\n') : [])).join('\n\n');
}
