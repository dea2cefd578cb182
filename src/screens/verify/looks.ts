import type { Caveat } from '@core/messages/report';
import type { CheckResult, Verdict } from '@core/schemas/report';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

interface Look {
  tone: Tone;
  icon: IconName;
}

export const RESULT_LOOKS: Record<CheckResult, Look> = {
  passed: { tone: 'good', icon: 'checkmark-circle' },
  failed: { tone: 'bad', icon: 'close-circle' },
  untrusted: { tone: 'waiting', icon: 'help-circle' },
};

export const VERDICT_LOOKS: Record<Verdict, Look & { disc: IconName }> = {
  valid: { ...RESULT_LOOKS.passed, disc: 'shield-checkmark' },
  invalid: { ...RESULT_LOOKS.failed, disc: 'warning' },
  untrusted: { ...RESULT_LOOKS.untrusted, disc: 'shield-half' },
  unsigned: { tone: 'neutral', icon: 'remove-circle', disc: 'document' },
};

export const CAVEAT_LOOKS: Record<Caveat['kind'], Look> = {
  reading_copy: { tone: 'primary', icon: 'copy' },
  earlier_signatures: { tone: 'primary', icon: 'layers' },
  simple_signatures: { tone: 'primary', icon: 'create' },
  same_signer: { tone: 'waiting', icon: 'people' },
};
