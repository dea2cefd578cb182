import { checkMarks, distinctMarks } from '@core/rules/marks';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveMarks } from '@server/store/envelopes/save-marks';

export const setMarks: Handler<'setMarks'> = inTransaction(async call => {
  const { marks } = call.body;
  const draft = await changeEnvelope(call, call.params.id, 'edit', async locked => {
    checkMarks(marks, locked.envelope);
    await saveMarks(locked, distinctMarks(marks));
    return [{ type: 'edited' }];
  });
  return presentEnvelope(draft, call);
});
