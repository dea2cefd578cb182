import type { Translated } from '../locale';
import type { Character, Role } from '../schemas/participant';

export const ROLE_NAMES: Record<Role, Translated> = {
  signatory: { en: 'Signatory', es: 'Firmante' },
  reviewer: { en: 'Reviewer', es: 'Revisor' },
  observer: { en: 'Observer', es: 'Observador' },
};

export const CHARACTER_NAMES: Record<Character, Translated> = {
  author: { en: 'Author', es: 'Autor' },
  party: { en: 'Party', es: 'Parte' },
  legal_representative: { en: 'Legal Representative', es: 'Representante legal' },
  witness: { en: 'Witness', es: 'Testigo' },
  interpreter: { en: 'Interpreter', es: 'Intérprete' },
};

export const TEST_EVIDENCE: Translated = {
  en: 'Test evidence: no legal value',
  es: 'Evidencia de prueba: sin valor legal',
};
