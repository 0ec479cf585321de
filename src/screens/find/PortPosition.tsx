import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PortMap } from '../../components/charts/PortMap';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';

interface PortPositionProps {
  panelPortNames: readonly string[];
  portName: string;
}

/** Memoised, because each switch that answers renders the results again. */
export const PortPosition = memo(function PortPosition({ panelPortNames, portName }: PortPositionProps) {
  const { t } = useTranslation();
  if (!panelPortNames.includes(portName)) return null;
  return (
    <PortMap
      ports={panelPortNames.map((name) => ({ name, label: name }))}
      highlightedPortName={portName}
      label={t('find.portPosition', { name: abbreviateInterfaceName(portName) })}
    />
  );
});
