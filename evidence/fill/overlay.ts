import { inherited } from '../pdf/fields';
import { Dict, Stream, type Ref, type Value } from '../pdf/objects';
import { Parser } from '../pdf/parser';
import type { PdfFile } from '../pdf/pdf-file';
import { unlessAmbiguous } from '../pdf/refusals';
import type { PdfUpdate } from '../pdf/update';

/** The start of a string, a comment, a name, an inline image's data, or a word. */
const TOKEN =
  /\(|%[^\r\n]*|\/[^\0\s()<>[\]/%]*|ID\s[^]*?EI(?=\s[\s -~]{10}|\s[\s -~]*$|$)|[^\0\s()<>[\]/%]+/g;

interface Nesting {
  /** How many graphics states are saved and not restored at the end. */
  last: number;
  /** Below zero where more are restored than were saved. */
  lowest: number;
}

function nestingOf(file: PdfFile, contents: readonly Value[]): Nesting {
  const streams = contents.map(item => file.resolve(item)).filter(item => item instanceof Stream);
  const bytes = Buffer.concat(streams.flatMap(each => [file.inflater.decode(each), Buffer.of(10)]));
  const [text, tokens] = [bytes.toString('latin1'), new RegExp(TOKEN)];
  let [last, lowest] = [0, 0];
  for (let match; (match = tokens.exec(text));) {
    if (match[0] === 'q') last++;
    else if (match[0] === 'Q') lowest = Math.min(lowest, --last);
    else if (match[0] === '(') {
      const parser = new Parser(bytes, match.index);
      parser.value();
      tokens.lastIndex = parser.position;
    }
  }
  return { last, lowest };
}

/**
 * Has a page draw a form over its own content. Many producers leave the page scaled, clipped or
 * with states unrestored, so all of that is undone first.
 */
export function overlay(pdf: PdfUpdate, page: Ref, form: Ref): void {
  const { base } = pdf;
  const entries = new Dict(base.dictAt(page));
  const own = entries.get('Contents') ?? null;
  const contents = base.resolve(own) instanceof Stream ? [own] : base.itemsAt(own);
  const { last = 0, lowest = 0 } = unlessAmbiguous(() => nestingOf(base, contents)) ?? {};

  const resources = new Dict(base.dictAt(inherited(base, page, 'Resources')));
  const forms = new Dict(base.dictAt(resources.get('XObject')));
  let name = 'Values';
  while (forms.has(name)) name += '_';
  resources.set('XObject', forms.set(name, form));

  const stream = (text: string): Ref => pdf.register(new Stream(new Dict(), Buffer.from(text)));
  const before = stream('q\n'.repeat(1 - lowest));
  const after = stream(`\nn\n${'Q\n'.repeat(1 - lowest + last)}/${name} Do\n`);
  pdf.put(page, entries.set('Resources', resources).set('Contents', [before, ...contents, after]));
}
