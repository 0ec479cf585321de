import type { PillProps } from '../../components/Pill';
import { t } from '../../lib/i18n/i18n';

export function getUpDownPill(isUp: boolean): PillProps {
  return isUp ? { label: t('common.up'), tone: 'success' } : { label: t('common.down'), tone: 'danger' };
}
