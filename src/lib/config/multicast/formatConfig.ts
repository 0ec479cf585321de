import { formatVrfKeyword, joinKeywords } from '../shared/commandText';
import { planMode } from '../shared/nxos/planning';
import { formatInVrf } from '../shared/nxos/vrfBlocks';
import type { MulticastConfig, RendezvousPoint, SsmRange } from './schema';

type GroupSyntax = MulticastConfig['context']['groupSyntax'];

export const MODE_KEYWORDS = {
  sparse: 'sparse-mode',
  passive: 'passive',
  dense: 'dense-mode',
  sparseDense: 'sparse-dense-mode',
};

/** The dialect that names groups by access list also names the VRF on the line itself. */
function formatPimLine(vrfName: string, setting: string, groupSyntax: GroupSyntax): string[] {
  return groupSyntax === 'prefix'
    ? formatInVrf(vrfName, [`ip pim ${setting}`])
    : [joinKeywords('ip pim', formatVrfKeyword(vrfName), setting)];
}

export function formatRendezvousPoint(
  { vrfName, address, groups }: RendezvousPoint,
  groupSyntax: GroupSyntax,
): string[] {
  const groupArgument = groupSyntax === 'prefix' ? ` group-list ${groups}` : ` ${groups}`;
  return formatPimLine(vrfName, `rp-address ${address}${groups ? groupArgument : ''}`, groupSyntax);
}

function formatSsmSetting({ mode, groups }: SsmRange): string {
  return mode === 'standard' ? 'ssm default' : `ssm range ${groups ?? 'none'}`;
}

export function formatMulticastConfig({
  settings,
  interfaces,
  rendezvousPoints,
  ssmRanges,
  context,
}: MulticastConfig): string[] {
  const routingLine = context.routedVrfNames ? 'ip multicast-routing' : 'feature pim';
  return [
    ...(settings.isRoutingEnabled ? [routingLine] : []),
    ...(settings.isSnoopingEnabled ? ['ip igmp snooping'] : []),
    ...Object.values(rendezvousPoints).flatMap((point) => formatRendezvousPoint(point, context.groupSyntax)),
    ...Object.entries(ssmRanges).flatMap(([vrfName, range]) =>
      formatPimLine(vrfName, formatSsmSetting(range), context.groupSyntax),
    ),
    ...Object.entries(interfaces).flatMap(([interfaceName, { mode, drPriority }]) =>
      planMode(`interface ${interfaceName}`, [
        `ip pim ${MODE_KEYWORDS[mode]}`,
        ...(drPriority === null ? [] : [`ip pim dr-priority ${drPriority}`]),
      ]),
    ),
  ];
}
