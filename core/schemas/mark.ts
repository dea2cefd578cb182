import * as v from 'valibot';
import { PAGE_PARTS } from '../format-2/mark';
import { MIN_MARK_SIDE } from '../limits';
import { Count, Id } from './fields';

const UNIT = 'Ten-thousandths of the page as displayed';
const Parts = v.pipe(Count, v.maxValue(PAGE_PARTS));
const Offset = v.pipe(Parts, v.description(`${UNIT}, from its top left.`));
const Side = v.pipe(Parts, v.description(`${UNIT}: at least ${MIN_MARK_SIDE}.`));

export const Mark = v.strictObject({
  participantId: Id,
  documentId: Id,
  page: v.pipe(Count, v.minValue(1)),
  x: Offset,
  y: Offset,
  width: Side,
  height: Side,
});
export type Mark = v.InferOutput<typeof Mark>;

export const MarkList = v.object({
  marks: v.pipe(v.array(Mark), v.description('They replace all of the envelope’s marks.')),
});
