import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Signpost from 'lucide-react-native/icons/signpost';
import Split from 'lucide-react-native/icons/split';
import Timer from 'lucide-react-native/icons/timer';
import { bfdArea } from '../../../lib/config/bfd/area';
import { fhrpArea } from '../../../lib/config/fhrp/area';
import { ipSlaArea } from '../../../lib/config/ipsla/area';
import { prefixListArea } from '../../../lib/config/prefixlist/area';
import type { PrefixList } from '../../../lib/config/prefixlist/schema';
import { routeMapArea } from '../../../lib/config/routemap/area';
import { staticRouteArea } from '../../../lib/config/staticroute/area';
import { t } from '../../../lib/i18n/i18n';
import { BfdGlobalFormScreen } from '../../bfd/BfdGlobalFormScreen';
import { BfdInterfaceFormScreen } from '../../bfd/BfdInterfaceFormScreen';
import { BfdNextHopFormScreen } from '../../bfd/BfdNextHopFormScreen';
import { BfdScreen } from '../../bfd/BfdScreen';
import { BfdTemplateFormScreen } from '../../bfd/BfdTemplateFormScreen';
import { FhrpGroupFormScreen } from '../../fhrp/FhrpGroupFormScreen';
import { FhrpScreen } from '../../fhrp/FhrpScreen';
import { IpSlaFormScreen } from '../../ipsla/IpSlaFormScreen';
import { IpSlaScreen } from '../../ipsla/IpSlaScreen';
import { PrefixListEntryFormScreen } from '../../prefixlist/PrefixListEntryFormScreen';
import { PrefixListScreen } from '../../prefixlist/PrefixListScreen';
import { PrefixListsScreen } from '../../prefixlist/PrefixListsScreen';
import { RouteMapEntryFormScreen } from '../../routemap/RouteMapEntryFormScreen';
import { RouteMapScreen } from '../../routemap/RouteMapScreen';
import { RouteMapsScreen } from '../../routemap/RouteMapsScreen';
import { StaticRouteFormScreen } from '../../staticroute/StaticRouteFormScreen';
import { StaticRoutesScreen } from '../../staticroute/StaticRoutesScreen';
import type { AreaGroup } from '../AreaGroup';

type PrefixListIdentity = Pick<PrefixList, 'family' | 'name'>;

export type RoutingRouteParams = {
  StaticRouteForm: { routeKey?: string };
  PrefixList: PrefixListIdentity;
  PrefixListEntryForm: { list?: PrefixListIdentity; sequence?: number };
  RouteMap: { name: string };
  RouteMapEntryForm: { name?: string; sequence?: number };
  FhrpGroupForm: { groupKey?: string };
  BfdGlobalForm: undefined;
  BfdTemplateForm: { name?: string };
  BfdInterfaceForm: { interfaceName?: string };
  BfdNextHopForm: undefined;
  IpSlaForm: { operationId?: number };
};

export const routingGroup: AreaGroup = {
  title: t('configure.groups.routing'),
  entries: [
    {
      area: staticRouteArea,
      title: t('routingAreas.staticRoute.title'),
      summary: t('routingAreas.staticRoute.summary'),
      icon: Signpost,
      ListScreen: StaticRoutesScreen,
    },
    {
      area: prefixListArea,
      title: t('routingAreas.prefixList.title'),
      summary: t('routingAreas.prefixList.summary'),
      icon: ListFilter,
      ListScreen: PrefixListsScreen,
    },
    {
      area: routeMapArea,
      title: t('routingAreas.routeMap.title'),
      summary: t('routingAreas.routeMap.summary'),
      icon: Split,
      ListScreen: RouteMapsScreen,
    },
    {
      area: fhrpArea,
      title: t('routingAreas.fhrp.title'),
      summary: t('routingAreas.fhrp.summary'),
      icon: ArrowLeftRight,
      ListScreen: FhrpScreen,
    },
    {
      area: bfdArea,
      title: t('routingAreas.bfd.title'),
      summary: t('routingAreas.bfd.summary'),
      icon: HeartPulse,
      ListScreen: BfdScreen,
    },
    {
      area: ipSlaArea,
      title: t('routingAreas.ipSla.title'),
      summary: t('routingAreas.ipSla.summary'),
      icon: Timer,
      ListScreen: IpSlaScreen,
    },
  ],
  formScreens: {
    StaticRouteForm: StaticRouteFormScreen,
    PrefixList: PrefixListScreen,
    PrefixListEntryForm: PrefixListEntryFormScreen,
    RouteMap: RouteMapScreen,
    RouteMapEntryForm: RouteMapEntryFormScreen,
    FhrpGroupForm: FhrpGroupFormScreen,
    BfdGlobalForm: BfdGlobalFormScreen,
    BfdTemplateForm: BfdTemplateFormScreen,
    BfdInterfaceForm: BfdInterfaceFormScreen,
    BfdNextHopForm: BfdNextHopFormScreen,
    IpSlaForm: IpSlaFormScreen,
  },
};
