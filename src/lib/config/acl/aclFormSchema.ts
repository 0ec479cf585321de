import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { createWordSchema } from '../../validation/fieldSchemas';
import { interfacesByDirectionSchema } from '../shared/direction';
import { ACL_KINDS, type AclConfig, type AclKind } from './schema';

const MAX_NAME_LENGTH = 64;

/** A name that starts with a letter, or a number from 1-99 and 1300-1999, or from 100-199 and 2000-2699. */
const NUMBERED_NAME_PATTERNS: Record<AclKind, RegExp> = {
  standard: /^([a-z].*|[1-9]\d?|1[3-9]\d\d)$/i,
  extended: /^([a-z].*|1\d\d|2[0-6]\d\d)$/i,
  ipv6: /^[a-z]/i,
};

/** `editedName` is undefined for a new ACL. */
export function createAclFormSchema({ lists, context }: AclConfig, editedName: string | undefined) {
  return z
    .object({
      name: createWordSchema(MAX_NAME_LENGTH)
        .refine((name) => name === editedName || /^[a-z\d]/i.test(name), t('policyAreas.acl.form.nameStart'))
        .refine((name) => name === editedName || !Object.hasOwn(lists, name), t('configure.nameExists')),
      kind: z.enum(ACL_KINDS),
      hasStatistics: z.boolean(),
      interfaceNames: interfacesByDirectionSchema,
    })
    .superRefine(({ name, kind }, refinement) => {
      if (context.hasNumberedLists && name !== editedName && !NUMBERED_NAME_PATTERNS[kind].test(name))
        refinement.addIssue({
          code: 'custom',
          path: ['name'],
          message: t(`policyAreas.acl.form.nameNumber.${kind}`),
        });
    });
}

export type AclFormValues = z.infer<ReturnType<typeof createAclFormSchema>>;
