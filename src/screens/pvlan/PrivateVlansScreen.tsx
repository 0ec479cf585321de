import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ListRow } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useVlans } from '../../hooks/useVlans';
import { privateVlanArea } from '../../lib/config/pvlan/area';
import {
  listUnassociatedVlans,
  listVlanIdsOfType,
  type PrivateVlanConfig,
  removePrivateVlan,
} from '../../lib/config/pvlan/schema';
import { listUnassociatedPortNames } from '../../lib/config/pvlan/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { describeVlanList } from '../../lib/model/vlanList';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { usePreviewChange } from '../configure/usePreviewChange';
import { useOpenEditor } from '../navigation/useAppNavigation';

interface SectionProps {
  config: PrivateVlanConfig;
}

export function PrivateVlansScreen() {
  const { t } = useTranslation();
  return (
    <AreaScreen area={privateVlanArea} title={t('layer2Areas.pvlan.title')}>
      {(config) => (
        <>
          {config.context.vtpEffect === 'refuses' && (
            <Callout
              tone="warning"
              icon={TriangleAlert}
              title={t('layer2Areas.pvlan.vtpBlocked')}
              detail={t('layer2Areas.pvlan.vtpRefusal')}
            />
          )}
          <PrimaryVlansSection config={config} />
          <UnassociatedVlansSection config={config} />
          <PortsSection config={config} />
          <UnmodelledConfig lines={config.context.unmodelledLines} />
        </>
      )}
    </AreaScreen>
  );
}

function PrimaryVlansSection({ config }: SectionProps) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const vlans = useVlans().data;

  function describeSecondaryVlans(primaryVlanId: number): string {
    const parts = (['isolated', 'community'] as const).map((type) => {
      const vlanList = describeVlanList(
        listVlanIdsOfType(config, type, config.vlans[primaryVlanId]?.secondaryVlanIds),
      );
      return (
        vlanList &&
        t('layer2Areas.pvlan.typeAndVlans', { type: t(`layer2Areas.pvlan.types.${type}`), vlanList })
      );
    });
    return joinDetails(...parts) || t('layer2Areas.pvlan.noSecondaryVlans');
  }

  return (
    <AreaSection
      title={t('layer2Areas.pvlan.primaryVlans')}
      emptyText={t('layer2Areas.pvlan.noVlans')}
      footnote={t('layer2Areas.pvlan.purpose')}
      addAction={
        config.context.vtpEffect !== 'refuses' && {
          label: t('layer2Areas.pvlan.addVlan'),
          onPress: () => openEditor('PrivateVlanForm', {}),
        }
      }
    >
      {listVlanIdsOfType(config, 'primary').map((vlanId) => (
        <ListRow
          key={vlanId}
          leading={<NumberBadge value={vlanId} />}
          title={vlans?.find(({ id }) => id === vlanId)?.name ?? t('vlans.objectName', { vlanId })}
          subtitle={describeSecondaryVlans(vlanId)}
          hasChevron
          onPress={() => openEditor('PrivateVlanForm', { vlanId })}
        />
      ))}
    </AreaSection>
  );
}

function UnassociatedVlansSection({ config }: SectionProps) {
  const { t } = useTranslation();
  const { previewChange, refusal } = usePreviewChange(privateVlanArea);
  const vlans = listUnassociatedVlans(config);
  if (vlans.length === 0) return null;
  return (
    <Section
      title={t('layer2Areas.pvlan.unassociated')}
      footnote={refusal ?? t('layer2Areas.pvlan.unassociatedFootnote')}
    >
      <RowGroup>
        {vlans.map(({ vlanId, type }) => (
          <ListRow
            key={vlanId}
            leading={<NumberBadge value={vlanId} />}
            title={t(`layer2Areas.pvlan.types.${type}`)}
            trailing={t('layer2Areas.pvlan.makeOrdinary')}
            hasChevron
            onPress={() => previewChange(config, removePrivateVlan(config, vlanId))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function PortsSection({ config }: SectionProps) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const incompleteNames = listUnassociatedPortNames(config);
  const hasAssociation = Object.values(config.vlans).some(
    ({ secondaryVlanIds }) => secondaryVlanIds.length > 0,
  );
  return (
    <AreaSection
      title={t('layer2Areas.ports')}
      emptyText={t('layer2Areas.pvlan.noPorts')}
      addAction={
        hasAssociation && {
          label: t('layer2Areas.pvlan.addPorts'),
          onPress: () => openEditor('PrivateVlanPortForm', {}),
        }
      }
    >
      {Object.entries(config.ports).map(([interfaceName, { mode, primaryVlanId, secondaryVlanIds }]) => (
        <ListRow
          key={interfaceName}
          title={abbreviateInterfaceName(interfaceName)}
          isTitleMono
          subtitle={
            primaryVlanId === null
              ? null
              : t('layer2Areas.pvlan.portVlans', {
                  primaryVlanId,
                  vlanList: describeVlanList(secondaryVlanIds),
                })
          }
          trailing={
            incompleteNames.includes(interfaceName) ? (
              <Pill label={t('layer2Areas.pvlan.incomplete')} tone="warning" />
            ) : (
              <Pill
                label={t(`layer2Areas.pvlan.modes.${mode}`)}
                tone={mode === 'host' ? 'muted' : 'accent'}
              />
            )
          }
          hasChevron
          onPress={() => openEditor('PrivateVlanPortForm', { interfaceName })}
        />
      ))}
    </AreaSection>
  );
}
