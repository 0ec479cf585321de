import { useRoute } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { useRefreshSwitch } from '../../hooks/useRefreshSwitch';
import { useConnectionStatus } from '../../hooks/useSwitchSession';
import type { ConfigArea } from '../../lib/config/ConfigArea';
import { listPolicyEntries, type RoutingPolicy } from '../../lib/config/shared/policyEntries';
import type { PolicyReference } from '../../lib/config/shared/policyReferences';
import { AreaSection } from '../configure/AreaSection';
import { usePreviewChange } from '../configure/usePreviewChange';
import { QueryContent } from '../shared/QueryContent';
import { SwitchScreen } from '../shared/SwitchScreen';
import { type EntrySummary, PolicyEntryRow } from './PolicyEntryRow';

interface PolicyConfig {
  context: { references: PolicyReference[] };
}

interface PolicyScreenProps<Config extends PolicyConfig, Entry> {
  area: ConfigArea<Config>;
  name: string;
  findPolicy: (config: Config) => RoutingPolicy<Entry> | undefined;
  summarizeEntry: (sequence: number, entry: Entry) => EntrySummary;
  /** Without a sequence, it adds an entry. Must keep its identity between renders. */
  onOpenEntry: (sequence?: number) => void;
  deletion: { label: string; buildDesiredConfig: (config: Config) => Config };
}

/** The entries of one prefix-list or route-map, and where it is used. */
export function PolicyScreen<Config extends PolicyConfig, Entry>({
  area,
  name,
  findPolicy,
  summarizeEntry,
  onOpenEntry,
  deletion,
}: PolicyScreenProps<Config, Entry>) {
  const { t } = useTranslation();
  const query = useAreaConfig(area);
  const refreshSwitch = useRefreshSwitch();
  const isDisconnected = useConnectionStatus() !== 'connected';
  const { previewChange } = usePreviewChange(area, useRoute().key);
  const renderEntry = useCallback(
    (summary: EntrySummary) => <PolicyEntryRow summary={summary} onSelect={onOpenEntry} />,
    [onOpenEntry],
  );

  function renderPolicy(config: Config) {
    const policy = findPolicy(config);
    if (!policy) {
      return (
        <EmptyState
          icon={CircleSlash}
          tone="muted"
          title={t('routingAreas.policy.missingTitle', { name })}
          detail={t('routingAreas.policy.missingDetail')}
        />
      );
    }
    return (
      <CardList
        items={listPolicyEntries(policy).map(({ sequence, entry }) => summarizeEntry(sequence, entry))}
        getKey={({ sequence }) => String(sequence)}
        renderItem={renderEntry}
        onRefresh={refreshSwitch}
        header={
          <>
            <AreaSection title={t('routingAreas.policy.usedBy')} emptyText={t('routingAreas.policy.unused')}>
              {config.context.references
                .filter((reference) => reference.name === name)
                .map(({ location, line }, index) => (
                  <ListRow key={index} title={location} isTitleMono subtitle={line} isSubtitleMono />
                ))}
            </AreaSection>
            <Section title={t('routingAreas.policy.entries')} />
          </>
        }
        footer={
          <>
            <Footnote text={t('routingAreas.policy.implicitDeny')} />
            <Button
              variant="secondaryDanger"
              icon={Trash}
              label={deletion.label}
              isDisabled={isDisconnected}
              onPress={() => previewChange(config, deletion.buildDesiredConfig(config))}
            />
          </>
        }
      />
    );
  }

  return (
    <SwitchScreen
      title={name}
      query={query}
      isScrollable={false}
      actions={
        <IconButton icon={Plus} label={t('routingAreas.policy.addEntry')} onPress={() => onOpenEntry()} />
      }
    >
      <QueryContent query={query}>{renderPolicy}</QueryContent>
    </SwitchScreen>
  );
}
