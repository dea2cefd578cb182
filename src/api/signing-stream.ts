import { errorFromReply } from '@core/api/client';
import type { Envelope } from '@core/schemas/envelope';
import type { SignProgressLine } from '@core/schemas/sign-progress';
import { UnreachableError } from './unreachable-error';

export type StreamedStage = 'timestamping' | 'conserving';

/** Reports each stage as its line arrives, and returns the envelope that the last line holds. */
export async function readSigningStages(
  body: ReadableStream<Uint8Array>,
  onStage: (stage: StreamedStage) => void,
): Promise<Envelope> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let unfinished = '';
  for (;;) {
    const { done, value } = await reader.read().catch((cause: unknown) => {
      throw new UnreachableError(cause);
    });
    if (done) throw new UnreachableError();
    const lines = (unfinished + decoder.decode(value, { stream: true })).split('\n');
    unfinished = lines.pop() ?? '';
    for (const text of lines.filter(Boolean)) {
      const line = JSON.parse(text) as SignProgressLine;
      if ('error' in line) throw errorFromReply(line);
      if (line.stage === 'done') return line.envelope;
      onStage(line.stage);
    }
  }
}
