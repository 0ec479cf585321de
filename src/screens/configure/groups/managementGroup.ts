import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { aaaArea } from '../../../lib/config/aaa/area';
import { bootArea } from '../../../lib/config/boot/area';
import { loggingArea } from '../../../lib/config/logging/area';
import { ntpArea } from '../../../lib/config/ntp/area';
import { snmpArea } from '../../../lib/config/snmp/area';
import type { CommunityReference } from '../../../lib/config/snmp/communities';
import { t } from '../../../lib/i18n/i18n';
import type { BootImageSet } from '../../../lib/model/system';
import { AaaScreen } from '../../aaa/AaaScreen';
import { AaaServerFormScreen } from '../../aaa/AaaServerFormScreen';
import { LocalUserFormScreen } from '../../aaa/LocalUserFormScreen';
import { MethodListFormScreen } from '../../aaa/MethodListFormScreen';
import { ServerGroupFormScreen } from '../../aaa/ServerGroupFormScreen';
import { BootFormScreen } from '../../boot/BootFormScreen';
import { BootScreen } from '../../boot/BootScreen';
import { LoggingScreen } from '../../logging/LoggingScreen';
import { LoggingServerFormScreen } from '../../logging/LoggingServerFormScreen';
import { LoggingSettingsFormScreen } from '../../logging/LoggingSettingsFormScreen';
import { NtpScreen } from '../../ntp/NtpScreen';
import { NtpServerFormScreen } from '../../ntp/NtpServerFormScreen';
import { NtpSourceFormScreen } from '../../ntp/NtpSourceFormScreen';
import { CommunityFormScreen } from '../../snmp/CommunityFormScreen';
import { IdentifyCommunityScreen } from '../../snmp/IdentifyCommunityScreen';
import { SnmpScreen } from '../../snmp/SnmpScreen';
import { SnmpSettingsFormScreen } from '../../snmp/SnmpSettingsFormScreen';
import { SnmpUserFormScreen } from '../../snmp/SnmpUserFormScreen';
import { TrapHostFormScreen } from '../../snmp/TrapHostFormScreen';
import type { AreaGroup } from '../AreaGroup';

export type ManagementRouteParams = {
  LocalUserForm: { username?: string };
  AaaServerForm: { serverKey?: string; name?: string };
  ServerGroupForm: { name?: string };
  MethodListForm: { name?: string };
  SnmpSettingsForm: undefined;
  CommunityForm: { reference?: CommunityReference };
  IdentifyCommunity: undefined;
  SnmpUserForm: { username?: string };
  TrapHostForm: { host?: string };
  NtpServerForm: { serverKey?: string; host?: string };
  NtpSourceForm: undefined;
  LoggingServerForm: { serverKey?: string; host?: string };
  LoggingSettingsForm: undefined;
  BootForm: Partial<BootImageSet>;
};

export const managementGroup: AreaGroup = {
  title: t('configure.groups.management'),
  entries: [
    {
      area: aaaArea,
      title: t('managementAreas.aaa.title'),
      summary: t('managementAreas.aaa.summary'),
      icon: UsersRound,
      ListScreen: AaaScreen,
    },
    {
      area: snmpArea,
      title: t('managementAreas.snmp.title'),
      summary: t('managementAreas.snmp.summary'),
      icon: BellRing,
      ListScreen: SnmpScreen,
    },
    {
      area: ntpArea,
      title: t('managementAreas.ntp.title'),
      summary: t('managementAreas.ntp.summary'),
      icon: Clock,
      ListScreen: NtpScreen,
    },
    {
      area: loggingArea,
      title: t('managementAreas.logging.title'),
      summary: t('managementAreas.logging.summary'),
      icon: ScrollText,
      ListScreen: LoggingScreen,
    },
    {
      area: bootArea,
      title: t('boot.title'),
      summary: t('boot.summary'),
      icon: HardDrive,
      ListScreen: BootScreen,
    },
  ],
  formScreens: {
    LocalUserForm: LocalUserFormScreen,
    AaaServerForm: AaaServerFormScreen,
    ServerGroupForm: ServerGroupFormScreen,
    MethodListForm: MethodListFormScreen,
    SnmpSettingsForm: SnmpSettingsFormScreen,
    CommunityForm: CommunityFormScreen,
    IdentifyCommunity: IdentifyCommunityScreen,
    SnmpUserForm: SnmpUserFormScreen,
    TrapHostForm: TrapHostFormScreen,
    NtpServerForm: NtpServerFormScreen,
    NtpSourceForm: NtpSourceFormScreen,
    LoggingServerForm: LoggingServerFormScreen,
    LoggingSettingsForm: LoggingSettingsFormScreen,
    BootForm: BootFormScreen,
  },
};
