import { t } from '../../lib/i18n/i18n';
import { DEFAULT_VRF_NAME } from '../../lib/model/layer3';

/** null for the default VRF, which a row need not name. */
export function formatVrfLabel(vrfName: string | null): string | null {
  return vrfName && vrfName !== DEFAULT_VRF_NAME ? t('tables.vrfName', { vrfName }) : null;
}
