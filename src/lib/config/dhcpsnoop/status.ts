import { formatVlanList } from '../../model/vlanList';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';
import { type DhcpSnoopingConfig, listSnoopedVlanIds, listTrustedPortNames } from './schema';

export function listSnoopingProblems(config: DhcpSnoopingConfig): AreaProblem[] {
  const vlanIds = listSnoopedVlanIds(config);
  if (vlanIds.length === 0 || listTrustedPortNames(config).length > 0) return [];
  return [createProblem('warning', 'layer2Areas.dhcp.problem', { vlanList: formatVlanList(vlanIds) })];
}
