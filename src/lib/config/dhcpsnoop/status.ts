import { t } from '../../i18n/i18n';
import { formatVlanList } from '../../model/vlanList';
import type { AreaProblem } from '../ConfigArea';
import { type DhcpSnoopingConfig, listSnoopedVlanIds, listTrustedPortNames } from './schema';

export function listSnoopingProblems(config: DhcpSnoopingConfig): AreaProblem[] {
  const vlanIds = listSnoopedVlanIds(config);
  if (vlanIds.length === 0 || listTrustedPortNames(config).length > 0) return [];
  const evidence = t('layer2Areas.dhcp.problemDetail', { vlanList: formatVlanList(vlanIds) });
  return [{ severity: 'warning', title: t('layer2Areas.dhcp.problem'), evidence }];
}
