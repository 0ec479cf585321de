import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { formatAge } from '../../../lib/format/time';
import { isRecentTopologyChange } from '../../../lib/tables/stpTable';

export function LastChangeRow({ ageSeconds }: { ageSeconds: number }) {
  const { t } = useTranslation();
  return (
    <KeyValueRow
      label={t('tables.stp.lastChange')}
      value={formatAge(ageSeconds)}
      tone={isRecentTopologyChange(ageSeconds) ? 'warning' : undefined}
    />
  );
}
