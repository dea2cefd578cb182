import { router } from 'expo-router';
import type { EnvelopeDocument } from '@core/schemas/document';
import { routes } from '@/routes';

/** Once there is a signed copy, that is the one to read. */
export function copyToRead(document: EnvelopeDocument): 'signed' | 'original' {
  return document.signedStorageKey ? 'signed' : 'original';
}

export function openDocument(document: EnvelopeDocument): void {
  router.navigate(routes.document(document, copyToRead(document)));
}
