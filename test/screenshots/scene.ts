import type { Locale, Translated } from '@core/locale';
import type { Page } from 'playwright-core';
import type { PageOptions } from '../support/browser';
import type { Person } from '../support/people';
import type { TestSandbox } from '../support/sandbox';

export interface Stage {
  sandbox: TestSandbox;
  locale: Locale;
  /** New accounts for this walk alone. */
  people: Record<'xochilt' | 'fernando' | 'kemper', Person>;
  /** Picks this walk's language from a pair of texts. */
  say(pair: Translated): string;
  open(options?: PageOptions): Promise<Page>;
  /** Checks the page as it stands, and draws it in both themes at every width. */
  shoot(page: Page, name: string): Promise<void>;
}

/** The default export of each file in scenes/: a walk through screens, run once in each language. */
export type Scenes = (stage: Stage) => Promise<void>;
