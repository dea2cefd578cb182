import { notFound } from '@core/errors';
import { addMonths, monthOf } from '@core/mexico-city';
import { reaches } from '@core/rules/state';
import { MONTHS_SHOWN, type Usage } from '@core/schemas/usage';
import type { Handler } from '@server/http/handler';
import type { Services } from '@server/platform/services';
import { PENDING } from '@server/schema/usage-rows';
import { recordsLeft } from '@server/store/teams/budget';
import { readTeam } from '@server/store/teams/team-access';
import { loadUsage, sumOf, type UsageLine, type UsageScope } from '@server/store/usage';

async function usageIn(
  { database, clock }: Services,
  scope: UsageScope,
  asked?: string,
): Promise<Omit<Usage, 'monthlyRecordLimit' | 'recordsLeft'>> {
  const present = monthOf(clock());
  const month = asked ?? present;
  const shown = Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    addMonths(present, index + 1 - MONTHS_SHOWN),
  );
  const lines = await loadUsage(database, { ...scope, months: [...shown, month, PENDING] });
  const linesOf = (wanted: string): UsageLine[] => lines.filter(line => line.month === wanted);
  return {
    month,
    ...sumOf(linesOf(month)),
    bySender: linesOf(month).map(line => {
      const { senderId, name, email } = line;
      return { senderId, name, email, ...sumOf([line]) };
    }),
    months: shown.map(each => ({ month: each, ...sumOf(linesOf(each)) })),
    pendingRecords: sumOf(linesOf(PENDING)).records,
  };
}

export const getTeamUsage: Handler<'getTeamUsage'> = async ({
  services,
  caller,
  params,
  query,
}) => {
  const team = await readTeam(services.database, caller, params.id, 'oversee');
  return {
    ...(await usageIn(services, { teamId: team.id }, query.month)),
    monthlyRecordLimit: team.monthlyRecordLimit,
    recordsLeft: await recordsLeft(services.database, team.id, services.clock()),
  };
};

/** What the caller has sent in no team's name. */
export const getOwnUsage: Handler<'getOwnUsage'> = async ({ services, caller, query }) => {
  if (!reaches(caller, null)) throw notFound();
  const usage = await usageIn(services, { teamId: null, senderId: caller.id }, query.month);
  return { ...usage, monthlyRecordLimit: null, recordsLeft: null };
};
