import { useMutation } from '@tanstack/react-query';
import { MAX_SHEET_BYTES } from '@core/fields/sheet';
import type { BulkSend } from '@core/schemas/bulk-send';
import { storeBulkSend } from '@/api/bulk-sends';
import { uploadOnce } from '@/api/uploads';
import { discardFile, pickFiles } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { ExplainedError } from '@/lang/explained-error';

export interface SheetUpload {
  isChecking: boolean;
  error: unknown;
  pick: () => void;
  take: (files: LocalFile[]) => void;
}

/** Hands a spreadsheet to the server, which checks every row and sends nothing yet. */
export function useSheetUpload(
  { templateId, teamId }: Pick<BulkSend, 'templateId' | 'teamId'>,
  onChecked: (batch: BulkSend) => void,
): SheetUpload {
  const upload = useMutation({
    async mutationFn([file, ...others]: LocalFile[]) {
      if (!file || others.length > 0) throw new ExplainedError(BULK_SEND_TEXTS.oneAtATime);
      if (file.size > MAX_SHEET_BYTES) throw new ExplainedError(BULK_SEND_TEXTS.tooLarge);
      return uploadOnce('createBulkSend', file, { id: templateId }, teamId ? { teamId } : {});
    },
    onSuccess: storeBulkSend,
    onSettled: (_batch, _error, files) => files.forEach(discardFile),
  });
  // Given here, `onChecked` is dropped if the screen has been left.
  const take = (files: LocalFile[]): void => upload.mutate(files, { onSuccess: onChecked });
  // Any file can be chosen: phones and cloud drives give a CSV half a dozen media types.
  const picking = useMutation({
    mutationFn: () => pickFiles(),
    onSuccess: files => files.length > 0 && take(files),
  });

  return {
    isChecking: upload.isPending,
    error: picking.error ?? upload.error,
    pick: () => picking.mutate(),
    take,
  };
}
