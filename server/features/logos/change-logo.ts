import type { Parsed } from '@core/api/call';
import { MAX_LOGO_BYTES } from '@core/limits';
import type { Context, Handler } from '@server/http/handler';
import { inTransaction, writeOnce } from '@server/http/idempotency';
import { receiveUpload } from '@server/http/receive-upload';
import type { Database } from '@server/platform/database/database';
import type { ScratchFile } from '@server/platform/storage/storage';
import { HOUR_MS } from '@server/platform/time';
import { logoUrlOf } from '@server/store/teams/logo-url';
import { keepLogo, releaseLogo } from '@server/store/teams/logos';
import { lockTeam, readTeam } from '@server/store/teams/team-access';
import { recordTeamAct } from '@server/store/teams/team-log';

const LOGOS_PER_ACCOUNT = { max: 60, windowMs: HOUR_MS };

type Uploaded = Parsed<'uploadLogo', 'reply'>;

async function setLogo(
  call: Context<'uploadLogo' | 'removeLogo'> & { transaction: Database },
  png: Uint8Array | null,
): Promise<Uploaded> {
  const { services, transaction, caller, params } = call;
  const team = await lockTeam(transaction, caller, params.id, 'administer');
  const logoId = png && (await keepLogo(transaction, png));
  if (logoId !== team.logoId) {
    await transaction.updateTable('teams').set({ logoId }).where('id', '=', team.id).execute();
    if (team.logoId) await releaseLogo(services, transaction, team.logoId);
    await recordTeamAct(call, team.id, logoId ? 'logo_changed' : 'logo_removed');
  }
  return { logoUrl: logoUrlOf(logoId, services.settings) };
}

function setLogoFrom(call: Context<'uploadLogo'>, file: ScratchFile): Promise<Uploaded> {
  return writeOnce<Uploaded>(
    call,
    async commit => {
      const png = await call.services.pdfWork.makeLogo(file, call.caller.id);
      return commit(transaction => setLogo({ ...call, transaction }, png));
    },
    file.sha256,
  );
}

export const uploadLogo: Handler<'uploadLogo'> = call => {
  const { services, caller, params } = call;
  return receiveUpload(call, {
    maxBytes: MAX_LOGO_BYTES,
    whenLarger: 'logo_too_large',
    party: caller.id,
    filesAtOnce: 2,
    async admit() {
      await readTeam(services.database, caller, params.id, 'administer');
      await services.limiter.hit(`logos:${caller.id}`, LOGOS_PER_ACCOUNT);
    },
    use: file => setLogoFrom(call, file),
  });
};

export const removeLogo: Handler<'removeLogo'> = inTransaction(async call => {
  await setLogo(call, null);
});
