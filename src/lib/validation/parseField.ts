import { z } from 'zod';

/** Validates one field inside a transform, where its rules can depend on the other fields. */
export function parseField<Value>(
  schema: z.ZodType<Value, string>,
  text: string,
  context: z.RefinementCtx,
  ...path: string[]
): Value {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  for (const { message } of result.error.issues) context.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}
