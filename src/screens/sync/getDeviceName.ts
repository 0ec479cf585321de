import { t } from '../../lib/i18n/i18n';
import type { LinkedDevice } from '../../lib/sync/SyncApi';

export function getDeviceName(device: LinkedDevice | undefined): string {
  return device?.name ?? t('sync.devices.unnamed');
}
