import { z } from 'zod';
import { t } from '../../i18n/i18n';
import type { Secret } from '../../model/secret';
import {
  createIntegerSchema,
  createOptionalSchema,
  createSecretSchema,
  createWordSchema,
  hostSchema,
} from '../../validation/fieldSchemas';
import { parseField } from '../../validation/parseField';
import { getObject } from '../objectChanges';
import { createNewHostSchema } from '../shared/remoteServers';
import {
  AAA_PROTOCOLS,
  type AaaConfig,
  type AaaServer,
  hasLocalFallback,
  LOCAL_METHOD,
  PROTOCOL_KEYWORDS,
  STANDARD_PORTS,
} from './schema';

const MAX_USERNAME_LENGTH = 28;
const MAX_NAME_LENGTH = 31;
const MAX_KEY_LENGTH = 63;
const MAX_PASSWORD_LENGTH = 127;
/** A method list would read these as keywords. */
const RESERVED_GROUP_NAMES = [...Object.values(PROTOCOL_KEYWORDS), 'ldap', LOCAL_METHOD, 'none'];
/** RADIUS uses port 0 to exclude a server from authentication or accounting. */
const MIN_PORTS = { tacacs: 1, radius: 0 };

/** The name of an edited object is fixed, and passes as the switch has it. */
function createNameSchema(
  maxLength: number,
  existingNames: string[],
  editedName?: string,
): z.ZodType<string, string> {
  if (editedName !== undefined) return z.string();
  const lowerCaseNames = existingNames.map((name) => name.toLowerCase());
  return createWordSchema(maxLength)
    .regex(/^\w[\w.+@-]*$/, t('managementAreas.aaa.invalidName'))
    .refine((name) => !lowerCaseNames.includes(name.toLowerCase()), t('configure.nameExists'));
}

export function createUsernameSchema(existingUsernames: string[], editedUsername?: string) {
  return createNameSchema(MAX_USERNAME_LENGTH, existingUsernames, editedUsername);
}

/** An empty field keeps `currentSecret`. */
function createReplacementSchema(maxLength: number, currentSecret: Secret | null) {
  return createOptionalSchema(createSecretSchema(maxLength)).transform((secret) => secret ?? currentSecret);
}

export function createUserFormSchema({ users, context }: AaaConfig, editedUsername?: string) {
  const user = getObject(users, editedUsername ?? '');
  const hasRoles = context.roleNames.length > 0;
  return z.object({
    username: createUsernameSchema(Object.keys(users), editedUsername),
    password: user
      ? createReplacementSchema(MAX_PASSWORD_LENGTH, user.password)
      : createSecretSchema(MAX_PASSWORD_LENGTH),
    roles: z
      .array(z.string())
      .min(hasRoles ? 1 : 0, t('managementAreas.aaa.roleRequired'))
      .transform((roles) => [...roles].sort()),
    privilege: hasRoles ? z.string().transform(() => null) : createIntegerSchema(0, 15),
  });
}

export function createAaaServerFormSchema(config: AaaConfig, editedServer?: AaaServer) {
  const { hasServerNames, maxTimeoutSeconds } = config.context;
  return z
    .object({
      protocol: z.enum(AAA_PROTOCOLS),
      name: z.string(),
      host: z.string(),
      key: createReplacementSchema(MAX_KEY_LENGTH, editedServer?.key ?? null),
      port: z.string(),
      accountingPort: z.string(),
      timeoutSeconds: createOptionalSchema(createIntegerSchema(1, maxTimeoutSeconds)),
    })
    .transform((values, context): AaaServer => {
      const { protocol } = values;
      const names = Object.values(config.servers).flatMap((server) =>
        server.protocol === protocol ? server.name : [],
      );
      const nameSchema = createNameSchema(MAX_NAME_LENGTH, names, editedServer?.name);
      const newHostSchema = hasServerNames ? hostSchema : createNewHostSchema(names);
      const host =
        values.host === editedServer?.host
          ? values.host
          : parseField(newHostSchema, values.host, context, 'host');
      const parsePort = (fieldName: 'port' | 'accountingPort') =>
        parseField(
          createOptionalSchema(createIntegerSchema(MIN_PORTS[protocol], 65_535)),
          values[fieldName],
          context,
          fieldName,
        );
      return {
        ...values,
        host,
        name: hasServerNames ? parseField(nameSchema, values.name, context, 'name') : host,
        port: parsePort('port') ?? STANDARD_PORTS[protocol],
        accountingPort:
          protocol === 'radius' ? (parsePort('accountingPort') ?? STANDARD_PORTS.accounting) : null,
      };
    });
}

/** `members` holds a selection for each protocol, so that changing the protocol cannot mix them. */
export function createGroupFormSchema({ groups }: AaaConfig, editedName?: string) {
  // An existing group can consist of private servers, which the form does not list.
  const mayBeEmpty = getObject(groups, editedName ?? '')?.serverNames.length === 0;
  return z
    .object({
      name: createNameSchema(MAX_NAME_LENGTH, [...Object.keys(groups), ...RESERVED_GROUP_NAMES], editedName),
      protocol: z.enum(AAA_PROTOCOLS),
      members: z.object({ tacacs: z.array(z.string()), radius: z.array(z.string()) }),
      vrfName: z.string(),
      sourceInterface: z.string().nullable(),
    })
    .transform(({ members, ...values }, context) => {
      const serverNames = members[values.protocol];
      if (serverNames.length === 0 && !mayBeEmpty)
        context.addIssue({
          code: 'custom',
          message: t('managementAreas.aaa.serverRequired'),
          path: ['members', values.protocol],
        });
      return { ...values, serverNames };
    });
}

/** The fallback is a field of its own, so that choosing a group does not remove it. */
export function createMethodListFormSchema({ methodLists }: AaaConfig, editedName?: string) {
  return z
    .object({
      name: createNameSchema(MAX_NAME_LENGTH, Object.keys(methodLists), editedName),
      leadingMethods: z.array(z.string()),
      hasFallback: z.boolean(),
    })
    .refine(({ leadingMethods, hasFallback }) => hasFallback || leadingMethods.length > 0, {
      message: t('managementAreas.aaa.methodRequired'),
      path: ['hasFallback'],
    })
    .transform(({ name, leadingMethods, hasFallback }) => ({
      name,
      methods:
        hasFallback && !hasLocalFallback(leadingMethods) ? [...leadingMethods, LOCAL_METHOD] : leadingMethods,
    }));
}
