import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RadioCardField } from '../../components/form/RadioCardField';
import { TextField } from '../../components/form/TextField';
import { setPorts } from '../../lib/config/shared/layer2Ports';
import { stpArea } from '../../lib/config/stp/area';
import {
  createStpPortFormSchema,
  DEFAULT_STP_PORT,
  GUARDS,
  type StpConfig,
} from '../../lib/config/stp/schema';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { PortsField } from '../configure/PortsField';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';

export function StpPortFormScreen({ route }: RouteProps<'StpPortForm'>) {
  const { t } = useTranslation();
  const { interfaceName } = route.params;
  const title = interfaceName ? abbreviateInterfaceName(interfaceName) : t('layer2Areas.stp.form.portTitle');
  return (
    <AreaFormLoader area={stpArea} title={title}>
      {(formProps) => <StpPortForm {...formProps} interfaceName={interfaceName} />}
    </AreaFormLoader>
  );
}

function StpPortForm({ interfaceName, ...formProps }: AreaFormProps<StpConfig> & { interfaceName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const port = interfaceName ? config.ports[interfaceName] : undefined;
  const editedNames = interfaceName ? [interfaceName] : [];
  const form = useForm({
    resolver: zodResolver(createStpPortFormSchema(config)),
    defaultValues: {
      interfaceNames: editedNames,
      cost: String(port?.cost ?? ''),
      guard: port?.guard ?? ('default' as const),
    },
  });

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ interfaceNames, ...settings }) => setPorts(config, interfaceNames, settings)}
      deletion={
        port && {
          label: t('layer2Areas.stp.form.resetPort'),
          buildDesiredConfig: () => setPorts(config, editedNames, DEFAULT_STP_PORT),
        }
      }
    >
      {!port && (
        <PortsField
          control={form.control}
          name="interfaceNames"
          label={t('layer2Areas.ports')}
          interfaceNames={Object.keys(config.ports)}
        />
      )}
      <TextField
        control={form.control}
        name="cost"
        label={t('layer2Areas.stp.form.cost')}
        placeholder={t('configure.automatic')}
        hint={t('layer2Areas.stp.form.costHint')}
        keyboard="number"
      />
      <RadioCardField
        control={form.control}
        name="guard"
        label={t('layer2Areas.stp.form.guard')}
        options={(['default', ...GUARDS] as const).map((guard) => ({
          value: guard,
          label: t(`layer2Areas.stp.guards.${guard}`),
          detail: t(`layer2Areas.stp.form.guardDetails.${guard}`),
        }))}
      />
      <UnmodelledConfig lines={editedNames.flatMap((name) => config.context.portOverrides[name] ?? [])} />
    </ChangeForm>
  );
}
