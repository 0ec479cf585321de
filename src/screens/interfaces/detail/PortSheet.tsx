import { Sheet } from '../../../components/Sheet';
import { PortActions } from './PortActions';
import { PortDetailContent } from './PortDetailContent';
import { PortStatusPill } from './PortStatusPill';
import { usePortSummary } from './usePortSummary';

export function PortSheet({
  interfaceName,
  onClose,
}: {
  interfaceName: string | undefined;
  onClose: () => void;
}) {
  const port = usePortSummary(interfaceName);
  return (
    <Sheet
      isOpen={port !== undefined}
      onClose={onClose}
      title={port?.switchInterface.name ?? ''}
      isTitleMono
      subtitle={port?.summary}
      accessory={port && <PortStatusPill switchInterface={port.switchInterface} />}
      footer={port && <PortActions switchInterface={port.switchInterface} />}
    >
      {port && <PortDetailContent switchInterface={port.switchInterface} activities={port.activities} />}
    </Sheet>
  );
}
