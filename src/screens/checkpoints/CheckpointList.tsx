import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { useCheckpoints } from '../../hooks/useCheckpoints';
import { useIsEntitled } from '../../hooks/useEntitlement';
import { useRefreshSwitch } from '../../hooks/useRefreshSwitch';
import { useConnectionStatus, useSwitchSession } from '../../hooks/useSwitchSession';
import type { CheckpointEntry } from '../../lib/changes/checkpoints/listCheckpointEntries';
import { MAX_AUTO_CHECKPOINT_COUNT } from '../../lib/changes/checkpoints/retention';
import { usePreviewAction } from '../changes/usePreviewAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { QueryContent } from '../shared/QueryContent';
import { SwitchScreen } from '../shared/SwitchScreen';
import { CheckpointRow } from './CheckpointRow';
import { CreateCheckpointSheet, DeleteCheckpointSheet } from './CheckpointSheets';

type SheetName = 'create' | 'actions' | 'delete';

function RetentionFootnote({ checkpoints }: { checkpoints: CheckpointEntry[] }) {
  const { t } = useTranslation();
  const maxCount = useSwitchSession().connection.driver.capabilities.maxCheckpointCount;
  const usedCount = checkpoints.filter(({ isSystem }) => !isSystem).length;
  const retention = t('checkpoints.retention', { retainedCount: MAX_AUTO_CHECKPOINT_COUNT });
  return (
    <Footnote
      text={
        maxCount === null ? retention : `${t('checkpoints.slotUsage', { usedCount, maxCount })} ${retention}`
      }
    />
  );
}

export function CheckpointList({ title, toolbar }: { title: string; toolbar?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCheckpoints();
  const refreshSwitch = useRefreshSwitch();
  const createPreviewAction = usePreviewAction();
  const isEntitled = useIsEntitled();
  const isDisabled = useConnectionStatus() !== 'connected';
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [selectedCheckpoint, setSelectedCheckpoint] = useState<CheckpointEntry>();
  const closeSheet = () => setSheetName(null);
  const openWriteSheet = (name: SheetName) =>
    isEntitled ? setSheetName(name) : navigation.navigate('Paywall');

  const renderRow = useCallback((checkpoint: CheckpointEntry) => {
    function selectCheckpoint(): void {
      setSelectedCheckpoint(checkpoint);
      setSheetName('actions');
    }
    return <CheckpointRow checkpoint={checkpoint} onPress={selectCheckpoint} />;
  }, []);

  function listActions({ name, isSystem }: CheckpointEntry): SheetAction[] {
    const rollbackAction = createPreviewAction(t('changes.rollBack'), {
      type: 'rollback',
      checkpointName: name,
    });
    const deleteAction = {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      isDisabled,
      onPress: () => openWriteSheet('delete'),
    };
    return [
      { ...rollbackAction, icon: Undo2, detail: t('checkpoints.rollBackDetail') },
      ...(isSystem ? [] : [deleteAction]),
    ];
  }

  return (
    <SwitchScreen
      title={title}
      toolbar={toolbar}
      query={query}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('checkpoints.create')}
          isDisabled={isDisabled}
          onPress={() => openWriteSheet('create')}
        />
      }
    >
      <QueryContent query={query}>
        {(checkpoints) => (
          <CardList
            items={checkpoints}
            getKey={({ name }) => name}
            renderItem={renderRow}
            footer={checkpoints.length > 0 && <RetentionFootnote checkpoints={checkpoints} />}
            emptyState={
              <EmptyState
                icon={History}
                title={t('checkpoints.emptyTitle')}
                detail={t('checkpoints.emptyDetail')}
              />
            }
            onRefresh={refreshSwitch}
          />
        )}
      </QueryContent>
      <CreateCheckpointSheet isOpen={sheetName === 'create'} onClose={closeSheet} />
      {selectedCheckpoint && (
        <>
          <ActionSheet
            isOpen={sheetName === 'actions'}
            title={selectedCheckpoint.name}
            isTitleMono
            subtitle={selectedCheckpoint.labelText}
            actions={listActions(selectedCheckpoint)}
            onClose={closeSheet}
          />
          <DeleteCheckpointSheet
            checkpoint={selectedCheckpoint}
            isOpen={sheetName === 'delete'}
            onClose={closeSheet}
          />
        </>
      )}
    </SwitchScreen>
  );
}
