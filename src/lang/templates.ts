import { plural, type Texts } from './texts';

export const TEMPLATE_TEXTS = {
  templates: { en: 'Templates', es: 'Plantillas' },
  template: { en: 'Template', es: 'Plantilla' },
  templatesHint: {
    en: 'Send the same contract to one person or many',
    es: 'Envía un mismo contrato a una persona o a muchas',
  },
  none: { en: 'No templates yet', es: 'Aún no tienes plantillas' },
  noneHelp: {
    en: 'Prepare an envelope once and choose “Save as template”. Then send it to one person, or to a whole spreadsheet.',
    es: 'Prepara un sobre una vez y elige “Guardar como plantilla”. Después envíalo a una persona o a toda una hoja de cálculo.',
  },
  howToAdd: {
    en: 'To make another, prepare an envelope and choose “Save as template”.',
    es: 'Para crear otra, prepara un sobre y elige “Guardar como plantilla”.',
  },
  search: { en: 'Search templates', es: 'Buscar plantillas' },
  noMatch: { en: 'No template has that name.', es: 'Ninguna plantilla tiene ese nombre.' },
  startFrom: { en: 'Start from a template', es: 'Usar una plantilla' },
  count: (count: number) => ({
    en: plural(count, 'template', 'templates'),
    es: plural(count, 'plantilla', 'plantillas'),
  }),
  documentCount: (count: number) => ({
    en: plural(count, 'document', 'documents'),
    es: plural(count, 'documento', 'documentos'),
  }),
  fieldCount: (count: number) => ({
    en: plural(count, 'field', 'fields'),
    es: plural(count, 'campo', 'campos'),
  }),
  use: { en: 'Use', es: 'Usar' },
  sendToMany: { en: 'Send to many', es: 'Envío masivo' },
  preview: { en: 'Preview', es: 'Vista previa' },
  inWording: { en: 'In the title or message', es: 'En el título o mensaje' },
  onPage: (page: number, file: string | undefined, more: number) => ({
    en:
      (file ? `Page ${page} of ${file}` : `Page ${page}`) +
      (more > 0 ? `, and ${plural(more, 'more box', 'more boxes')}` : ''),
    es:
      (file ? `Página ${page} de ${file}` : `Página ${page}`) +
      (more > 0 ? ` y ${plural(more, 'recuadro más', 'recuadros más')}` : ''),
  }),
  inNameOf: (team: string) => ({ en: `In the name of ${team}`, es: `A nombre de ${team}` }),

  saveAs: { en: 'Save as template', es: 'Guardar como plantilla' },
  saveAsHint: {
    en: 'To send it again to other people',
    es: 'Para volver a enviarlo a otras personas',
  },
  save: { en: 'Save template', es: 'Guardar plantilla' },
  name: { en: 'Template name', es: 'Nombre de la plantilla' },
  whose: { en: 'Who can use it', es: 'Quién puede usarla' },
  onlyMe: { en: 'Only me', es: 'Solo yo' },
  whoChanges: { en: 'Who changes each time?', es: '¿Quién cambia cada vez?' },
  changes: { en: 'Someone else each time', es: 'Otra persona cada vez' },
  stays: { en: 'Always this person', es: 'Siempre esta persona' },
  changesNamed: (name: string) => ({
    en: `Someone else takes the place of ${name} each time`,
    es: `Otra persona ocupa el lugar de ${name} cada vez`,
  }),
  slotName: { en: 'What to call this place', es: 'Cómo llamar a este lugar' },
  slotExample: { en: 'Such as Borrower or Tenant', es: 'Por ejemplo, Acreditado o Inquilino' },
  slotTaken: { en: 'Another place has this name', es: 'Otro lugar ya tiene este nombre' },
  savedAsTheyAre: {
    en: 'The documents are saved as they are. What is printed on their pages goes to everyone.',
    es: 'Los documentos se guardan tal cual. Lo impreso en sus páginas les llegará a todos.',
  },
  alreadyFilled: {
    en: 'These documents were filled in for this envelope. Its details would go to everyone who gets the new template.',
    es: 'Estos documentos se llenaron para este sobre. Sus datos les llegarían a todos los que reciban la nueva plantilla.',
  },

  fromTemplate: (name: string) => ({
    en: `Fill in the template “${name}” afresh`,
    es: `Llena de nuevo la plantilla “${name}”`,
  }),
  copyFilled: { en: 'Copy with the same details', es: 'Copiar con los mismos datos' },
  copyFilledHint: {
    en: 'Its template is no longer available. The documents keep what was filled in for these people',
    es: 'Su plantilla ya no está disponible. Los documentos conservan lo que se llenó para estas personas',
  },
} satisfies Texts;
