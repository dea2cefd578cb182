import { frameOf } from '../marks/placement';
import { Canvas, numbers } from '../pages/canvas';
import { embedResources } from '../pages/resources';
import { staysArchival } from '../pdf/archival';
import { restateConformance } from '../pdf/conformance';
import { Dict, dict, Stream, Token, type Ref, type Value } from '../pdf/objects';
import { PdfFile } from '../pdf/pdf-file';
import { makeReadingCopy } from '../pdf/reading-copy';
import { Reach } from '../pdf/references';
import { hexString } from '../pdf/strings';
import type { Survey } from '../pdf/survey';
import { PdfUpdate } from '../pdf/update';
import { PdfWriter } from '../pdf/writer';
import { sha256 } from '../pki/digest';
import { overlay } from './overlay';
import type { Position } from './position';
import { removeTextFields } from './remove-text-fields';
import type { TextBox } from './text-box';
import type { Picture } from './widget-look';

/** A widget or a placed box, as a part of its page's content. */
export interface Area {
  box: TextBox & Position;
  /** Operators for under the text. */
  decoration?: string;
  picture?: Picture;
  /** The optional content with which it shows and hides. */
  layer?: Value;
}

/** Gives a whole file with these texts in their areas. */
export type WriteFlatPdf = (texts: ReadonlyMap<Area, Canvas>) => Buffer;

/** The form that one page draws last. Each file has its own under this number. */
interface PageForm {
  ref: Ref;
  bounds: Value;
  areas: Area[];
  pictures: Dict;
  layers: Ref;
}

const resourceName = (index: number): string => `Area${index}`;

function addPageForm(pdf: PdfUpdate, page: Ref, areas: Area[]): PageForm {
  const [ref, pictures, layers] = [pdf.reserve(), new Dict(), new Dict()];
  for (const [index, { picture, layer }] of areas.entries()) {
    if (picture) pictures.set(resourceName(index), pdf.register(picture.form));
    if (layer) layers.set(resourceName(index), layer);
  }
  overlay(pdf, page, ref);
  const bounds = frameOf(pdf.base, page).view.map(edge => new Token(numbers(edge)));
  return { ref, bounds, areas, pictures, layers: pdf.register(layers) };
}

function drawArea({ box, decoration, picture, layer }: Area, name: string, text?: Canvas): string {
  const at = (matrix: number[], operators?: string): string =>
    operators
      ? `q ${matrix.map(entry => Number(entry.toFixed(5))).join(' ')} cm ${operators} Q\n`
      : '';
  const drawn = picture
    ? at(picture.matrix, `/${name} Do`)
    : at(box.matrix, decoration) + at(box.matrix, text?.toString());
  return layer ? `/OC /${name} BDC ${drawn} EMC\n` : drawn;
}

/** Writes the base as updated, in one revision: no earlier state can be brought back from it. */
function writeShared(pdf: PdfUpdate): PdfWriter {
  const reach = new Reach(pdf);
  reach.addLeniently([pdf.trailer, ...pdf.objects.keys()]);
  const writer = PdfWriter.newFile(pdf.base.version);
  for (const { ref, value } of reach.objects.values()) writer.writeObject(ref, value);
  return writer;
}

/**
 * Saves a document without its text fields, once. Each file is then those bytes, followed by its
 * own texts and fonts, so that nothing of one can reach another.
 */
export function flatten({ file, pages }: Survey, areas: readonly Area[]): WriteFlatPdf {
  removeTextFields(file, pages);
  const borrowed = areas.flatMap(({ picture, layer }) => [picture?.form ?? null, layer ?? null]);
  const pdf = new PdfUpdate(PdfFile.open(makeReadingCopy(file, borrowed)));
  const forms = pages.flatMap((page, index) => {
    const own = areas.filter(({ box }) => box.page === index + 1);
    return own.length > 0 ? addPageForm(pdf, page, own) : [];
  });
  // The values have no tags, and their fonts lack a list that only PDF/A-1 asks for.
  restateConformance(pdf, part => staysArchival(file, part));
  if (pdf.catalog.has('AcroForm')) pdf.catalog.set('AcroForm', pdf.register(pdf.form));
  pdf.trailer.set('Root', pdf.register(pdf.catalog));

  const [shared, origin] = [writeShared(pdf), sha256(file.bytes)];
  return texts => {
    const own = pdf.branch();
    const resourcesOf = embedResources(own, [...texts.values()]);
    const contents = forms.map(form => {
      const drawn = form.areas.map((area, at) => drawArea(area, resourceName(at), texts.get(area)));
      const Resources = resourcesOf(new Canvas())
        .set('XObject', form.pictures)
        .set('Properties', form.layers);
      const entries = dict({ Type: 'XObject', Subtype: 'Form', BBox: form.bounds, Resources });
      const content = Buffer.from(drawn.join(''));
      own.put(form.ref, new Stream(entries, content));
      return content;
    });

    const writer = shared.branch();
    for (const [ref, value] of own.objects) writer.writeObject(ref, value);
    const id = hexString(sha256(Buffer.concat([origin, ...contents])).subarray(0, 16));
    return writer.finish(new Dict(pdf.trailer).set('ID', [id, id]));
  };
}
