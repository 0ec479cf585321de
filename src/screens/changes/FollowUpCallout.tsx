import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Callout } from '../../components/Callout';
import { useFollowUpOffer } from '../../hooks/useChangeRecords';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { usePreviewAction } from './usePreviewAction';

export function FollowUpCallout({ record }: { record: ChangeRecord }) {
  const createPreviewAction = usePreviewAction();
  const offer = useFollowUpOffer(record);
  if (!offer) return null;
  return (
    <Callout
      tone="warning"
      icon={TriangleAlert}
      title={offer.title}
      detail={offer.detail}
      action={createPreviewAction(offer.actionLabel, offer.request)}
    />
  );
}
