import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useChangeRecords } from '../../hooks/useChangeRecords';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { CheckpointList } from '../checkpoints/CheckpointList';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SwitchScreen } from '../shared/SwitchScreen';
import { HistoryList } from './HistoryList';
import { ShareRecordsButton } from './ShareRecordsButton';

export function ChangesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useSwitchSession();
  const records = useChangeRecords(profile.id);
  const [view, setView] = useState<'history' | 'checkpoints'>('history');
  const openRecord = useCallback(
    (recordId: string) => navigation.navigate('ChangeDetail', { recordId }),
    [navigation],
  );
  const viewOptions = [
    { value: 'history', label: t('changes.history.title') },
    { value: 'checkpoints', label: t('checkpoints.title') },
  ] as const;
  const toolbar = <SegmentedControl options={viewOptions} value={view} onChange={setView} />;

  if (view === 'checkpoints') return <CheckpointList title={t('changes.title')} toolbar={toolbar} />;
  return (
    <SwitchScreen
      title={t('changes.title')}
      toolbar={toolbar}
      isScrollable={false}
      actions={<ShareRecordsButton records={records} switchName={profile.name} />}
    >
      <HistoryList records={records} onSelectRecord={openRecord} />
    </SwitchScreen>
  );
}
