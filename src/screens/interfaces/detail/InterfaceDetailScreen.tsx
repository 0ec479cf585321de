import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { HStack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useOverview } from '../../../hooks/useOverview';
import type { Overview } from '../../../lib/model/overview';
import type { RouteProps } from '../../navigation/routeParams';
import { QueryContent } from '../../shared/QueryContent';
import { SwitchScreen } from '../../shared/SwitchScreen';
import { PortActions } from './PortActions';
import { PortDetailContent } from './PortDetailContent';
import { PortStatusPill } from './PortStatusPill';
import { usePortSummary } from './usePortSummary';

export function InterfaceDetailScreen({ route }: RouteProps<'InterfaceDetail'>) {
  const { t } = useTranslation();
  const { interfaceName } = route.params;
  const query = useOverview();
  const port = usePortSummary(interfaceName);

  function renderContent({ interfaces }: Overview) {
    if (interfaces.error) return <ErrorState error={interfaces.error} onRetry={() => void query.refetch()} />;
    if (!port) {
      const detail = t('portDetail.notFoundDetail', { name: interfaceName });
      return <EmptyState icon={EthernetPort} title={t('portDetail.notFoundTitle')} detail={detail} />;
    }
    return (
      <>
        <HStack canWrap>
          <PortStatusPill switchInterface={port.switchInterface} />
          <Text tone="muted">{port.summary}</Text>
        </HStack>
        <PortDetailContent switchInterface={port.switchInterface} activities={port.activities} />
      </>
    );
  }

  return (
    <SwitchScreen
      title={interfaceName}
      query={query}
      footer={port && <PortActions switchInterface={port.switchInterface} />}
    >
      <QueryContent query={query} skeleton="dashboard">
        {renderContent}
      </QueryContent>
    </SwitchScreen>
  );
}
