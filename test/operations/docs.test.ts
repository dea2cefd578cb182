import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@core/fields/sheet';
import * as limits from '@core/limits';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

const PAGES = [
  'README.md',
  'CHANGELOG.md',
  ...readdirSync('docs').flatMap(name => (name.endsWith('.md') ? `docs/${name}` : [])),
];

const proseOf = (page: string) => readFileSync(page, 'utf8').replace(/```[^]*?```/g, '');

const anchorsOf = (page: string) =>
  [...proseOf(page).matchAll(/^#+ (.*)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\d _-]/gu, '')
      .replaceAll(' ', '-'),
  );

it.each(PAGES)('links from %s only to files and headings that exist', page => {
  const links = [...proseOf(page).matchAll(/\]\((?!https?:)([^)]+)\)/g)].map(([, link]) => link);
  const broken = links.filter(link => {
    const [file, anchor] = link.split('#');
    const target = file ? path.join(path.dirname(page), file) : page;
    return !existsSync(target) || (anchor && !anchorsOf(target).includes(anchor));
  });
  expect(broken).toEqual([]);
});

const MB = 2 ** 20;

it.each([
  ['Documents in an envelope', limits.MAX_DOCUMENTS, limits.MAX_PDF_BYTES / MB],
  ['Participants in an envelope', limits.MAX_PARTICIPANTS],
  ['Marks in an envelope', limits.MAX_MARKS],
  ['Comments on a document', limits.MAX_COMMENTS, limits.MAX_COMMENT_LENGTH],
  ['The message to participants', limits.MAX_MESSAGE_LENGTH],
  ['A reason for voiding', limits.MAX_REASON_LENGTH],
  ['Corrections, reminders', limits.MAX_FOLLOW_UPS],
  ['A simple signature', limits.FRESH_CODE_MINUTES],
  ['Teams that one person is in', limits.MAX_TEAMS],
  ['Members of a team', limits.MAX_MEMBERS],
  ["A team's logo", limits.MAX_LOGO_BYTES / MB, limits.MAX_LOGO_MEGAPIXELS],
  ['Templates of a person', limits.MAX_TEMPLATES, limits.MAX_FIELDS],
  ['A spreadsheet', MAX_SHEET_ROWS, MAX_SHEET_BYTES / MB],
  ['Webhooks of a person', limits.MAX_WEBHOOKS],
  ['Participants in envelopes sent', limits.MAX_RECIPIENTS_AN_HOUR],
  ['Participants in bulk sends', limits.MAX_BULK_RECIPIENTS_AN_HOUR],
  ['PDFs that an account is uploading', (limits.MAX_DOCUMENTS * limits.MAX_PDF_BYTES) / MB, 429],
])('gives the limit that the code has: %s', (subject, ...figures) => {
  const row = proseOf('docs/limits.md')
    .split('\n')
    .find(line => line.startsWith(`| ${subject}`));
  expect(row.replaceAll(',', '').match(/\d+/g).map(Number)).toEqual(figures);
});
