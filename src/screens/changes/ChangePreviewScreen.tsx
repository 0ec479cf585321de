import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { Skeleton } from '../../components/Skeleton';
import { useChangeFlow } from '../../hooks/useChangeFlow';
import { useChangeRecord } from '../../hooks/useChangeRecords';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { formatDateTime } from '../../lib/format/time';
import type { RouteProps } from '../navigation/routeParams';
import { ChangeFrame } from './ChangeFrame';
import { ChangeResult } from './ChangeResult';
import { PlanPreview } from './PlanPreview';
import { PreviewUnavailable } from './PreviewUnavailable';

export function ChangePreviewScreen({ route, navigation }: RouteProps<'ChangePreview'>) {
  const { t } = useTranslation();
  const { request, formRouteKey = route.key } = route.params;
  const { profile } = useSwitchSession();
  const { step, applyPlan, retryPreview } = useChangeFlow(request);
  const record = useChangeRecord(profile.id, step.name === 'recorded' ? step.recordId : undefined);
  const undoneRecord = useChangeRecord(
    profile.id,
    request.type === 'config' ? request.undoneRecordId : undefined,
  );
  const [note, setNote] = useState(
    undoneRecord
      ? t('changes.history.undoNote', {
          title: undoneRecord.title,
          time: formatDateTime(undoneRecord.createdAt),
        })
      : '',
  );
  const closePreview = () => navigation.goBack();

  if (step.name === 'recorded' && record) {
    // A change that did not apply returns to its filled form.
    const lowestRouteKey = record.state === 'applied' ? formRouteKey : route.key;
    const closeResult = () => {
      const { routes } = navigation.getState();
      const lowestIndex = routes.findIndex(({ key }) => key === lowestRouteKey);
      if (lowestIndex > 0) navigation.pop(routes.length - lowestIndex);
      else closePreview();
    };
    return (
      <ChangeResult plan={step.plan} record={record} lowestRouteKey={lowestRouteKey} onClose={closeResult} />
    );
  }
  if (step.name === 'preview') {
    return (
      <PlanPreview
        step={step}
        note={note}
        onChangeNote={setNote}
        onApply={() => void applyPlan(step.plan, note)}
        onCancel={closePreview}
      />
    );
  }
  return (
    <ChangeFrame title={t('changes.preview.title')} onClose={closePreview}>
      {step.name === 'unavailable' ? (
        <PreviewUnavailable error={step.error} onRetry={retryPreview} onCancel={closePreview} />
      ) : (
        <>
          <Footnote text={t('changes.preview.loading')} />
          <Skeleton variant="card" />
          <Skeleton variant="list" rowCount={2} />
        </>
      )}
    </ChangeFrame>
  );
}
