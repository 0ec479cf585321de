import type { SwitchInterface } from '../lib/model/interfaces';
import { findByInterfaceName, findChannelMembership, groupStpStates } from '../lib/ports/portRelations';
import { usePoePorts } from './usePoePorts';
import { usePortChannels } from './usePortChannels';
import { useSpanningTree } from './useSpanningTree';
import { useSwitchports } from './useSwitchports';
import { useTransceivers } from './useTransceivers';

export type PortDetail = ReturnType<typeof usePortDetail>;

/** Reads the resources that apply to this kind of interface. A query is undefined where it does not apply. */
export function usePortDetail(switchInterface: SwitchInterface) {
  const { name, kind } = switchInterface;
  const isPhysical = kind === 'physical';
  const isPortOrChannel = isPhysical || kind === 'portChannel';
  const transceiverQuery = useTransceivers({ isEnabled: isPhysical });
  const poeQuery = usePoePorts({ isEnabled: isPhysical });
  const channelQuery = usePortChannels({ isEnabled: isPortOrChannel });
  const switchportQuery = useSwitchports({ isEnabled: isPortOrChannel });
  const switchport = findByInterfaceName(switchportQuery.data, name);
  const isRouted = !isPortOrChannel || (switchportQuery.data !== undefined && !switchport);
  const stpQuery = useSpanningTree({ isEnabled: !isRouted });
  const membership = findChannelMembership(channelQuery.data ?? [], name);
  const forwardingName = membership?.state === 'bundled' ? membership.channelName : name;

  return {
    switchInterface,
    isRouted,
    /** A bundled member's MAC addresses and STP state belong to its port-channel. */
    forwardingName,
    switchport,
    membership,
    members: channelQuery.data?.find((portChannel) => portChannel.name === name)?.members ?? [],
    transceiver: findByInterfaceName(transceiverQuery.data, name),
    poePort: findByInterfaceName(poeQuery.data, name),
    stpGroups: stpQuery.data && groupStpStates(stpQuery.data, forwardingName),
    transceiverQuery: isPhysical ? transceiverQuery : undefined,
    poeQuery: isPhysical ? poeQuery : undefined,
    channelQuery: isPortOrChannel ? channelQuery : undefined,
    switchportQuery: isPortOrChannel ? switchportQuery : undefined,
    stpQuery: isRouted ? undefined : stpQuery,
  };
}
