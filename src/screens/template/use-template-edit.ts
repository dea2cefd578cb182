import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type * as v from 'valibot';
import type { Template, TemplateChanges } from '@core/schemas/template';
import { api } from '@/api/client';
import { isTransient } from '@/api/query-client';
import { storeTemplate } from '@/api/templates';
import { useWriter } from '@/api/writes';

type Edit = (latest: Template) => v.InferInput<typeof TemplateChanges>;
export type TemplateEdit = UseMutationResult<void, Error, Edit>;

/** A change replaces whole lists, so it is worked out from the template as the server has it. */
export function useTemplateEdit(id: string, onSaved?: () => void): TemplateEdit {
  const write = useWriter();
  // After a lost reply the latest may hold the change already, so Retry repeats the same request.
  const unconfirmedBase = useRef<Template>(null);

  return useMutation({
    scope: { id: `template/${id}` },
    async mutationFn(edit) {
      const base = unconfirmedBase.current ?? (await api('getTemplate', { id }));
      unconfirmedBase.current = base;
      const body = { ...edit(base), revision: base.revision };
      storeTemplate(await write('updateTemplate', { id, body }));
    },
    onSuccess: () => onSaved?.(),
    onSettled(_, error) {
      if (!isTransient(error)) unconfirmedBase.current = null;
    },
  });
}
