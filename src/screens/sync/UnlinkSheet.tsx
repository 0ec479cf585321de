import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useUnlinkDevice } from '../../hooks/useSync';
import type { LinkedDevice } from '../../lib/sync/SyncApi';
import { getDeviceName } from './getDeviceName';
import { SyncErrorCallout } from './SyncErrorCallout';

export function UnlinkSheet({ device, onClose }: { device: LinkedDevice | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  const unlinking = useUnlinkDevice();

  function closeSheet(): void {
    unlinking.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={device !== undefined}
      isDestructive
      isLoading={unlinking.isPending}
      title={
        device?.isCurrent
          ? t('sync.devices.unlinkCurrentTitle')
          : t('sync.devices.unlinkTitle', { name: getDeviceName(device) })
      }
      message={device?.isCurrent ? t('sync.devices.unlinkCurrentMessage') : t('sync.devices.unlinkMessage')}
      confirmLabel={t('sync.devices.unlink')}
      onConfirm={() => device && unlinking.mutate(device, { onSuccess: closeSheet })}
      onClose={closeSheet}
    >
      <SyncErrorCallout error={unlinking.error} />
    </ConfirmSheet>
  );
}
