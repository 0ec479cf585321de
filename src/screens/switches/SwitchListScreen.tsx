import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChassisIllustration } from '../../components/charts/ChassisIllustration';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { NoResults } from '../../components/NoResults';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppStore';
import type { SwitchListItem } from '../../lib/fleet/groupProfilesBySite';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { selectProfiles } from '../../lib/store/profilesSlice';
import { InventoryMenuButton } from '../inventory/InventoryMenuButton';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { FleetProgressCard } from '../shared/FleetProgressCard';
import { LoginRefusalCallout, useLoginRefusal } from '../shared/LoginRefusalCallout';
import { ModePill } from '../shared/ModePill';
import { DeleteProfileSheet } from './DeleteProfileSheet';
import { StorageNoticeCallout } from './StorageNoticeCallout';
import { SwitchCard } from './SwitchCard';
import { useHealthCheck } from './useHealthCheck';
import { useProfileActions } from './useProfileActions';
import { useSwitchListItems } from './useSwitchListItems';

/** A shorter list fits on the screen, so a filter would only take space. */
const MIN_PROFILE_COUNT_FOR_FILTER = 5;

export function SwitchListScreen() {
  const profiles = useAppSelector(selectProfiles);
  return profiles.length === 0 ? <EmptySwitchList /> : <SwitchList profiles={profiles} />;
}

function useAddAction() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('switches.add'), icon: Plus, onPress: () => navigation.navigate('ProfileEditor', {}) };
}

function EmptySwitchList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addAction = useAddAction();

  return (
    <Screen title={t('switches.title')} hasLargeTitle isInsideTabBar leading={<ModePill />}>
      <StorageNoticeCallout />
      <EmptyState
        illustration={<ChassisIllustration />}
        title={t('switches.emptyTitle')}
        detail={t('switches.emptyDetail')}
        action={addAction}
      >
        <Button
          variant="secondary"
          icon={FileDown}
          label={t('inventory.import.title')}
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          variant="plain"
          label={t('connect.apiHelp.link')}
          onPress={() => navigation.navigate('ApiHelp')}
        />
      </EmptyState>
    </Screen>
  );
}

function SwitchList({ profiles }: { profiles: readonly SwitchProfile[] }) {
  const { t } = useTranslation();
  const addAction = useAddAction();
  const { items, attentionCount, searchText, setSearchText, filter, setFilter } =
    useSwitchListItems(profiles);
  const { progress, isRunning, startCheck, cancelCheck } = useHealthCheck();
  const refusal = useLoginRefusal(progress?.failures);
  const [menuProfile, setMenuProfile] = useState<SwitchProfile>();
  const [profileToDelete, setProfileToDelete] = useState<SwitchProfile>();
  const { sheetActions } = useProfileActions(menuProfile, setProfileToDelete);
  const hasFilter =
    filter === 'attention' || (attentionCount > 0 && profiles.length >= MIN_PROFILE_COUNT_FOR_FILTER);

  const renderItem = useCallback(
    (item: SwitchListItem) =>
      item.type === 'site' ? (
        <Section title={item.site || t('fleet.noSite')} />
      ) : (
        <SwitchCard profile={item.profile} onLongPress={setMenuProfile} onDelete={setProfileToDelete} />
      ),
    [t],
  );

  return (
    <Screen
      title={t('switches.title')}
      hasLargeTitle
      isInsideTabBar
      isScrollable={false}
      leading={<ModePill />}
      actions={
        <>
          <IconButton
            icon={RefreshCw}
            label={t('fleet.checkAll')}
            isDisabled={isRunning}
            onPress={() => void startCheck()}
          />
          <InventoryMenuButton />
          <IconButton {...addAction} />
        </>
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('fleet.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
          {hasFilter && (
            <FilterChips
              options={[
                { value: 'all', label: t('common.all'), count: profiles.length },
                { value: 'attention', label: t('fleet.needsAttention'), count: attentionCount },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      footer={
        isRunning &&
        progress && (
          <FleetProgressCard
            title={t('fleet.checking')}
            finishedCount={progress.switchCount - progress.pendingIds.size}
            switchCount={progress.switchCount}
            onCancel={cancelCheck}
          />
        )
      }
    >
      <StorageNoticeCallout />
      <CardList
        variant="cards"
        items={items}
        getKey={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        header={refusal && <LoginRefusalCallout {...refusal} />}
        footer={!progress && items.length > 0 && <Footnote text={t('fleet.checkHint')} />}
        emptyState={<NoResults query={searchText} />}
        onRefresh={startCheck}
      />
      <ActionSheet
        isOpen={menuProfile !== undefined}
        title={menuProfile?.name ?? ''}
        subtitle={menuProfile && formatEndpoint(menuProfile)}
        actions={sheetActions}
        onClose={() => setMenuProfile(undefined)}
      />
      <DeleteProfileSheet profile={profileToDelete} onClose={() => setProfileToDelete(undefined)} />
    </Screen>
  );
}
