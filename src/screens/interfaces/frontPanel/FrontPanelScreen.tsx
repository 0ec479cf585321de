import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PortMap } from '../../../components/charts/PortMap';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { FilterChips } from '../../../components/FilterChips';
import { useOverview } from '../../../hooks/useOverview';
import type { OverviewWithHistory } from '../../../lib/model/overviewHistory';
import type { RouteProps } from '../../navigation/routeParams';
import { QueryContent } from '../../shared/QueryContent';
import { SwitchScreen } from '../../shared/SwitchScreen';
import { PortSheet } from '../detail/PortSheet';
import { usePortSelection } from '../usePortSelection';
import { PORT_COLOR_MODES, type PortColorMode } from './portColoring';
import { usePortColoring } from './usePortColoring';

export function FrontPanelScreen({ route }: RouteProps<'FrontPanel'>) {
  const { t } = useTranslation();
  const query = useOverview();
  const [colorMode, setColorMode] = useState(route.params?.colorMode ?? 'status');
  const [openPortName, setOpenPortName] = useState<string>();
  const { selectedNames, togglePort, onPortLongPress, screenProps } = usePortSelection(t('frontPanel.title'));
  const modeOptions = PORT_COLOR_MODES.map((value) => ({ value, label: t(`frontPanel.modes.${value}`) }));

  return (
    <SwitchScreen
      {...screenProps}
      query={query}
      toolbar={<FilterChips options={modeOptions} value={colorMode} onChange={setColorMode} />}
    >
      <QueryContent query={query} skeleton="card">
        {(overview) =>
          overview.interfaces.error ? (
            <ErrorState error={overview.interfaces.error} onRetry={() => void query.refetch()} />
          ) : (
            <ColoredPanel
              overview={overview}
              colorMode={colorMode}
              selectedPortNames={selectedNames}
              onPortPress={selectedNames ? togglePort : setOpenPortName}
              onPortLongPress={onPortLongPress}
            />
          )
        }
      </QueryContent>
      <PortSheet interfaceName={openPortName} onClose={() => setOpenPortName(undefined)} />
    </SwitchScreen>
  );
}

interface ColoredPanelProps {
  overview: OverviewWithHistory;
  colorMode: PortColorMode;
  selectedPortNames: string[] | undefined;
  onPortPress: (portName: string) => void;
  onPortLongPress?: (portName: string) => void;
}

function ColoredPanel({ overview, colorMode, ...portMapProps }: ColoredPanelProps) {
  const { t } = useTranslation();
  const { ports, legend } = usePortColoring(colorMode, overview);
  if (ports.length === 0)
    return (
      <EmptyState
        icon={EthernetPort}
        title={t('frontPanel.emptyTitle')}
        detail={t('frontPanel.emptyDetail')}
      />
    );
  return (
    <>
      {legend}
      <PortMap size="full" ports={ports} {...portMapProps} />
    </>
  );
}
