import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { Footnote } from '../../components/Footnote';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAcceptPendingChange } from '../../hooks/useProfiles';
import { useRuntime } from '../../hooks/useRuntime';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import { isLoginRemovedOnAccept } from '../../lib/profiles/pendingChange';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { rejectPendingChange } from '../../lib/store/profileCommands';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function PendingChangePrompt({ profile }: { profile: SwitchProfile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const acceptance = useAcceptPendingChange();
  const { pendingEndpoint, pendingTrustMode } = profile;

  return (
    <Screen
      title={t('sync.pending.title')}
      subtitle={profile.name}
      onClose={() => navigation.goBack()}
      footer={
        <>
          {acceptance.isError && <Callout tone="danger" title={t('switches.deleteFailed')} />}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('sync.pending.keep')}
              isDisabled={acceptance.isPending}
              onPress={() => rejectPendingChange(runtime, profile)}
            />
            <Button
              label={t('sync.pending.accept')}
              isLoading={acceptance.isPending}
              onPress={() => acceptance.mutate(profile)}
            />
          </ButtonRow>
        </>
      }
    >
      <Callout
        isProminent
        tone="warning"
        icon={ShieldAlert}
        title={t('sync.pending.heading')}
        detail={t('sync.pending.detail')}
      />
      {pendingEndpoint && (
        <Section title={t('sync.pending.address')}>
          <ValueComparison
            isMono
            localValue={formatEndpoint(profile)}
            syncedValue={formatEndpoint(pendingEndpoint)}
          />
        </Section>
      )}
      {pendingTrustMode && (
        <Section
          title={t('switches.editor.trustMode')}
          footnote={t(`switches.trustModes.${pendingTrustMode}.detail`)}
        >
          <ValueComparison
            localValue={t(`switches.trustModes.${profile.trustMode}.label`)}
            syncedValue={t(`switches.trustModes.${pendingTrustMode}.label`)}
          />
        </Section>
      )}
      {profile.credentialRef !== null && isLoginRemovedOnAccept(profile) && (
        <Footnote icon={KeyRound} text={t('sync.pending.loginRemoved')} />
      )}
      {profile.syncEnabled && <Footnote icon={RefreshCw} text={t('sync.pending.keepDetail')} />}
    </Screen>
  );
}

interface ValueComparisonProps {
  localValue: string;
  syncedValue: string;
  isMono?: boolean;
}

function ValueComparison({ localValue, syncedValue, isMono }: ValueComparisonProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <KeyValueRow label={t('sync.pending.localValue')} value={localValue} isMono={isMono} />
      <KeyValueRow label={t('sync.pending.syncedValue')} value={syncedValue} isMono={isMono} tone="warning" />
    </RowGroup>
  );
}
