import { getInterfaceKind } from '../../model/interfaceName';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact, formatInterfaceNames } from '../impactText';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import type { MulticastConfig, PimInterface } from './schema';

export function dropsNeighbours({ before, after }: ObjectChange<PimInterface>): boolean {
  return before !== undefined && before.mode !== after?.mode && (!after || after.mode === 'passive');
}

/** Routed ports and loopbacks belong to one switch, and DR priorities are meant to differ. */
function isSymmetricEdit({ key: interfaceName, before, after }: ObjectChange<PimInterface>): boolean {
  return (
    getInterfaceKind(interfaceName) === 'svi' && (before?.drPriority ?? null) === (after?.drPriority ?? null)
  );
}

export function assessMulticastChange(
  currentConfig: MulticastConfig,
  desiredConfig: MulticastConfig,
  { vpcStatus }: LiveState,
): Impact[] {
  const { settings, interfaces, rendezvousPoints, ssmRanges } = currentConfig;
  const interfaceChanges = listObjectChanges(interfaces, desiredConfig.interfaces);
  const pointChanges = listObjectChanges(rendezvousPoints, desiredConfig.rendezvousPoints);
  const isolatedNames = interfaceChanges.filter(dropsNeighbours).map(({ key }) => key);
  const impacts: Impact[] = [];

  if (settings.isRoutingEnabled && !desiredConfig.settings.isRoutingEnabled)
    impacts.push(createImpact('danger', 'fabricAreas.multicast.impact.routingOff'));
  if (settings.isSnoopingEnabled && !desiredConfig.settings.isSnoopingEnabled)
    impacts.push(createImpact('danger', 'fabricAreas.multicast.impact.snoopingOff'));
  if (!settings.isSnoopingEnabled && desiredConfig.settings.isSnoopingEnabled)
    impacts.push(createImpact('warning', 'fabricAreas.multicast.impact.snoopingOn'));
  if (isolatedNames.length > 0)
    impacts.push(
      createImpact('warning', 'fabricAreas.multicast.impact.neighboursLost', {
        interfaceNames: formatInterfaceNames(isolatedNames),
      }),
    );
  if (pointChanges.length > 0) {
    const isRemoval = pointChanges.every(({ after }) => !after);
    impacts.push(
      isRemoval
        ? createImpact('warning', 'fabricAreas.multicast.impact.pointRemoved')
        : createImpact('info', 'fabricAreas.multicast.impact.pointMapping'),
    );
  }
  if (listObjectChanges(ssmRanges, desiredConfig.ssmRanges).length > 0)
    impacts.push(createImpact('warning', 'fabricAreas.multicast.impact.ssmRange'));
  if (vpcStatus && interfaceChanges.every(isSymmetricEdit)) impacts.push(createVpcPeerImpact());
  return impacts;
}
