import Crown from 'lucide-react-native/icons/crown';
import GitFork from 'lucide-react-native/icons/git-fork';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatAge } from '../../../lib/format/time';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { StpInstance } from '../../../lib/model/layer2';
import {
  formatInstanceName,
  getTopologyChangeAge,
  isBlockedPort,
  isRecentTopologyChange,
} from '../../../lib/tables/stpTable';
import { STP_TONES } from '../../shared/portTones';
import type { TableRowProps } from '../TableScreen';

/** When `searchText` names one of the instance's ports, the row shows that port's state. */
export function StpInstanceRow({
  row: instance,
  searchText,
  onPress,
}: TableRowProps<StpInstance> & { searchText: string }) {
  const { t } = useTranslation();
  const { isRoot, rootInterfaceName, rootMacAddress, ports } = instance;
  const searchedName = abbreviateInterfaceName(searchText);
  const portState = ports.find(
    ({ interfaceName }) => abbreviateInterfaceName(interfaceName) === searchedName,
  )?.state;
  const blockedCount = ports.filter(isBlockedPort).length;
  const changeAgeSeconds = getTopologyChangeAge(instance);
  const rootPath = rootInterfaceName
    ? t('tables.stp.rootThrough', { interfaceName: abbreviateInterfaceName(rootInterfaceName) })
    : rootMacAddress;
  return (
    <ListRow
      icon={isRoot ? Crown : GitFork}
      iconTone={isRoot ? 'accent' : 'muted'}
      title={formatInstanceName(instance)}
      subtitle={isRoot ? t('tables.stp.isRoot') : rootPath}
      trailing={
        portState ? (
          <Pill tone={STP_TONES[portState]} label={t(`portDetail.switching.stpStates.${portState}`)} />
        ) : (
          blockedCount > 0 && (
            <Pill tone="warning" label={t('tables.stp.blockedCount', { count: blockedCount })} />
          )
        )
      }
      onPress={onPress}
    >
      {isRecentTopologyChange(changeAgeSeconds) && (
        <Text variant="footnote" tone="warning">
          {t('tables.stp.changed', { age: formatAge(changeAgeSeconds) })}
        </Text>
      )}
    </ListRow>
  );
}
