import type { ReactNode } from 'react';
import type { CertificateFacts } from '@core/credential/certificate';
import { Notice } from '@/components/Notice';
import { useValidity } from './use-validity';

export function ValidityNotice({ facts }: { facts: CertificateFacts }): ReactNode {
  const { look, advice } = useValidity()(facts);
  return advice !== null && <Notice {...look} message={advice} />;
}
