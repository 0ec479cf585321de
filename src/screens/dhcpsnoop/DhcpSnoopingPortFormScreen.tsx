import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { dhcpSnoopingArea } from '../../lib/config/dhcpsnoop/area';
import { type DhcpSnoopingConfig, snoopingPortFormSchema } from '../../lib/config/dhcpsnoop/schema';
import { setPorts } from '../../lib/config/shared/layer2Ports';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { PortsField } from '../configure/PortsField';
import type { RouteProps } from '../navigation/routeParams';

export function DhcpSnoopingPortFormScreen({ route }: RouteProps<'DhcpSnoopingPortForm'>) {
  const { t } = useTranslation();
  const { interfaceName } = route.params;
  const title = interfaceName ? abbreviateInterfaceName(interfaceName) : t('layer2Areas.dhcp.form.portTitle');
  return (
    <AreaFormLoader area={dhcpSnoopingArea} title={title}>
      {(formProps) => <SnoopingPortForm {...formProps} interfaceName={interfaceName} />}
    </AreaFormLoader>
  );
}

function SnoopingPortForm({
  interfaceName,
  ...formProps
}: AreaFormProps<DhcpSnoopingConfig> & { interfaceName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const port = interfaceName ? config.ports[interfaceName] : undefined;
  const form = useForm({
    resolver: zodResolver(snoopingPortFormSchema),
    defaultValues: {
      interfaceNames: interfaceName ? [interfaceName] : [],
      isTrusted: port?.isTrusted ?? false,
      rateLimit: String(port?.rateLimit ?? ''),
    },
  });

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ interfaceNames, ...settings }) => setPorts(config, interfaceNames, settings)}
    >
      {!port && (
        <PortsField
          control={form.control}
          name="interfaceNames"
          label={t('layer2Areas.ports')}
          interfaceNames={Object.keys(config.ports)}
        />
      )}
      <SwitchField
        control={form.control}
        name="isTrusted"
        label={t('layer2Areas.dhcp.trusted')}
        hint={t('layer2Areas.dhcp.form.trustedHint')}
      />
      {config.context.supportsRateLimit && (
        <TextField
          control={form.control}
          name="rateLimit"
          label={t('layer2Areas.dhcp.form.rateLimit')}
          placeholder={t('layer2Areas.dhcp.form.noLimit')}
          hint={t('layer2Areas.dhcp.form.rateLimitHint')}
          keyboard="number"
        />
      )}
    </ChangeForm>
  );
}
