import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { parseHost } from '../../model/host';
import type { Secret } from '../../model/secret';
import {
  createIntegerSchema,
  createOptionalSchema,
  createSecretSchema,
  createWordSchema,
  hostSchema,
} from '../../validation/fieldSchemas';
import { getObject } from '../objectChanges';
import { createNewHostSchema } from '../remoteServers';
import {
  AAA_PROTOCOLS,
  type AaaConfig,
  type AaaProtocol,
  type AaaServer,
  LOCAL_METHOD,
  PROTOCOL_KEYWORDS,
} from './schema';

const MAX_USERNAME_LENGTH = 28;
const MAX_NAME_LENGTH = 31;
const MAX_KEY_LENGTH = 63;
const MAX_PASSWORD_LENGTH = 127;
/** A method list would read these as keywords. */
const RESERVED_GROUP_NAMES = [...Object.values(PROTOCOL_KEYWORDS), 'ldap', LOCAL_METHOD, 'none'];
const portSchema = createIntegerSchema(1, 65_535);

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
    .refine((name) => !lowerCaseNames.includes(name.toLowerCase()), t('managementAreas.aaa.nameExists'));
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

export function createAaaServerFormSchema(
  { servers, context }: AaaConfig,
  protocol: AaaProtocol,
  editedServer?: AaaServer,
) {
  const names = Object.values(servers).flatMap((server) => (server.protocol === protocol ? server.name : []));
  return z
    .object({
      name: context.hasServerNames
        ? createNameSchema(MAX_NAME_LENGTH, names, editedServer?.name)
        : z.string(),
      host: context.hasServerNames
        ? hostSchema.transform((host) =>
            editedServer && parseHost(editedServer.host) === host ? editedServer.host : host,
          )
        : createNewHostSchema(names, editedServer?.host),
      key: createReplacementSchema(MAX_KEY_LENGTH, editedServer?.key ?? null),
      port: portSchema,
      accountingPort: portSchema,
      timeoutSeconds: createOptionalSchema(createIntegerSchema(1, context.maxTimeoutSeconds)),
    })
    .transform((values): AaaServer => ({
      ...values,
      protocol,
      name: context.hasServerNames ? values.name : values.host,
      accountingPort: protocol === 'radius' ? values.accountingPort : null,
    }));
}

export function createGroupFormSchema({ groups }: AaaConfig, editedName?: string) {
  // An existing group can consist of private servers, which the form does not list.
  const minServerCount = getObject(groups, editedName ?? '')?.serverNames.length === 0 ? 0 : 1;
  return z.object({
    name: createNameSchema(MAX_NAME_LENGTH, [...Object.keys(groups), ...RESERVED_GROUP_NAMES], editedName),
    protocol: z.enum(AAA_PROTOCOLS),
    serverNames: z.array(z.string()).min(minServerCount, t('managementAreas.aaa.serverRequired')),
    vrfName: z.string(),
    sourceInterface: z.string().nullable(),
  });
}

export function createMethodListFormSchema({ methodLists }: AaaConfig, editedName?: string) {
  return z.object({
    name: createNameSchema(MAX_NAME_LENGTH, Object.keys(methodLists), editedName),
    methods: z
      .array(z.string().nullable())
      .transform((methods) => [...new Set(methods)].filter((method) => method !== null)),
  });
}
