import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { useVxlanStatus } from '../../hooks/useVxlanStatus';
import { vxlanArea } from '../../lib/config/vxlan/area';
import { NVE_NAME, type VxlanConfig } from '../../lib/config/vxlan/schema';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { getUpDownPill } from '../shared/getUpDownPill';
import { QueryContent } from '../shared/QueryContent';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { SwitchScreen } from '../shared/SwitchScreen';
import { NveSummary } from './NveSummary';
import { listPeerRows, listVniRows, type VxlanRow } from './vxlanRows';

const VIEW_NAMES = ['vnis', 'peers'] as const;

function getSearchFields({ title, detail }: VxlanRow) {
  return [title, detail];
}

function renderRow(row: VxlanRow) {
  return <VxlanListRow {...row} />;
}

/** The VRFs that can be given a layer 3 VNI. */
function listRoutableVrfNames(config: VxlanConfig | undefined): string[] {
  if (!config?.endpoints[NVE_NAME]?.usesEvpn) return [];
  return Object.entries(config.vrfs).flatMap(([vrfName, { layer3Vni }]) => (layer3Vni ? [] : vrfName));
}

export function VxlanScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const configQuery = useAreaConfig(vxlanArea);
  const statusQuery = useVxlanStatus();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('vnis');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const config = configQuery.data;
  const status = statusQuery.data;
  const nve = config?.endpoints[NVE_NAME];
  const rows = useMemo(
    () => (viewName === 'vnis' ? listVniRows(config, status?.vnis ?? []) : listPeerRows(status?.peers ?? [])),
    [viewName, config, status],
  );

  if (config ? !nve : !status?.nve) {
    return (
      <SwitchScreen title={t('fabricAreas.vxlan.title')} query={configQuery}>
        <QueryContent query={configQuery}>
          {() => (
            <EmptyState
              icon={Waypoints}
              title={t('fabricAreas.vxlan.emptyTitle')}
              detail={t('fabricAreas.vxlan.emptyDetail')}
              action={{
                label: t('fabricAreas.vxlan.addNve'),
                icon: Plus,
                onPress: () => openEditor('NveForm'),
              }}
            />
          )}
        </QueryContent>
      </SwitchScreen>
    );
  }

  const vrfNames = listRoutableVrfNames(config);
  const addLayer2Vni = () => openEditor('Layer2VniForm', {});
  const addAction = {
    label: t('fabricAreas.vxlan.addVni'),
    icon: Plus,
    onPress: vrfNames.length > 0 ? () => setIsAddSheetOpen(true) : addLayer2Vni,
  };
  return (
    <ResourceListScreen
      title={t('fabricAreas.vxlan.title')}
      query={status ? statusQuery : configQuery}
      rows={rows}
      listKey={viewName}
      getKey={({ title }) => title}
      getSearchFields={getSearchFields}
      renderRow={renderRow}
      searchPlaceholder={t('fabricAreas.vxlan.searchPlaceholder')}
      actions={<IconButton {...addAction} />}
      filters={
        status && (
          <SegmentedControl
            options={VIEW_NAMES.map((value) => ({ value, label: t(`fabricAreas.vxlan.${value}`) }))}
            value={viewName}
            onChange={setViewName}
          />
        )
      }
      listHeader={<NveSummary nve={nve} />}
      emptyState={
        viewName === 'vnis' ? (
          <EmptyState
            icon={Layers}
            title={t('fabricAreas.vxlan.noVnis')}
            detail={t('fabricAreas.vxlan.noVnisDetail')}
            action={addAction}
          />
        ) : (
          <EmptyState
            icon={Waypoints}
            title={t('fabricAreas.vxlan.noPeers')}
            detail={t('fabricAreas.vxlan.noPeersDetail')}
          />
        )
      }
    >
      <ActionSheet
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        title={addAction.label}
        actions={[
          {
            label: t('fabricAreas.vxlan.addLayer2'),
            detail: t('fabricAreas.vxlan.addLayer2Detail'),
            icon: Layers,
            onPress: addLayer2Vni,
          },
          ...vrfNames.map((vrfName) => ({
            label: t('fabricAreas.vxlan.addLayer3', { vrfName }),
            detail: t('fabricAreas.vxlan.addLayer3Detail'),
            icon: Route,
            onPress: () => openEditor('Layer3VniForm', { vrfName }),
          })),
        ]}
      />
    </ResourceListScreen>
  );
}

function VxlanListRow({ title, detail, isUp, editTarget }: VxlanRow) {
  const openEditor = useOpenEditor();

  function openForm(): void {
    if (editTarget?.vrfName) openEditor('Layer3VniForm', { vrfName: editTarget.vrfName });
    else openEditor('Layer2VniForm', { vni: editTarget?.vni });
  }

  return (
    <ListRow
      title={title}
      isTitleMono
      subtitle={detail}
      trailing={isUp !== undefined && <Pill {...getUpDownPill(isUp)} />}
      hasChevron={editTarget !== undefined}
      onPress={editTarget && openForm}
    />
  );
}
