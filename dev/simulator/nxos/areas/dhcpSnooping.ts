import type { CommandRule, NxosModule } from '../engine/NxosModule';
import { editVlanList } from './editVlanList';
import { SWITCHPORT_RULE } from './switchports';

const GLOBAL_RULE = { mode: 'config', feature: 'dhcp' } satisfies Partial<CommandRule>;
const VLANS_KEY = 'ip dhcp snooping vlan';

export const dhcpSnoopingModule: NxosModule = {
  section: 'dhcp',
  features: [{ name: 'dhcp' }],
  rules: [
    { ...GLOBAL_RULE, pattern: /^ip dhcp snooping( information option)?$/ },
    { ...GLOBAL_RULE, pattern: /^ip dhcp snooping verify mac-address$/, isOnByDefault: true },
    {
      ...GLOBAL_RULE,
      pattern: /^ip dhcp snooping vlan ([\d,-]+)$/,
      key: VLANS_KEY,
      apply: (context) =>
        editVlanList(context, VLANS_KEY, context.values[0], { isRemoval: context.isNegated }),
    },
    { ...SWITCHPORT_RULE, feature: 'dhcp', pattern: /^ip dhcp snooping trust$/, order: 15 },
  ],
};
