import { ERROR_MESSAGES } from '@core/messages/errors';
import { sendProblem } from '@core/rules/contents';
import type { Template } from '@core/schemas/template';
import { useLocale } from '@/contexts/language';

/** What a template lacks for any envelope of it to be sent. */
export function useWhyUnusable(template: Template): string | null {
  const locale = useLocale();
  const problem = sendProblem({ ...template, deadlineAt: null }, new Date(template.updatedAt));
  return problem && ERROR_MESSAGES[problem][locale];
}
