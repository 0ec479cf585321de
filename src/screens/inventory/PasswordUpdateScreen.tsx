import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { CardList } from '../../components/CardList';
import { Footnote } from '../../components/Footnote';
import { NoResults } from '../../components/NoResults';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { updatePasswords } from '../../lib/inventory/updatePasswords';
import { selectProfiles } from '../../lib/store/profilesSlice';
import type { RouteProps } from '../navigation/routeParams';
import { FleetProgressCard } from '../shared/FleetProgressCard';
import { useSwitchListItems } from '../switches/useSwitchListItems';
import { formatSwitchCount } from './formatSwitchCount';
import { listSelectableItems, type SelectableItem } from './listSelectableItems';
import { LoginSheet } from './LoginSheet';
import { PasswordUpdateNotice } from './PasswordUpdateNotice';
import { SelectableRow } from './SelectableRow';
import { SelectionBar } from './SelectionBar';
import { useBulkWrite } from './useBulkWrite';
import { useSelection } from './useSelection';

export function PasswordUpdateScreen({ navigation, route }: RouteProps<'PasswordUpdate'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const profiles = useAppSelector(selectProfiles);
  const { items: listItems, searchText, setSearchText } = useSwitchListItems(profiles);
  const { selectedIds, setSelected } = useSelection(route.params?.profileIds);
  const [isLoginOpen, setIsLoginOpen] = useState(false);
  const { state, startWrite, cancelWrite } = useBulkWrite((switchCount) => {
    showToast(t('inventory.passwords.done', { switches: formatSwitchCount(switchCount) }));
    navigation.goBack();
  });

  const items = useMemo(() => listSelectableItems(listItems, selectedIds), [listItems, selectedIds]);
  const selectedProfiles = profiles.filter(({ id }) => selectedIds.has(id));
  const canKeepUsername = selectedProfiles.every(({ credentialRef }) => credentialRef !== null);
  const labProfileCount = selectedProfiles.filter(({ trustMode }) => trustMode === 'lab').length;
  const renderItem = useCallback(
    (item: SelectableItem) => (
      <SelectableRow item={item} onToggle={() => setSelected(item.profileIds, !item.isSelected)} />
    ),
    [setSelected],
  );

  return (
    <Screen
      title={t('inventory.passwords.title')}
      onBack={() => navigation.goBack()}
      isScrollable={false}
      toolbar={
        <>
          <SearchField
            placeholder={t('fleet.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
          <SelectionBar
            selectedIds={selectedIds}
            setSelected={setSelected}
            listedIds={items.flatMap(({ type, profileIds }) => (type === 'switch' ? profileIds : []))}
            selectedCount={selectedProfiles.length}
            totalCount={profiles.length}
          />
        </>
      }
      footer={
        state?.status === 'running' ? (
          <FleetProgressCard {...state} title={t('inventory.passwords.running')} onCancel={cancelWrite} />
        ) : (
          <>
            {state && <PasswordUpdateNotice {...state} />}
            <Button
              label={
                selectedProfiles.length > 0
                  ? t('inventory.passwords.submit', { switches: formatSwitchCount(selectedProfiles.length) })
                  : t('inventory.passwords.selectFirst')
              }
              isDisabled={selectedProfiles.length === 0}
              onPress={() => setIsLoginOpen(true)}
            />
          </>
        )
      }
    >
      <CardList
        items={items}
        getKey={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        footer={items.length > 0 && <Footnote text={t('inventory.passwords.instruction')} />}
        emptyState={<NoResults query={searchText} />}
      />
      <LoginSheet
        isOpen={isLoginOpen}
        title={t('inventory.passwords.loginTitle')}
        message={t('inventory.passwords.instruction')}
        confirmLabel={t('inventory.passwords.confirm')}
        switchCount={selectedProfiles.length}
        canKeepUsername={canKeepUsername}
        usernameHint={canKeepUsername ? undefined : t('inventory.passwords.usernameHint')}
        onSubmit={(credential) =>
          void startWrite((options) => updatePasswords(runtime, selectedProfiles, credential, options))
        }
        onClose={() => setIsLoginOpen(false)}
      >
        {labProfileCount > 0 && (
          <Callout
            tone="warning"
            icon={ShieldOff}
            title={t('inventory.passwords.labTitle', { switches: formatSwitchCount(labProfileCount) })}
            detail={t('inventory.passwords.labDetail')}
          />
        )}
      </LoginSheet>
    </Screen>
  );
}
