import Boxes from 'lucide-react-native/icons/boxes';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useVrfs } from '../../hooks/useVrfs';
import { joinDetails } from '../../lib/format/joinDetails';
import type { Vrf } from '../../lib/model/layer3';
import { sortNaturally } from '../../lib/model/naturalSort';
import { vrfTable } from '../../lib/tables/vrfTable';
import type { RouteProps } from '../navigation/routeParams';
import { InterfaceLinks } from '../shared/InterfaceLinks';
import { EditAreaButton } from './editButtons';
import { type RowSheetProps, type TableRowProps, TableScreen } from './TableScreen';
import { UpStatePill } from './UpStatePill';

const renderRow = (rowProps: TableRowProps<Vrf>) => <VrfRow {...rowProps} />;

export function VrfsScreen({ navigation }: RouteProps<'Vrfs'>) {
  const { t } = useTranslation();
  const query = useVrfs();

  function getSheetProps({ name, isUp, routeDistinguisher, interfaceNames }: Vrf): RowSheetProps {
    return {
      title: t('tables.vrfName', { vrfName: name }),
      accessory: <UpStatePill isUp={isUp} />,
      footer: <EditAreaButton areaId="staticroute" label={t('tables.editStaticRoutes')} />,
      children: (
        <>
          <RowGroup>
            {routeDistinguisher !== null && (
              <KeyValueRow label={t('tables.vrfs.routeDistinguisher')} value={routeDistinguisher} isMono />
            )}
            <KeyValueRow
              label={t('tables.routes.title')}
              onPress={() => navigation.push('Routes', { vrfName: name })}
            />
          </RowGroup>
          <Section title={t('tables.vrfs.interfaceCount', { count: interfaceNames.length })}>
            <InterfaceLinks interfaceNames={sortNaturally(interfaceNames)} />
          </Section>
        </>
      ),
    };
  }

  return (
    <TableScreen
      title={t('tables.vrfs.title')}
      table={vrfTable}
      query={query}
      rows={query.data}
      rowCountText={t('tables.vrfs.count', { count: query.data?.length ?? 0 })}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="interface"
      searchPlaceholder={t('tables.vrfs.searchPlaceholder')}
      emptyState={
        <EmptyState icon={Boxes} title={t('tables.vrfs.emptyTitle')} detail={t('tables.vrfs.emptyDetail')} />
      }
    />
  );
}

function VrfRow({ row: { name, isUp, routeDistinguisher, interfaceNames }, onPress }: TableRowProps<Vrf>) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Boxes}
      title={name}
      isTitleMono
      subtitle={joinDetails(
        t('tables.vrfs.interfaceCount', { count: interfaceNames.length }),
        routeDistinguisher && t('tables.vrfs.shortRouteDistinguisher', { routeDistinguisher }),
      )}
      trailing={isUp === false && <UpStatePill isUp={isUp} />}
      onPress={onPress}
    />
  );
}
