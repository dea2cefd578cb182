import type { Translated } from '../locale';
import type { FieldValues, TemplateField } from '../schemas/template-field';

export const MAX_SHEET_ROWS = 5000;
export const MAX_SHEET_BYTES = 10 * 1024 * 1024;

/** The columns that a template wants. */
export interface SheetLayout {
  slots: readonly { name: string; needsTaxId: boolean; mayNameCompany?: boolean }[];
  fields: readonly Pick<TemplateField, 'name' | 'kind' | 'required'>[];
}

export type SheetPerson = Record<
  'name' | 'email' | 'expectedTaxId' | 'representedName' | 'representedTaxId',
  string
>;

export interface SheetCells {
  /** By slot, as the sheet has them: the participants' rules have not been applied. */
  people: Record<string, SheetPerson>;
  /** As they will be drawn. One that has a problem is blank. */
  values: FieldValues;
}

export interface SheetRow extends SheetCells {
  /** The number that the spreadsheet shows. */
  row: number;
}

/** Row and column are null where the problem is not in one. */
export interface SheetProblem {
  row: number | null;
  column: string | null;
  message: Translated;
}

export interface Sheet {
  /** None where the file or its header is at fault. */
  rows: SheetRow[];
  problems: SheetProblem[];
  /** Each column's heading as this sheet spells it, to name it in further problems. */
  headings: SheetCells;
}
