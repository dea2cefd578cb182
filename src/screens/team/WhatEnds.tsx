import type { ReactNode } from 'react';
import type { Holdings } from '@core/schemas/team';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';
import { REMOVAL_TEXTS } from '@/lang/team';

/** What an admin set up, and ends when they stop being one. */
export function WhatEnds({ holdings }: { holdings: Holdings }): ReactNode {
  const t = useTexts(REMOVAL_TEXTS);
  const kinds = [
    [holdings.apiTokens, t.tokensEnd],
    [holdings.webhooks, t.webhooksEnd],
    [holdings.invitations, t.invitationsEnd],
  ] as const;
  const lines = kinds.flatMap(([names, say]) => (names.length > 0 ? say(names.join(', ')) : []));
  return lines.length > 0 && <Notice tone="waiting" message={lines.join('\n')} />;
}
