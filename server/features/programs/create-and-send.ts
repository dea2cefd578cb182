import { LacreError, refuseIf } from '@core/errors';
import { addDocumentProblem, participantProblem } from '@core/rules/contents';
import { checkMarks, distinctMarks } from '@core/rules/marks';
import type { Envelope } from '@core/schemas/envelope';
import { PARTICIPANT_FIELDS } from '@core/schemas/participant';
import { WholeEnvelope } from '@core/schemas/whole-envelope';
import { tidyFileName } from '@server/http/file-names';
import type { Context, Handler } from '@server/http/handler';
import { writeOnce, type Commit } from '@server/http/idempotency';
import { parseInput, refuseUnknownFields } from '@server/http/parse-input';
import { receiveFiles, type NamedFile } from '@server/http/receive-files';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import { teamIdOf } from '@server/store/teams/team-access';
import { startDraft, type DraftParts } from '@server/workflows/create-draft';
import { countUpload, keepPdf, pdfLimitsOf } from '@server/workflows/keep-pdf';
import { sendDraft } from '@server/workflows/send-draft';
import * as v from 'valibot';

type SendingCall = Context<'createAndSend'>;

const WithPeople = v.object({ participants: v.array(v.looseObject({})) });

async function admit(
  { services, caller, locale }: SendingCall,
  json: unknown,
): Promise<WholeEnvelope> {
  refuseUnknownFields(json, Object.keys(WholeEnvelope.entries));
  for (const [index, person] of (v.is(WithPeople, json) ? json.participants : []).entries()) {
    refuseUnknownFields(person, PARTICIPANT_FIELDS, `participants.${index}.`);
  }
  const envelope = parseInput(WholeEnvelope, json, locale);
  for (const [index, { email }] of envelope.participants.entries()) {
    const problem = participantProblem(envelope.participants.slice(0, index), email);
    if (problem) throw new LacreError(problem, { field: `participants.${index}.email` });
  }
  const teamId = teamIdOf(caller, envelope.teamId);
  await ensureMaySend({ services, caller, transaction: services.database }, teamId);
  return envelope;
}

/** Each gets its place as an id, which is how the marks name it. A refusal names it so too. */
async function keepFiles(call: SendingCall, files: NamedFile[]): Promise<DraftParts['documents']> {
  const documents: DraftParts['documents'] = [];
  for (const [index, file] of files.entries()) {
    const document = await keepPdf(call, file, tidyFileName(file.name)).catch((error: unknown) => {
      if (!(error instanceof LacreError)) throw error;
      throw new LacreError(error.problem, { ...error.details, field: `file.${index}` });
    });
    documents.push({ ...document, id: String(index) });
  }
  return documents;
}

async function send(
  call: SendingCall,
  commit: Commit<Envelope>,
  files: NamedFile[],
  { participants: people, marks: placed, ...fields }: WholeEnvelope,
): Promise<Envelope> {
  const documents = await keepFiles(call, files);
  const participants = people.map((person, index) => ({ ...person, id: String(index) }));
  const marks = placed.map(({ participant, document, ...box }) => ({
    participantId: String(participant),
    documentId: String(document),
    ...box,
  }));
  checkMarks(marks, { documents, participants });
  const parts = { documents, participants, marks: distinctMarks(marks) };
  return commit(async transaction => {
    const write = { ...call, transaction };
    return sendDraft(write, await startDraft(write, fields, parts));
  });
}

export const createAndSend: Handler<'createAndSend'> = call =>
  receiveFiles(call, {
    ...pdfLimitsOf(call),
    jsonPart: 'envelope',
    admit: json => admit(call, json),
    async admitFile(index) {
      refuseIf(addDocumentProblem(index));
      await countUpload(call);
    },
    use(files, envelope) {
      const content = [envelope, files.map(({ name, sha256 }) => [name, sha256])];
      return writeOnce<Envelope>(call, commit => send(call, commit, files, envelope), content);
    },
  });
