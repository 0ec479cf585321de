import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Callout } from '../../components/Callout';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { findFollowUpOffer } from '../../lib/changes/history/recordOffers';
import { usePreviewAction } from './usePreviewAction';

export function FollowUpCallout({ record }: { record: ChangeRecord }) {
  const createPreviewAction = usePreviewAction();
  const offer = findFollowUpOffer(record);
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
