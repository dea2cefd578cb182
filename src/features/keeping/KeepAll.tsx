import type { ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import { askToKeep, isAskedFor, statusOf, stopKeeping } from '@/api/document-files';
import { useServerReachable } from '@/api/server-reachability';
import { useFilesWhere } from '@/api/use-document-files';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { keptFilesOutlastRestart } from '@/device/files';
import {
  ENVELOPE_LIMIT_MEGABYTES,
  FILE_LIMIT_MEGABYTES,
  keptUnasked,
} from '@/features/envelope/kept-unasked';
import { copyToRead } from '@/features/envelope/open-document';
import { KEEPING_TEXTS } from '@/lang/keeping';
import { useKeepingWords } from './use-keeping-words';

/** For an envelope that is too large to be kept unasked: the limits, and a way past them. */
export function KeepAll({ documents }: { documents: readonly EnvelopeDocument[] }): ReactNode {
  const t = useTexts(KEEPING_TEXTS);
  const { size } = useKeepingWords();
  const reachable = useServerReachable();
  const small = keptUnasked(documents);
  const large = documents.filter(each => !small.includes(each));
  const missing = useFilesWhere(large, each => statusOf(each.id, copyToRead(each)) !== 'kept');
  const asked = useFilesWhere(missing, each => isAskedFor(each.id, copyToRead(each)));
  if (large.length === 0) return null;

  const isUnderWay = asked.length === missing.length;
  const act = isUnderWay ? stopKeeping : askToKeep;
  const limits = t.limits(FILE_LIMIT_MEGABYTES, ENVELOPE_LIMIT_MEGABYTES);
  return (
    <>
      {reachable && missing.length > 1 && (
        <Card>
          <Row
            icon={isUnderWay ? 'stop-circle-outline' : 'download-outline'}
            tone="primary"
            title={isUnderWay ? t.stopAll : t.keepAll}
            subtitle={t.toDownload(missing.length, size(missing))}
            onPress={() => missing.forEach(each => act(each.id, copyToRead(each)))}
          />
        </Card>
      )}
      <Footnote>{keptFilesOutlastRestart ? limits : `${limits} ${t.untilTabCloses}`}</Footnote>
    </>
  );
}
