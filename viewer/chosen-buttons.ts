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

async function readFile(pdf: PDFDocumentProxy): Promise<ButtonStates.IsChosen> {
  const [script, file] = await Promise.all([importScript('button-states.js'), pdf.getData()]);
  return (script as typeof ButtonStates).readButtons(file);
}

// The viewer shows one document in its life, and reads the whole of it once at most.
let isChosen: Promise<ButtonStates.IsChosen> | undefined;

async function readChosen(pdf: PDFDocumentProxy, ids: string[]): Promise<string[]> {
  return ids.length === 0 ? [] : ids.filter(await (isChosen ??= readFile(pdf)));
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
