import type { ReactNode } from 'react';
import { ForAdmins } from '@/features/teams/ForAdmins';
import { ApiTokensScreen } from './ApiTokensScreen';
import { WebhooksScreen } from './WebhooksScreen';

export function TeamApiTokensScreen(): ReactNode {
  return <ForAdmins>{teamId => <ApiTokensScreen teamId={teamId} />}</ForAdmins>;
}

export function TeamWebhooksScreen(): ReactNode {
  return <ForAdmins>{teamId => <WebhooksScreen teamId={teamId} />}</ForAdmins>;
}
