import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { forgetEnvelope } from '@/api/envelopes';
import { useWriter } from '@/api/writes';
import { discardUnsavedWork } from './unsaved-work';

/** Takes the draft's id. */
export function useDeleteDraft(): UseMutationResult<undefined, Error, string> {
  const write = useWriter();
  return useMutation({
    mutationFn: id => write('deleteEnvelope', { id }),
    onSuccess(_, id) {
      forgetEnvelope(id);
      discardUnsavedWork(id);
    },
  });
}
