import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Pill, type PillProps } from '../../components/Pill';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { joinDetails } from '../../lib/format/joinDetails';
import { t } from '../../lib/i18n/i18n';
import { PLATFORM_NAMES } from '../../lib/model/platform';
import type { ProfileCsvRow, RowError } from '../../lib/profiles/parseProfileCsvRow';
import { CARD_PADDING, spacing } from '../../theme/metrics';

type RowOutcome = ProfileCsvRow['outcome'];

/** An invalid cell can hold megabytes of text, which would stall the layout. */
const MAX_CELL_LENGTH = 80;

const PILL_APPEARANCES: Partial<Record<RowOutcome['status'], Pick<PillProps, 'tone' | 'icon'>>> = {
  ready: { tone: 'success', icon: Plus },
  invalid: { tone: 'danger', icon: CircleAlert },
};

function truncateCell(text: string): string {
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
}

function describeRowError({ column, message }: RowError): string {
  return column
    ? t('inventory.rowErrors.cell', { column: t(`inventory.columns.${column}`), message })
    : message;
}

function describeOutcome(outcome: RowOutcome): string | null {
  switch (outcome.status) {
    case 'ready':
      return outcome.isLabModeIgnored ? t('inventory.preview.labRow') : null;
    case 'invalid':
      return outcome.errors.map(describeRowError).join('\n');
    case 'duplicate':
      return t('inventory.preview.duplicate', { rowNumber: outcome.firstRowNumber });
    case 'alreadySaved':
      return t('inventory.preview.alreadySaved', { name: outcome.savedName });
    case 'unsupported':
      return t('inventory.preview.unsupported', { product: truncateCell(outcome.product) });
    case 'noAddress':
      return null;
  }
}

export function ImportRow({ rowNumber, name, address, site, outcome }: ProfileCsvRow) {
  const platform = outcome.status === 'ready' ? outcome.fields.platform : 'unknown';
  const details = joinDetails(platform !== 'unknown' && PLATFORM_NAMES[platform], truncateCell(site));
  const note = describeOutcome(outcome);
  return (
    <VStack accessible tabIndex={0} gap="xs" style={styles.row}>
      <HStack justify="space-between" gap="xs" canWrap>
        <Text weight="medium">{truncateCell(name) || t('inventory.preview.unnamed')}</Text>
        <Pill
          label={t(`inventory.preview.statuses.${outcome.status}`)}
          {...PILL_APPEARANCES[outcome.status]}
        />
      </HStack>
      <HStack justify="space-between" align="flex-start">
        <VStack gap="none" flex={1}>
          {address ? (
            <Text variant="footnote" tone="muted" isMono>
              {truncateCell(address)}
            </Text>
          ) : null}
          {details ? (
            <Text variant="footnote" tone="muted">
              {details}
            </Text>
          ) : null}
        </VStack>
        <Text variant="footnote" tone="muted" style={styles.rowNumber}>
          {t('inventory.preview.row', { rowNumber })}
        </Text>
      </HStack>
      {note ? (
        <Text variant="footnote" tone={outcome.status === 'invalid' ? 'danger' : 'default'}>
          {note}
        </Text>
      ) : null}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
  rowNumber: { flexShrink: 0 },
});
