import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SecretField } from '../../components/form/SecretField';
import { TextField } from '../../components/form/TextField';
import { useReplaceCredential } from '../../hooks/useProfiles';
import { credentialFormSchema } from '../../lib/profiles/profileFormSchema';
import { ConnectFrame, type ConnectStepProps } from './ConnectFrame';

export function CredentialsPrompt({
  profile,
  wasRefused,
  onRetry,
  onCancel,
}: ConnectStepProps & { wasRefused: boolean }) {
  const { t } = useTranslation();
  const { mutate: replaceCredential, isPending, isError } = useReplaceCredential(profile);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialFormSchema),
    defaultValues: { username: '', password: '' },
  });
  const submitForm = () =>
    void handleSubmit((credential) => replaceCredential(credential, { onSuccess: onRetry }))();

  return (
    <ConnectFrame
      profile={profile}
      onCancel={onCancel}
      footer={
        <>
          {isError && <Callout tone="danger" title={t('connect.credentials.saveFailed')} />}
          <Button label={t('connect.credentials.submit')} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <Callout
        isProminent
        icon={KeyRound}
        tone={wasRefused ? 'warning' : 'accent'}
        title={wasRefused ? t('errors.unauthorized.title') : t('errors.missingCredential.title')}
        detail={wasRefused ? t('connect.credentials.refusedDetail') : t('errors.missingCredential.detail')}
      />
      {profile.trustMode === 'lab' && (
        <Callout
          tone="warning"
          icon={ShieldOff}
          title={t('sync.profile.labTitle')}
          detail={t('sync.profile.labDetail')}
        />
      )}
      <TextField
        control={control}
        name="username"
        label={t('connect.credentials.username')}
        autoComplete="username"
      />
      <SecretField
        control={control}
        name="password"
        label={t('connect.credentials.password')}
        hint={t('connect.credentials.storageHint')}
        onSubmit={submitForm}
      />
    </ConnectFrame>
  );
}
