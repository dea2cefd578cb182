import { LacreError } from '@core/errors';
import type { Translated } from '@core/locale';
import { dayOf } from '@core/mexico-city';
import { TEAM_ROLES } from '@core/rules/team-roles';
import { attachmentHeader } from '@server/http/file-names';
import type { Context } from '@server/http/handler';
import { ensureStillSignedIn } from '@server/store/accounts/authenticate';
import { findEnvelopeIds, readablePages } from '@server/store/envelopes/find-envelopes';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { teamsOf } from '@server/store/teams/team-access';
import { finished } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

/** For one account on one server. */
export const MAX_EXPORTS_AT_ONCE = 2;
const RETRY_AFTER_SECONDS = 10;
const FILE_STEM: Translated = { en: 'Envelopes', es: 'Sobres' };

type ExportCall = Context<'exportIndex' | 'exportArchive'>;

export interface Export {
  ids: string[];
  pages: AsyncIterable<StoredEnvelope[]>;
  /** Throws once the caller has hung up, been signed out, or lost a role in a team. */
  ensureMayGoOn: () => Promise<void>;
}

const running = new Set<{ accountId: string }>();

function holdSlot({ caller, reply }: ExportCall): void {
  const own = [...running].filter(({ accountId }) => accountId === caller.id);
  if (own.length >= MAX_EXPORTS_AT_ONCE) {
    throw new LacreError('exports_busy', { retryAfterSeconds: RETRY_AFTER_SECONDS });
  }
  const slot = { accountId: caller.id };
  running.add(slot);
  finished(reply.raw, () => running.delete(slot));
}

async function ranksByTeam({ services, caller }: ExportCall): Promise<Map<string, number>> {
  const teams = await teamsOf(services.database, caller).execute();
  return new Map(teams.map(({ id, role }) => [id, TEAM_ROLES.indexOf(role)]));
}

/** Finds what the call's query selects. An export can last an hour, so access is checked as it goes. */
export async function startExport(call: ExportCall): Promise<Export> {
  const { services, caller, query, reply } = call;
  holdSlot(call);
  const atStart = await ranksByTeam(call);
  const ids = await findEnvelopeIds(services.database, caller, query);

  async function ensureMayGoOn(): Promise<void> {
    await ensureStillSignedIn(services.database, call);
    const ranks = await ranksByTeam(call);
    const lostRole = [...atStart].some(([teamId, rank]) => (ranks.get(teamId) ?? -1) < rank);
    if (lostRole || reply.raw.destroyed) throw new LacreError('forbidden');
  }

  async function* pages(): AsyncGenerator<StoredEnvelope[]> {
    for await (const page of readablePages(services.database, caller, ids)) {
      // After the page was read, so that one which a removal has thinned is never passed on.
      await ensureMayGoOn();
      yield page;
      // SQLite answers without giving other calls a turn.
      await nextTurn();
    }
  }

  return { ids, pages: pages(), ensureMayGoOn };
}

export function exportAttachment({ services, locale }: ExportCall, ending: string): string {
  const today = dayOf(services.clock());
  return attachmentHeader(`${FILE_STEM[locale]} ${today}`, ending);
}
