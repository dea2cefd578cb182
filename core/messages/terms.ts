import type { Translated } from '../locale';
import type { Character, Role, SigningMethod } from '../schemas/participant';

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

export const METHOD_NAMES: Record<SigningMethod, Translated> = {
  efirma: { en: 'e.firma', es: 'e.firma' },
  autograph: { en: 'Simple signature', es: 'Firma simple' },
};

export const WHAT_A_SIMPLE_SIGNATURE_PROVES: Translated = {
  en: 'A simple signature is not an e.firma. It shows that whoever held this e-mail address, just confirmed by a code, accepted the consent text and drew it. The name and tax ID are the sender’s word.',
  es: 'Una firma simple no es una e.firma. Acredita que quien tenía este correo, recién confirmado con un código, aceptó el texto de consentimiento y la trazó. El nombre y el RFC los indicó el remitente.',
};

export const ON_BEHALF_OF: Translated = { en: 'On behalf of', es: 'En representación de' };

/** Whose word a name or a tax ID is. */
export const SOURCE_NAMES = {
  certificate: { en: 'According to the certificate', es: 'Según el certificado' },
  sender: { en: 'According to the sender', es: 'Según el remitente' },
} satisfies Record<string, Translated>;

export const TEST_EVIDENCE: Translated = {
  en: 'Test evidence: no legal value',
  es: 'Evidencia de prueba: sin valor legal',
};
