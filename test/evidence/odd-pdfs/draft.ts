import { rawStream } from '@test/support/pdfs';

export const [CATALOG, PAGES, FIRST_PAGE] = ['1 0 R', '2 0 R', '3 0 R'];
export const HELVETICA = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';
export const SQUARE = '1 0 0 rg 2 2 14 14 re f';
export const FORM = '/Type /XObject /Subtype /Form /BBox [0 0 20 20]';

export const numberOf = (ref: string) => Number.parseInt(ref);

/** A small PDF in the making. Each oddity draws in a cell of its own, so that none hides another. */
export class Draft {
  /** Extra entries, or items, of the parts that every file has. */
  catalog = [];
  root = [];
  page = [];
  trailer = [];
  annotations = [];
  contents = [];
  /** Null while the file has no form. */
  form = null;
  fields = [];
  /** By kind: a list of entries, or the reference of a dictionary. */
  resources = { Font: [`/F1 ${HELVETICA}`] };
  resourcesOnRoot = false;
  laterPages = [];
  miscount = 0;

  /** Second bodies for object numbers: `before` or `after` the listed one, or as a `revision`. */
  doubles = [];
  /** By object number: changes to its row of the table. */
  rows = {};
  generations = {};
  tableForm = 'text';
  /** Each takes the finished file's text, and returns another. */
  finishes = [];

  private objects = new Map();
  private operators = ['BT /F1 9 Tf 4 108 Td (1,000 pesos) Tj ET'];
  private cells = 0;

  add(body: string) {
    const number = this.objects.size + 4;
    this.objects.set(number, body);
    return `${number} 0 R`;
  }

  addPicture(content = SQUARE, entries = '') {
    return this.add(rawStream(content, `${FORM} ${entries}`));
  }

  addResource(kind: string, entry: string) {
    this.resources[kind] ??= [];
    if (Array.isArray(this.resources[kind])) this.resources[kind].push(entry);
  }

  nextCell() {
    const cell = this.cells++ % 30;
    const [x, y] = [20 * (cell % 6), 20 * Math.floor(cell / 6)];
    return { x, y, rect: `/Rect [${x} ${y} ${x + 20} ${y + 20}]` };
  }

  draw(operators: string) {
    const { x, y } = this.nextCell();
    this.operators.push(`q 1 0 0 1 ${x} ${y} cm ${operators} Q`);
  }

  drawObject(ref: string, name = `/X${this.cells}`) {
    this.addResource('XObject', `${name} ${ref}`);
    this.draw(`${name} Do`);
    return ref;
  }

  addWidget(entries: string, { listed = true, rect = this.nextCell().rect } = {}) {
    const name = `/T (campo${this.annotations.length})`;
    const ref = this.add(`<< /Type /Annot /Subtype /Widget /F 4 ${name} ${rect} ${entries} >>`);
    this.annotations.push(ref);
    if (listed) this.fields.push(ref);
    if (listed) this.form ??= [];
    return ref;
  }

  /** Every object's body, by number. */
  finishObjects() {
    const kinds = Object.entries(this.resources).map(
      ([kind, held]) => `/${kind} ${Array.isArray(held) ? `<< ${held.join(' ')} >>` : held}`,
    );
    (this.resourcesOnRoot ? this.root : this.page).unshift(`/Resources << ${kinds.join(' ')} >>`);
    const contents = [this.add(rawStream(this.operators.join('\n'))), ...this.contents];
    this.page.unshift(`/Contents [${contents.join(' ')}] /Annots [${this.annotations.join(' ')}]`);
    if (this.form)
      this.catalog.unshift(
        `/AcroForm << /Fields [${this.fields.join(' ')}] ${this.form.join(' ')} >>`,
      );
    const kids = [FIRST_PAGE, ...this.laterPages];
    this.root.unshift(`/Kids [${kids.join(' ')}] /Count ${kids.length + this.miscount}`);
    return new Map([
      [1, `<< /Type /Catalog /Pages ${PAGES} ${this.catalog.join(' ')} >>`],
      [2, `<< /Type /Pages /MediaBox [0 0 120 120] ${this.root.join(' ')} >>`],
      [3, `<< /Type /Page /Parent ${PAGES} ${this.page.join(' ')} >>`],
      ...this.objects,
    ]);
  }
}
