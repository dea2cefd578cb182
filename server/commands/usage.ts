import { Month, type UsageCounts } from '@core/schemas/usage';
import { toLine } from '@core/text';
import { readDataSettings } from '@server/platform/settings/read-settings';
import { PENDING } from '@server/schema/usage-rows';
import { loadUsage, sumOf, type UsageLine } from '@server/store/usage';
import { Command, InvalidArgumentError } from 'commander';
import * as v from 'valibot';

const TITLES = ['Month', 'Team', 'Sender', 'Envelopes', 'Time stamps', 'Records'];
const FIRST_NUMBER = TITLES.indexOf('Envelopes');

function parseMonth(typed: string): string {
  if (!v.is(Month, typed)) throw new InvalidArgumentError('Write it as 2027-01.');
  return typed;
}

function figures({ envelopes, timestamps, records }: UsageCounts): string[] {
  return [envelopes, timestamps, records].map(String);
}

function tableOf(lines: UsageLine[]): string {
  const body = [...new Set(lines.map(({ month }) => month))].flatMap(month => {
    const own = lines.filter(line => line.month === month);
    return [
      ...own.map(line => [month, toLine(line.teamName ?? '-'), line.email, ...figures(line)]),
      [month, 'Total', '', ...figures(sumOf(own))],
    ];
  });
  const widths = TITLES.map((title, at) =>
    body.reduce((widest, row) => Math.max(widest, row[at]?.length ?? 0), title.length),
  );
  const padded = (cell: string, at: number): string =>
    cell[at < FIRST_NUMBER ? 'padEnd' : 'padStart'](widths[at] ?? 0);
  return [TITLES, ...body].map(row => row.map(padded).join('  ')).join('\n');
}

async function showUsage({ month, json }: { month?: string; json?: boolean }): Promise<void> {
  const settings = readDataSettings(process.env);
  const { openInstall } = await import('@server/operations/open-install');
  const database = await openInstall(settings);
  const scope = month ? { months: [month, PENDING] } : {};
  const lines = await loadUsage(database, scope).finally(() => database.destroy());

  const items = lines.filter(line => line.month !== PENDING);
  const pendingRecords = sumOf(lines.filter(line => line.month === PENDING)).records;
  if (json) return console.log(JSON.stringify({ ...sumOf(items), pendingRecords, items }, null, 2));
  console.log(`${tableOf(items)}\n\nRecords that envelopes under way will take: ${pendingRecords}`);
}

export function usageCommand(): Command {
  return new Command('usage')
    .description('count envelopes, time stamps and NOM-151 records by month, team and sender')
    .option('--month <month>', 'only this month in Mexico City, such as 2027-01', parseMonth)
    .option('--json', 'print the counts as JSON')
    .action(showUsage);
}
