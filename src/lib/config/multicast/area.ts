import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { ChangeSummary, ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges } from '../objectChanges';
import { formatMulticastConfig } from './formatConfig';
import { assessMulticastChange, dropsNeighbours } from './impactRules';
import { iosxeMulticastPlanner } from './iosxe';
import { nxosMulticastPlanner } from './nxos';
import type { MulticastConfig, RendezvousPoint } from './schema';
import { listMulticastProblems, readMulticastStatus } from './status';

function describeObjectChange(
  currentConfig: MulticastConfig,
  desiredConfig: MulticastConfig,
): Omit<ChangeSummary, 'scope'> {
  const [interfaceChange] = listObjectChanges(currentConfig.interfaces, desiredConfig.interfaces);
  if (interfaceChange) {
    const objectName = t('fabricAreas.multicast.interfaceName', {
      interfaceName: abbreviateInterfaceName(interfaceChange.key),
    });
    return {
      title: formatChangeTitle([interfaceChange], objectName),
      objectName,
      isDestructive: dropsNeighbours(interfaceChange),
    };
  }

  const pointChanges = listObjectChanges(currentConfig.rendezvousPoints, desiredConfig.rendezvousPoints);
  const point = pointChanges[0]?.before ?? pointChanges[0]?.after;
  if (point) {
    const objectName = t('fabricAreas.multicast.pointName', { address: point.address });
    return {
      title: formatChangeTitle(pointChanges, objectName),
      objectName,
      isDestructive: pointChanges.some(({ before }) => before),
    };
  }

  const [ssmChange] = listObjectChanges(currentConfig.ssmRanges, desiredConfig.ssmRanges);
  const objectName = t(`fabricAreas.multicast.${ssmChange ? 'ssmRange' : 'title'}`);
  const isDestructive = ssmChange
    ? (ssmChange.before?.mode ?? currentConfig.context.defaultSsmMode) !== 'off'
    : listObjectChanges(currentConfig.settings, desiredConfig.settings).some(({ before }) => before);
  return { title: t('configure.editTitle', { objectName }), objectName, isDestructive };
}

function findPointRefusal(
  point: RendezvousPoint,
  { rendezvousPoints, context }: MulticastConfig,
): string | null {
  const otherPoints = [...Object.values(rendezvousPoints), ...context.fixedRendezvousPoints].filter(
    (otherPoint) => otherPoint !== point && otherPoint.vrfName === point.vrfName,
  );
  const servingPoint = otherPoints.find(({ groups }) => groups === point.groups);
  if (servingPoint) return t('fabricAreas.multicast.refusal.groupsServed', { address: servingPoint.address });
  // An address has one access list, so a second entry would replace the first.
  if (context.groupSyntax === 'accessList' && otherPoints.some(({ address }) => address === point.address))
    return t('fabricAreas.multicast.refusal.addressInUse', { address: point.address });
  return null;
}

export const multicastArea: ConfigArea<MulticastConfig> = {
  id: 'multicast',
  nxos: nxosMulticastPlanner,
  iosxe: iosxeMulticastPlanner,
  formatConfig: formatMulticastConfig,
  // The management session is unicast, so no multicast change can interrupt it.
  describeChange: (currentConfig, desiredConfig) => ({
    ...describeObjectChange(currentConfig, desiredConfig),
    scope: {},
  }),

  findRefusal({ settings, interfaces, rendezvousPoints, ssmRanges, context }, desiredConfig) {
    const hasPimSettings = [
      desiredConfig.interfaces,
      desiredConfig.rendezvousPoints,
      desiredConfig.ssmRanges,
    ].some((section) => Object.keys(section).length > 0);
    if (settings.isRoutingEnabled && !desiredConfig.settings.isRoutingEnabled && hasPimSettings)
      return t('fabricAreas.multicast.refusal.routingInUse');
    for (const { key } of listObjectChanges(interfaces, desiredConfig.interfaces)) {
      if (!context.interfaceVrfNames[key])
        return t('fabricAreas.multicast.refusal.notRouted', { interfaceName: abbreviateInterfaceName(key) });
    }
    if (
      listObjectChanges(ssmRanges, desiredConfig.ssmRanges).some(({ key }) =>
        context.fixedSsmVrfNames.includes(key),
      )
    )
      return t('fabricAreas.multicast.refusal.fixedSsm');
    const addedPoint = listObjectChanges(rendezvousPoints, desiredConfig.rendezvousPoints).find(
      ({ after }) => after,
    )?.after;
    return addedPoint ? findPointRefusal(addedPoint, desiredConfig) : null;
  },

  assessImpact: assessMulticastChange,
  readProblems: async (driver) => listMulticastProblems(await readMulticastStatus(driver)),
};
