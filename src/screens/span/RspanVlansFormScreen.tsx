import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { spanArea } from '../../lib/config/span/area';
import { setRemoteVlanIds, type SpanConfig } from '../../lib/config/span/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { useRemoteVlanOptions } from './useRemoteVlanOptions';

export function RspanVlansFormScreen() {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={spanArea} title={t('layer2Areas.span.remoteVlans')}>
      {(formProps) => <RspanVlansForm {...formProps} />}
    </AreaFormLoader>
  );
}

function RspanVlansForm(formProps: AreaFormProps<SpanConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const options = useRemoteVlanOptions();
  const form = useForm({ defaultValues: { vlanIds: config.settings.remoteVlanIds } });
  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ vlanIds }) => setRemoteVlanIds(config, vlanIds)}
    >
      <MultiSelectField
        control={form.control}
        name="vlanIds"
        label={t('vlans.title')}
        hint={t('layer2Areas.span.remoteVlansHint')}
        options={options}
      />
    </ChangeForm>
  );
}
