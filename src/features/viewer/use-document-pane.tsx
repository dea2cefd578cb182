import { useState, type ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { DocumentPane } from './DocumentPane';

/** An envelope's documents, for `Screen`'s `aside`. The choice among them outlasts a resize. */
export function useDocumentPane(envelope: Envelope | null | undefined): ReactNode {
  const [chosenId, choose] = useState<string>();
  const document = envelope?.documents.find(({ id }) => id === chosenId) ?? envelope?.documents[0];
  if (!envelope || !document) return null;
  return <DocumentPane envelope={envelope} document={document} onChoose={choose} />;
}
