import { progressOf } from '@core/rules/turn';
import type { TimelineStep } from '@/components/Timeline';
import { useErrorText, useFormat, useLocale, useTexts } from '@/contexts/language';
import type { SigningJob } from '@/features/signing/signing-run';
import { SIGN_TEXTS } from '@/lang/sign';
import { voidReasonText } from '@/lang/void-reason';

const STAGES = ['checking', 'timestamping', 'conserving', 'done'] as const;

export function useStageSteps(job: SigningJob): TimelineStep[] {
  const t = useTexts(SIGN_TEXTS);
  const format = useFormat();
  const locale = useLocale();
  const errorText = useErrorText();
  const { envelope, participantId, stage, error } = job;
  const finished = stage === 'done';
  const reached = stage === 'queued' ? 0 : STAGES.indexOf(stage);
  const signature = envelope.signatures.find(each => each.participantId === participantId);
  const { done, required } = progressOf(envelope);
  const progress = done === required ? t.everyoneSigned : t.othersRemain(required - done);
  const outcome = envelope.status === 'voided' ? voidReasonText(envelope)[locale] : progress;

  const details = {
    checking: reached > 0 ? t.checkingResult : t.checkingAim,
    timestamping: signature ? format.exactTime(signature.timestampAt) : t.timestampingAim,
    conserving: t.conservingAim,
    done: finished ? outcome : null,
  };

  return STAGES.map((key, index) => {
    const step = { key, title: t[key], detail: details[key] };
    if (finished || index < reached) return { ...step, state: 'done' };
    if (index > reached) return { ...step, state: 'pending' };
    return error
      ? { ...step, state: 'failed', detail: errorText(error) }
      : { ...step, state: 'working' };
  });
}
