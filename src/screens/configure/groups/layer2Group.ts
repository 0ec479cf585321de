import Fence from 'lucide-react-native/icons/fence';
import GitFork from 'lucide-react-native/icons/git-fork';
import Layers from 'lucide-react-native/icons/layers';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { dhcpSnoopingArea } from '../../../lib/config/dhcpsnoop/area';
import { privateVlanArea } from '../../../lib/config/pvlan/area';
import { spanArea } from '../../../lib/config/span/area';
import { stpArea } from '../../../lib/config/stp/area';
import { vlanArea } from '../../../lib/config/vlan/area';
import { t } from '../../../lib/i18n/i18n';
import { DhcpSnoopingFormScreen } from '../../dhcpsnoop/DhcpSnoopingFormScreen';
import { DhcpSnoopingPortFormScreen } from '../../dhcpsnoop/DhcpSnoopingPortFormScreen';
import { DhcpSnoopingScreen } from '../../dhcpsnoop/DhcpSnoopingScreen';
import { PrivateVlanFormScreen } from '../../pvlan/PrivateVlanFormScreen';
import { PrivateVlanPortFormScreen } from '../../pvlan/PrivateVlanPortFormScreen';
import { PrivateVlansScreen } from '../../pvlan/PrivateVlansScreen';
import { RspanVlansFormScreen } from '../../span/RspanVlansFormScreen';
import { SpanScreen } from '../../span/SpanScreen';
import { SpanSessionFormScreen } from '../../span/SpanSessionFormScreen';
import { StpAreaScreen } from '../../stp/StpAreaScreen';
import { StpPortFormScreen } from '../../stp/StpPortFormScreen';
import { StpPriorityFormScreen } from '../../stp/StpPriorityFormScreen';
import { VlanAreaScreen } from '../../vlans/VlanAreaScreen';
import { VlanFormScreen } from '../../vlans/VlanFormScreen';
import type { AreaGroup } from '../AreaGroup';

type PortFormParams = { interfaceName?: string };

export type Layer2RouteParams = {
  VlanForm: { vlanId?: number };
  StpPriorityForm: { priority?: number };
  StpPortForm: PortFormParams;
  SpanSessionForm: { sessionId?: number };
  RspanVlansForm: undefined;
  PrivateVlanForm: { vlanId?: number };
  PrivateVlanPortForm: PortFormParams;
  DhcpSnoopingForm: undefined;
  DhcpSnoopingPortForm: PortFormParams;
};

export const layer2Group: AreaGroup = {
  title: t('configure.groups.layer2'),
  entries: [
    {
      area: vlanArea,
      title: t('vlans.title'),
      summary: t('vlans.summary'),
      icon: Layers,
      ListScreen: VlanAreaScreen,
    },
    {
      area: stpArea,
      title: t('layer2Areas.stp.title'),
      summary: t('layer2Areas.stp.summary'),
      icon: GitFork,
      ListScreen: StpAreaScreen,
    },
    {
      area: spanArea,
      title: t('layer2Areas.span.title'),
      summary: t('layer2Areas.span.summary'),
      icon: ScanEye,
      ListScreen: SpanScreen,
    },
    {
      area: privateVlanArea,
      title: t('layer2Areas.pvlan.title'),
      summary: t('layer2Areas.pvlan.summary'),
      icon: Fence,
      ListScreen: PrivateVlansScreen,
    },
    {
      area: dhcpSnoopingArea,
      title: t('layer2Areas.dhcp.title'),
      summary: t('layer2Areas.dhcp.summary'),
      icon: ShieldCheck,
      ListScreen: DhcpSnoopingScreen,
    },
  ],
  formScreens: {
    VlanForm: VlanFormScreen,
    StpPriorityForm: StpPriorityFormScreen,
    StpPortForm: StpPortFormScreen,
    SpanSessionForm: SpanSessionFormScreen,
    RspanVlansForm: RspanVlansFormScreen,
    PrivateVlanForm: PrivateVlanFormScreen,
    PrivateVlanPortForm: PrivateVlanPortFormScreen,
    DhcpSnoopingForm: DhcpSnoopingFormScreen,
    DhcpSnoopingPortForm: DhcpSnoopingPortFormScreen,
  },
};
