import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { canHaveMark } from '@core/rules/marks';
import { useEnvelope } from '@/api/envelopes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { MARK_TEXTS } from '@/lang/marks';
import { routes } from '@/routes';
import { MarkEditor } from './MarkEditor';

interface Props {
  envelopeId: string;
  documentId: string;
}

export function MarksScreen({ envelopeId, documentId }: Props): ReactNode {
  const t = useTexts(MARK_TEXTS);
  const { missingTitle, openEnvelope } = useTexts(DOCUMENT_TEXTS);
  const toDraft = (): void => router.dismissTo(routes.draft(envelopeId));

  const obstacle = (title: string, message?: string): ReactNode => (
    <Screen title={t.place} onLeave={toDraft}>
      <EmptyState icon="create-outline" title={title} message={message}>
        <Button label={openEnvelope} onPress={toDraft} />
      </EmptyState>
    </Screen>
  );

  return (
    <QueryScreen query={useEnvelope(envelopeId)}>
      {envelope => {
        const document = envelope.documents.find(({ id }) => id === documentId);
        if (envelope.status !== 'draft') return obstacle(t.alreadySent, t.alreadySentHelp);
        if (!document) return obstacle(missingTitle);
        if (!envelope.participants.some(canHaveMark)) return obstacle(t.noSigners, t.noSignersHelp);
        return <MarkEditor envelope={envelope} document={document} onLeave={toDraft} />;
      }}
    </QueryScreen>
  );
}
