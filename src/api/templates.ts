import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Template } from '@core/schemas/template';
import { api } from './client';
import { queryClient, readAgain } from './query-client';
import { queryKeys } from './query-keys';

/** The account's own, and those of all its teams. */
export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery({
    queryKey: queryKeys.templateList,
    queryFn: async () => (await api('listTemplates')).items,
  });
}

export function useTemplate(id: string): UseQueryResult<Template> {
  return useQuery({
    queryKey: queryKeys.template(id),
    queryFn: () => api('getTemplate', { id }),
    initialData: () =>
      queryClient.getQueryData<Template[]>(queryKeys.templateList)?.find(one => one.id === id),
    initialDataUpdatedAt: 0,
  });
}

export function heldTemplate(id: string): Template | undefined {
  return queryClient.getQueryData(queryKeys.template(id));
}

/** Shows what a write has returned, unless a later copy is held: a repeat gets its first reply. */
export function storeTemplate(template: Template): void {
  if (template.revision >= (heldTemplate(template.id)?.revision ?? 0)) {
    queryClient.setQueryData(queryKeys.template(template.id), template);
  }
  void readAgain(queryKeys.templates);
}
