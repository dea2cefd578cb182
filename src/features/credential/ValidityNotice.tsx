import type { ReactNode } from 'react';
import type { CredentialStatus } from '@core/credential/local-credential';
import { Notice } from '@/components/Notice';
import { useValidity } from './use-validity';

export function ValidityNotice({ credential }: { credential: CredentialStatus }): ReactNode {
  const { look, advice } = useValidity()(credential);
  return advice !== null && <Notice {...look} message={advice} />;
}
