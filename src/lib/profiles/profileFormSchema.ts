import { z } from 'zod';
import { t } from '../i18n/i18n';
import { createIntegerSchema, createParsedSchema } from '../validation/fieldSchemas';
import { isSameEndpoint, parseEndpoint } from './endpoint';
import { type SwitchProfile, switchProfileSchema } from './SwitchProfile';

export const MAX_NAME_LENGTH = 64;
const MAX_SITE_LENGTH = 64;
const MAX_VRF_NOTE_LENGTH = 200;

// With the host, these keep a secure-store item under its 2,048-byte limit.
const MAX_USERNAME_LENGTH = 128;
const MAX_PASSWORD_LENGTH = 256;

function createLimitedTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, t('validation.tooLong', { maxLength }));
}

/** HTTP Basic authentication ends the username at the first colon. */
const usernameSchema = createLimitedTextSchema(MAX_USERNAME_LENGTH).regex(
  /^[^:]*$/,
  t('validation.usernameColon'),
);
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, t('validation.tooLong', { maxLength: MAX_PASSWORD_LENGTH }));

export const credentialFormSchema = z.object({
  username: usernameSchema.min(1, t('validation.usernameRequired')),
  password: passwordSchema.min(1, t('validation.passwordRequired')),
});

/** An empty username keeps the saved one. */
export const passwordUpdateFormSchema = credentialFormSchema.extend({ username: usernameSchema });

export const profileFieldsSchema = z.object({
  name: createLimitedTextSchema(MAX_NAME_LENGTH).min(1, t('validation.nameRequired')),
  host: createParsedSchema(parseEndpoint, t('validation.host')),
  port: createIntegerSchema(1, 65_535),
  site: createLimitedTextSchema(MAX_SITE_LENGTH),
  apiType: switchProfileSchema.shape.apiType,
  trustMode: switchProfileSchema.shape.trustMode,
  vrfNote: createLimitedTextSchema(MAX_VRF_NOTE_LENGTH),
  syncEnabled: z.boolean(),
  username: usernameSchema,
  password: passwordSchema,
});

export type ProfileFormValues = z.input<typeof profileFieldsSchema>;

/**
 * With a saved login, an empty username or password keeps the saved one, unless host or port changed.
 * A profile that arrived without a login can be edited without entering one.
 */
export function createProfileFormSchema(savedProfile: SwitchProfile | undefined) {
  const hasSavedLogin = Boolean(savedProfile?.credentialRef);
  const fieldsSchema = savedProfile
    ? profileFieldsSchema
    : profileFieldsSchema.extend(credentialFormSchema.shape);

  return fieldsSchema.transform(({ username, password, host: endpoint, port, ...otherFields }, context) => {
    const fields = { ...otherFields, host: endpoint.host, port: endpoint.port ?? port };
    const isSavedLoginUnusable = savedProfile && hasSavedLogin && !isSameEndpoint(savedProfile, fields);
    if (!hasSavedLogin && username === '' && password !== '') {
      context.addIssue({ code: 'custom', path: ['username'], message: t('validation.usernameRequired') });
    }
    if (password === '' && (username !== '' || isSavedLoginUnusable)) {
      const message =
        username === '' ? t('validation.passwordForNewAddress') : t('validation.passwordRequired');
      context.addIssue({ code: 'custom', path: ['password'], message });
    }
    return { fields, credential: { username, password } };
  });
}
