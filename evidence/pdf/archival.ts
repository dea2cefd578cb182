import { Dict, Stream, without, type Value } from './objects';
import { archivalProfile } from './output-intent';
import type { PdfFile } from './pdf-file';
import { Reach } from './references';
import { unlessAmbiguous } from './refusals';

type Fault = (file: PdfFile, entries: Dict) => boolean;

const FONTS_WITH_PROGRAM = new Set<Value>([
  'Type1',
  'MMType1',
  'TrueType',
  'CIDFontType0',
  'CIDFontType2',
]);
const WITHOUT_APPEARANCE = new Set<Value>([null, 'Link', 'Popup']);

/** What PDF/A-3 forbids, and editing a PDF/A file in another program commonly brings in. */
const FAULTS: Record<string, Fault> = {
  fontNotEmbedded(file, font) {
    if (!FONTS_WITH_PROGRAM.has(file.resolve(font.get('Subtype')))) return false;
    const descriptor = file.dictAt(font.get('FontDescriptor'));
    return !['FontFile', 'FontFile2', 'FontFile3'].some(key => descriptor?.has(key));
  },
  annotationWithoutAppearance(file, annotation) {
    if (annotation.has('AP')) return false;
    const [left, bottom, right, top] = file.itemsAt(annotation.get('Rect')).map(Number);
    const isPoint = left === right && bottom === top;
    return !isPoint && !WITHOUT_APPEARANCE.has(file.resolve(annotation.get('Subtype')));
  },
  formDrawnByViewer: (file, form) => form.has('XFA') || file.isTrue(form.get('NeedAppearances')),
  attachmentUnexplained: (_, entries) => entries.has('EF') && !entries.has('AFRelationship'),
  script: (_, action) => action.has('JS'),
};

/**
 * Whether an original that claims this part of PDF/A gives a PDF/A-3 when sealed. This is no full
 * validation: beyond these faults, its claim is taken at its word.
 */
export function staysArchival(file: PdfFile, claimedPart: number): boolean {
  const isEncrypted = file.table.trailer.has('Encrypt');
  if (![1, 2, 3].includes(claimedPart) || isEncrypted || !archivalProfile(file)) return false;

  const faults = Object.values(FAULTS);
  const isSound = (entries: Dict): boolean => !faults.some(isIn => isIn(file, entries));
  return unlessAmbiguous(() => dictionariesOf(file).every(isSound)) ?? false;
}

function dictionariesOf(file: PdfFile): Dict[] {
  const reach = new Reach(file);
  // The tags hold none of those faults, and may outnumber all other objects a hundredfold.
  const catalog = without(file.catalog, 'StructTreeRoot');
  reach.addLeniently([catalog]);

  const found: Dict[] = [];
  function collect(value: Value): void {
    if (value instanceof Stream) collect(value.dict);
    if (value instanceof Dict) found.push(value);
    if (value instanceof Dict || Array.isArray(value)) value.forEach(collect);
  }
  collect([catalog, ...Array.from(reach.objects.values(), ({ value }) => value)]);
  return found;
}
