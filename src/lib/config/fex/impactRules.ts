import type { Impact, LiveState } from '../impact';
import { formatInterfaceNames } from '../impactText';
import type { ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { filterByStatus, isVpcInterface } from '../shared/liveState';
import { type Extender, isHostPort, listPortChanges } from './schema';

function assessLostUplinks(
  { key: fexId, before, after }: ObjectChange<Extender>,
  liveState: LiveState,
): Impact[] {
  const activeNames = filterByStatus(before?.portNames ?? [], 'up', liveState);
  if (activeNames.length === 0 || activeNames.some((name) => after?.portNames.includes(name))) return [];
  const hostPortCount =
    liveState.interfaces?.filter(({ name, status }) => status === 'up' && isHostPort(name, fexId)).length ??
    0;
  return [createImpact('danger', 'fabricAreas.fex.impact.offline', { fexId, count: hostPortCount })];
}

function assessAddedPorts(change: ObjectChange<Extender>, liveState: LiveState): Impact[] {
  const { addedNames } = listPortChanges(change);
  const activeNames = filterByStatus(addedNames, 'up', liveState);
  const disabledNames = filterByStatus(addedNames, 'disabled', liveState);
  const impacts: Impact[] = [];
  if (activeNames.length > 0)
    impacts.push(
      createImpact('warning', 'fabricAreas.fex.impact.activePorts', {
        portNames: formatInterfaceNames(activeNames),
      }),
    );
  if (disabledNames.length > 0)
    impacts.push(
      createImpact('info', 'fabricAreas.fex.impact.disabledPorts', {
        portNames: formatInterfaceNames(disabledNames),
      }),
    );
  return impacts;
}

/** The peer's fabric ports depend on its own cabling, so the change is not offered there. */
function assessDualHoming({ before }: ObjectChange<Extender>, liveState: LiveState): Impact[] {
  const isDualHomed = isVpcInterface(`port-channel${before?.channelId}`, liveState);
  return isDualHomed ? [createImpact('warning', 'fabricAreas.impact.ownPeerChange')] : [];
}

export function assessExtenderChange(change: ObjectChange<Extender>, liveState: LiveState): Impact[] {
  return [
    ...assessLostUplinks(change, liveState),
    ...assessAddedPorts(change, liveState),
    ...assessDualHoming(change, liveState),
  ];
}
