import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { loggingArea } from '../../lib/config/logging/area';
import {
  createLoggingSettingsFormSchema,
  type LoggingConfig,
  MIN_BUFFER_BYTES,
} from '../../lib/config/logging/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { FormHeading } from '../configure/FormHeading';
import { SourceInterfaceField } from '../configure/ServerFields';
import { SeverityField } from './SeverityField';

export function LoggingSettingsFormScreen() {
  const { t } = useTranslation();
  const title = t('managementAreas.logging.settingsTitle');
  return (
    <AreaFormLoader area={loggingArea} title={title}>
      {(formProps) => <SettingsForm {...formProps} />}
    </AreaFormLoader>
  );
}

function SettingsForm(formProps: AreaFormProps<LoggingConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const { settings, context } = config;
  const form = useForm({
    resolver: zodResolver(createLoggingSettingsFormSchema(config)),
    defaultValues: {
      ...settings,
      bufferBytes: String(settings.bufferBytes ?? ''),
      historySize: String(settings.historySize ?? ''),
    },
  });
  const { control } = form;
  const isBufferEnabled = useWatch({ control, name: 'isBufferEnabled' });
  return (
    <ChangeForm {...formProps} form={form} buildDesiredConfig={(values) => ({ ...config, settings: values })}>
      {settings.serverSeverity && (
        <SeverityField
          control={control}
          name="serverSeverity"
          label={t('managementAreas.logging.serverSeverity')}
        />
      )}
      <SourceInterfaceField
        control={control}
        name="sourceInterface"
        requiredVrfName={context.sourceVrfName}
      />
      <FormHeading text={t('managementAreas.logging.buffer')} />
      {!settings.isBufferEnabled && (
        <SwitchField
          control={control}
          name="isBufferEnabled"
          label={t('managementAreas.logging.bufferEnabled')}
        />
      )}
      {isBufferEnabled && (
        <>
          <TextField
            control={control}
            name="bufferBytes"
            label={t('managementAreas.logging.bufferSize')}
            hint={t('managementAreas.logging.bufferSizeHint', {
              min: MIN_BUFFER_BYTES,
              max: context.maxBufferBytes,
            })}
            keyboard="number"
          />
          <SeverityField
            control={control}
            name="bufferSeverity"
            label={t('managementAreas.logging.bufferSeverity')}
          />
        </>
      )}
      <FormHeading text={t('managementAreas.logging.history')} />
      <TextField
        control={control}
        name="historySize"
        label={t('managementAreas.logging.historySize')}
        hint={t('managementAreas.logging.historySizeHint')}
        keyboard="number"
      />
      <SeverityField
        control={control}
        name="historySeverity"
        label={t('managementAreas.logging.historySeverity')}
        hasDefaultOption
      />
    </ChangeForm>
  );
}
