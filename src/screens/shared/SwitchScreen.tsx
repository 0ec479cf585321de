import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../../components/Screen';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { useAgeSeconds } from '../../hooks/useAgeSeconds';
import { useReconnectPolling } from '../../hooks/useOverview';
import { useRefreshSwitch } from '../../hooks/useRefreshSwitch';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatAge } from '../../lib/format/time';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SwitchBanners } from './SwitchBanners';

export interface SwitchScreenProps extends Omit<ScreenProps, 'banners' | 'isInsideTabBar' | 'onRefresh'> {
  /** The screen's main query. It adds the age of the data, the stale-data banner and pull-to-refresh. */
  query?: UseQueryResult;
  /** Defaults to true unless `onClose` is set. */
  hasBackButton?: boolean;
}

/** The frame of every screen of a connected switch: it names the switch and shows the session's banners. */
export function SwitchScreen({
  query,
  subtitle,
  onClose,
  hasBackButton = !onClose,
  ...screenProps
}: SwitchScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useSwitchSession();
  const refreshSwitch = useRefreshSwitch();
  const ageSeconds = useAgeSeconds(query?.dataUpdatedAt || null);
  const dataAge = ageSeconds === null ? null : formatAge(ageSeconds);
  const isNarrowLayout = useIsNarrowLayout();
  const ageLabel = dataAge && !isNarrowLayout ? t('session.updated', { dataAge }) : dataAge;
  useReconnectPolling();

  return (
    <Screen
      subtitle={joinDetails(subtitle ?? profile.name, ageLabel)}
      banners={
        <SwitchBanners dataAge={dataAge} isStale={query?.isRefetchError ?? false} onRetry={refreshSwitch} />
      }
      onBack={hasBackButton ? () => navigation.goBack() : undefined}
      onClose={onClose}
      onRefresh={query && refreshSwitch}
      isInsideTabBar={use(BottomTabBarHeightContext) !== undefined}
      {...screenProps}
    />
  );
}
