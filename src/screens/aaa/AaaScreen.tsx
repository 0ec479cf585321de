import Boxes from 'lucide-react-native/icons/boxes';
import LogIn from 'lucide-react-native/icons/log-in';
import Server from 'lucide-react-native/icons/server';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { isAdministrator, isSameUsername } from '../../lib/config/aaa/accountRules';
import { aaaArea } from '../../lib/config/aaa/area';
import { isGroupUsed } from '../../lib/config/aaa/references';
import { type AaaConfig, getMethodGroupName } from '../../lib/config/aaa/schema';
import { joinDetails } from '../../lib/format/joinDetails';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { formatMethod } from './formatMethod';

export function AaaScreen() {
  const { t } = useTranslation();
  return (
    <AreaScreen area={aaaArea} title={t('managementAreas.aaa.title')}>
      {(config) => (
        <>
          <UserSection {...config} />
          <MethodListSection {...config} />
          <ServerSection {...config} />
          <GroupSection {...config} />
          <UnmodelledConfig lines={config.context.unmodelledLines} />
        </>
      )}
    </AreaScreen>
  );
}

function UserSection({ users }: AaaConfig) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { connection } = useSwitchSession();
  return (
    <AreaSection
      title={t('managementAreas.aaa.users')}
      emptyText={t('managementAreas.aaa.noUsers')}
      addAction={{ label: t('managementAreas.addUser'), onPress: () => openEditor('LocalUserForm', {}) }}
    >
      {Object.entries(users).map(([username, user]) => (
        <ListRow
          key={username}
          icon={isAdministrator(user) ? ShieldUser : UserRound}
          title={username}
          subtitle={joinDetails(
            ...user.roles,
            user.privilege !== null &&
              t('managementAreas.aaa.privilegeDetail', { privilege: user.privilege }),
            !user.password && t('managementAreas.aaa.noPassword'),
          )}
          trailing={
            isSameUsername(username, connection.username) && (
              <Pill label={t('managementAreas.aaa.you')} tone="accent" />
            )
          }
          hasChevron
          onPress={() => openEditor('LocalUserForm', { username })}
        />
      ))}
    </AreaSection>
  );
}

function MethodListSection({ methodLists, context: { allowedListNames } }: AaaConfig) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const missingName = allowedListNames?.find((name) => !methodLists[name]);
  const addAction = {
    label: missingName
      ? t('managementAreas.aaa.addNamedList', { name: missingName })
      : t('managementAreas.aaa.addList'),
    onPress: () => openEditor('MethodListForm', { name: missingName }),
  };
  return (
    <AreaSection
      title={t('managementAreas.aaa.lists')}
      emptyText={t('managementAreas.aaa.methods.local')}
      addAction={(!allowedListNames || missingName !== undefined) && addAction}
    >
      {Object.entries(methodLists).map(([name, methods]) => (
        <ListRow
          key={name}
          icon={LogIn}
          title={name}
          subtitle={methods.map(formatMethod).join(t('managementAreas.aaa.methodSeparator'))}
          trailing={
            methods.every(getMethodGroupName) && (
              <Pill label={t('managementAreas.aaa.noFallback')} tone="warning" />
            )
          }
          hasChevron
          onPress={() => openEditor('MethodListForm', { name })}
        />
      ))}
    </AreaSection>
  );
}

function ServerSection({ servers }: AaaConfig) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <AreaSection
      title={t('managementAreas.servers')}
      emptyText={t('managementAreas.aaa.noServers')}
      addAction={{ label: t('managementAreas.addServer'), onPress: () => openEditor('AaaServerForm', {}) }}
    >
      {Object.entries(servers).map(([serverKey, { protocol, name, host, port }]) => (
        <ListRow
          key={serverKey}
          icon={Server}
          title={name}
          isTitleMono
          subtitle={joinDetails(
            t(`managementAreas.aaa.protocols.${protocol}`),
            host !== name && host,
            t('managementAreas.portDetail', { port }),
          )}
          hasChevron
          onPress={() => openEditor('AaaServerForm', { serverKey, name })}
        />
      ))}
    </AreaSection>
  );
}

function GroupSection(config: AaaConfig) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const hasServers = Object.keys(config.servers).length > 0;
  return (
    <AreaSection
      title={t('managementAreas.aaa.groups')}
      emptyText={hasServers ? t('managementAreas.aaa.noGroups') : t('managementAreas.aaa.groupNeedsServer')}
      addAction={
        hasServers && {
          label: t('managementAreas.aaa.addGroup'),
          onPress: () => openEditor('ServerGroupForm', {}),
        }
      }
    >
      {Object.entries(config.groups).map(([name, { protocol, serverNames, vrfName }]) => (
        <ListRow
          key={name}
          icon={Boxes}
          title={name}
          isTitleMono
          subtitle={joinDetails(
            t(`managementAreas.aaa.protocols.${protocol}`),
            serverNames.length > 0 && t('managementAreas.aaa.serverCount', { count: serverNames.length }),
            t('managementAreas.vrfDetail', { vrfName }),
          )}
          trailing={!isGroupUsed(config, name) && <Pill label={t('managementAreas.aaa.unused')} />}
          hasChevron
          onPress={() => openEditor('ServerGroupForm', { name })}
        />
      ))}
    </AreaSection>
  );
}
