import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footnote } from '../../components/Footnote';
import { useChangeRecord } from '../../hooks/useChangeRecords';
import { useCheckpoints } from '../../hooks/useCheckpoints';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { mayHaveChangedSwitch } from '../../lib/changes/history/ChangeRecord';
import { createUndoRequest } from '../../lib/changes/history/recordOffers';
import type { RouteProps } from '../navigation/routeParams';
import { SwitchScreen } from '../shared/SwitchScreen';
import { FollowUpCallout } from './FollowUpCallout';
import { RecordDetails } from './RecordDetails';
import { ShareRecordsButton } from './ShareRecordsButton';
import { usePreviewAction } from './usePreviewAction';
import { useUndoRecord } from './useUndoRecord';

export function ChangeDetailScreen({ route }: RouteProps<'ChangeDetail'>) {
  const { t } = useTranslation();
  const { profile } = useSwitchSession();
  const createPreviewAction = usePreviewAction(route.key);
  const record = useChangeRecord(profile.id, route.params.recordId);
  const isUndone = useUndoRecord(profile.id, route.params.recordId) !== undefined;
  const checkpointName =
    record && record.state !== 'rolledBack' && mayHaveChangedSwitch(record) ? record.checkpointName : null;
  const checkpoints = useCheckpoints({ isEnabled: checkpointName !== null }).data;
  if (!record) return <SwitchScreen title={t('changes.history.screenTitle')} />;

  const isCheckpointGone =
    checkpointName !== null && checkpoints?.every(({ name }) => name !== checkpointName);
  const canRollBack = checkpointName !== null && !isCheckpointGone;
  const undoRequest = isUndone ? null : createUndoRequest(record);
  const footer = (canRollBack || undoRequest) && (
    <>
      {undoRequest && (
        <Footnote text={t(canRollBack ? 'changes.history.waysBack' : 'changes.history.checkpointGone')} />
      )}
      <ButtonRow>
        {canRollBack && (
          <Button
            variant="secondary"
            {...createPreviewAction(t('changes.rollBack'), { type: 'rollback', checkpointName })}
            icon={Undo2}
          />
        )}
        {undoRequest && <Button {...createPreviewAction(t('changes.history.undo'), undoRequest)} />}
      </ButtonRow>
    </>
  );

  return (
    <SwitchScreen
      title={record.title}
      actions={<ShareRecordsButton records={[record]} switchName={profile.name} />}
      footer={footer}
    >
      <RecordDetails record={record}>
        <FollowUpCallout record={record} />
      </RecordDetails>
    </SwitchScreen>
  );
}
