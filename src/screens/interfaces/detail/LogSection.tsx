import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useCopyText } from '../../../components/useCopyText';
import { useLogs } from '../../../hooks/useLogs';
import { joinDetails } from '../../../lib/format/joinDetails';
import type { LogEntry } from '../../../lib/model/system';
import { listPortLogEntries } from '../../../lib/ports/portRelations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { UnreadRow } from '../UnreadRow';

const MAX_LISTED_ENTRIES = 5;

export function LogSection({ interfaceName }: { interfaceName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useLogs();
  const log = query.data;
  const entries = useMemo(() => log && listPortLogEntries(log.entries, interfaceName), [log, interfaceName]);
  const openAction = {
    label: t('portDetail.logs.open'),
    onPress: () => navigation.navigate('Logs', entries?.length ? { searchText: interfaceName } : undefined),
  };

  function getFootnote(): string | undefined {
    if (log?.missingSetting) return t('portDetail.logs.limited');
    return entries?.length === 0 ? t('portDetail.logs.empty') : undefined;
  }

  return (
    <Section title={t('portDetail.logs.title')} action={openAction} footnote={getFootnote()}>
      <RowGroup>
        {!entries && <UnreadRow label={t('portDetail.logs.label')} query={query} />}
        {entries?.slice(0, MAX_LISTED_ENTRIES).map((entry, index) => (
          <LogLine key={index} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}

function LogLine({ entry: { timestamp, mnemonic, message } }: { entry: LogEntry }) {
  const copyText = useCopyText();
  return (
    <Card gap="xs" onLongPress={() => void copyText(joinDetails(timestamp, mnemonic, message))}>
      <Text variant="footnote">{message}</Text>
      <Text variant="caption" tone="muted" isMono numberOfLines={1}>
        {joinDetails(timestamp, mnemonic)}
      </Text>
    </Card>
  );
}
