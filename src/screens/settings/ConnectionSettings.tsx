import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../../components/form/SelectSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { formatDuration } from '../../lib/format/time';
import { updateSettings } from '../../lib/store/settingsSlice';
import { createTrustModeOption } from '../shared/trustModes';

const POLL_INTERVALS_SECONDS = [10, 15, 30, 60, 120, 300];
const DEFAULT_TRUST_MODES = ['tofu', 'strict'] as const;

export function ConnectionSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { defaultTrustMode, pollIntervalSeconds } = useAppSelector((state) => state.settings);
  const [openSheet, setOpenSheet] = useState<'trustMode' | 'pollInterval' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title={t('settings.connections')}>
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          hasChevron
          title={t('settings.defaultTrustMode')}
          subtitle={t(`switches.trustModes.${defaultTrustMode}.label`)}
          onPress={() => setOpenSheet('trustMode')}
        />
        <ListRow
          icon={Timer}
          hasChevron
          title={t('settings.pollInterval')}
          subtitle={formatDuration(pollIntervalSeconds)}
          onPress={() => setOpenSheet('pollInterval')}
        />
      </RowGroup>
      <SelectSheet
        isOpen={openSheet === 'trustMode'}
        title={t('settings.defaultTrustMode')}
        subtitle={t('settings.defaultTrustModeDetail')}
        options={DEFAULT_TRUST_MODES.map(createTrustModeOption)}
        value={defaultTrustMode}
        onChange={(value) => dispatch(updateSettings({ defaultTrustMode: value }))}
        onClose={closeSheet}
      />
      <SelectSheet
        isOpen={openSheet === 'pollInterval'}
        title={t('settings.pollInterval')}
        subtitle={t('settings.pollIntervalDetail')}
        options={POLL_INTERVALS_SECONDS.map((value) => ({ value, label: formatDuration(value) }))}
        value={pollIntervalSeconds}
        onChange={(value) => dispatch(updateSettings({ pollIntervalSeconds: value }))}
        onClose={closeSheet}
      />
    </Section>
  );
}
