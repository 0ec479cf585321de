import { z } from 'zod';
import { t } from '../../i18n/i18n';
import {
  createIntegerSchema,
  createOptionalSchema,
  createSecretSchema,
  createTextSchema,
} from '../../validation/fieldSchemas';
import { parseField } from '../../validation/parseField';
import { createUsernameSchema } from '../aaa/formSchemas';
import { getObject } from '../objectChanges';
import { createNewHostSchema } from '../shared/remoteServers';
import { SECURITY_LEVELS, SNMP_VERSIONS, type SnmpCommunity, type SnmpConfig, type TrapHost } from './schema';

const MAX_TEXT_LENGTH = 200;
const MIN_PASSWORD_LENGTH = 8;

/** `@` selects an SNMP context. The command line would read a keyword or a digit as part of the command. */
const communitySchema = createSecretSchema(32)
  .refine(({ secret }) => !secret.includes('@'), t('managementAreas.snmp.communityAtSign'))
  .refine(
    ({ secret }) => !/^(\d|auth|noauth|priv|udp-port)$/i.test(secret),
    t('managementAreas.snmp.communityKeyword'),
  );

const passwordSchema = createSecretSchema(64).refine(
  ({ secret }) => secret.length >= MIN_PASSWORD_LENGTH,
  t('managementAreas.snmp.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }),
);

/** An unchanged value passes as it is, because the command line accepts text that the app would not send. */
function createSettingSchema(currentText: string | null) {
  const schema = createOptionalSchema(createTextSchema(MAX_TEXT_LENGTH));
  return z
    .string()
    .transform((text, context) =>
      text === currentText ? text : parseField(schema, text.replace(/ +/g, ' '), context),
    );
}

export function createSnmpSettingsFormSchema({ settings }: SnmpConfig) {
  return z.object({
    location: createSettingSchema(settings.location),
    contact: createSettingSchema(settings.contact),
  });
}

export function createCommunityFormSchema(editedCommunity?: SnmpCommunity) {
  return z.object({
    string: editedCommunity ? z.string().transform(() => editedCommunity.string) : communitySchema,
    access: z.string(),
    aclName: z.string().nullable(),
  });
}

/** Both platforms derive a user's keys from the passwords, so every edit needs them again. */
export function createSnmpUserFormSchema(
  { users, context: { accounts } }: SnmpConfig,
  editedUsername?: string,
) {
  return z
    .object({
      username: createUsernameSchema([...Object.keys(users), ...(accounts?.usernames ?? [])], editedUsername),
      groupName: z.string().nullable(),
      authAlgorithm: z.string(),
      authPassword: passwordSchema,
      privacyAlgorithm: z.string().nullable(),
      privacyPassword: z.string(),
    })
    .transform((values, context) => ({
      ...values,
      privacyPassword: values.privacyAlgorithm
        ? parseField(passwordSchema, values.privacyPassword, context, 'privacyPassword')
        : null,
    }));
}

/** An empty community keeps the host's present one. */
export function createTrapHostFormSchema(
  { hosts, context: { unmodelledHosts } }: SnmpConfig,
  editedHost?: string,
) {
  const currentCommunity = getObject(hosts, editedHost ?? '')?.community;
  return z
    .object({
      host: createNewHostSchema([...Object.keys(hosts), ...unmodelledHosts], editedHost),
      port: createIntegerSchema(1, 65_535),
      vrfName: z.string(),
      version: z.enum(SNMP_VERSIONS),
      community: z.string(),
      username: z.string(),
      securityLevel: z.enum(SECURITY_LEVELS),
      usesInforms: z.boolean(),
    })
    .transform(({ community, username, securityLevel, ...values }, context): TrapHost & { host: string } => {
      if (values.version === '3') {
        const user = {
          username: parseField(createUsernameSchema([]), username, context, 'username'),
          securityLevel,
        };
        return { ...values, community: null, user };
      }
      return {
        ...values,
        usesInforms: values.usesInforms && values.version !== '1',
        community:
          currentCommunity && !community
            ? currentCommunity
            : parseField(communitySchema, community, context, 'community'),
        user: null,
      };
    });
}
