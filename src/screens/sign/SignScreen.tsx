import type { ReactNode } from 'react';
import { participantOf } from '@core/rules/state';
import { useEnvelope } from '@/api/envelopes';
import { QueryScreen } from '@/components/QueryScreen';
import { useAccount } from '@/contexts/account';
import { CredentialSign } from './CredentialSign';
import { SimpleSign } from './SimpleSign';

export function SignScreen({ id }: { id: string }): ReactNode {
  const account = useAccount();
  return (
    <QueryScreen query={useEnvelope(id)}>
      {latest => {
        const me = participantOf(latest, account);
        return me?.method === 'autograph' ? (
          <SimpleSign latest={latest} participant={me} />
        ) : (
          <CredentialSign latest={latest} />
        );
      }}
    </QueryScreen>
  );
}
