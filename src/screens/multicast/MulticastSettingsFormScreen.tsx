import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { RowGroup } from '../../components/RowGroup';
import { multicastArea } from '../../lib/config/multicast/area';
import { type MulticastConfig, settingsFormSchema } from '../../lib/config/multicast/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';

export function MulticastSettingsFormScreen() {
  const { t } = useTranslation();
  const title = t('fabricAreas.multicast.settingsTitle');
  return (
    <AreaFormLoader area={multicastArea} title={title}>
      {(formProps) => <SettingsForm {...formProps} />}
    </AreaFormLoader>
  );
}

function SettingsForm(formProps: AreaFormProps<MulticastConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(settingsFormSchema), defaultValues: config.settings });
  return (
    <ChangeForm {...formProps} form={form} buildDesiredConfig={(settings) => ({ ...config, settings })}>
      <RowGroup>
        <SwitchField
          control={form.control}
          name="isRoutingEnabled"
          label={t('fabricAreas.multicast.routing')}
          hint={t('fabricAreas.multicast.form.routingHint')}
        />
        <SwitchField
          control={form.control}
          name="isSnoopingEnabled"
          label={t('fabricAreas.multicast.snooping')}
          hint={t('fabricAreas.multicast.form.snoopingHint')}
        />
      </RowGroup>
    </ChangeForm>
  );
}
