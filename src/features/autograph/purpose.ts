import type { ApiClient } from '@core/api/client';
import type { APPROVE_TEXTS } from '@/lang/autograph';
import type { InOneLanguage } from '@/lang/texts';

/** What an autograph is drawn for: an approval or a simple signature. */
export interface Purpose {
  action: 'approve' | 'sign';
  title: string;
  texts: InOneLanguage<typeof APPROVE_TEXTS>;
  /** What confirming accepts. */
  consent?: string;
  send: (write: ApiClient, autograph: string) => Promise<unknown>;
}
