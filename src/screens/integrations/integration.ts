import type { QueryKey } from '@tanstack/react-query';
import type { TextInputProps } from 'react-native';
import type { GenericSchema } from 'valibot';
import type { ApiClient } from '@core/api/client';
import type { IconName } from '@/components/Icon';
import type { IntegrationTexts } from '@/lang/integrations';

/** API tokens and webhooks are kept alike: listed, made from one field with a secret, removed. */
export interface Integration<Item extends { id: string }> {
  teamId?: string;
  texts: IntegrationTexts;
  icon: IconName;
  queryKey: QueryKey;
  list: () => Promise<{ items: Item[] }>;
  describe: (item: Item) => { name: string; state: string; failing?: boolean };
  input: TextInputProps;
  schema: GenericSchema<string, string>;
  /** Returns the secret. */
  create: (write: ApiClient, typed: string) => Promise<string>;
  remove: (write: ApiClient, id: string) => Promise<unknown>;
}
