import { formatCount } from '../../lib/format/numbers';
import { t } from '../../lib/i18n/i18n';

/** `1 switch` or `5,000 switches`. */
export function formatSwitchCount(count: number): string {
  return t('inventory.switchCount', { count, countText: formatCount(count) });
}
