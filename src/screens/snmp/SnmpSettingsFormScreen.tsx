import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { snmpArea } from '../../lib/config/snmp/area';
import { createSnmpSettingsFormSchema } from '../../lib/config/snmp/formSchemas';
import type { SnmpConfig } from '../../lib/config/snmp/schema';
import { ChangeForm } from '../configure/ChangeForm';
import { ObjectFormLoader, type LoadedFormProps } from '../configure/ObjectForm';

export function SnmpSettingsFormScreen() {
  const { t } = useTranslation();
  const title = t('managementAreas.snmp.settingsName');
  return <ObjectFormLoader area={snmpArea} title={title} Form={SettingsForm} />;
}

function SettingsForm(props: LoadedFormProps<SnmpConfig>) {
  const { config } = props;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createSnmpSettingsFormSchema(config)),
    defaultValues: { location: config.settings.location ?? '', contact: config.settings.contact ?? '' },
  });
  return (
    <ChangeForm {...props} form={form} buildDesiredConfig={(settings) => ({ ...config, settings })}>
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
