import { METHOD_NAMES } from '@core/messages/terms';
import { plural, type Texts } from './texts';

const MAX_PAGES_LISTED = 5;

function pageList(pages: number[], one: string, many: string, and: string): string {
  if (pages.length > MAX_PAGES_LISTED) return plural(pages.length, one, many);
  if (pages.length === 1) return `${one} ${pages.join()}`;
  return `${many} ${pages.slice(0, -1).join(', ')} ${and} ${pages.slice(-1).join()}`;
}

const inEnglish = (pages: number[]): string => pageList(pages, 'page', 'pages', 'and');
const inSpanish = (pages: number[]): string => pageList(pages, 'página', 'páginas', 'y');

export const MARK_TEXTS = {
  ...METHOD_NAMES,
  approval: { en: 'Approval', es: 'Aprobación' },
  onPages: (pages: number[]) => ({ en: inEnglish(pages), es: inSpanish(pages) }),
  yoursOn: (pages: number[]) => ({
    en: `Your signature: ${inEnglish(pages)}`,
    es: `Tu firma: ${inSpanish(pages)}`,
  }),
  notPlaced: { en: 'not placed', es: 'sin colocar' },
  whereTheyGo: { en: 'Where each signature goes', es: 'Dónde va cada firma' },

  place: { en: 'Place signatures', es: 'Colocar firmas' },
  placed: (count: number) => ({
    en: count > 0 ? plural(count, 'signature placed', 'signatures placed') : 'No signature placed',
    es: count > 0 ? plural(count, 'firma colocada', 'firmas colocadas') : 'Sin firmas colocadas',
  }),
  optional: {
    en: 'Optional: show them on the pages',
    es: 'Opcional: para que se vean en las páginas',
  },
  notSaved: { en: 'Not saved', es: 'Sin guardar' },
  startHint: {
    en: 'Go to the page where a signature should show, and add it.',
    es: 'Ve a la página donde debe verse una firma y agrégala.',
  },
  adjustHint: {
    en: 'Drag a signature to its place, or tap it to adjust it.',
    es: 'Arrastra cada firma a su lugar, o tócala para ajustarla.',
  },
  add: { en: 'Add signature', es: 'Agregar firma' },
  remove: { en: 'Remove this signature', es: 'Quitar esta firma' },
  whose: { en: 'Whose signature?', es: '¿De quién es la firma?' },
  noSigners: { en: 'Add a signatory first', es: 'Primero agrega un firmante' },
  noSignersHelp: {
    en: 'Then you can choose where each signature shows.',
    es: 'Después podrás elegir dónde se ve cada firma.',
  },
  alreadySent: { en: 'This envelope has been sent', es: 'Este sobre ya se envió' },
  alreadySentHelp: {
    en: 'Its signatures stay where they were when it was sent.',
    es: 'Sus firmas se quedan donde estaban al enviarlo.',
  },
  leaveWarning: {
    en: 'Your last changes to the signatures may not have been saved.',
    es: 'Puede que tus últimos cambios a las firmas no se hayan guardado.',
  },
} satisfies Texts;
