import type { Translated } from '../locale';

/** The name of the ZIP with a person's data, without its ending. */
export const ACCOUNT_EXPORT_NAME: Translated = { en: 'My Lacre data', es: 'Mis datos de Lacre' };
