import { zodResolver } from '@hookform/resolvers/zod';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { TextField } from '../../components/form/TextField';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsSyncConfigured, useJoinGroup } from '../../hooks/useSync';
import { selectProfiles } from '../../lib/store/profilesSlice';
import { linkCodeFormSchema } from '../../lib/sync/linkCode';
import type { RouteProps } from '../navigation/routeParams';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SyncErrorCallout } from './SyncErrorCallout';

export function JoinGroupScreen({ navigation, route }: RouteProps<'JoinGroup'>) {
  const { t } = useTranslation();
  const isConfigured = useIsSyncConfigured();
  if (isConfigured) return <JoinGroupForm key={route.params.code} initialCode={route.params.code} />;
  return (
    <Screen title={t('sync.join.title')} onClose={() => navigation.goBack()}>
      <EmptyState icon={CloudOff} title={t('sync.notConfigured')} detail={t('sync.notConfiguredDetail')} />
    </Screen>
  );
}

function JoinGroupForm({ initialCode }: { initialCode: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const sharedSwitchCount = useAppSelector(selectProfiles).filter(({ syncEnabled }) => syncEnabled).length;
  const otherDeviceCount = useAppSelector(
    (state) => state.sync.devices.filter(({ isCurrent }) => !isCurrent).length,
  );
  const joining = useJoinGroup();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkCodeFormSchema),
    defaultValues: { code: initialCode },
  });

  function reportSuccess(): void {
    showToast(t('sync.join.joined'));
    navigation.goBack();
  }

  const submitForm = () =>
    void handleSubmit(({ code }) => joining.mutate(code, { onSuccess: reportSuccess }))();

  return (
    <Screen
      title={t('sync.join.title')}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <SyncErrorCallout error={joining.error} />
          <Button label={t('sync.join.submit')} isLoading={joining.isPending} onPress={submitForm} />
        </>
      }
    >
      <Callout
        isProminent
        tone="accent"
        icon={Link}
        title={t('sync.join.question')}
        detail={t('sync.join.detail')}
      />
      <TextField
        control={control}
        name="code"
        label={t('sync.join.code')}
        placeholder={t('sync.join.codePlaceholder')}
        hint={initialCode ? t('sync.join.compareHint') : t('sync.join.codeHint')}
        keyboard="name"
        autoCapitalize="characters"
        isMono
        isDisabled={joining.isPending}
        onChangeText={joining.reset}
        onSubmit={submitForm}
      />
      <RowGroup>
        <KeyValueRow label={t('sync.join.switchCount')} value={sharedSwitchCount} />
        {otherDeviceCount > 0 && <KeyValueRow label={t('sync.join.deviceCount')} value={otherDeviceCount} />}
      </RowGroup>
      <Footnote icon={LockKeyhole} text={t('sync.join.footnote')} />
    </Screen>
  );
}
