import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useSpanningTree } from '../../hooks/useSpanningTree';
import { stpArea } from '../../lib/config/stp/area';
import { groupByPriority } from '../../lib/config/stp/schema';
import { listRootBridges, listStpProblems } from '../../lib/config/stp/status';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { SpanningTree } from '../../lib/model/layer2';
import { AreaProblems } from '../configure/AreaProblems';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';
import { QueryContent } from '../shared/QueryContent';

export function StpAreaScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const status = (
    <QueryContent query={useSpanningTree()} isCompact>
      {(spanningTree) => <RootBridges spanningTree={spanningTree} />}
    </QueryContent>
  );

  return (
    <AreaScreen area={stpArea} title={t('layer2Areas.stp.title')} status={status}>
      {({ priorities, ports, context }) => (
        <>
          <AreaSection
            title={t('layer2Areas.stp.priorities')}
            emptyText={t('layer2Areas.stp.noPriorities')}
            footnote={t('layer2Areas.stp.prioritiesFootnote')}
            addAction={{
              label: t('layer2Areas.stp.setPriority'),
              onPress: () => openEditor('StpPriorityForm', {}),
            }}
          >
            {groupByPriority(priorities).map(({ priority, treeList }) => (
              <ListRow
                key={priority}
                title={t(`layer2Areas.stp.trees.${context.treeKind}`, { treeList })}
                trailing={String(priority)}
                hasChevron
                onPress={() => openEditor('StpPriorityForm', { priority })}
              />
            ))}
          </AreaSection>
          <AreaSection
            title={t('layer2Areas.ports')}
            emptyText={t('layer2Areas.stp.noPorts')}
            addAction={{ label: t('layer2Areas.stp.addPorts'), onPress: () => openEditor('StpPortForm', {}) }}
          >
            {Object.entries(ports)
              .filter(([, { cost, guard }]) => cost !== null || guard !== null)
              .map(([interfaceName, { cost, guard }]) => (
                <ListRow
                  key={interfaceName}
                  title={abbreviateInterfaceName(interfaceName)}
                  isTitleMono
                  subtitle={cost === null ? null : t('layer2Areas.stp.cost', { cost })}
                  trailing={
                    guard && (
                      <Pill
                        label={t(`layer2Areas.stp.guards.${guard}`)}
                        tone={guard === 'none' ? 'muted' : 'accent'}
                      />
                    )
                  }
                  hasChevron
                  onPress={() => openEditor('StpPortForm', { interfaceName })}
                />
              ))}
          </AreaSection>
        </>
      )}
    </AreaScreen>
  );
}

function RootBridges({ spanningTree }: { spanningTree: SpanningTree }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeKind = spanningTree.mode === 'mst' ? 'mst' : 'vlan';
  return (
    <>
      <AreaProblems problems={listStpProblems(spanningTree)} />
      <AreaSection title={t('layer2Areas.stp.rootBridge')} emptyText={t('layer2Areas.stp.noTrees')}>
        {listRootBridges(spanningTree).map(({ isRoot, rootMacAddress, rootInterfaceName, treeList }) => (
          <ListRow
            key={treeList}
            title={isRoot ? t('layer2Areas.stp.thisSwitch') : (rootMacAddress ?? t('common.unknown'))}
            isTitleMono={!isRoot}
            subtitle={t(`layer2Areas.stp.trees.${treeKind}`, { treeList: treeList.replaceAll(',', ', ') })}
            trailing={
              isRoot ? (
                <Pill label={t('layer2Areas.stp.root')} tone="success" />
              ) : (
                rootInterfaceName &&
                t('layer2Areas.stp.throughPort', { portName: abbreviateInterfaceName(rootInterfaceName) })
              )
            }
            hasChevron
            onPress={() => navigation.navigate('SpanningTree')}
          />
        ))}
      </AreaSection>
    </>
  );
}
