import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useAppSelector } from '../../hooks/useAppStore';
import { useChangeRecords } from '../../hooks/useChangeRecords';
import type { ChangePlan } from '../../lib/changes/ChangeDefinition';
import { detachSecrets } from '../../lib/changes/config/detachedSecrets';
import { findVpcPeerProfile } from '../../lib/changes/findVpcPeerProfile';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { selectProfiles } from '../../lib/store/profilesSlice';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Opens the same request on the peer, above this switch's screens, until it has been applied there. */
export function VpcPeerOffer({ plan, record }: { plan: ChangePlan; record: ChangeRecord }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const otherProfiles = useAppSelector(selectProfiles).filter(({ id }) => id !== record.profileId);
  const peer = findVpcPeerProfile(plan.liveState, otherProfiles);
  const isAppliedOnPeer = useChangeRecords(peer?.id ?? record.profileId).some(
    ({ state, request }) =>
      state === 'applied' && request.type === 'config' && request.peerRecordId === record.id,
  );
  const needsPeerChange = plan.impacts.some(({ needsVpcPeerChange }) => needsVpcPeerChange);
  if (!peer || isAppliedOnPeer || !needsPeerChange || plan.request.type !== 'config') return null;

  const peerName = peer.name;
  const peerRequest = { ...plan.request, undoneRecordId: undefined, peerRecordId: record.id };
  const openPeerPreview = () =>
    navigation.push('Switch', {
      profileId: peer.id,
      screen: 'ChangePreview',
      params: { request: detachSecrets(peerRequest) },
    });
  return (
    <Callout
      tone="warning"
      icon={ArrowLeftRight}
      title={t('changes.result.vpcPeer', { peerName })}
      detail={t('changes.result.vpcPeerDetail')}
      action={{ label: t('changes.result.vpcPeerAction', { peerName }), onPress: openPeerPreview }}
    />
  );
}
