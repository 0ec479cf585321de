import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChassisIllustration } from '../../components/charts/ChassisIllustration';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { selectProfiles } from '../../lib/store/profilesSlice';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ModePill } from '../shared/ModePill';
import { DeleteProfileSheet } from './DeleteProfileSheet';
import { StorageNoticeCallout } from './StorageNoticeCallout';
import { SwitchCard } from './SwitchCard';

export function SwitchListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(selectProfiles);
  const [profileToDelete, setProfileToDelete] = useState<SwitchProfile>();
  const renderProfile = useCallback(
    (profile: SwitchProfile) => <SwitchCard profile={profile} onDelete={setProfileToDelete} />,
    [],
  );
  const addAction = {
    label: t('switches.add'),
    icon: Plus,
    onPress: () => navigation.navigate('ProfileEditor', {}),
  };
  const isEmpty = profiles.length === 0;

  return (
    <Screen
      title={t('switches.title')}
      hasLargeTitle
      isInsideTabBar
      isScrollable={isEmpty}
      leading={<ModePill />}
      actions={!isEmpty && <IconButton {...addAction} />}
    >
      <StorageNoticeCallout />
      {isEmpty ? (
        <EmptyState
          illustration={<ChassisIllustration />}
          title={t('switches.emptyTitle')}
          detail={t('switches.emptyDetail')}
          action={addAction}
        >
          <Button
            variant="plain"
            label={t('connect.apiHelp.link')}
            onPress={() => navigation.navigate('ApiHelp')}
          />
        </EmptyState>
      ) : (
        <CardList variant="cards" items={profiles} getKey={({ id }) => id} renderItem={renderProfile} />
      )}
      <DeleteProfileSheet profile={profileToDelete} onClose={() => setProfileToDelete(undefined)} />
    </Screen>
  );
}
