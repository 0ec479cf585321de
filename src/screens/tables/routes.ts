import type { ScreenComponents } from '../navigation/routeParams';
import { ArpTableScreen } from './ArpTableScreen';
import { IpInterfacesScreen } from './IpInterfacesScreen';
import { MacTableScreen } from './MacTableScreen';
import { NeighboursScreen } from './neighbours/NeighboursScreen';
import { PortChannelsScreen } from './PortChannelsScreen';
import { RoutesScreen } from './routing/RoutesScreen';
import { SpanningTreeScreen } from './spanningTree/SpanningTreeScreen';
import { VrfsScreen } from './VrfsScreen';

export const tableScreens: ScreenComponents = {
  MacTable: MacTableScreen,
  ArpTable: ArpTableScreen,
  Routes: RoutesScreen,
  Vrfs: VrfsScreen,
  IpInterfaces: IpInterfacesScreen,
  SpanningTree: SpanningTreeScreen,
  Neighbours: NeighboursScreen,
  PortChannels: PortChannelsScreen,
};
