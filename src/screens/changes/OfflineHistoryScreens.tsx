import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { Screen, type ScreenProps } from '../../components/Screen';
import { useChangeRecord, useChangeRecords } from '../../hooks/useChangeRecords';
import { useProfile } from '../../hooks/useProfiles';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { createUndoRequest } from '../../lib/changes/history/recordOffers';
import type { RouteProps } from '../navigation/routeParams';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { HistoryList } from './HistoryList';
import { RecordDetails } from './RecordDetails';
import { ShareRecordsButton } from './ShareRecordsButton';

function OfflineFrame({
  profileId,
  records,
  ...screenProps
}: ScreenProps & { profileId: string; records: ChangeRecord[] }) {
  const navigation = useAppNavigation();
  const switchName = useProfile(profileId)?.name ?? '';
  return (
    <Screen
      subtitle={switchName}
      onBack={() => navigation.goBack()}
      actions={<ShareRecordsButton records={records} switchName={switchName} />}
      {...screenProps}
    />
  );
}

/** A switch's history without a connection to it. */
export function OfflineHistoryScreen({ route, navigation }: RouteProps<'ChangeHistory'>) {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const records = useChangeRecords(profileId);
  const openRecord = useCallback(
    (recordId: string) => navigation.navigate('ChangeHistoryDetail', { profileId, recordId }),
    [navigation, profileId],
  );
  return (
    <OfflineFrame
      title={t('changes.history.screenTitle')}
      profileId={profileId}
      records={records}
      isScrollable={false}
    >
      <HistoryList records={records} onSelectRecord={openRecord} />
    </OfflineFrame>
  );
}

export function OfflineDetailScreen({ route }: RouteProps<'ChangeHistoryDetail'>) {
  const { t } = useTranslation();
  const { profileId, recordId } = route.params;
  const record = useChangeRecord(profileId, recordId);
  return (
    <OfflineFrame
      title={record?.title ?? t('changes.history.screenTitle')}
      profileId={profileId}
      records={record ? [record] : []}
    >
      {record && <RecordDetails record={record} />}
      {record && createUndoRequest(record) && <Footnote text={t('changes.history.connectToRevert')} />}
    </OfflineFrame>
  );
}
