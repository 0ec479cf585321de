import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Footnote } from '../../components/Footnote';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { formatDuration } from '../../lib/format/time';
import type { OverviewWithHistory } from '../../lib/model/overviewHistory';
import { PLATFORM_NAMES, type PlatformInfo } from '../../lib/model/platform';
import { PortOverview } from './PortOverview';

export function PlatformCard({ overview }: { overview: OverviewWithHistory }) {
  const { t } = useTranslation();
  const { vrfNote } = useSwitchSession().profile;
  const { platformInfo, interfaces } = overview;
  return (
    <Card>
      {platformInfo.data ? (
        <PlatformHeading {...platformInfo.data} />
      ) : (
        <ErrorState isCompact error={platformInfo.error} />
      )}
      {interfaces.data ? (
        <PortOverview overview={overview} />
      ) : (
        <ErrorState isCompact error={interfaces.error} />
      )}
      {vrfNote !== '' && <Footnote icon={StickyNote} text={t('dashboard.vrfNote', { vrfNote })} />}
    </Card>
  );
}

function PlatformHeading({ model, osVersion, serial, uptimeSeconds }: PlatformInfo) {
  const { t } = useTranslation();
  const platformName = PLATFORM_NAMES[useSwitchSession().connection.driver.platform];
  return (
    <VStack gap="none">
      <HStack justify="space-between" canWrap>
        <Text variant="headline" selectable>
          {model ?? t('dashboard.unknownModel')}
        </Text>
        {uptimeSeconds !== null && (
          <Text variant="footnote" tone="muted">
            {t('dashboard.uptime', { duration: formatDuration(uptimeSeconds) })}
          </Text>
        )}
      </HStack>
      <Text variant="footnote" tone="muted" selectable>
        {platformName} {osVersion}
        {serial && ' · '}
        <Text variant="footnote" tone="muted" isMono>
          {serial}
        </Text>
      </Text>
    </VStack>
  );
}
