import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { NoResults } from '../../../components/NoResults';
import { Pill } from '../../../components/Pill';
import { SearchField } from '../../../components/SearchField';
import { HStack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRefreshSwitch } from '../../../hooks/useRefreshSwitch';
import { useRunningConfig } from '../../../hooks/useRunningConfig';
import { type ConfigLine, parseConfigLines, searchConfigLines } from '../../../lib/runningConfig/configLines';
import { createSearchPattern } from '../../../lib/runningConfig/createSearchPattern';
import { QueryContent } from '../../shared/QueryContent';
import { SwitchScreen } from '../../shared/SwitchScreen';
import { ConfigLineRow } from './ConfigLineRow';

export function RunningConfigScreen() {
  const { t } = useTranslation();
  const query = useRunningConfig();
  const [searchText, setSearchText] = useState('');
  return (
    <SwitchScreen
      title={t('diagnostics.runningConfig.title')}
      query={query}
      isScrollable={false}
      toolbar={
        <SearchField
          placeholder={t('diagnostics.runningConfig.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
          isMono
        />
      }
    >
      <QueryContent query={query}>
        {(configText) => <ConfigLineList configText={configText} searchText={searchText} />}
      </QueryContent>
    </SwitchScreen>
  );
}

function ConfigLineList({ configText, searchText }: { configText: string; searchText: string }) {
  const { t } = useTranslation();
  const refreshSwitch = useRefreshSwitch();
  const lines = useMemo(() => parseConfigLines(configText), [configText]);
  const pattern = useMemo(() => createSearchPattern(searchText), [searchText]);
  const searchResult = useMemo(() => pattern && searchConfigLines(lines, pattern), [lines, pattern]);
  const listedLines = searchResult?.listedLines ?? lines;
  const digitCount = String(lines.length).length;
  const renderLine = useCallback(
    (line: ConfigLine) => <ConfigLineRow line={line} digitCount={digitCount} pattern={pattern} />,
    [digitCount, pattern],
  );

  return (
    <CardList
      // A new search starts at its first match.
      key={searchText}
      variant="lines"
      items={listedLines}
      getKey={({ lineNumber }) => String(lineNumber)}
      renderItem={renderLine}
      onRefresh={refreshSwitch}
      header={
        listedLines.length > 0 && (
          <HStack justify="space-between" canWrap>
            <Text role="heading" variant="footnote" weight="medium" tone="muted">
              {searchResult
                ? t('diagnostics.runningConfig.matchCount', { count: searchResult.matchCount })
                : t('diagnostics.runningConfig.lineCount', { count: lines.length })}
            </Text>
            <Pill icon={EyeOff} label={t('diagnostics.runningConfig.secretsMasked')} />
          </HStack>
        )
      }
      emptyState={
        lines.length > 0 ? (
          <NoResults query={searchText} />
        ) : (
          <EmptyState
            icon={FileText}
            title={t('diagnostics.runningConfig.emptyTitle')}
            detail={t('diagnostics.runningConfig.emptyDetail')}
          />
        )
      }
    />
  );
}
