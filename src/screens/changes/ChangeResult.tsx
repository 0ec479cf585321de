import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { useChangeHealth } from '../../hooks/useChangeHealth';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import type { ChangePlan } from '../../lib/changes/ChangeDefinition';
import { type ChangeRecord, mayHaveChangedSwitch } from '../../lib/changes/history/ChangeRecord';
import { classifyOutcome } from '../../lib/changes/history/classifyOutcome';
import { ChangeFrame } from './ChangeFrame';
import { FollowUpCallout } from './FollowUpCallout';
import { RecordDiff } from './RecordDiff';
import { RecordNote } from './RecordNote';
import { RecordOperations } from './RecordOperations';
import { createHealthStep } from './recordSteps';
import { RecordSummary } from './RecordSummary';
import { ShareRecordsButton } from './ShareRecordsButton';
import { usePreviewAction } from './usePreviewAction';
import { VpcPeerOffer } from './VpcPeerOffer';

interface ChangeResultProps {
  plan: ChangePlan;
  record: ChangeRecord;
  /** The lowest route that closes with this result, also after a save or rollback that was started from it. */
  lowestRouteKey: string;
  onClose: () => void;
}

/** The progress of a change, and then its result. */
export function ChangeResult({ plan, record, lowestRouteKey, onClose }: ChangeResultProps) {
  const { t } = useTranslation();
  const { profile } = useSwitchSession();
  const createPreviewAction = usePreviewAction(lowestRouteKey);
  const health = useChangeHealth(plan, record);
  const { checkpointName, request } = record;
  const outcome = classifyOutcome(record);
  const isBusy = outcome === 'running';
  const isSuccess = outcome === 'verified' || outcome === 'accepted';
  const needsSave = isSuccess && (request.type === 'config' || request.type === 'rollback');
  const sideEffects = health?.comparison?.findings.filter(({ isExpected }) => !isExpected) ?? [];
  const isRollbackAdvised = outcome === 'incomplete' || outcome === 'loginRefused' || sideEffects.length > 0;
  // A finished bounce or power cycle leaves the configuration as its checkpoint has it.
  const isFinishedRestart = isSuccess && (request.type === 'bouncePort' || request.type === 'cyclePoe');
  const canRollBack = outcome !== 'rolledBack' && !isFinishedRestart && mayHaveChangedSwitch(record);
  const savedDetail = isSuccess && request.type === 'saveConfig' ? t('changes.result.saved') : undefined;

  useEffect(() => {
    if (outcome === 'running' || outcome === 'rolledBack') return;
    AccessibilityInfo.announceForAccessibility(t(`changes.outcomes.${outcome}.title`));
    void notificationAsync(isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  }, [outcome, isSuccess, t]);

  const footer = (
    <>
      {needsSave && (
        <Button
          variant={isRollbackAdvised ? 'secondary' : 'primary'}
          {...createPreviewAction(t('changes.saveConfig'), { type: 'saveConfig' })}
        />
      )}
      <ButtonRow>
        {checkpointName !== null && canRollBack && (
          <Button
            variant={isRollbackAdvised ? 'danger' : 'secondary'}
            {...createPreviewAction(t('changes.rollBack'), {
              type: 'rollback',
              checkpointName,
              isResultOffer: true,
            })}
            icon={Undo2}
          />
        )}
        <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </>
  );

  return (
    <ChangeFrame
      title={record.title}
      isBusy={isBusy}
      onClose={onClose}
      actions={!isBusy && <ShareRecordsButton records={[record]} switchName={profile.name} />}
      footer={!isBusy && footer}
    >
      <RecordSummary
        record={record}
        detail={needsSave ? t('changes.result.unsaved') : savedDetail}
        healthStep={health && outcome !== 'loginRefused' ? createHealthStep(health) : null}
        hasSideEffects={isSuccess && sideEffects.length > 0}
      >
        <FollowUpCallout record={record} />
        {sideEffects.length > 0 && (
          <Callout
            tone="danger"
            icon={TriangleAlert}
            title={t('changes.result.sideEffects')}
            detail={sideEffects.map(({ text }) => text).join('\n')}
          />
        )}
        {isSuccess && <VpcPeerOffer plan={plan} record={record} />}
      </RecordSummary>
      {record.reply === 'refused' || record.diffLines.length === 0 ? (
        <RecordOperations record={record} />
      ) : (
        <RecordDiff record={record} />
      )}
      {!isBusy && <RecordNote record={record} />}
    </ChangeFrame>
  );
}
