import * as v from 'valibot';
import { PAGE_PARTS } from '../format-2/mark';
import { Count, Id } from './fields';

const Parts = v.pipe(
  Count,
  v.maxValue(PAGE_PARTS),
  v.description('Ten-thousandths of the page as displayed, from its top left.'),
);

export const Mark = v.strictObject({
  participantId: Id,
  documentId: Id,
  page: v.pipe(Count, v.minValue(1)),
  x: Parts,
  y: Parts,
  width: Parts,
  height: Parts,
});
export type Mark = v.InferOutput<typeof Mark>;
