import { plural, type Texts } from './texts';

export const TEMPLATE_EDITOR_TEXTS = {
  personal: { en: 'Personal template', es: 'Plantilla personal' },
  readOnly: {
    en: 'Only the team’s managers and admins can change it.',
    es: 'Solo quienes gestionan o administran el equipo pueden cambiarla.',
  },
  sentStays: {
    en: 'Changing a template never changes what was sent.',
    es: 'Cambiar una plantilla nunca cambia lo que ya se envió.',
  },
  wording: { en: 'Name, title and message', es: 'Nombre, título y mensaje' },
  envelopeTitle: { en: 'Title of each envelope', es: 'Título de cada sobre' },
  placeholderHint: {
    en: 'In the title or the message, {{Folio}} becomes each envelope’s value for the field Folio.',
    es: 'En el título o el mensaje, {{Folio}} se cambia por el valor del campo Folio de cada sobre.',
  },
  insert: (name: string) => ({ en: `Insert ${name}`, es: `Insertar ${name}` }),

  deleteTemplate: { en: 'Delete template', es: 'Eliminar plantilla' },
  deleteQuestion: { en: 'Delete this template?', es: '¿Eliminar esta plantilla?' },
  deleteWarning: (name: string) => ({
    en: `“${name}” will be deleted for good. Envelopes sent from it stay as they are.`,
    es: `“${name}” se eliminará para siempre. Los sobres enviados con ella se quedan como están.`,
  }),
  removeQuestion: (name: string) => ({ en: `Remove ${name}?`, es: `¿Quitar ${name}?` }),
  removeWarning: {
    en: 'Its boxes on the pages are removed too.',
    es: 'También se quitan sus recuadros de las páginas.',
  },

  documentGone: {
    en: 'This document is no longer in the template',
    es: 'Este documento ya no está en la plantilla',
  },
  replaceDocument: { en: 'Replace the PDF', es: 'Reemplazar el PDF' },
  replaceHint: {
    en: 'Fields and signatures keep their places',
    es: 'Los campos y las firmas conservan su lugar',
  },
  boxesLost: (count: number) => ({
    en: `The new PDF has fewer pages. Place ${plural(count, 'box', 'boxes')} again.`,
    es: `El nuevo PDF tiene menos páginas. Vuelve a colocar ${plural(count, 'recuadro', 'recuadros')}.`,
  }),

  who: { en: 'Who', es: 'Quién' },
  slot: { en: 'Changes each time', es: 'Cambia cada vez' },
  fixed: { en: 'Always the same', es: 'Persona fija' },

  dueAfter: (days: number) => ({
    en: `Due ${plural(days, 'day', 'days')} after sending`,
    es: `Vence ${plural(days, 'día', 'días')} después del envío`,
  }),
  days: (days: number) => ({ en: plural(days, 'day', 'days'), es: plural(days, 'día', 'días') }),
  timeToSign: { en: 'Time to sign', es: 'Plazo para firmar' },

  fields: { en: 'Fields', es: 'Campos' },
  fieldsHint: {
    en: 'A field is what changes in each document: a name, a date, an amount.',
    es: 'Un campo es lo que cambia en cada documento: un nombre, una fecha, un monto.',
  },
  text: { en: 'Text', es: 'Texto' },
  date: { en: 'Date', es: 'Fecha' },
  amount: { en: 'Amount', es: 'Monto' },
  textShows: { en: 'Written as it is typed', es: 'Se escribe tal como se captura' },
  shows: (example: string) => ({ en: `Written as ${example}`, es: `Se escribe así: ${example}` }),
  kind: { en: 'Kind', es: 'Tipo' },
  fieldName: { en: 'Field name', es: 'Nombre del campo' },
  fieldNameHint: {
    en: 'Also its column in a spreadsheet',
    es: 'También es su columna en la hoja de cálculo',
  },
  nameIsFixed: {
    en: 'The PDF, the title or the message has this name',
    es: 'Este nombre viene del PDF, del título o del mensaje',
  },
  fieldTaken: { en: 'Another field has this name', es: 'Otro campo ya tiene este nombre' },
  optional: { en: 'optional', es: 'opcional' },
  mayBeBlank: { en: 'May be left blank', es: 'Puede quedar en blanco' },
  newField: { en: 'New field', es: 'Campo nuevo' },
  placeField: { en: 'Place it', es: 'Colocar' },
  editField: { en: 'Edit field', es: 'Editar campo' },
  removeField: { en: 'Remove field', es: 'Quitar campo' },
  showOnPage: { en: 'Show in the document', es: 'Ver en el documento' },
  boxCount: (count: number) => ({
    en: plural(count, 'box', 'boxes'),
    es: plural(count, 'recuadro', 'recuadros'),
  }),

  place: { en: 'Place fields and signatures', es: 'Colocar campos y firmas' },
  whichDocument: { en: 'On which document?', es: '¿En qué documento?' },
  nothingPlaced: { en: 'Nothing placed', es: 'Sin recuadros' },
  startHint: {
    en: 'Go to the page where a value or a signature should show, and add it.',
    es: 'Ve a la página donde debe ir un dato o una firma y agrégalo.',
  },
  adjustHint: {
    en: 'Drag a box to its place, or tap it to adjust it.',
    es: 'Arrastra cada recuadro a su lugar, o tócalo para ajustarlo.',
  },
  add: { en: 'Add box', es: 'Agregar' },
  remove: { en: 'Remove this box', es: 'Quitar este recuadro' },
  leaveWarning: {
    en: 'Your last changes to the boxes may not have been saved.',
    es: 'Puede que tus últimos cambios a los recuadros no se hayan guardado.',
  },
  whatGoesHere: { en: 'What goes here?', es: '¿Qué va aquí?' },
  signatures: { en: 'Signatures', es: 'Firmas' },
  ofThePdf: { en: 'The PDF’s own', es: 'Propio del PDF' },
} satisfies Texts;
