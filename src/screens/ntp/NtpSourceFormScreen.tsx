import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ntpArea } from '../../lib/config/ntp/area';
import type { NtpConfig } from '../../lib/config/ntp/schema';
import { ChangeForm } from '../configure/ChangeForm';
import { ObjectFormLoader, type LoadedFormProps } from '../configure/ObjectForm';
import { SourceInterfaceField } from '../configure/ServerFields';

export function NtpSourceFormScreen() {
  const { t } = useTranslation();
  const title = t('managementAreas.ntp.settingsName');
  return <ObjectFormLoader area={ntpArea} title={title} Form={SourceForm} />;
}

function SourceForm(props: LoadedFormProps<NtpConfig>) {
  const { config } = props;
  const form = useForm({ defaultValues: config.settings });
  return (
    <ChangeForm {...props} form={form} buildDesiredConfig={(settings) => ({ ...config, settings })}>
      <SourceInterfaceField control={form.control} name="sourceInterface" />
    </ChangeForm>
  );
}
