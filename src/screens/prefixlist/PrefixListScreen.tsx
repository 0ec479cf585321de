import { useCallback } from 'react';
import { removeObject } from '../../lib/config/objectChanges';
import { prefixListArea } from '../../lib/config/prefixlist/area';
import {
  formatPrefixRange,
  getLengthRange,
  getPrefixListKey,
  type PrefixListEntry,
} from '../../lib/config/prefixlist/schema';
import { t } from '../../lib/i18n/i18n';
import type { RouteProps } from '../navigation/routeParams';
import { useOpenEditor } from '../navigation/useAppNavigation';
import type { EntrySummary } from '../routingPolicy/PolicyEntryRow';
import { PolicyScreen } from '../routingPolicy/PolicyScreen';

function describeLengths(entry: PrefixListEntry): string {
  if (entry.mask) return formatPrefixRange(entry);
  if (entry.minLength === null && entry.maxLength === null) return t('routingAreas.prefixList.exactMatch');
  const { min, max } = getLengthRange(entry);
  return min === max
    ? t('routingAreas.prefixList.oneLength', { min })
    : t('routingAreas.prefixList.lengthRange', { min, max });
}

function summarizeEntry(sequence: number, entry: PrefixListEntry): EntrySummary {
  return {
    sequence,
    action: entry.action,
    title: entry.prefix,
    isTitleMono: true,
    subtitle: describeLengths(entry),
    isReadOnly: entry.mask !== undefined,
  };
}

export function PrefixListScreen({ route: { params: list } }: RouteProps<'PrefixList'>) {
  const openEditor = useOpenEditor();
  const key = getPrefixListKey(list.family, list.name);
  const openEntry = useCallback(
    (sequence?: number) => openEditor('PrefixListEntryForm', { list, sequence }),
    [openEditor, list],
  );
  return (
    <PolicyScreen
      area={prefixListArea}
      name={list.name}
      findPolicy={({ prefixLists }) => prefixLists[key]}
      summarizeEntry={summarizeEntry}
      onOpenEntry={openEntry}
      deletion={{
        label: t('routingAreas.prefixList.delete'),
        buildDesiredConfig: (config) => removeObject(config, 'prefixLists', key),
      }}
    />
  );
}
