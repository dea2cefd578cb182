import type { SheetLayout } from '@core/fields/sheet';
import { slotsOf } from '@core/templates/slots';
import type { TemplateContent } from '@server/schema/template-rows';

export function sheetLayoutOf(content: TemplateContent): SheetLayout {
  return {
    slots: slotsOf(content).map(({ name, role, character }) => ({
      name,
      needsTaxId: role === 'signatory',
      mayNameCompany: character === 'legal_representative',
    })),
    fields: content.fields.map(({ name, kind, required }) => ({ name, kind, required })),
  };
}
