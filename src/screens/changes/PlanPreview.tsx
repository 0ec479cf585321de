import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { DiffView } from '../../components/DiffView';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TypedConfirmation } from '../../components/TypedConfirmation';
import type { PreviewStep } from '../../hooks/useChangeFlow';
import { useIsEntitled } from '../../hooks/useEntitlement';
import { useConnectionStatus } from '../../hooks/useSwitchSession';
import type { ChangePlan } from '../../lib/changes/ChangeDefinition';
import { matchesConfirmation } from '../../lib/format/matchesConfirmation';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ChangeErrorCallout } from './ChangeErrorCallout';
import { ChangeFrame } from './ChangeFrame';
import { ImpactCallouts } from './ImpactCallouts';
import { NoteRow } from './NoteRow';
import { OperationsView } from './OperationsView';

const PATH_APPEARANCES = {
  offPath: { iconTone: 'success', icon: ShieldCheck },
  undetermined: { iconTone: 'warning', icon: ShieldQuestionMark },
} as const;

const MAX_LEADING_PAYLOAD_LINES = 8;

/** A long payload that the diff summarises comes last, so that the safety checks stay in view. */
function hasLongPayload({ diffLines, operationTexts }: ChangePlan): boolean {
  return diffLines.length > 0 && operationTexts.join('\n').split('\n').length > MAX_LEADING_PAYLOAD_LINES;
}

const PlanOperations = memo(function PlanOperations({ plan }: { plan: ChangePlan }) {
  const { t } = useTranslation();
  return (
    <Section title={t('changes.sentToSwitch')}>
      <OperationsView request={plan.request} operationTexts={plan.operationTexts} />
    </Section>
  );
});

/** Memoised, so that typing the confirmation does not render a long diff again. */
const PlanContent = memo(function PlanContent({ plan }: { plan: ChangePlan }) {
  const { t } = useTranslation();
  const { status, detail } = plan.managementPath;
  return (
    <>
      <ImpactCallouts impacts={plan.impacts} />
      {plan.diffLines.length > 0 && (
        <Section title={t('changes.configuration')}>
          <DiffView lines={plan.diffLines} />
        </Section>
      )}
      {!hasLongPayload(plan) && <PlanOperations plan={plan} />}
      <RowGroup>
        {plan.needsCheckpoint && (
          <ListRow
            icon={History}
            title={t('changes.preview.checkpointFirst')}
            subtitle={t(
              status === 'onPath'
                ? 'changes.preview.checkpointNeedsAccess'
                : 'changes.preview.checkpointFirstDetail',
            )}
          />
        )}
        {(status === 'offPath' || status === 'undetermined') && (
          <ListRow
            {...PATH_APPEARANCES[status]}
            title={t(`changes.pathStatus.${status}`)}
            subtitle={detail}
          />
        )}
      </RowGroup>
    </>
  );
});

interface PlanPreviewProps {
  step: PreviewStep;
  note: string;
  onChangeNote: (note: string) => void;
  onApply: () => void;
  onCancel: () => void;
}

export function PlanPreview({ step, note, onChangeNote, onApply, onCancel }: PlanPreviewProps) {
  const { t } = useTranslation();
  const { plan, hasDrifted, isCheckingDrift, error } = step;
  const navigation = useAppNavigation();
  const isEntitled = useIsEntitled();
  const isConnected = useConnectionStatus() === 'connected';
  const [typedText, setTypedText] = useState('');
  const isConfirmed = plan.confirmationText === null || matchesConfirmation(typedText, plan.confirmationText);

  function handleApply(): void {
    Keyboard.dismiss();
    if (isEntitled) onApply();
    else navigation.navigate('Paywall');
  }

  return (
    <ChangeFrame
      title={plan.title}
      isBusy={isCheckingDrift}
      onClose={onCancel}
      actions={
        plan.isDestructive && <Pill tone="danger" icon={TriangleAlert} label={t('changes.destructive')} />
      }
      footer={
        <>
          <ChangeErrorCallout error={error} />
          {plan.confirmationText !== null && (
            <TypedConfirmation expectedText={plan.confirmationText} onChangeText={setTypedText} />
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              isDisabled={isCheckingDrift}
              onPress={onCancel}
            />
            <Button
              variant={plan.isDestructive ? 'danger' : 'primary'}
              label={t('common.apply')}
              isLoading={isCheckingDrift}
              isDisabled={!isConnected || !isConfirmed}
              onPress={handleApply}
            />
          </ButtonRow>
        </>
      }
    >
      {hasDrifted && (
        <Callout
          icon={RefreshCw}
          title={t('changes.preview.drifted')}
          detail={t('changes.preview.driftedDetail')}
        />
      )}
      <PlanContent plan={plan} />
      <NoteRow note={note} onSave={onChangeNote} />
      {hasLongPayload(plan) && <PlanOperations plan={plan} />}
    </ChangeFrame>
  );
}
