import * as v from 'valibot';

export const ErrorReply = v.object({
  error: v.object({
    code: v.string(),
    message: v.string(),
    reason: v.optional(v.pipe(v.string(), v.description('The cause, where a code has several.'))),
    field: v.optional(v.string()),
  }),
});
export type ErrorReply = v.InferOutput<typeof ErrorReply>;
