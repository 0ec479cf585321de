import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ntpArea } from '../../lib/config/ntp/area';
import type { NtpConfig } from '../../lib/config/ntp/schema';
import { AreaFormLoader } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { ObjectFormProps } from '../configure/ObjectFormProps';
import { SourceInterfaceField } from '../configure/ServerFields';

export function NtpSourceFormScreen() {
  const { t } = useTranslation();
  const title = t('managementAreas.ntp.settingsName');
  return (
    <AreaFormLoader area={ntpArea} title={title}>
      {(config) => <SourceForm title={title} config={config} />}
    </AreaFormLoader>
  );
}

function SourceForm({ title, config }: ObjectFormProps<NtpConfig>) {
  const form = useForm({ defaultValues: config.settings });
  return (
    <ChangeForm
      area={ntpArea}
      title={title}
      config={config}
      form={form}
      buildDesiredConfig={(settings) => ({ ...config, settings })}
    >
      <SourceInterfaceField control={form.control} name="sourceInterface" />
    </ChangeForm>
  );
}
