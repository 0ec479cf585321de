import Layers from 'lucide-react-native/icons/layers';
import { vlanArea } from '../../../lib/config/vlan/area';
import { t } from '../../../lib/i18n/i18n';
import type { BootImageSet } from '../../../lib/model/system';
import { BootFormScreen } from '../../boot/BootFormScreen';
import { VlanAreaScreen } from '../../vlans/VlanAreaScreen';
import { VlanFormScreen } from '../../vlans/VlanFormScreen';
import type { AreaGroup } from '../AreaGroup';

export type Layer2RouteParams = {
  VlanForm: { vlanId?: number };
  BootForm: Partial<BootImageSet>;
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
  ],
  formScreens: { VlanForm: VlanFormScreen, BootForm: BootFormScreen },
};
