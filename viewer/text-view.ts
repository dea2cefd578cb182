import { TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { hasBlankLetters } from './blank-letters';
import { reportIncomplete } from './incomplete';
import { findMatches } from './matches';
import { readText, type TextRun } from './page-text';
import type { LoadedPage } from './pages';
import { hasWrongLetters } from './wrong-letters';

export interface Marking {
  pattern?: RegExp;
  /** Which of the page's matches the reader is at. */
  current?: number;
}

/** Invisible text over a page's picture: for selection, screen readers and marking matches. */
export class TextView {
  readonly element = document.createElement('div');
  private laid?: { runs: TextRun[]; spans: HTMLElement[]; naturalWidth: number };
  private readonly marked = new Set<HTMLElement>();
  private marking: Marking = {};
  private width = 0;

  constructor() {
    this.element.className = 'text';
  }

  async lay({ source, natural }: LoadedPage): Promise<void> {
    const text = await readText(source);
    if ((await hasBlankLetters(source, text)) || (await hasWrongLetters(source)))
      reportIncomplete();
    if (!this.element.isConnected) return;
    const container = document.createElement('div');
    container.className = 'textLayer';
    this.element.style.setProperty('--total-scale-factor', String(source.userUnit));
    const layer = new TextLayer({ textContentSource: text, container, viewport: natural });
    await layer.render();
    this.laid = { runs: text.items, spans: layer.textDivs, naturalWidth: natural.width };
    this.fit(this.width);
    this.drawMarks();
    this.element.replaceChildren(container);
  }

  fit(width: number): void {
    this.width = width;
    if (this.laid) this.element.style.transform = `scale(${width / this.laid.naturalWidth})`;
  }

  mark(marking: Marking): void {
    if (marking.pattern === this.marking.pattern && marking.current === this.marking.current)
      return;
    this.marking = marking;
    this.drawMarks();
  }

  private drawMarks(): void {
    const { pattern, current } = this.marking;
    for (const span of this.marked) span.replaceChildren(span.textContent);
    this.marked.clear();
    if (!this.laid || !pattern) return;

    const stretches = findMatches(this.laid.runs, pattern).flatMap((match, index) =>
      match.map(stretch => ({ ...stretch, isCurrent: index === current })),
    );
    // From the last, so that a span's first node always holds the letters still to be marked.
    for (const { run, start, end, isCurrent } of stretches.reverse()) {
      const span = this.laid.spans[run];
      if (!(span?.firstChild instanceof Text)) continue;
      const range = new Range();
      range.setStart(span.firstChild, start);
      range.setEnd(span.firstChild, Math.min(end, span.firstChild.length));
      const mark = document.createElement('mark');
      mark.classList.toggle('current', isCurrent);
      range.surroundContents(mark);
      this.marked.add(span);
    }
  }
}
