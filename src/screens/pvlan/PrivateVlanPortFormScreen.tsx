import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { getOptionLabel, type Option } from '../../components/option';
import { privateVlanArea } from '../../lib/config/pvlan/area';
import {
  createPrivatePortFormSchema,
  listVlanIdsOfType,
  PRIVATE_PORT_MODES,
  type PrivateVlanConfig,
} from '../../lib/config/pvlan/schema';
import { setPorts } from '../../lib/config/shared/layer2Ports';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { useVlanOptions } from '../configure/pickerOptions';
import { PortsField } from '../configure/PortsField';
import type { RouteProps } from '../navigation/routeParams';

export function PrivateVlanPortFormScreen({ route }: RouteProps<'PrivateVlanPortForm'>) {
  const { t } = useTranslation();
  const { interfaceName } = route.params;
  const title = interfaceName
    ? abbreviateInterfaceName(interfaceName)
    : t('layer2Areas.pvlan.form.portTitle');
  return (
    <AreaFormLoader area={privateVlanArea} title={title}>
      {(formProps) => <PrivatePortForm {...formProps} interfaceName={interfaceName} />}
    </AreaFormLoader>
  );
}

function PrivatePortForm({
  interfaceName,
  ...formProps
}: AreaFormProps<PrivateVlanConfig> & { interfaceName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const vlanOptions = useVlanOptions();
  const isNew = interfaceName === undefined;
  const currentPort = isNew ? undefined : config.ports[interfaceName];
  const primaryVlanIds = listVlanIdsOfType(config, 'primary');
  const form = useForm({
    resolver: zodResolver(createPrivatePortFormSchema(config)),
    defaultValues: {
      interfaceNames: isNew ? [] : [interfaceName],
      mode: currentPort?.mode ?? 'host',
      primaryVlanId: currentPort?.primaryVlanId ?? primaryVlanIds[0] ?? null,
      hostVlanId: currentPort?.secondaryVlanIds[0] ?? null,
      mappedVlanIds: currentPort?.secondaryVlanIds ?? [],
    },
  });
  const { control } = form;
  const [mode, primaryVlanId] = useWatch({ control, name: ['mode', 'primaryVlanId'] });
  const secondaryVlanIds =
    primaryVlanId === null ? [] : (config.vlans[primaryVlanId]?.secondaryVlanIds ?? []);

  function createVlanOption(vlanId: number): Option {
    const type = config.vlans[vlanId]?.type;
    return {
      value: vlanId,
      label: getOptionLabel(vlanOptions, vlanId),
      detail: type && t(`layer2Areas.pvlan.types.${type}`),
    };
  }

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ interfaceNames, port }) => setPorts(config, interfaceNames, port)}
      section="ports"
      objectKey={interfaceName}
      deleteLabel={t('layer2Areas.pvlan.form.removePort')}
    >
      {isNew && (
        <PortsField
          control={control}
          name="interfaceNames"
          label={t('layer2Areas.ports')}
          interfaceNames={[...config.context.accessPortNames, ...Object.keys(config.ports)]}
        />
      )}
      <SegmentedField
        control={control}
        name="mode"
        label={t('layer2Areas.pvlan.form.mode')}
        hint={t(`layer2Areas.pvlan.modeHints.${mode}`)}
        options={PRIVATE_PORT_MODES.map((value) => ({ value, label: t(`layer2Areas.pvlan.modes.${value}`) }))}
      />
      <SelectField
        control={control}
        name="primaryVlanId"
        label={t('layer2Areas.pvlan.form.primaryVlan')}
        options={primaryVlanIds.map(createVlanOption)}
      />
      {mode === 'host' ? (
        <SelectField
          control={control}
          name="hostVlanId"
          label={t('layer2Areas.pvlan.form.secondaryVlan')}
          options={secondaryVlanIds.map(createVlanOption)}
        />
      ) : (
        <MultiSelectField
          control={control}
          name="mappedVlanIds"
          label={t('layer2Areas.pvlan.form.secondaryVlans')}
          options={secondaryVlanIds.map(createVlanOption)}
        />
      )}
    </ObjectForm>
  );
}
