import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/form/SwitchRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useToast } from '../../components/Toast';
import { useAuthenticateUser } from '../../hooks/useAppLock';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSettings } from '../../lib/store/settingsSlice';

export function AppLockSettings() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const authenticateUser = useAuthenticateUser();
  const isEnabled = useAppSelector((state) => state.settings.isAppLockEnabled);

  async function setLockEnabled(isAppLockEnabled: boolean): Promise<void> {
    const result = await authenticateUser(t('appLock.settingPrompt'));
    if (result === 'noDeviceLock' && isAppLockEnabled) showToast(t('appLock.noDeviceLock'), 'danger');
    else if (result !== 'refused') dispatch(updateSettings({ isAppLockEnabled }));
  }

  return (
    <Section title={t('appLock.section')} footnote={t('appLock.footnote')}>
      <RowGroup>
        <SwitchRow
          icon={LockKeyhole}
          label={t('appLock.setting')}
          value={isEnabled}
          onChange={(value) => void setLockEnabled(value)}
        />
      </RowGroup>
    </Section>
  );
}
