import Cable from 'lucide-react-native/icons/cable';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { interfaceArea } from '../../../lib/config/interface/area';
import { portChannelArea } from '../../../lib/config/portchannel/area';
import { t } from '../../../lib/i18n/i18n';
import { InterfaceAreaScreen } from '../../interfaceConfig/InterfaceAreaScreen';
import { InterfaceFormScreen } from '../../interfaceConfig/InterfaceFormScreen';
import { PortChannelAreaScreen } from '../../portChannelConfig/PortChannelAreaScreen';
import { PortChannelFormScreen } from '../../portChannelConfig/PortChannelFormScreen';
import type { AreaGroup } from '../AreaGroup';

export type PortRouteParams = { PortChannelForm: { channelId?: number } };

export const portGroup: AreaGroup = {
  title: t('configure.groups.ports'),
  entries: [
    {
      area: interfaceArea,
      title: t('portAreas.interface.title'),
      summary: t('portAreas.interface.summary'),
      icon: EthernetPort,
      ListScreen: InterfaceAreaScreen,
    },
    {
      area: portChannelArea,
      title: t('portAreas.channel.title'),
      summary: t('portAreas.channel.summary'),
      icon: Cable,
      ListScreen: PortChannelAreaScreen,
    },
  ],
  formScreens: { InterfaceForm: InterfaceFormScreen, PortChannelForm: PortChannelFormScreen },
};
