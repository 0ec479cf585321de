import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsSyncConfigured } from '../../hooks/useSync';
import type { ProfileFormValues } from '../../lib/profiles/profileFormSchema';

export function ProfileSyncField<Output>({
  control,
}: {
  control: Control<ProfileFormValues, unknown, Output>;
}) {
  const { t } = useTranslation();
  const isConfigured = useIsSyncConfigured();
  const isSyncEnabled = useAppSelector((state) => state.sync.isEnabled);
  const isIncluded = useWatch({ control, name: 'syncEnabled' });
  if (!isConfigured) return null;

  const includedHint = isSyncEnabled ? t('sync.profile.included') : t('sync.profile.includedWhileOff');
  return (
    <SwitchField
      control={control}
      name="syncEnabled"
      label={t('sync.profile.toggle')}
      hint={isIncluded ? includedHint : t('sync.profile.excluded')}
    />
  );
}
