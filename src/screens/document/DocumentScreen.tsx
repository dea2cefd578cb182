import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEnvelope } from '@/api/envelopes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { withoutPdfExtension } from '@/device/file-name';
import { useSystemBack } from '@/device/use-system-back';
import { COMMENT_TEXTS } from '@/lang/comments';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { routes } from '@/routes';
import { useAppSelector } from '@/store/hooks';
import type { Copy } from './DocumentPages';
import { Reader } from './Reader';

interface Props {
  envelopeId: string;
  documentId: string;
  copy: Copy;
  /** The page that a link to a comment points at. */
  page?: number;
}

export function DocumentScreen({ envelopeId, documentId, copy, page }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const commentTexts = useTexts(COMMENT_TEXTS);
  const query = useEnvelope(envelopeId);
  const hasDraft = useAppSelector(state => documentId in state.commentDrafts);
  const [showsComments, setShowsComments] = useState(hasDraft || page !== undefined);
  const document = query.data?.documents.find(({ id }) => id === documentId);
  const name = document?.fileName ?? t.document;
  const hideComments = (): void => setShowsComments(false);
  useSystemBack(showsComments && hideComments);

  return (
    <Screen
      title={copy === 'signed' ? t.signedCopy(withoutPdfExtension(name)) : name}
      scroll={false}
      wide
      actions={
        document && (
          <RoundButton
            icon={showsComments ? 'chatbubble' : 'chatbubble-outline'}
            label={showsComments ? commentTexts.hide : commentTexts.comments(document.commentCount)}
            variant={showsComments ? 'primary' : 'glass'}
            badge={showsComments ? undefined : document.commentCount}
            onPress={() => setShowsComments(!showsComments)}
          />
        )
      }
    >
      <QueryState query={query}>
        {envelope =>
          document ? (
            <Reader
              key={`${documentId}/${copy}`}
              envelope={envelope}
              document={document}
              copy={copy}
              firstPage={page ?? 1}
              showsComments={showsComments}
              onHideComments={hideComments}
            />
          ) : (
            <EmptyState icon="document-outline" title={t.missingTitle}>
              <Button
                label={t.openEnvelope}
                onPress={() => router.dismissTo(routes.envelope(envelopeId))}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
