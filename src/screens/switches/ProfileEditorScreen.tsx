import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useProfile, useSaveProfile } from '../../hooks/useProfiles';
import { DEFAULT_PORT } from '../../lib/profiles/endpoint';
import { createProfileFormSchema, type ProfileFormValues } from '../../lib/profiles/profileFormSchema';
import type { ProfileFields, TrustMode } from '../../lib/profiles/SwitchProfile';
import type { RouteProps } from '../navigation/routeParams';
import { DiscardGuard } from '../shared/DiscardGuard';
import { UnverifiedTlsBanner } from '../shared/SwitchBanners';
import { ProfileFormFields } from './ProfileFormFields';

/** A saved login is never shown, so its fields start empty. */
function createFormValues(fields: Partial<ProfileFields>, defaultTrustMode: TrustMode): ProfileFormValues {
  return {
    name: fields.name ?? '',
    host: fields.host ?? '',
    port: String(fields.port ?? DEFAULT_PORT),
    site: fields.site ?? '',
    apiType: fields.apiType ?? 'auto',
    trustMode: fields.trustMode ?? defaultTrustMode,
    vrfNote: fields.vrfNote ?? '',
    syncEnabled: fields.syncEnabled ?? true,
    username: '',
    password: '',
  };
}

export function ProfileEditorScreen({ navigation, route }: RouteProps<'ProfileEditor'>) {
  const { t } = useTranslation();
  const savedProfile = useProfile(route.params.profileId);
  const defaultTrustMode = useAppSelector((state) => state.settings.defaultTrustMode);
  const { mutate: saveProfile, isPending, isSuccess, isError } = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(savedProfile)),
    defaultValues: createFormValues(savedProfile ?? route.params.suggestedFields ?? {}, defaultTrustMode),
  });
  const trustMode = useWatch({ control: form.control, name: 'trustMode' });
  const submitForm = form.handleSubmit((values) => saveProfile({ savedProfile, ...values }));

  // In an effect, so that DiscardGuard has been released first.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={savedProfile ? t('switches.editor.editTitle') : t('switches.editor.newTitle')}
      subtitle={savedProfile?.name}
      banners={trustMode === 'lab' && <UnverifiedTlsBanner />}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {isError && <Callout tone="danger" title={t('connect.credentials.saveFailed')} />}
          <Button
            label={t('common.save')}
            isLoading={isPending || isSuccess}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ProfileFormFields form={form} hasSavedLogin={Boolean(savedProfile?.credentialRef)} />
      <DiscardGuard hasEdits={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
