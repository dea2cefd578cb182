import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number | undefined> = { ArrowUp: -1, ArrowDown: 1 };

export function arrowKeysBetween(rowTestId: string): object {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const step = STEPS[event.key];
      if (!step) return;
      const selector = `[data-testid="${rowTestId}"]`;
      const rows = [...event.currentTarget.querySelectorAll<HTMLElement>(selector)];
      const at = rows.findIndex(row => row === event.target);
      if (at < 0) return;
      event.preventDefault();
      rows[at + step]?.focus();
    },
  };
}
