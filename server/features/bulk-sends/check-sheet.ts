import type { Sheet, SheetProblem } from '@core/fields/sheet';
import { valueOf } from '@core/fields/value';
import { WARNING_MESSAGES } from '@core/messages/warnings';
import { participantWarnings } from '@core/rules/warnings';
import { MAX_LISTED_PROBLEMS } from '@core/schemas/bulk-send';
import type { TemplateEntry } from '@core/schemas/template';
import type { EntryProblem, ReadEntry } from '@core/templates/read-entry';
import type { Services } from '@server/platform/services';
import type { ScratchFile } from '@server/platform/storage/storage';
import type { Findings, UnsentRow } from '@server/schema/template-rows';
import type { StoredTemplate } from '@server/store/templates/stored-template';
import { entrySha256Of } from '@server/workflows/draft-from-template';
import { checkEntries } from '@server/workflows/fill-template';
import { sheetLayoutOf } from './sheet-layout';

/** Keeps each pause of the event loop short, and what is held in memory small. */
const ROWS_AT_ONCE = 250;

export interface CheckedSheet {
  rows: Omit<UnsentRow, 'bulkSendId'>[];
  findings: Findings;
}

function columnOf({ headings }: Sheet, path: EntryProblem['path']): string {
  const name = path[1];
  const heading =
    path[0] === 'people' ? headings.people[name]?.[path[2]] : valueOf(headings.values, name);
  return heading || name;
}

function taxIdWarningsOf({ participants }: ReadEntry): EntryProblem[] {
  return participants.flatMap(person => {
    const { slot } = person;
    if (slot === null) return [];
    return participantWarnings(person, participants).map((warning): EntryProblem => {
      const detail = warning === 'company_check_digit' ? 'representedTaxId' : 'expectedTaxId';
      return { path: ['people', slot, detail], message: WARNING_MESSAGES[warning] };
    });
  });
}

/** Without the values that have a problem, so that the row can still be previewed. */
function drawablePartOf({ people, values, problems }: ReadEntry): TemplateEntry {
  const faulty = problems.flatMap(({ path }) => (path[0] === 'values' ? [[path[1], '']] : []));
  return { people, values: { ...values, ...Object.fromEntries(faulty) } };
}

function findingsOf(problems: SheetProblem[], taxIdWarnings: SheetProblem[]): Findings {
  problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return {
    problems: problems.slice(0, MAX_LISTED_PROBLEMS),
    problemCount: problems.length,
    problemRowCount: new Set(problems.flatMap(({ row }) => row ?? [])).size,
    taxIdWarnings: taxIdWarnings.slice(0, MAX_LISTED_PROBLEMS),
    taxIdWarningCount: taxIdWarnings.length,
  };
}

/** Reads a sheet, and holds every row to the rules of a single envelope. */
export async function checkSheet(
  call: { services: Services; caller: { id: string } },
  template: StoredTemplate,
  file: ScratchFile,
): Promise<CheckedSheet> {
  const sheet = await call.services.sheets.read(file, sheetLayoutOf(template), call.caller.id);
  const cellOf = ({ row, column }: SheetProblem): string => `${row} ${column}`;
  // A cell or a whole row that could not be read needs no second problem.
  const unreadable = new Set(sheet.problems.map(cellOf));
  const isNews = (problem: SheetProblem): boolean =>
    !unreadable.has(cellOf(problem)) && !unreadable.has(cellOf({ ...problem, column: null }));
  const problems = [...sheet.problems];
  const taxIdWarnings: SheetProblem[] = [];
  const rows: CheckedSheet['rows'] = [];

  while (sheet.rows.length > 0) {
    for (const entry of await checkEntries(call, template, sheet.rows.splice(0, ROWS_AT_ONCE))) {
      const inSheet = ({ path, message }: EntryProblem): SheetProblem => ({
        row: entry.row,
        column: columnOf(sheet, path),
        message,
      });
      problems.push(...entry.problems.map(inSheet).filter(isNews));
      taxIdWarnings.push(...taxIdWarningsOf(entry).map(inSheet));
      rows.push({
        rowNumber: entry.row,
        entryJson: JSON.stringify(drawablePartOf(entry)),
        entrySha256: entrySha256Of(template.id, entry),
      });
    }
  }
  return { rows, findings: findingsOf(problems, taxIdWarnings) };
}
