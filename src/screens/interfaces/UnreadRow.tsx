import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeError } from '../../lib/format/describeError';
import { hasErrorKind } from '../../lib/model/switchError';

/** False for an undefined query, which does not apply to the interface. */
export function isUnread<Data>(
  query: UseQueryResult<Data> | undefined,
): query is UseQueryResult<Data> & { data: undefined } {
  return query !== undefined && query.data === undefined;
}

/** Replaces the rows of a query that is still loading or has failed. */
export function UnreadRow({ label, query }: { label: string; query: UseQueryResult }) {
  const { t } = useTranslation();
  const isLinkUp = useAppSelector((state) => state.connection.isLinkUp);
  if (!isLinkUp) return <KeyValueRow label={label} value={t('errors.offline.title')} tone="muted" />;
  if (!query.error) return <KeyValueRow label={label} value={t('portDetail.loading')} tone="muted" />;

  const cause = describeError(query.error).title;
  if (hasErrorKind(query.error, 'unsupported', 'featureDisabled', 'privilege'))
    return <KeyValueRow label={label} value={cause} tone="muted" />;
  return (
    <ListRow
      title={label}
      titleTone="muted"
      trailing={
        <Text tone="accent" weight="medium">
          {t('common.retry')}
        </Text>
      }
      onPress={() => void query.refetch()}
    >
      <Text variant="footnote" tone="danger">
        {cause}
      </Text>
    </ListRow>
  );
}
