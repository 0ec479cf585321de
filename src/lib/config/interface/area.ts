import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName, getInterfaceKind } from '../../model/interfaceName';
import { getNetworkPrefix } from '../../model/ipAddress';
import { parseVlanList } from '../../model/vlanList';
import type { ConfigArea } from '../ConfigArea';
import type { Impact } from '../impact';
import { createVpcPeerImpact, formatInterfaceNames } from '../impactText';
import { formatChangeTitle, listObjectChanges } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { mergeAllowedVlans } from './allowedVlans';
import { formatInterface } from './formatConfig';
import { formatInterfaceTitle } from './formatInterfaceTitle';
import { assessInterruption, assessLostVlans, assessStpProtection } from './impactRules';
import { changesAnyField, type InterfaceChange, listInterfaceChanges } from './interfaceChanges';
import { iosxeInterfacePlanner } from './iosxe';
import { nxosInterfacePlanner } from './nxos';
import { findInterfaceRefusal } from './refusals';
import { changesLayer, type InterfaceConfig, type InterfaceField } from './schema';

/** A vPC is suspended while one of these differs between the peers. */
const VPC_TYPE_1_FIELDS: InterfaceField[] = ['mode', 'nativeVlanId', 'speed', 'duplex', 'mtu', 'portType'];
const VPC_MATCHED_FIELDS: InterfaceField[] = [
  ...VPC_TYPE_1_FIELDS,
  'accessVlanId',
  'allowedVlans',
  'bpduGuard',
];

function changesVpcField(
  change: InterfaceChange,
  { context }: InterfaceConfig,
  fields: InterfaceField[],
): boolean {
  return Boolean(context.details[change.name]?.isVpc) && changesAnyField(change, fields);
}

/** A vPC peer whose SVI is down drops its share of the routed traffic. Addresses must differ between the peers. */
function changesSviStateOnly({ name, fields }: InterfaceChange): boolean {
  return getInterfaceKind(name) === 'svi' && fields.length === 1 && fields[0] === 'adminState';
}

function isDestructiveChange(change: InterfaceChange, config: InterfaceConfig): boolean {
  if (change.isCreated) return false;
  return (
    change.isStopped ||
    change.losesAddress ||
    change.lostVlans !== '' ||
    changesAnyField(change, ['mode', 'vrfName']) ||
    changesVpcField(change, config, VPC_TYPE_1_FIELDS)
  );
}

/** The switch itself discards settings of the old layer or VRF, including those that the form does not model. */
function assessDiscardedSettings(changes: InterfaceChange[], { context }: InterfaceConfig): Impact[] {
  const names = changes
    .filter(
      ({ before, after, isDeleted }) =>
        isDeleted || changesLayer(before, after) || before.vrfName !== after.vrfName,
    )
    .map(({ name }) => name)
    .filter((name) => context.details[name]?.unmodelledLines.length);
  if (names.length === 0) return [];
  return [createImpact('warning', 'portAreas.impact.discarded', { names: formatInterfaceNames(names) })];
}

export const interfaceArea: ConfigArea<InterfaceConfig> = {
  id: 'interface',
  nxos: nxosInterfacePlanner,
  iosxe: iosxeInterfacePlanner,

  formatConfig({ interfaces, context }) {
    return Object.entries(interfaces).flatMap(([name, settings]) => formatInterface(context, name, settings));
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listInterfaceChanges(currentConfig, desiredConfig);
    const subject =
      (changes.length === 1 && changes[0]?.name) || t('portAreas.interface.count', { count: changes.length });
    return {
      title:
        formatInterfaceTitle(changes) ??
        formatChangeTitle(listObjectChanges(currentConfig.interfaces, desiredConfig.interfaces), subject),
      objectName: abbreviateInterfaceName(subject),
      isDestructive: changes.some((change) => isDestructiveChange(change, currentConfig)),
      scope: {
        interfaceNames: changes.filter(({ isInterrupted }) => isInterrupted).map(({ name }) => name),
        trunkVlans: changes
          .filter(({ lostVlans }) => lostVlans !== '')
          .map(({ name, lostVlans }) => ({ interfaceName: name, vlanIds: parseVlanList(lostVlans) ?? [] })),
        routes: changes.flatMap(({ after: { vrfName }, addedAddresses }) =>
          addedAddresses.map((address) => ({ vrfName, prefix: getNetworkPrefix(address) })),
        ),
      },
    };
  },

  findRefusal: findInterfaceRefusal,

  assessImpact(currentConfig, desiredConfig, liveState) {
    const changes = listInterfaceChanges(currentConfig, desiredConfig);
    const affectedNames = changes
      .filter(({ isInterrupted, lostVlans }) => isInterrupted || lostVlans !== '')
      .map(({ name }) => name);
    const stoppedNames = changes.filter(({ isStopped }) => isStopped).map(({ name }) => name);
    const needsPeerChange = changes.some(
      (change) =>
        changesVpcField(change, currentConfig, VPC_MATCHED_FIELDS) ||
        (liveState.vpcStatus && changesSviStateOnly(change)),
    );
    return [
      ...assessStpProtection(changes, liveState),
      ...assessLostVlans(changes, liveState),
      ...assessInterruption(affectedNames, stoppedNames, liveState),
      ...assessDiscardedSettings(changes, currentConfig),
      ...(needsPeerChange ? [createVpcPeerImpact()] : []),
    ];
  },

  mergeField(fieldName, { before, after, fresh }) {
    return fieldName === 'allowedVlans'
      ? mergeAllowedVlans(String(before), String(after), String(fresh))
      : undefined;
  },
};
