const PERSON = /^[A-ZÑ&]{4}\d{6}[A-Z0-9]{3}$/;
const COMPANY = /^[A-ZÑ&]{3}\d{6}[A-Z0-9]{3}$/;

// Spaces, every kind of hyphen, and the invisible marks that come along when text is pasted.
const SEPARATORS = /[\s\-\u00AD\u200B-\u2015\u202A-\u202E\u2060\u2212]/g;

export function withoutSeparators(typed: string): string {
  return typed.replace(SEPARATORS, '');
}

export function normalizeTaxId(typed: string): string {
  return withoutSeparators(typed).toUpperCase().normalize('NFC');
}

export function isPersonTaxId(taxId: string): boolean {
  return PERSON.test(taxId);
}

export function isTaxId(taxId: string): boolean {
  return isPersonTaxId(taxId) || COMPANY.test(taxId);
}
