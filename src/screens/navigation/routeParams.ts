import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ChangeRequest } from '../../lib/changes/ChangeRequest';
import type { ConfigAreaId } from '../../lib/config/ConfigArea';
import type { ProfileCsv } from '../../lib/profiles/parseProfileCsv';
import type { ProfileFields } from '../../lib/profiles/SwitchProfile';
import type { ChangeRouteParams } from '../changes/routes';
import type { FabricRouteParams } from '../configure/groups/fabricGroup';
import type { Layer2RouteParams } from '../configure/groups/layer2Group';
import type { ManagementRouteParams } from '../configure/groups/managementGroup';
import type { PolicyRouteParams } from '../configure/groups/policyGroup';
import type { PortRouteParams } from '../configure/groups/portGroup';
import type { RoutingRouteParams } from '../configure/groups/routingGroup';
import type { PortColorMode } from '../interfaces/frontPanel/portColoring';

export type HomeTabParams = {
  Switches: undefined;
  Find: { query?: string } | undefined;
  Settings: undefined;
};

export type SwitchTabParams = {
  Dashboard: undefined;
  Interfaces: undefined;
  Configure: undefined;
  Changes: undefined;
};

type TableParams = { searchText?: string } | undefined;

/** The screens of a connected switch. */
export type SwitchRouteParams = {
  SwitchTabs: NavigatorScreenParams<SwitchTabParams> | undefined;
  InterfaceDetail: { interfaceName: string };
  FrontPanel: { colorMode: PortColorMode } | undefined;
  Vlans: { vlanId?: number } | undefined;
  MacTable: TableParams;
  ArpTable: TableParams;
  Routes: { vrfName?: string } | undefined;
  Vrfs: undefined;
  IpInterfaces: undefined;
  SpanningTree: TableParams;
  Neighbours: TableParams;
  PortChannels: TableParams;
  Hardware: undefined;
  Logs: TableParams;
  Diagnostics: undefined;
  RunningConfig: undefined;
  ConfigArea: { areaId: ConfigAreaId };
  InterfaceForm: { interfaceNames: string[] };
  /** `formRouteKey` identifies the form to close once the change is applied. */
  ChangePreview: { request: ChangeRequest; formRouteKey?: string };
} & ChangeRouteParams &
  PortRouteParams &
  Layer2RouteParams &
  PolicyRouteParams &
  RoutingRouteParams &
  FabricRouteParams &
  ManagementRouteParams;

export type RootRouteParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  ProfileEditor: {
    profileId?: string;
    suggestedFields?: Partial<Pick<ProfileFields, 'name' | 'host' | 'site'>>;
  };
  Switch: { profileId: string } & Partial<NavigatorScreenParams<SwitchRouteParams>>;
  /** The stored history of a switch, without connecting to it. */
  ChangeHistory: { profileId: string };
  ChangeHistoryDetail: { profileId: string; recordId: string };
  Import: undefined;
  ImportPreview: { sourceName: string; csv: ProfileCsv };
  FingerprintReview: undefined;
  /** `profileIds` start out selected. */
  PasswordUpdate: { profileIds: string[] } | undefined;
  ApiHelp: undefined;
  Paywall: undefined;
  Privacy: undefined;
  Licences: undefined;
  Sync: undefined;
  LinkDevice: undefined;
  /** `code` is empty unless a link URL supplied it. */
  JoinGroup: { code: string };
  PendingChange: { profileId: string };
};

/** One list serves every screen, because a route that the inner stack lacks is passed to the root stack. */
export type RouteParams = RootRouteParams & SwitchRouteParams;

export type RouteName = keyof RouteParams;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type ScreenComponents = { [Name in RouteName]?: ComponentType<RouteProps<Name>> };
