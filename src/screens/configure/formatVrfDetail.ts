import { t } from '../../lib/i18n/i18n';
import { DEFAULT_VRF_NAME } from '../../lib/model/layer3';

/** A row names its VRF unless that is the default one. */
export function formatVrfDetail(vrfName = DEFAULT_VRF_NAME): string | null {
  return vrfName === DEFAULT_VRF_NAME ? null : t('configure.vrfName', { vrfName });
}
