import { LacreError } from '@core/errors';
import type { Envelope } from '@core/schemas/envelope';
import type { SignProgressLine } from '@core/schemas/sign-progress';
import type { CollectionContext } from '@evidence/proofs/collect-signatory-proofs';
import { reportError } from '@server/http/errors';
import type { Context, Handler } from '@server/http/handler';
import { PassThrough, type Readable } from 'node:stream';
import { gatherSignatures } from './gather-signatures';
import { recordSigning } from './record-signing';

const NDJSON = 'application/x-ndjson';

function sign(
  call: Context<'signEnvelope'>,
  onStage?: CollectionContext['onStage'],
): Promise<Envelope> {
  const { services, body: request } = call;
  const signatures = request.signatures.map(each => JSON.stringify(each)).sort();
  return recordSigning(call, {
    permission: 'sign',
    method: 'efirma',
    fingerprint: [request.certificate, request.statementSignature, ...signatures].join(' '),
    gather: (envelope, participantId, ledger) =>
      gatherSignatures(services, { envelope, participantId, request }, ledger, onStage),
  });
}

/** The answer starts with the first line, so a failure before that keeps its status code. */
function signWithProgress(call: Context<'signEnvelope'>): Promise<Readable> {
  return new Promise((answer, refuse) => {
    const lines = new PassThrough();
    let started = false;
    const write = (line: SignProgressLine): void => {
      started = true;
      lines.write(`${JSON.stringify(line)}\n`);
      answer(lines);
    };
    void sign(call, stage => write({ stage }))
      .then(
        envelope => write({ stage: 'done', envelope }),
        (error: unknown) => (started ? write(reportError(error, call.request)) : refuse(error)),
      )
      .finally(() => lines.end());
  });
}

export const signEnvelope: Handler<'signEnvelope'> = async call => {
  const { origin, accept } = call.request.headers;
  // Browsers put an Origin on every POST, and no page can take it off.
  if (origin && !call.services.settings.browserSigning)
    throw new LacreError('browser_signing_disabled');
  if (!accept?.includes(NDJSON)) return sign(call);

  const lines = await signWithProgress(call);
  call.reply.type(NDJSON).header('x-accel-buffering', 'no');
  return lines;
};
