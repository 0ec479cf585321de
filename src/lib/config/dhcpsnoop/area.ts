import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import { readAreaConfig } from '../areaAccess';
import type { ConfigArea } from '../ConfigArea';
import { createVpcPeerImpact } from '../impactText';
import { listObjectChanges } from '../objectChanges';
import { formatPortsName } from '../shared/layer2Ports';
import { planFlag, planMode, planValue } from '../shared/nxos/planning';
import {
  assessOption82,
  assessRateLimits,
  assessStoppedVlans,
  assessUplinkTrust,
  listLimitedPortNames,
  listPortsLosingTrust,
  listStoppedVlanIds,
} from './impactRules';
import { iosxeSnoopingPlanner, listObsoleteKeys } from './iosxe';
import {
  formatVlanLines,
  nxosSnoopingPlanner,
  OPTION_82_COMMAND,
  SNOOPING_COMMAND,
  TRUST_COMMAND,
} from './nxos';
import type { DhcpSnoopingConfig } from './schema';
import { listSnoopingProblems } from './status';

/** IOS-XE needs one request for each deleted list entry. */
const MAX_DELETED_KEY_COUNT = 200;

export const dhcpSnoopingArea: ConfigArea<DhcpSnoopingConfig> = {
  id: 'dhcpsnoop',
  nxos: nxosSnoopingPlanner,
  iosxe: iosxeSnoopingPlanner,

  formatConfig({ settings: { global }, ports }) {
    return [
      ...planFlag(SNOOPING_COMMAND, false, global.isEnabled),
      ...formatVlanLines(global.vlanIds),
      ...planFlag(OPTION_82_COMMAND, false, global.insertsOption82),
      ...Object.entries(ports).flatMap(([name, { isTrusted, rateLimit }]) =>
        planMode(`interface ${name}`, [
          ...planFlag(TRUST_COMMAND, false, isTrusted),
          ...planValue(`${SNOOPING_COMMAND} limit rate`, null, rateLimit),
        ]),
      ),
    ];
  },

  describeChange(currentConfig, desiredConfig) {
    const portNames = listObjectChanges(currentConfig.ports, desiredConfig.ports).map(({ key }) => key);
    const isPortEdit = isEqual(currentConfig.settings, desiredConfig.settings);
    const objectName = isPortEdit ? formatPortsName(portNames) : t('layer2Areas.dhcp.title');
    const untrustedNames = listPortsLosingTrust(currentConfig, desiredConfig);
    return {
      title: t(isPortEdit ? 'layer2Areas.dhcp.portChangeTitle' : 'configure.editTitle', { objectName }),
      objectName,
      isDestructive: untrustedNames.length > 0 || listStoppedVlanIds(currentConfig, desiredConfig).length > 0,
      scope: { interfaceNames: [...untrustedNames, ...listLimitedPortNames(currentConfig, desiredConfig)] },
    };
  },

  findRefusal({ context }, { settings }) {
    return listObsoleteKeys(context.vlanListKeys, settings.global.vlanIds).length > MAX_DELETED_KEY_COUNT
      ? t('layer2Areas.dhcp.tooManyVlans', { maxCount: MAX_DELETED_KEY_COUNT })
      : null;
  },

  assessImpact(currentConfig, desiredConfig, liveState) {
    const { vpcStatus } = liveState;
    const needsPeerChange =
      vpcStatus !== null &&
      (!isEqual(currentConfig.settings, desiredConfig.settings) ||
        vpcStatus.vpcs.some(
          ({ interfaceName }) =>
            !isEqual(currentConfig.ports[interfaceName], desiredConfig.ports[interfaceName]),
        ));
    return [
      ...assessUplinkTrust(currentConfig, desiredConfig, liveState),
      ...assessOption82(currentConfig, desiredConfig),
      ...assessStoppedVlans(listStoppedVlanIds(currentConfig, desiredConfig)),
      ...assessRateLimits(listLimitedPortNames(currentConfig, desiredConfig), liveState),
      ...(needsPeerChange ? [createVpcPeerImpact()] : []),
    ];
  },

  readProblems: async (driver) => listSnoopingProblems(await readAreaConfig(dhcpSnoopingArea, driver)),
};
