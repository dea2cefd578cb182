import { router } from 'expo-router';
import type { EnvelopeDocument } from '@core/schemas/document';

/** Once there is a signed copy, that is the one to read. */
export function openDocument({ envelopeId, id, signedStorageKey }: EnvelopeDocument): void {
  router.navigate(
    `/envelope/${envelopeId}/document/${id}${signedStorageKey ? '?copy=signed' : ''}`,
  );
}
