import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { snmpArea } from '../../lib/config/snmp/area';
import { createSnmpSettingsFormSchema } from '../../lib/config/snmp/formSchemas';
import type { SnmpConfig } from '../../lib/config/snmp/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';

export function SnmpSettingsFormScreen() {
  const { t } = useTranslation();
  const title = t('managementAreas.snmp.settingsName');
  return (
    <AreaFormLoader area={snmpArea} title={title}>
      {(formProps) => <SettingsForm {...formProps} />}
    </AreaFormLoader>
  );
}

function SettingsForm(formProps: AreaFormProps<SnmpConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createSnmpSettingsFormSchema(config)),
    defaultValues: { location: config.settings.location ?? '', contact: config.settings.contact ?? '' },
  });
  return (
    <ChangeForm {...formProps} form={form} buildDesiredConfig={(settings) => ({ ...config, settings })}>
      <TextField
        control={form.control}
        name="location"
        label={t('managementAreas.snmp.location')}
        hint={t('managementAreas.snmp.locationHint')}
        keyboard="name"
      />
      <TextField
        control={form.control}
        name="contact"
        label={t('managementAreas.snmp.contact')}
        hint={t('managementAreas.snmp.contactHint')}
        keyboard="name"
      />
    </ChangeForm>
  );
}
