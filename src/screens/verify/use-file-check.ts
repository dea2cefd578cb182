import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_PACKAGE_BYTES } from '@core/limits';
import type { Report } from '@core/schemas/report';
import { uploadFile } from '@/api/uploads';
import { discardFile, pickFiles } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { haptics } from '@/device/haptics';
import { ExplainedError } from '@/lang/explained-error';
import { FILE_TEXTS } from '@/lang/files';
import { VERIFY_TEXTS } from '@/lang/verify';

export interface CheckedFile {
  fileName: string;
  report: Report;
}

export interface FileCheck {
  /** Gone as soon as another file is picked, so that no verdict is taken for that file's. */
  result: CheckedFile | undefined;
  isBusy: boolean;
  /** From 0 to 1. */
  sentShare: number;
  error: unknown;
  start: () => void;
  take: (files: LocalFile[]) => void;
  clear: () => void;
}

const TOO_LARGE = VERIFY_TEXTS.tooLarge(Math.floor(MAX_PACKAGE_BYTES / 1024 / 1024));

export function useFileCheck(): FileCheck {
  const [sentShare, setSentShare] = useState(0);
  const checking = useMutation({
    async mutationFn([file, ...others]: LocalFile[]): Promise<CheckedFile> {
      // One file's verdict would be taken for them all.
      if (!file || others.length > 0) throw new ExplainedError(FILE_TEXTS.oneAtATime);
      if (file.size > MAX_PACKAGE_BYTES) throw new ExplainedError(TOO_LARGE);
      setSentShare(0);
      const report = await uploadFile('verifyFile', file, { onProgress: setSentShare });
      return { fileName: file.name, report };
    },
    onSuccess: ({ report }) => (report.verdict === 'valid' ? haptics.success() : haptics.failure()),
    onSettled: (_result, _error, files) => files.forEach(discardFile),
  });
  const picking = useMutation({
    // Any type: mail and chat apps often save a PDF or a ZIP as plain bytes.
    mutationFn: () => pickFiles(),
    onSuccess: files => files.length > 0 && checking.mutate(files),
  });

  return {
    result: checking.data,
    isBusy: checking.isPending,
    sentShare,
    error: picking.error ?? checking.error,
    start: () => picking.mutate(),
    take: checking.mutate,
    clear: checking.reset,
  };
}
