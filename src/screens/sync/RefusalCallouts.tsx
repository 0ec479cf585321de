import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RefusalReason } from '../../lib/store/syncRunSlice';

const MAX_NAME_COUNT = 3;

export function RefusalCallouts() {
  const { t } = useTranslation();
  const refusals = useAppSelector((state) => state.syncRun.refusals);
  const profiles = useAppSelector((state) => state.profiles);

  function formatNames(reason: RefusalReason): string {
    const refusedProfiles = Object.values(profiles).filter(({ id }) => refusals[id] === reason);
    const names = refusedProfiles
      .slice(0, MAX_NAME_COUNT)
      .map(({ name, deleted }) => (deleted ? t('sync.refusals.deletedSwitch') : name))
      .join(', ');
    const omittedCount = refusedProfiles.length - MAX_NAME_COUNT;
    return omittedCount > 0
      ? t('sync.refusals.namesAndMore', { names, count: omittedCount })
      : t('sync.refusals.names', { names });
  }

  return [...new Set(Object.values(refusals))].map((reason) => (
    <Callout
      key={reason}
      tone="warning"
      icon={TriangleAlert}
      title={t(`sync.refusals.${reason}.title`)}
      detail={t(`sync.refusals.${reason}.detail`)}
    >
      <Text variant="footnote" weight="semibold">
        {formatNames(reason)}
      </Text>
    </Callout>
  ));
}
