import Link2 from 'lucide-react-native/icons/link-2';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Server from 'lucide-react-native/icons/server';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { fexArea } from '../../../lib/config/fex/area';
import { multicastArea } from '../../../lib/config/multicast/area';
import { vpcArea } from '../../../lib/config/vpc/area';
import { vxlanArea } from '../../../lib/config/vxlan/area';
import { t } from '../../../lib/i18n/i18n';
import { FexFormScreen } from '../../fex/FexFormScreen';
import { FexScreen } from '../../fex/FexScreen';
import { MulticastScreen } from '../../multicast/MulticastScreen';
import { MulticastSettingsFormScreen } from '../../multicast/MulticastSettingsFormScreen';
import { PimInterfaceFormScreen } from '../../multicast/PimInterfaceFormScreen';
import { RendezvousPointFormScreen } from '../../multicast/RendezvousPointFormScreen';
import { SsmRangeFormScreen } from '../../multicast/SsmRangeFormScreen';
import { VpcDomainFormScreen } from '../../vpc/VpcDomainFormScreen';
import { VpcMemberFormScreen } from '../../vpc/VpcMemberFormScreen';
import { VpcScreen } from '../../vpc/VpcScreen';
import { Layer2VniFormScreen } from '../../vxlan/Layer2VniFormScreen';
import { Layer3VniFormScreen } from '../../vxlan/Layer3VniFormScreen';
import { NveFormScreen } from '../../vxlan/NveFormScreen';
import { VxlanScreen } from '../../vxlan/VxlanScreen';
import type { AreaGroup } from '../AreaGroup';

export type FabricRouteParams = {
  VpcDomainForm: undefined;
  VpcMemberForm: { vpcId?: number };
  NveForm: undefined;
  Layer2VniForm: { vni?: number };
  Layer3VniForm: { vrfName: string };
  FexForm: { fexId?: number };
  MulticastSettingsForm: undefined;
  PimInterfaceForm: { interfaceName?: string };
  RendezvousPointForm: { pointKey?: string };
  SsmRangeForm: { vrfName: string };
};

export const fabricGroup: AreaGroup = {
  title: t('configure.groups.fabric'),
  entries: [
    {
      area: vpcArea,
      title: t('fabricAreas.vpc.title'),
      summary: t('fabricAreas.vpc.summary'),
      icon: Link2,
      ListScreen: VpcScreen,
    },
    {
      area: vxlanArea,
      title: t('fabricAreas.vxlan.title'),
      summary: t('fabricAreas.vxlan.summary'),
      icon: Waypoints,
      ListScreen: VxlanScreen,
    },
    {
      area: fexArea,
      title: t('fabricAreas.fex.title'),
      summary: t('fabricAreas.fex.summary'),
      icon: Server,
      ListScreen: FexScreen,
    },
    {
      area: multicastArea,
      title: t('fabricAreas.multicast.title'),
      summary: t('fabricAreas.multicast.summary'),
      icon: RadioTower,
      ListScreen: MulticastScreen,
    },
  ],
  formScreens: {
    VpcDomainForm: VpcDomainFormScreen,
    VpcMemberForm: VpcMemberFormScreen,
    NveForm: NveFormScreen,
    Layer2VniForm: Layer2VniFormScreen,
    Layer3VniForm: Layer3VniFormScreen,
    FexForm: FexFormScreen,
    MulticastSettingsForm: MulticastSettingsFormScreen,
    PimInterfaceForm: PimInterfaceFormScreen,
    RendezvousPointForm: RendezvousPointFormScreen,
    SsmRangeForm: SsmRangeFormScreen,
  },
};
