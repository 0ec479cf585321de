import type { z } from 'zod';

export type FieldErrors<Values> = { [Name in keyof Values]?: string | false | null };

/**
 * For rules that involve several fields. Pass the result to `transform`, which unlike a refinement runs only
 * once every field has parsed.
 */
export function reportFieldErrors<Values>(findErrors: (values: Values) => FieldErrors<NoInfer<Values>>) {
  return (values: Values, context: z.RefinementCtx<Values>): Values => {
    for (const [fieldName, message] of Object.entries(findErrors(values))) {
      if (typeof message === 'string') context.addIssue({ code: 'custom', path: [fieldName], message });
    }
    return values;
  };
}
