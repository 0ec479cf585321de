import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { dhcpSnoopingArea } from '../../lib/config/dhcpsnoop/area';
import {
  applySnoopingForm,
  type DhcpSnoopingConfig,
  listTrustedPortNames,
  snoopingFormSchema,
} from '../../lib/config/dhcpsnoop/schema';
import { describeVlanList } from '../../lib/model/vlanList';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { PortsField } from '../configure/PortsField';

export function DhcpSnoopingFormScreen() {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={dhcpSnoopingArea} title={t('layer2Areas.dhcp.form.title')}>
      {(formProps) => <SnoopingForm {...formProps} />}
    </AreaFormLoader>
  );
}

/** It includes the trusted ports, so that one change can turn snooping on safely. */
function SnoopingForm(formProps: AreaFormProps<DhcpSnoopingConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const settings = config.settings.global;
  const form = useForm({
    resolver: zodResolver(snoopingFormSchema),
    defaultValues: {
      ...settings,
      vlanIds: describeVlanList(settings.vlanIds),
      trustedPortNames: listTrustedPortNames(config),
    },
  });

  return (
    <ChangeForm {...formProps} form={form} buildDesiredConfig={(values) => applySnoopingForm(config, values)}>
      <SwitchField control={form.control} name="isEnabled" label={t('layer2Areas.dhcp.title')} />
      <TextField
        control={form.control}
        name="vlanIds"
        label={t('layer2Areas.dhcp.vlans')}
        hint={t('layer2Areas.dhcp.form.vlansHint')}
        keyboard="list"
      />
      <PortsField
        control={form.control}
        name="trustedPortNames"
        label={t('layer2Areas.dhcp.form.trustedPorts')}
        hint={t('layer2Areas.dhcp.form.trustedPortsHint')}
        interfaceNames={Object.keys(config.ports)}
      />
      <SwitchField
        control={form.control}
        name="insertsOption82"
        label={t('layer2Areas.dhcp.option82')}
        hint={t('layer2Areas.dhcp.form.option82Hint')}
      />
    </ChangeForm>
  );
}
