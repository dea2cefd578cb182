import type { ReactNode } from 'react';
import { useEnvelope } from '@/api/envelopes';
import { QueryScreen } from '@/components/QueryScreen';
import { useTexts } from '@/contexts/language';
import { AutographFlow } from '@/features/autograph/AutographFlow';
import { APPROVE_TEXTS } from '@/lang/autograph';

export function ApproveScreen({ id }: { id: string }): ReactNode {
  const texts = useTexts(APPROVE_TEXTS);
  return (
    <QueryScreen query={useEnvelope(id)}>
      {latest => (
        <AutographFlow
          latest={latest}
          purpose={{
            action: 'approve',
            title: latest.title,
            texts,
            send: (write, autograph) => write('approveEnvelope', { id, body: { autograph } }),
          }}
        />
      )}
    </QueryScreen>
  );
}
