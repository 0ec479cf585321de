import { t } from '../i18n/i18n';

export function formatUpState(isUp: boolean | null): string | null {
  return isUp === null ? null : t(isUp ? 'common.up' : 'common.down');
}
