import HardDrive from 'lucide-react-native/icons/hard-drive';
import { bootArea } from '../../../lib/config/boot/area';
import { t } from '../../../lib/i18n/i18n';
import { BootScreen } from '../../boot/BootScreen';
import type { AreaGroup } from '../AreaGroup';

export type ManagementRouteParams = Record<never, never>;

export const managementGroup: AreaGroup = {
  title: t('configure.groups.management'),
  entries: [
    {
      area: bootArea,
      title: t('boot.title'),
      summary: t('boot.summary'),
      icon: HardDrive,
      ListScreen: BootScreen,
    },
  ],
  formScreens: {},
};
