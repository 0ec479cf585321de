import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PortMap } from '../../components/charts/PortMap';
import { ErrorState } from '../../components/ErrorState';
import { Footnote } from '../../components/Footnote';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { formatDuration } from '../../lib/format/time';
import type { SwitchInterface } from '../../lib/model/interfaces';
import type { OverviewWithHistory } from '../../lib/model/overviewHistory';
import { PLATFORM_NAMES, type PlatformInfo } from '../../lib/model/platform';
import { countPorts } from '../../lib/model/portHealth';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { mapPortsByHealth } from '../shared/portTones';

export function PlatformCard({ overview }: { overview: OverviewWithHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
        <>
          <PortMap ports={mapPortsByHealth(overview)} onPress={() => navigation.navigate('FrontPanel')} />
          <PortCounts interfaces={interfaces.data} />
        </>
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

function PortCounts({ interfaces }: { interfaces: SwitchInterface[] }) {
  const { t } = useTranslation();
  const counts = countPorts(interfaces);
  return (
    <HStack gap="lg" canWrap>
      {(['up', 'down', 'disabled'] as const).map((status) => (
        <Text key={status} variant="footnote">
          <Text variant="footnote" weight="semibold" tone={status === 'up' ? 'success' : 'default'}>
            {counts[status]}
          </Text>{' '}
          {t(`dashboard.portCounts.${status}`)}
        </Text>
      ))}
    </HStack>
  );
}
