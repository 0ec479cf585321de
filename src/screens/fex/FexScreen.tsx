import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { HStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { useExtenderStatuses } from '../../hooks/useExtenderStatuses';
import { fexArea } from '../../lib/config/fex/area';
import type { Extender, FexConfig } from '../../lib/config/fex/schema';
import type { ExtenderStatus } from '../../lib/config/fex/status';
import { formatInterfaceNames } from '../../lib/config/impactText';
import { setObject } from '../../lib/config/objectChanges';
import { joinDetails } from '../../lib/format/joinDetails';
import { MISSING_VALUE } from '../../lib/format/numbers';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/theme';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { usePreviewChange } from '../configure/usePreviewChange';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { QueryContent } from '../shared/QueryContent';

export function FexScreen() {
  const { t } = useTranslation();
  const statusQuery = useExtenderStatuses();
  const configQuery = useAreaConfig(fexArea);
  const extenderList = (
    <QueryContent query={statusQuery} isCompact>
      {(statuses) => <ExtenderSection statuses={statuses} config={configQuery.data} />}
    </QueryContent>
  );
  return (
    <AreaScreen area={fexArea} title={t('fabricAreas.fex.title')} status={extenderList}>
      {(config) => Object.keys(config.extenders).length === 0 && <FeatureSection config={config} />}
    </AreaScreen>
  );
}

function ExtenderSection({ statuses, config }: { statuses: ExtenderStatus[]; config?: FexConfig }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const unreportedIds = Object.keys(config?.extenders ?? {})
    .map(Number)
    .filter((fexId) => !statuses.some((status) => status.fexId === fexId));
  return (
    <AreaSection
      title={t('fabricAreas.fex.extenders')}
      emptyText={t('fabricAreas.fex.empty')}
      addAction={config && { label: t('fabricAreas.fex.add'), onPress: () => openEditor('FexForm', {}) }}
    >
      {statuses.map((status) => (
        <ExtenderRow
          key={`${status.fexId} ${status.serial}`}
          fexId={status.fexId}
          status={status}
          extender={config?.extenders[String(status.fexId)]}
        />
      ))}
      {unreportedIds.map((fexId) => (
        <ExtenderRow key={fexId} fexId={fexId} extender={config?.extenders[fexId]} />
      ))}
    </AreaSection>
  );
}

function getStateTone(status: ExtenderStatus | undefined): Tone {
  if (!status) return 'muted';
  if (status.isOnline) return 'success';
  return status.state === 'Offline' ? 'danger' : 'warning';
}

interface ExtenderRowProps {
  fexId: number | null;
  status?: ExtenderStatus;
  extender?: Extender;
}

function ExtenderRow({ fexId, status, extender }: ExtenderRowProps) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const defaultTitle =
    fexId === null ? t('fabricAreas.fex.unassigned') : t('fabricAreas.fex.objectName', { fexId });
  return (
    <ListRow
      leading={<NumberBadge value={fexId ?? MISSING_VALUE} />}
      title={extender?.description ?? defaultTitle}
      subtitle={joinDetails(status?.model, status?.serial)}
      hasChevron
      onPress={() => openEditor('FexForm', { fexId: fexId ?? undefined })}
    >
      <HStack canWrap style={{ paddingTop: spacing.xs }}>
        <Pill label={status?.state ?? t('fabricAreas.fex.notConnected')} tone={getStateTone(status)} />
        {extender && (
          <Text variant="footnote" tone="muted">
            {formatInterfaceNames(extender.portNames) || t('fabricAreas.fex.noFabricPorts')}
          </Text>
        )}
      </HStack>
    </ListRow>
  );
}

function FeatureSection({ config }: { config: FexConfig }) {
  const { t } = useTranslation();
  const { previewChange } = usePreviewChange(fexArea);
  const { isEnabled } = config.settings;
  const tone = isEnabled ? 'danger' : 'accent';
  return (
    <Section
      title={t('fabricAreas.fex.featureSet')}
      footnote={isEnabled ? undefined : t('fabricAreas.fex.featureSetHint')}
    >
      <RowGroup>
        <ListRow
          icon={Power}
          iconTone={tone}
          title={t(isEnabled ? 'fabricAreas.fex.turnOff' : 'fabricAreas.fex.turnOn')}
          titleTone={tone}
          onPress={() => previewChange(config, setObject(config, 'settings', 'isEnabled', !isEnabled))}
        />
      </RowGroup>
    </Section>
  );
}
