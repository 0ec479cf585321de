import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ErrorState } from '../../components/ErrorState';
import { SecretField } from '../../components/form/SecretField';
import { useCommunityLookup } from '../../hooks/useCommunityLookup';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';
import { SwitchScreen } from '../shared/SwitchScreen';

export function IdentifyCommunityScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const navigation = useAppNavigation();
  const { control } = useForm({ defaultValues: { string: '' } });
  const typedString = useWatch({ control, name: 'string' }).trim();
  const { data: result, error, isPending, mutate, reset } = useCommunityLookup(() => typedString);
  const hostDetail = result?.hosts.length
    ? t('managementAreas.snmp.usedByHosts', { hosts: result.hosts.join(', ') })
    : null;
  const reference = result?.number ? { number: result.number, revision: result.revision } : null;

  function openCommunity(): void {
    // Closes this screen, and with it the typed string.
    navigation.goBack();
    if (reference) openEditor('CommunityForm', { reference });
  }

  return (
    <SwitchScreen
      title={t('managementAreas.snmp.identifyTitle')}
      footer={
        <Button
          label={t('managementAreas.snmp.identify')}
          isDisabled={typedString === ''}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      }
    >
      <SecretField
        control={control}
        name="string"
        label={t('managementAreas.snmp.communityString')}
        hint={t('managementAreas.snmp.identifyHint')}
        autoFocus
        onChangeText={reset}
        onSubmit={() => mutate()}
      />
      {error && <ErrorState error={error} isCompact />}
      {reference && (
        <Callout
          tone="success"
          icon={KeyRound}
          title={t('managementAreas.snmp.identified', { number: reference.number })}
          detail={hostDetail}
          action={{ label: t('managementAreas.snmp.editCommunity'), onPress: openCommunity }}
        />
      )}
      {result && !reference && (
        <Callout
          tone="muted"
          icon={SearchX}
          title={t('managementAreas.snmp.notIdentified')}
          detail={
            hostDetail ??
            (result.hasEncryptedStrings
              ? t('managementAreas.snmp.encryptedCommunities')
              : t('managementAreas.snmp.caseMatters'))
          }
        />
      )}
    </SwitchScreen>
  );
}
