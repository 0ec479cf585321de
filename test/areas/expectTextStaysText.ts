import fc from 'fast-check';
import type { z } from 'zod';
import type { Operation } from '../../src/lib/drivers/operation';

const FRAGMENTS = [
  'a',
  'Z',
  '7',
  '10',
  ' ',
  ' ;',
  ';',
  '\n',
  '\r',
  '\t',
  '|',
  '?',
  '/',
  '../',
  ',',
  '=',
  '#',
  '%2F',
  '"',
  'é',
];
const typedTextArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 })
  .map((parts) => parts.join(''));

interface FormUnderTest<Output> {
  formSchema: z.ZodType<Output>;
  /** Valid values that fill every optional field. */
  validValues: Record<string, unknown>;
  /** The fields that the user types into. */
  textFieldNames: string[];
  /** The operations of every platform that has the form. */
  planOperations(values: Output): Operation[];
}

function removeListKeys(path: string): string {
  return path.replace(/=[^/?#]*/g, (keys) => `=${','.repeat(keys.split(',').length - 1)}`);
}

/** Whatever is typed, the form refuses it, or it adds no command and changes no path except in its keys. */
export function expectTextStaysText<Output>({
  formSchema,
  validValues,
  textFieldNames,
  planOperations,
}: FormUnderTest<Output>): void {
  const validOperations = planOperations(formSchema.parse(validValues));
  const validPaths = validOperations.flatMap((operation) =>
    typeof operation === 'string' ? [] : removeListKeys(operation.path),
  );

  const property = fc.property(
    fc.constantFrom(...textFieldNames),
    typedTextArbitrary,
    fc.boolean(),
    (fieldName, text, isAppended) => {
      const typedText = isAppended ? `${String(validValues[fieldName])}${text}` : text;
      const result = formSchema.safeParse({ ...validValues, [fieldName]: typedText });
      if (!result.success || typedText.trim() === '') return;

      const operations = planOperations(result.data);
      expect(operations.length).toBeLessThanOrEqual(validOperations.length);
      for (const operation of operations) {
        if (typeof operation === 'string') expect(operation).not.toMatch(/[^ -~]|[;?|]/);
        else expect(validPaths).toContain(removeListKeys(operation.path));
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 * textFieldNames.length });
}
