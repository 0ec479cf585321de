import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import {
  countSwitchesByFingerprint,
  pinFingerprints,
  selectUnpinnedProfiles,
} from '../../lib/inventory/fingerprintReview';
import type { RouteProps } from '../navigation/routeParams';
import { FleetProgressCard } from '../shared/FleetProgressCard';
import { CertificateCard, type CertificateItem } from './CertificateCard';
import { formatSwitchCount } from './formatSwitchCount';
import { ProbeFailureCallout } from './ProbeFailureCallout';
import { SelectionBar } from './SelectionBar';
import { useCertificateProbes } from './useCertificateProbes';
import { useSelection } from './useSelection';

export function FingerprintReviewScreen({ navigation }: RouteProps<'FingerprintReview'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const unpinnedProfiles = useAppSelector(selectUnpinnedProfiles);
  const { probes, progress, startProbes, cancelProbes } = useCertificateProbes(unpinnedProfiles);
  const { selectedIds, setSelected } = useSelection();
  const closeScreen = () => navigation.goBack();
  const headerProps = { title: t('inventory.fingerprints.title'), onBack: closeScreen };

  const renderItem = useCallback(
    (item: CertificateItem) => (
      <CertificateCard {...item} onToggle={() => setSelected([item.probe.target.id], !item.isSelected)} />
    ),
    [setSelected],
  );

  if (unpinnedProfiles.length === 0) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title={probes ? t('inventory.fingerprints.finishedTitle') : t('inventory.fingerprints.emptyTitle')}
          detail={
            probes ? t('inventory.fingerprints.finishedDetail') : t('inventory.fingerprints.emptyDetail')
          }
          action={{ label: t('common.done'), onPress: closeScreen }}
        />
      </Screen>
    );
  }

  const unpinnedText = t('inventory.menu.unpinned', { switches: formatSwitchCount(unpinnedProfiles.length) });
  if (!probes) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon={ShieldQuestionMark}
          tone="accent"
          title={unpinnedText}
          detail={t('inventory.fingerprints.introDetail')}
          action={{ label: t('inventory.fingerprints.fetch'), onPress: startProbes }}
        >
          <Button variant="plain" label={t('inventory.fingerprints.later')} onPress={closeScreen} />
        </EmptyState>
      </Screen>
    );
  }

  const answeredProbes = probes.filter(({ certificate }) => certificate);
  const failedProbes = probes.filter(({ certificate }) => !certificate);
  const selectedProbes = answeredProbes.filter(({ target }) => selectedIds.has(target.id));
  const presenterCounts = countSwitchesByFingerprint(probes);
  const items = [...answeredProbes, ...failedProbes].map((probe) => ({
    probe,
    isSelected: selectedIds.has(probe.target.id),
    presenterCount: presenterCounts.get(probe.certificate?.fingerprint ?? '') ?? 0,
  }));

  function pinSelection(): void {
    const pinnedCount = pinFingerprints(runtime, selectedProbes);
    showToast(t('inventory.fingerprints.done', { switches: formatSwitchCount(pinnedCount) }));
  }

  const mainAction =
    answeredProbes.length === 0 ? (
      <Button variant="secondary" label={t('common.done')} onPress={closeScreen} />
    ) : (
      <Button
        label={
          selectedProbes.length > 0
            ? t('inventory.fingerprints.submit', { switches: formatSwitchCount(selectedProbes.length) })
            : t('inventory.fingerprints.selectFirst')
        }
        isDisabled={selectedProbes.length === 0}
        onPress={pinSelection}
      />
    );

  return (
    <Screen
      {...headerProps}
      subtitle={unpinnedText}
      isScrollable={false}
      toolbar={
        answeredProbes.length > 0 && (
          <SelectionBar
            selectedIds={selectedIds}
            setSelected={setSelected}
            listedIds={answeredProbes.map(({ target }) => target.id)}
            selectedCount={selectedProbes.length}
            totalCount={answeredProbes.length}
          />
        )
      }
      footer={
        progress ? (
          <FleetProgressCard
            {...progress}
            title={t('inventory.fingerprints.running')}
            onCancel={cancelProbes}
          />
        ) : (
          <>
            {failedProbes.length > 0 && (
              <ProbeFailureCallout failedProbes={failedProbes} onRetry={startProbes} />
            )}
            {mainAction}
          </>
        )
      }
    >
      <CardList
        variant="cards"
        items={items}
        getKey={({ probe }) => probe.target.id}
        getItemType={({ probe }) => (probe.certificate ? 'certificate' : 'failure')}
        renderItem={renderItem}
        header={answeredProbes.length > 0 && <Footnote text={t('inventory.fingerprints.instruction')} />}
        emptyState={progress && <Skeleton />}
      />
    </Screen>
  );
}
