import { refuseIf } from '../engine/cliError';
import { getValue, type ConfigNode } from '../engine/configTree';
import type { NxosModule, RuleContext } from '../engine/NxosModule';
import { editVlanList, readListedVlanIds } from './editVlanList';
import { SWITCHPORT_RULE } from './switchports';
import { listVlanIds, requireVlanList } from './vlans';

const FEATURE = 'private-vlan';
const TYPE_KEY = 'private-vlan';
const ASSOCIATION_KEY = 'private-vlan association';
const MAPPING_KEY = 'switchport private-vlan mapping';
const PORT_RULE = { ...SWITCHPORT_RULE, feature: FEATURE };

function getVlanType(root: ConfigNode, vlanId: number): string | undefined {
  return getValue(root.children.get(`vlan ${vlanId}`), TYPE_KEY);
}

function refuseAssociatedVlan({ state: { config }, parent }: RuleContext): void {
  const isSecondary = listVlanIds(config)
    .flatMap((vlanId) => readListedVlanIds(config.children.get(`vlan ${vlanId}`), ASSOCIATION_KEY))
    .some((vlanId) => parent.key === `vlan ${vlanId}`);
  refuseIf(
    isSecondary || parent.children.has(ASSOCIATION_KEY),
    'ERROR: The VLAN has a private VLAN association',
  );
}

function refuseOrdinaryVlans({ state, isNegated, values: [keyword, vlanList] }: RuleContext): void {
  if (isNegated || keyword === 'remove') return;
  const types = requireVlanList(vlanList).map((vlanId) => getVlanType(state.config, vlanId));
  refuseIf(
    types.some((type) => type !== 'isolated' && type !== 'community'),
    'ERROR: The VLAN is not a secondary VLAN',
  );
}

export const privateVlansModule: NxosModule = {
  features: [{ name: FEATURE }],
  rules: [
    {
      mode: 'vlan',
      feature: FEATURE,
      pattern: /^private-vlan (primary|isolated|community)$/,
      key: TYPE_KEY,
      validate: refuseAssociatedVlan,
    },
    {
      mode: 'vlan',
      feature: FEATURE,
      pattern: /^private-vlan association (?:(add|remove) )?([\d,-]+)$/,
      key: ASSOCIATION_KEY,
      validate: refuseOrdinaryVlans,
      apply(context) {
        const [keyword, vlanList] = context.values;
        editVlanList(context, ASSOCIATION_KEY, vlanList, {
          isRemoval: context.isNegated || keyword === 'remove',
        });
      },
    },
    {
      ...PORT_RULE,
      pattern: /^switchport mode private-vlan (host|promiscuous)$/,
      key: 'switchport mode',
      order: 9,
    },
    {
      ...PORT_RULE,
      pattern: /^switchport private-vlan host-association (\d+) (\d+)$/,
      key: 'switchport private-vlan host-association',
    },
    {
      ...PORT_RULE,
      pattern: /^switchport private-vlan mapping (\d+) (?:(add|remove) )?([\d,-]+)$/,
      key: MAPPING_KEY,
      apply(context) {
        const [primaryVlanId, keyword, typedList] = context.values;
        editVlanList(context, MAPPING_KEY, typedList, {
          isRemoval: context.isNegated || keyword === 'remove',
          formatLine: (vlanList) => `${MAPPING_KEY} ${primaryVlanId} ${vlanList}`,
        });
      },
    },
  ],
};
