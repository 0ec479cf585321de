import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ntpArea } from '../../lib/config/ntp/area';
import type { NtpConfig } from '../../lib/config/ntp/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { SourceInterfaceField } from '../configure/ServerFields';

export function NtpSourceFormScreen() {
  const { t } = useTranslation();
  const title = t('managementAreas.ntp.settingsName');
  return (
    <AreaFormLoader area={ntpArea} title={title}>
      {(formProps) => <SourceForm {...formProps} />}
    </AreaFormLoader>
  );
}

function SourceForm(formProps: AreaFormProps<NtpConfig>) {
  const { config } = formProps;
  const form = useForm({ defaultValues: config.settings });
  return (
    <ChangeForm {...formProps} form={form} buildDesiredConfig={(settings) => ({ ...config, settings })}>
      <SourceInterfaceField control={form.control} name="sourceInterface" />
    </ChangeForm>
  );
}
