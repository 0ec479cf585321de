import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { loggingArea } from '../../lib/config/logging/area';
import type { LoggingConfig, Severity } from '../../lib/config/logging/schema';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatBytes } from '../../lib/format/numbers';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';

export function LoggingScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  return (
    <AreaScreen
      area={loggingArea}
      title={t('managementAreas.logging.title')}
      actions={
        <IconButton
          icon={ScrollText}
          label={t('managementAreas.logging.viewLogs')}
          onPress={() => navigation.navigate('Logs')}
        />
      }
    >
      {(config) => (
        <>
          <AreaSection
            title={t('managementAreas.logging.servers')}
            emptyText={t('managementAreas.logging.noServers')}
            addAction={{
              label: t('managementAreas.addServer'),
              onPress: () => openEditor('LoggingServerForm', {}),
            }}
          >
            {Object.entries(config.servers).map(([serverKey, { host, vrfName, severity }]) => (
              <ListRow
                key={serverKey}
                title={host}
                isTitleMono
                subtitle={joinDetails(
                  severity && t(`managementAreas.logging.severities.${severity}`),
                  t('managementAreas.vrfDetail', { vrfName }),
                )}
                hasChevron
                onPress={() => openEditor('LoggingServerForm', { serverKey, host })}
              />
            ))}
          </AreaSection>
          <SettingsSection config={config} onEdit={() => openEditor('LoggingSettingsForm')} />
          <UnmodelledConfig lines={config.context.unmodelledLines} />
        </>
      )}
    </AreaScreen>
  );
}

function SettingsSection({
  config: { settings, context },
  onEdit,
}: {
  config: LoggingConfig;
  onEdit: () => void;
}) {
  const { t } = useTranslation();
  const { serverSeverity, sourceInterface, bufferBytes, historySize } = settings;
  const formatSeverity = (severity: Severity | null) =>
    severity && t(`managementAreas.logging.severities.${severity}`);
  const bufferSize =
    bufferBytes === null ? t('managementAreas.logging.defaultSize') : formatBytes(bufferBytes);
  const messageCount =
    historySize === null
      ? t('managementAreas.logging.defaultSize')
      : t('managementAreas.logging.messageCount', { count: historySize });
  return (
    <Section
      title={t('configure.settings')}
      action={{ label: t('common.edit'), onPress: onEdit }}
      footnote={context.isHistoryLogSource ? t('managementAreas.logging.historyFootnote') : undefined}
    >
      <RowGroup>
        {serverSeverity && (
          <KeyValueRow
            label={t('managementAreas.logging.serverSeverity')}
            value={formatSeverity(serverSeverity)}
          />
        )}
        <KeyValueRow
          label={t('managementAreas.source')}
          value={sourceInterface ?? t('configure.automatic')}
          isMono={sourceInterface !== null}
        />
        <KeyValueRow
          label={t('managementAreas.logging.buffer')}
          value={
            settings.isBufferEnabled
              ? joinDetails(bufferSize, formatSeverity(settings.bufferSeverity))
              : t('common.off')
          }
        />
        <KeyValueRow
          label={t('managementAreas.logging.history')}
          value={joinDetails(messageCount, formatSeverity(settings.historySeverity))}
        />
      </RowGroup>
    </Section>
  );
}
