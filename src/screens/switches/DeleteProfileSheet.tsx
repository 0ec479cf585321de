import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDeleteProfile } from '../../hooks/useProfiles';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';

export function DeleteProfileSheet({
  profile,
  onClose,
}: {
  profile: SwitchProfile | undefined;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const deletion = useDeleteProfile();
  const hasLinkedDevices = useAppSelector((state) => state.sync.devices.length > 1);
  return (
    <ConfirmSheet
      isOpen={profile !== undefined}
      isDestructive
      isLoading={deletion.isPending}
      title={t('switches.deleteTitle', { name: profile?.name ?? '' })}
      message={t('switches.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => profile && deletion.mutate(profile, { onSuccess: onClose })}
      onClose={onClose}
    >
      {hasLinkedDevices && profile?.syncEnabled && (
        <Callout tone="warning" title={t('sync.profile.deleteEverywhere')} />
      )}
      {deletion.isError && <Callout tone="danger" title={t('switches.deleteFailed')} />}
    </ConfirmSheet>
  );
}
