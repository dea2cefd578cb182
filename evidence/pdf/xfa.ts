import { inherited } from './fields';
import { Stream, type Dict } from './objects';
import type { PdfFile } from './pdf-file';
import { textOf } from './strings';

const ELEMENT_WITH_CONTENT = /<([^\s/>]+)(?=[\s/>])(?!\s*(?:\/>|><\/))/g;
const PLAIN_NAME = /^([\p{L}\d_-]+)(?:\[\d+\])?$/u;
const RADIO_OR_PUSH_BUTTON = 32_768 | 65_536;

/**
 * Whether the pages could look different without the form's XFA twin. Given one, pdf.js fills a
 * field that has no value from the twin's element of that name.
 */
export function drawsFromXfa(file: PdfFile, fields: readonly Dict[]): boolean {
  const xfa = file.resolve(file.form.get('XFA'));
  if (!xfa) return false;
  const packets = [xfa].flat().map(item => file.resolve(item));
  const streams = packets.filter(packet => packet instanceof Stream);
  const xml = streams.map(stream => file.inflater.decode(stream).toString()).join('');
  const filled = new Set(Array.from(xml.matchAll(ELEMENT_WITH_CONTENT), ([, name]) => name));

  function mayBeFilled(field: Dict): boolean {
    const name = PLAIN_NAME.exec(textOf(file.resolve(field.get('T'))))?.[1];
    return !name || filled.has(name);
  }
  return fields
    .filter(field => takesValueFromXfa(file, field))
    .some(field => mayBeFilled(field) || showsEmptyValue(file, field));
}

function takesValueFromXfa(file: PdfFile, field: Dict): boolean {
  const isNamedWidget = file.resolve(field.get('Subtype')) === 'Widget' && field.has('T');
  // A check box goes by its own state; other buttons do not.
  const hasState =
    inherited(file, field, 'FT') === 'Btn' &&
    (Number(inherited(file, field, 'Ff')) & RADIO_OR_PUSH_BUTTON) === 0 &&
    typeof file.resolve(field.get('AS')) === 'string' &&
    file.dictAt(file.dictAt(field.get('AP'))?.get('N')) !== undefined;
  return isNamedWidget && !hasState && inherited(file, field, 'V') === null;
}

/**
 * An empty value hides a field's default, and has its background and border painted. In a form that
 * asks to be redrawn, it has the whole field drawn anew.
 */
function showsEmptyValue(file: PdfFile, field: Dict): boolean {
  const look = file.dictAt(field.get('MK'));
  const isRedrawn = file.isTrue(file.form.get('NeedAppearances'));
  return (
    isRedrawn || inherited(file, field, 'DV') !== null || ['BG', 'BC'].some(key => look?.has(key))
  );
}
