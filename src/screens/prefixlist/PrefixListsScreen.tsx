import ListFilter from 'lucide-react-native/icons/list-filter';
import { useCallback, useMemo } from 'react';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { prefixListArea } from '../../lib/config/prefixlist/area';
import type { PrefixListConfig } from '../../lib/config/prefixlist/schema';
import { t } from '../../lib/i18n/i18n';
import { sortNaturally } from '../../lib/model/naturalSort';
import { ObjectListScreen } from '../configure/ObjectListScreen';
import type { ObjectSummary } from '../configure/ObjectRow';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';
import { summarizePolicy } from '../routingPolicy/policySummaries';

function summarizePrefixLists({ prefixLists, context }: PrefixListConfig): ObjectSummary[] {
  return sortNaturally(Object.entries(prefixLists), ([key]) => key).map(([key, list]) => ({
    key,
    ...summarizePolicy(list, context.references, t(`routingAreas.families.${list.family}`)),
    searchFields: Object.values(list.entries).map(({ prefix }) => prefix),
    note: list.description ? { text: list.description, tone: 'muted' } : null,
  }));
}

export function PrefixListsScreen() {
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const query = useAreaConfig(prefixListArea);
  const config = query.data;
  const rows = useMemo(() => (config ? summarizePrefixLists(config) : []), [config]);
  const openList = useCallback(
    (key: string) => {
      const list = config?.prefixLists[key];
      if (list) navigation.navigate('PrefixList', { family: list.family, name: list.name });
    },
    [config, navigation],
  );
  return (
    <ObjectListScreen
      textPrefix="routingAreas.prefixList"
      icon={ListFilter}
      query={query}
      rows={rows}
      onSelect={openList}
      onAdd={() => openEditor('PrefixListEntryForm', {})}
    />
  );
}
