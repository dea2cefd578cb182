import type { Locale, Translated } from '@core/locale';
import { explainVerdict, VERDICT_NAMES } from '@core/messages/report';
import { TEST_EVIDENCE } from '@core/messages/terms';
import type { Report } from '@core/schemas/report';
import { toLine } from '@core/text';
import type {
  CollectionProblem,
  CollectionReport,
  Fault,
} from '@server/operations/verify-collection';

const MAX_LISTED = 10;

const FAULTS: Record<Fault, Translated> = {
  missing: { en: 'Listed in the index, and missing.', es: 'Aparece en el índice, pero falta.' },
  extra: { en: 'Not listed in the index.', es: 'No aparece en el índice.' },
  swapped: {
    en: 'Not the file that the index lists under this name.',
    es: 'No es el archivo que el índice registra con este nombre.',
  },
  misdescribed: {
    en: 'The index does not describe this file as its seal does.',
    es: 'El índice no describe este archivo como lo hace su sello.',
  },
  unreadable: { en: 'Could not be read.', es: 'No se pudo leer.' },
  damaged: {
    en: 'This ZIP is incomplete or damaged, or programs could unpack it differently.',
    es: 'Este ZIP está incompleto o dañado, o cada programa podría extraer algo distinto.',
  },
};

const ALL_LISTED: Translated = {
  en: 'They are exactly those that the index lists.',
  es: 'Son exactamente los que registra el índice.',
};
const NO_INDEX: Translated = {
  en: 'There is no index, so nothing shows whether a file is missing.',
  es: 'No hay índice, así que nada indica si falta algún archivo.',
};

function causeOf({ problem, reason, reasonFile }: CollectionProblem): Translated {
  if (problem in FAULTS) return FAULTS[problem as Fault];
  return explainVerdict({ verdict: problem, reason, reasonFile } as Report);
}

/** Each cause is given once, above the files that it is true of. */
function describeProblems(problems: CollectionProblem[], locale: Locale): string[] {
  const byCause = new Map<string, string[]>();
  for (const found of problems) {
    const cause = `${found.problem === 'untrusted' ? '?' : '✗'} ${toLine(causeOf(found)[locale])}`;
    const lines = byCause.get(cause) ?? [];
    lines.push(`  ${toLine([found.path, found.detail].filter(Boolean).join(': '))}`);
    byCause.set(cause, lines);
  }
  return Array.from(byCause, ([cause, lines]) => {
    const rest = lines.length - MAX_LISTED;
    const more = { en: `  and ${rest} more: see --json`, es: `  y ${rest} más: usa --json` };
    return [cause, ...lines.slice(0, MAX_LISTED), ...(rest > 0 ? [more[locale]] : [])].join('\n');
  });
}

export function describeCollection(report: CollectionReport, locale: Locale): string {
  const { verdict, hasIndex, files, validFiles, testEvidence, problems } = report;
  const facts = [
    {
      en: `Valid files: ${validFiles} of ${files}.`,
      es: `Archivos válidos: ${validFiles} de ${files}.`,
    },
    hasIndex ? verdict === 'valid' && ALL_LISTED : files > 0 && NO_INDEX,
    testEvidence && TEST_EVIDENCE,
  ];
  const summary = [
    VERDICT_NAMES[verdict][locale].toUpperCase(),
    ...facts.flatMap(fact => (fact ? fact[locale] : [])),
  ];
  return [summary.join('\n'), ...describeProblems(problems, locale)].join('\n\n');
}
