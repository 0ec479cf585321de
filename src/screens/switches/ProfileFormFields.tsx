import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { RadioCardField } from '../../components/form/RadioCardField';
import { SecretField } from '../../components/form/SecretField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { parseEndpoint } from '../../lib/profiles/endpoint';
import type { ProfileFormValues } from '../../lib/profiles/profileFormSchema';
import { createTrustModeOption } from '../shared/trustModes';
import { ProfileSyncField } from '../sync/ProfileSyncField';

const API_TYPES = ['auto', 'nxapi', 'restconf'] as const;
const TRUST_MODES = ['tofu', 'strict', 'lab'] as const;

interface ProfileFormFieldsProps<Output> {
  form: UseFormReturn<ProfileFormValues, unknown, Output>;
  hasSavedLogin: boolean;
}

export function ProfileFormFields<Output>({ form, hasSavedLogin }: ProfileFormFieldsProps<Output>) {
  const { t } = useTranslation();
  const { control } = form;
  const hostText = useWatch({ control, name: 'host' });
  const loginPlaceholder = hasSavedLogin ? t('switches.editor.savedLogin') : undefined;

  function splitHostAndPort(text: string): void {
    const endpoint = parseEndpoint(text);
    if (!endpoint) return;
    form.setValue('host', endpoint.host, { shouldDirty: true });
    if (endpoint.port !== null) form.setValue('port', String(endpoint.port), { shouldDirty: true });
  }

  function handleHostChange(text: string): void {
    // Typed text is split on blur instead, because `leaf:8` is on its way to `leaf:8443`.
    const isPasted = Math.abs(text.length - hostText.length) > 1;
    if (isPasted && /:\/\//.test(text)) splitHostAndPort(text);
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('switches.editor.namePlaceholder')}
      />
      <FieldRow weights={[3, 1]}>
        <TextField
          control={control}
          name="host"
          label={t('switches.editor.host')}
          placeholder={t('switches.editor.hostPlaceholder')}
          keyboard="host"
          onChangeText={handleHostChange}
          onBlur={() => splitHostAndPort(form.getValues('host'))}
        />
        <TextField control={control} name="port" label={t('switches.editor.port')} keyboard="number" />
      </FieldRow>
      <TextField
        control={control}
        name="username"
        label={t('connect.credentials.username')}
        placeholder={loginPlaceholder}
        autoComplete="username"
      />
      <SecretField
        control={control}
        name="password"
        label={t('connect.credentials.password')}
        placeholder={loginPlaceholder}
        hint={t('connect.credentials.storageHint')}
      />
      <SegmentedField
        control={control}
        name="apiType"
        label={t('switches.editor.apiType')}
        options={API_TYPES.map((apiType) => ({ value: apiType, label: t(`switches.apiTypes.${apiType}`) }))}
      />
      <RadioCardField
        control={control}
        name="trustMode"
        label={t('switches.editor.trustMode')}
        options={TRUST_MODES.map(createTrustModeOption)}
      />
      <TextField
        control={control}
        name="site"
        label={t('switches.editor.site')}
        hint={t('switches.editor.siteHint')}
      />
      <TextField
        control={control}
        name="vrfNote"
        label={t('switches.editor.vrfNote')}
        hint={t('switches.editor.vrfNoteHint')}
      />
      <ProfileSyncField control={control} />
    </>
  );
}
