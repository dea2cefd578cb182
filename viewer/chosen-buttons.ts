import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Annotation } from './annotations';
import type * as ButtonStates from './button-states';
import { reportIncomplete } from './incomplete';
import { importScript } from './resources';

/** The buttons of a group share its value, so this holds for all of them or for none. */
function hasValueUnseen(field: Annotation): boolean {
  const { checkBox, radioButton, exportValue, buttonValue, fieldValue } = field;
  const isOn = Boolean(fieldValue) && fieldValue !== 'Off';
  return Boolean(checkBox || radioButton) && isOn && !exportValue && !buttonValue;
}

/** The ids of a button's group, on any page. */
async function groupOf(
  pdf: PDFDocumentProxy,
  { fieldName }: Annotation,
  onPage: Annotation[],
): Promise<string[]> {
  const inForm = ((await pdf.getFieldObjects())?.[fieldName ?? ''] ?? []) as Annotation[];
  const buttons = [
    ...inForm.filter(entry => 'rect' in entry),
    ...onPage.filter(other => other.fieldName === fieldName),
  ];
  return [...new Set(buttons.map(({ id }) => id))];
}

async function readChosen(pdf: PDFDocumentProxy, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const { chosenAmong } = (await importScript('button-states.js')) as typeof ButtonStates;
  return chosenAmong(await pdf.getData(), ids);
}

/** A page's ticked boxes and chosen radio buttons that have no stored appearance. */
export async function chosenButtons(
  pdf: PDFDocumentProxy,
  annotations: Annotation[],
): Promise<Annotation[]> {
  const buttons = annotations.filter(hasValueUnseen);
  const groups = await Promise.all(buttons.map(button => groupOf(pdf, button, annotations)));
  const alone = groups.filter(group => group.length === 1).flat();
  const grouped = groups.filter(group => group.length > 1).flat();
  const chosen = new Set([...alone, ...(await readChosen(pdf, grouped).catch(() => []))]);
  if (!groups.every(group => group.some(id => chosen.has(id)))) reportIncomplete();
  return buttons.filter(({ id }) => chosen.has(id));
}
