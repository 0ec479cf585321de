import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useRuntime } from '../../hooks/useRuntime';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { type CsvColumn, formatCsv } from '../../lib/format/formatCsv';

export interface CsvExport<Row> {
  /** Follows the switch's name in the file name. */
  tableName: string;
  listColumns: () => CsvColumn<Row>[];
}

export function ShareCsvButton<Row>({
  rows,
  tableName,
  listColumns,
}: CsvExport<Row> & { rows: readonly Row[] }) {
  const { t } = useTranslation();
  const { shareService } = useRuntime().services;
  const { profile } = useSwitchSession();
  const { showToast } = useToast();
  const { mutate: shareRows, isPending } = useMutation({
    mutationFn: () =>
      shareService.shareCsvFile(`${profile.name}-${tableName}.csv`, formatCsv(rows, listColumns())),
    onError: () => showToast(t('tables.shareFailed'), 'danger'),
  });
  return (
    <IconButton
      icon={Share}
      label={t('tables.shareCsv')}
      isDisabled={rows.length === 0 || isPending}
      onPress={() => shareRows()}
    />
  );
}
