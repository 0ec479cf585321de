import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { createOptionalSchema, createParsedSchema, createWordSchema } from '../../validation/fieldSchemas';
import { getObject } from '../objectChanges';
import { interfacesByDirectionSchema } from '../shared/direction';
import { DEFAULT_CLASS_NAME, type PolicyClass, type QosConfig } from './schema';
import { formatRate, parseRate } from './values';

const MAX_NAME_LENGTH = 40;
const MIN_POLICE_BITS_PER_SECOND = 8000;
const MAX_POLICE_BITS_PER_SECOND = 100e9;

function createNameSchema(existingNames: string[], editedName: string | undefined) {
  if (editedName !== undefined) return z.string();
  return createWordSchema(MAX_NAME_LENGTH)
    .regex(/^[a-z\d][\w-]*$/i, t('policyAreas.qos.form.nameCharacters'))
    .refine(
      (name) => name !== DEFAULT_CLASS_NAME && !existingNames.includes(name),
      t('configure.nameExists'),
    );
}

/** A class-map that already exceeds the limit, through several match lines, can still be edited. */
function createValuesSchema(maxCount: number, currentValues: number[] = []) {
  return z
    .array(z.int())
    .max(Math.max(maxCount, currentValues.length), t('policyAreas.qos.form.tooManyValues', { maxCount }));
}

/** `editedName` is undefined for a new class-map. */
export function createClassMapFormSchema({ classMaps, context }: QosConfig, editedName: string | undefined) {
  const classMap = editedName === undefined ? undefined : getObject(classMaps, editedName);
  return z
    .object({
      name: createNameSchema([...Object.keys(classMaps), ...context.reservedNames], editedName),
      matchType: z.enum(['any', 'all']),
      dscpValues: createValuesSchema(context.maxDscpCount, classMap?.dscpValues),
      cosValues: createValuesSchema(context.maxCosCount, classMap?.cosValues),
      aclNames: z.array(z.string()),
      unmodelledLines: z.array(z.string()),
    })
    .refine(
      ({ dscpValues, cosValues, aclNames, unmodelledLines }) =>
        [dscpValues, cosValues, aclNames].some((values) => values.length > 0) ||
        unmodelledLines.some((line) => line.startsWith('match')),
      { path: ['dscpValues'], message: t('policyAreas.qos.form.conditionRequired') },
    );
}

export function createPolicyMapFormSchema(
  { policyMaps, context }: QosConfig,
  editedName: string | undefined,
) {
  const rateSchema = createParsedSchema(parseRate, t('policyAreas.qos.form.rateError')).refine(
    (rate) => rate >= MIN_POLICE_BITS_PER_SECOND && rate <= MAX_POLICE_BITS_PER_SECOND,
    t('policyAreas.qos.form.rateRange'),
  );
  return z.object({
    name: createNameSchema([...Object.keys(policyMaps), ...context.reservedNames], editedName),
    classes: z.array(
      z.object({
        className: z.string(),
        dscp: z.int().nullable(),
        cos: z.int().nullable(),
        policeBitsPerSecond: createOptionalSchema(rateSchema),
        unmodelledLines: z.array(z.string()),
      }),
    ),
    interfaceNames: interfacesByDirectionSchema,
  });
}

export type PolicyMapFormValues = z.input<ReturnType<typeof createPolicyMapFormSchema>>;
export type PolicyMapFormOutput = z.output<ReturnType<typeof createPolicyMapFormSchema>>;

export function createClassFormValues(policyClass: PolicyClass): PolicyMapFormValues['classes'][number] {
  const rate = policyClass.policeBitsPerSecond;
  const rateText = rate === null ? '' : formatRate(rate).replace(/[mg]/, (prefix) => prefix.toUpperCase());
  return { ...policyClass, policeBitsPerSecond: rateText };
}
