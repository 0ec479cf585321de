import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useChangeRecords } from '../../hooks/useChangeRecords';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { classifyOutcome, type Outcome } from '../../lib/changes/history/classifyOutcome';
import { findFollowUpOffer } from '../../lib/changes/history/recordOffers';
import { FollowUpCallout } from '../changes/FollowUpCallout';
import { useAppNavigation } from '../navigation/useAppNavigation';

const UNFINISHED_OUTCOMES: Outcome[] = ['unknown', 'unknowable', 'incomplete', 'loginRefused'];
const DISPLAY_DURATION_MS = 86_400_000;
const CLOCK_INTERVAL_MS = 60_000;

/** The latest change, if it needs attention. After a termination, its result screen was never shown. */
export function UnfinishedChangeCallout() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [record] = useChangeRecords(useSwitchSession().profile.id);
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  if (!record || currentTime - record.createdAt > DISPLAY_DURATION_MS) return null;
  if (findFollowUpOffer(record)) return <FollowUpCallout record={record} />;

  const outcome = classifyOutcome(record);
  if (!UNFINISHED_OUTCOMES.includes(outcome)) return null;
  const openRecord = () => navigation.navigate('ChangeDetail', { recordId: record.id });
  return (
    <Callout
      tone="warning"
      icon={TriangleAlert}
      title={t(`changes.outcomes.${outcome}.title`)}
      detail={record.title}
      action={{ label: t('dashboard.reviewChange'), onPress: openRecord }}
    />
  );
}
