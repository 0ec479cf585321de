import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { UsageBar } from '../../components/charts/UsageBar';
import { Section } from '../../components/Section';
import { HStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format/numbers';
import type { FlashListing } from '../../lib/model/system';

const NEARLY_FULL_PERCENT = 90;

export function FlashUsage({ fileSystem, totalBytes, freeBytes }: FlashListing) {
  const { t } = useTranslation();
  if (!totalBytes || freeBytes === null) return null;
  const usedBytes = totalBytes - freeBytes;
  const usedPercent = (usedBytes / totalBytes) * 100;
  return (
    <Section title={t('boot.flash')}>
      <Card gap="sm">
        <HStack justify="space-between" canWrap>
          <Text variant="headline">{t('boot.freeSpace', { size: formatBytes(freeBytes) })}</Text>
          <Text variant="footnote" tone="muted" isMono>
            {fileSystem}
          </Text>
        </HStack>
        <UsageBar percent={usedPercent} tone={usedPercent >= NEARLY_FULL_PERCENT ? 'warning' : 'accent'} />
        <Text variant="footnote" tone="muted">
          {t('boot.usedSpace', { usedSize: formatBytes(usedBytes), totalSize: formatBytes(totalBytes) })}
        </Text>
      </Card>
    </Section>
  );
}
