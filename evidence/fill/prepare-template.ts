import { LacreError } from '@core/errors';
import { valueOf } from '@core/fields/value';
import { MAX_PDF_BYTES } from '@core/limits';
import type { Translated } from '@core/locale';
import type { FieldValues } from '@core/schemas/template-field';
import { frameOf, placementOf, type PageBox } from '../marks/placement';
import type { Canvas } from '../pages/canvas';
import { asBuffer } from '../pdf/bytes';
import { inspectPdf, type PdfFacts } from '../pdf/inspect-pdf';
import type { PdfFile } from '../pdf/pdf-file';
import { ambiguous } from '../pdf/refusals';
import { survey, type Survey } from '../pdf/survey';
import { sha256Hex } from '../pki/digest';
import { BLACK } from './color';
import { widgetsToFlatten } from './find-fields';
import { flatten, type Area } from './flat-pdf';
import { positionOf } from './position';
import { drawText, layOutText } from './text-box';
import type { TextWidget } from './text-widgets';
import { drawDecoration, storedPicture } from './widget-look';

export interface PlacedBox extends PageBox {
  name: string;
}

export interface Misfit {
  field: string;
  message: Translated;
}

export interface FilledPdf extends PdfFacts {
  bytes: Uint8Array;
  sha256: string;
}

/** Values are drawn as given, and a field that is given none is left blank. */
export interface PreparedTemplate {
  /** The values that `fill` would refuse, one for each field. */
  check(values: FieldValues): Misfit[];
  /** A flat file that has passed the upload's checks. The same values give the same bytes. */
  fill(values: FieldValues): Promise<FilledPdf>;
}

interface FieldArea extends Area {
  /** Absent where the area shows the same in every file. */
  field?: string;
  fixedText?: Canvas;
}

/** So that a document near the limit is refused before its first row, and not at a later one. */
const ROOM_FOR_VALUES_BYTES = 256 * 1024;

function widgetArea(file: PdfFile, widget: TextWidget): FieldArea {
  const { name, box, fixedText, entries } = widget;
  const area = { box, layer: entries.get('OC'), decoration: drawDecoration(file, widget) };
  if (fixedText === null) return { ...area, field: name };

  const picture = storedPicture(file, widget);
  if (picture && !file.isTrue(file.form.get('NeedAppearances'))) return { ...area, picture };
  if (!fixedText) return area;
  const layout = layOutText(fixedText, box);
  if (!('fault' in layout)) return { ...area, fixedText: drawText(layout, box) };
  if (!picture) throw ambiguous('A locked field has no picture, and its text cannot be drawn');
  return { ...area, picture };
}

function placedArea({ file, pages }: Survey, placed: PlacedBox): FieldArea {
  const page = pages[placed.page - 1];
  if (!page) throw new LacreError('mark_off_page');
  const frame = frameOf(file, page);
  const position = positionOf(placementOf(placed, file, page).rectangle, frame.quarterTurns, frame);
  const box = { ...position, page: placed.page, color: BLACK, alignment: 0, isMultiline: true };
  return { field: placed.name, box };
}

function misfitsOf(areas: readonly FieldArea[], values: FieldValues): Misfit[] {
  const faults = new Map<string, Translated>();
  for (const { field, box } of areas) {
    const value = field && !faults.has(field) && valueOf(values, field);
    const layout = value && layOutText(value, box);
    if (field && layout && 'fault' in layout) faults.set(field, layout.fault);
  }
  return Array.from(faults, ([field, message]) => ({ field, message }));
}

function textsOf(areas: readonly FieldArea[], values: FieldValues): Map<Area, Canvas> {
  const texts = new Map<Area, Canvas>();
  for (const area of areas) {
    const { field, box, fixedText } = area;
    if (fixedText) texts.set(area, fixedText);
    const value = field && valueOf(values, field);
    if (!value) continue;
    const layout = layOutText(value, box);
    if ('fault' in layout) throw new LacreError('invalid_request', { field: `values.${field}` });
    texts.set(area, drawText(layout, box));
  }
  return texts;
}

async function inspected(bytes: Uint8Array): Promise<FilledPdf> {
  return { ...(await inspectPdf(bytes, { isStored: true })), bytes, sha256: sha256Hex(bytes) };
}

/** Does once what all the rows share. A document with no field stays exactly as it is. */
export async function prepareTemplate(
  original: Uint8Array,
  boxes: readonly PlacedBox[],
): Promise<PreparedTemplate> {
  const surveyed = await survey(asBuffer(original));
  if (surveyed.earlierSignatureCount > 0 && boxes.length > 0)
    throw new LacreError('pdf_already_signed');
  const areas = [
    ...widgetsToFlatten(surveyed).map(widget => widgetArea(surveyed.file, widget)),
    ...boxes.map(box => placedArea(surveyed, box)),
  ];
  if (!areas.some(({ field }) => field)) {
    const unchanged = await inspected(original);
    return { check: () => [], fill: async () => unchanged };
  }

  const write = flatten(surveyed, areas);
  const fill = async (values: FieldValues): Promise<FilledPdf> =>
    inspected(write(textsOf(areas, values)));
  const blank = await fill({});
  if (blank.pageCount !== surveyed.pages.length) throw ambiguous('Filling loses a page');
  if (blank.bytes.length + ROOM_FOR_VALUES_BYTES > MAX_PDF_BYTES)
    throw new LacreError('pdf_too_large');
  return { check: values => misfitsOf(areas, values), fill };
}
