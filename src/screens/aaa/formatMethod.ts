import { getMethodGroupName } from '../../lib/config/aaa/schema';
import { t } from '../../lib/i18n/i18n';

const NAMED_METHODS = [
  'local',
  'local-case',
  'enable',
  'line',
  'none',
  'group radius',
  'group tacacs+',
] as const;

export function formatMethod(method: string): string {
  const namedMethod = NAMED_METHODS.find((name) => name === method);
  if (namedMethod) return t(`managementAreas.aaa.methods.${namedMethod}`);
  const groupName = getMethodGroupName(method);
  return groupName ? t('managementAreas.aaa.groupMethod', { groupName }) : method;
}
