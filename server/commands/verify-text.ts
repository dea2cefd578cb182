import type { Locale, Translated } from '@core/locale';
import {
  APPROVAL_NOTE,
  ASPECT_ANSWERS,
  aspectsOf,
  caveatsOf,
  CHECK_LABELS,
  EARLIER_SEAL_UNCONFIRMED,
  EARLIER_SEALS,
  explainVerdict,
  RESULT_NAMES,
  SIGNED_THE_ORIGINAL,
  UNCONFIRMED_FACTS,
  VERDICT_NAMES,
} from '@core/messages/report';
import {
  SAME_SIGNER_NOTE,
  sendersWordOn,
  sendersWordOnSimple,
  signatureLines,
  type LabelledFact,
} from '@core/messages/signers';
import {
  CHARACTER_NAMES,
  METHOD_NAMES,
  SOURCE_NAMES,
  TEST_EVIDENCE,
  WHAT_A_SIMPLE_SIGNATURE_PROVES,
} from '@core/messages/terms';
import type {
  CheckResult,
  Report,
  ReportedApproval,
  ReportedSignatory,
  ReportedSigner,
  SealReport,
} from '@core/schemas/report';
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

/** Lines that stand together. */
type Section = string[];

// Text from the file goes through `toLine`, so it cannot move the cursor or reverse a line.
function factLine({ label, value }: LabelledFact, locale: Locale): string {
  return `  ${label[locale].padEnd(15)} ${toLine(value)}`;
}

function factLines(values: Facts, locale: Locale): string[] {
  return (Object.keys(LABELS) as (keyof Facts)[]).flatMap(key =>
    values[key] ? factLine({ label: LABELS[key], value: values[key] }, locale) : [],
  );
}

function problemLines({ checks }: Report, participantId: string | null, locale: Locale): string[] {
  return checks
    .filter(check => check.participantId === participantId && check.result !== 'passed')
    .map(({ name, result, detail }) =>
      `  ${MARKS[result]} ${RESULT_NAMES[result][locale]}: ${CHECK_LABELS[name][locale]} (${name}). ${toLine(detail ?? '')}`.trimEnd(),
    );
}

function lineIf(applies: boolean, text: string): string[] {
  return applies ? [text] : [];
}

function describeFile(report: Report, locale: Locale): Section[] {
  const { verdict, intact, document, seal } = report;
  const aspects = verdict === 'unsigned' ? [] : aspectsOf(report);
  const facts = {
    envelope: document?.envelopeTitle,
    document: document?.fileName,
    hash: document?.originalSha256,
    seal: seal?.name,
    fingerprint: seal?.fingerprint,
    sealedAt: seal?.sealedAt,
  };
  return [
    [
      VERDICT_NAMES[verdict][locale].toUpperCase(),
      explainVerdict(report)[locale],
      ...caveatsOf(report).map(caveat => caveat[locale]),
      ...lineIf(report.testEvidence, TEST_EVIDENCE[locale]),
    ],
    aspects.map(({ name, result }) => {
      const answer = result === 'passed' ? '' : `: ${ASPECT_ANSWERS[result][locale]}`;
      return `${MARKS[result]} ${name[locale]}${answer}`;
    }),
    [
      ...lineIf(!intact && Boolean(document ?? seal), UNCONFIRMED_FACTS[locale]),
      ...factLines(facts, locale),
      ...problemLines(report, null, locale),
    ],
  ];
}

function describePeople(report: Report, locale: Locale): Section[] {
  const { intact, signers, simpleSigners, approvals } = report;
  const person = (
    proofs: ReportedSigner | ReportedApproval,
    who: (string | null)[],
    more: Facts = {},
  ): Section => [
    `${MARKS[proofs.result]} ${toLine(who.filter(Boolean).join(' · '))}`,
    ...factLines(
      { ...more, timestamp: proofs.timestampAt, record: proofs.conservationRecordId },
      locale,
    ),
    ...problemLines(report, proofs.participantId, locale),
  ];
  const characterOf = ({ character }: ReportedSignatory): string | null =>
    character && CHARACTER_NAMES[character][locale];
  const remarks = (signer: ReportedSignatory, sendersWord: LabelledFact[]): string[] => [
    ...lineIf(sendersWord.length > 0, `  ${SOURCE_NAMES.sender[locale]}:`),
    ...sendersWord.map(({ label, value }) => `    ${label[locale]}: ${toLine(value)}`),
    ...lineIf(signer.sameSignerAs.length > 0, `  ${SAME_SIGNER_NOTE[locale]}`),
  ];

  return [
    lineIf(!intact && signers.length > 0, SIGNED_THE_ORIGINAL[locale]),
    ...signers.map(signer => [
      ...person(signer, [signer.name ?? signer.participantId, signer.taxId, characterOf(signer)], {
        representative: signer.representativeTaxId,
        certificate: signer.certSerial,
        issuer: signer.certIssuer,
      }),
      ...remarks(signer, sendersWordOn(signer)),
    ]),
    lineIf(simpleSigners.length > 0, WHAT_A_SIMPLE_SIGNATURE_PROVES[locale]),
    ...simpleSigners.map(signer => [
      ...person(signer, [signer.email, METHOD_NAMES.autograph[locale], characterOf(signer)]),
      ...remarks(signer, sendersWordOnSimple(signer)),
    ]),
    ...approvals.map(approval => person(approval, [approval.email, APPROVAL_NOTE[locale]])),
  ];
}

function describeEarlierSeal(report: SealReport, locale: Locale): Section {
  const { verdict, document, seal } = report;
  const title = `${EARLIER_SEALS[locale]}: ${VERDICT_NAMES[verdict][locale]}`;
  if (verdict !== 'valid') return [title, `  ${EARLIER_SEAL_UNCONFIRMED[locale]}`];
  return [
    title,
    ...lineIf(report.testEvidence, `  ${TEST_EVIDENCE[locale]}`),
    ...factLines({ envelope: document?.envelopeTitle, sealedAt: seal?.sealedAt }, locale),
    ...signatureLines(report).map(fact => factLine(fact, locale)),
  ];
}

export function describeReport(report: Report, locale: Locale): string {
  const sections = [
    ...describeFile(report, locale),
    ...describePeople(report, locale),
    ...report.earlierSeals.map(earlier => describeEarlierSeal(earlier, locale)),
  ];
  return sections.flatMap(lines => (lines.length > 0 ? lines.join('\n') : [])).join('\n\n');
}
