import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../lib/format/joinDetails';
import type { MacEntry } from '../../lib/model/layer2';
import { InterfaceLabel } from './InterfaceLabel';
import type { TableRowProps } from './TableScreen';

export function MacRow({
  row: { macAddress, vlanId, interfaceName, type },
  onPress,
}: TableRowProps<MacEntry>) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={macAddress}
      isTitleMono
      subtitle={joinDetails(
        vlanId !== null && t('vlans.objectName', { vlanId }),
        t(`tables.mac.types.${type}`),
      )}
      trailing={interfaceName && <InterfaceLabel interfaceName={interfaceName} />}
      onPress={onPress}
    />
  );
}
