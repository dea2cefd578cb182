import type { SheetCells, SheetLayout, SheetPerson } from '@core/fields/sheet';
import type { FieldRules } from '@core/fields/value';
import type { Translated } from '@core/locale';

/** A column that a template wants: a field's, or one part of a slot's person. */
export interface Column {
  heading: Translated;
  /** Every heading that it goes by. */
  spellings: string[];
  isNeeded: boolean;
  /** The field's name or the slot's. */
  owner: string;
  part?: keyof SheetPerson;
  rules: FieldRules;
}

/** Spanish, English, and what else people write. */
const PART_NAMES: Record<keyof SheetPerson, [string, string, ...string[]]> = {
  name: ['nombre', 'name', 'nombre completo'],
  email: ['correo', 'email', 'correo electrónico'],
  expectedTaxId: ['RFC', 'tax ID'],
  representedName: ['empresa', 'company'],
  representedTaxId: ['RFC empresa', 'company tax ID'],
};

const NOBODY: SheetPerson = {
  name: '',
  email: '',
  expectedTaxId: '',
  representedName: '',
  representedTaxId: '',
};

function slotColumns({ name, needsTaxId, mayNameCompany }: SheetLayout['slots'][number]): Column[] {
  function column(part: keyof SheetPerson, isNeeded: boolean): Column {
    const [es, en] = PART_NAMES[part];
    return {
      heading: { es: `${name} ${es}`, en: `${name} ${en}` },
      spellings: PART_NAMES[part].map(word => `${name} ${word}`),
      isNeeded,
      owner: name,
      part,
      rules: { kind: 'text', required: false },
    };
  }
  return [
    column('name', true),
    column('email', true),
    ...(needsTaxId ? [column('expectedTaxId', true)] : []),
    ...(mayNameCompany
      ? [column('representedName', false), column('representedTaxId', false)]
      : []),
  ];
}

export function columnsOf({ slots, fields }: SheetLayout): Column[] {
  return [
    ...slots.flatMap(slotColumns),
    ...fields.map(({ name, kind, required }) => ({
      heading: { es: name, en: name },
      spellings: [name],
      isNeeded: required,
      owner: name,
      rules: { kind, required },
    })),
  ];
}

/** Sorts a text for each column into people and values. */
export function gather(columns: readonly Column[], textOf: (column: Column) => string): SheetCells {
  const [people, values] = [new Map<string, SheetPerson>(), new Map<string, string>()];
  for (const column of columns) {
    const { owner, part } = column;
    if (part) people.set(owner, { ...(people.get(owner) ?? NOBODY), [part]: textOf(column) });
    else values.set(owner, textOf(column));
  }
  return { people: Object.fromEntries(people), values: Object.fromEntries(values) };
}
