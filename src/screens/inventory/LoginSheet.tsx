import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SecretField } from '../../components/form/SecretField';
import { TextField } from '../../components/form/TextField';
import { credentialFormSchema, passwordUpdateFormSchema } from '../../lib/profiles/profileFormSchema';
import type { Credential } from '../../lib/transport/credential';
import { formatSwitchCount } from './formatSwitchCount';

interface LoginSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  switchCount: number;
  canKeepUsername?: boolean;
  usernameHint?: string;
  onSubmit: (credential: Credential) => void;
  onClose: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Keeps what was typed after it closes, so that a failed write can be repeated without typing again. */
export function LoginSheet({
  switchCount,
  canKeepUsername,
  usernameHint,
  onSubmit,
  children,
  ...sheetProps
}: LoginSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(canKeepUsername ? passwordUpdateFormSchema : credentialFormSchema),
    defaultValues: { username: '', password: '' },
  });
  const submitForm = () =>
    void handleSubmit((credential) => {
      sheetProps.onClose();
      onSubmit(credential);
    })();

  return (
    <ConfirmSheet {...sheetProps} subtitle={formatSwitchCount(switchCount)} onConfirm={submitForm}>
      {children}
      <TextField
        control={control}
        name="username"
        label={t('connect.credentials.username')}
        placeholder={canKeepUsername ? t('inventory.passwords.usernamePlaceholder') : undefined}
        hint={usernameHint}
        autoComplete="username"
      />
      <SecretField
        control={control}
        name="password"
        label={t('connect.credentials.password')}
        hint={t('connect.credentials.storageHint')}
        onSubmit={submitForm}
      />
    </ConfirmSheet>
  );
}
