import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { snmpArea } from '../../lib/config/snmp/area';
import { DEFAULT_TRAP_PORT, type SnmpConfig } from '../../lib/config/snmp/schema';
import { joinDetails } from '../../lib/format/joinDetails';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';
import { formatAccess } from './formatAccess';

export function SnmpScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <AreaScreen area={snmpArea} title={t('managementAreas.snmp.title')}>
      {(config) => (
        <>
          <Section
            title={t('managementAreas.snmp.details')}
            action={{ label: t('common.edit'), onPress: () => openEditor('SnmpSettingsForm') }}
          >
            <RowGroup>
              <KeyValueRow
                label={t('managementAreas.snmp.location')}
                value={config.settings.location ?? t('managementAreas.snmp.notSet')}
              />
              <KeyValueRow
                label={t('managementAreas.snmp.contact')}
                value={config.settings.contact ?? t('managementAreas.snmp.notSet')}
              />
            </RowGroup>
          </Section>
          <CommunitySection {...config} />
          <UserSection {...config} />
          <HostSection {...config} />
          <UnmodelledConfig lines={config.context.unmodelledLines} />
        </>
      )}
    </AreaScreen>
  );
}

function CommunitySection({ communities, context }: SnmpConfig) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const entries = Object.entries(communities.byNumber);
  return (
    <AreaSection
      title={t('managementAreas.snmp.communities')}
      emptyText={t('managementAreas.snmp.noCommunities')}
      {...(entries.length > 0 && {
        footnote: t('managementAreas.snmp.communitiesFootnote'),
        action: {
          label: t('managementAreas.snmp.identify'),
          onPress: () => navigation.navigate('IdentifyCommunity'),
        },
      })}
      addAction={{
        label: t('managementAreas.snmp.addCommunity'),
        onPress: () => openEditor('CommunityForm', {}),
      }}
    >
      {entries.map(([number, { access, aclName }]) => (
        <ListRow
          key={number}
          icon={KeyRound}
          title={t('managementAreas.snmp.communityName', { number })}
          subtitle={
            aclName ? t('managementAreas.snmp.aclDetail', { aclName }) : t('managementAreas.snmp.anySource')
          }
          trailing={<Pill label={formatAccess(access)} tone={access === 'rw' ? 'warning' : 'muted'} />}
          hasChevron
          onPress={() =>
            openEditor('CommunityForm', { reference: { number, revision: context.communityRevision } })
          }
        />
      ))}
    </AreaSection>
  );
}

function UserSection({ users, context }: SnmpConfig) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <AreaSection
      title={t('managementAreas.snmp.users')}
      emptyText={t('managementAreas.snmp.noUsers')}
      footnote={
        context.accounts
          ? t('managementAreas.snmp.usersAreAccounts')
          : t('managementAreas.snmp.usersMayBeHidden')
      }
      addAction={{ label: t('managementAreas.addUser'), onPress: () => openEditor('SnmpUserForm', {}) }}
    >
      {Object.entries(users).map(([username, { groupName, authAlgorithm, privacyAlgorithm }]) => (
        <ListRow
          key={username}
          icon={UserRound}
          title={username}
          subtitle={joinDetails(
            groupName,
            authAlgorithm?.toUpperCase(),
            privacyAlgorithm?.toUpperCase() ?? t('managementAreas.snmp.unencrypted'),
          )}
          hasChevron
          onPress={() => openEditor('SnmpUserForm', { username })}
        />
      ))}
    </AreaSection>
  );
}

function HostSection({ hosts }: SnmpConfig) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <AreaSection
      title={t('managementAreas.snmp.hosts')}
      emptyText={t('managementAreas.snmp.noHosts')}
      addAction={{ label: t('managementAreas.snmp.addHost'), onPress: () => openEditor('TrapHostForm', {}) }}
    >
      {Object.entries(hosts).map(([host, { version, user, usesInforms, port, vrfName }]) => (
        <ListRow
          key={host}
          title={host}
          isTitleMono
          subtitle={joinDetails(
            usesInforms ? t('managementAreas.snmp.informs') : t('managementAreas.snmp.traps'),
            user?.username,
            port !== DEFAULT_TRAP_PORT && t('managementAreas.portDetail', { port }),
            t('managementAreas.vrfDetail', { vrfName }),
          )}
          trailing={<Pill label={t('managementAreas.snmp.versionLabel', { version })} />}
          hasChevron
          onPress={() => openEditor('TrapHostForm', { host })}
        />
      ))}
    </AreaSection>
  );
}
