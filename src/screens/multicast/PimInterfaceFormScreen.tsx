import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { multicastArea } from '../../lib/config/multicast/area';
import {
  DEFAULT_DR_PRIORITY,
  interfaceFormSchema,
  type MulticastConfig,
  setPimInterface,
} from '../../lib/config/multicast/schema';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { useNamedInterfaceOptions } from '../configure/pickerOptions';
import type { RouteProps } from '../navigation/routeParams';

export function PimInterfaceFormScreen({ route }: RouteProps<'PimInterfaceForm'>) {
  const { t } = useTranslation();
  const { interfaceName = '' } = route.params;
  const title = interfaceName
    ? t('fabricAreas.multicast.interfaceName', { interfaceName: abbreviateInterfaceName(interfaceName) })
    : t('fabricAreas.multicast.form.newInterface');
  return (
    <AreaFormLoader area={multicastArea} title={title}>
      {(formProps) => <PimInterfaceForm {...formProps} interfaceName={interfaceName} />}
    </AreaFormLoader>
  );
}

function PimInterfaceForm({
  interfaceName,
  ...formProps
}: AreaFormProps<MulticastConfig> & { interfaceName: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const pimInterface = config.interfaces[interfaceName];
  const { mode = 'sparse', drPriority } = pimInterface ?? {};
  const interfaceOptions = useNamedInterfaceOptions(
    Object.keys(config.context.interfaceVrfNames).filter((name) => !config.interfaces[name]),
  );
  const form = useForm({
    resolver: zodResolver(interfaceFormSchema),
    defaultValues: { interfaceName, mode, drPriority: String(drPriority ?? '') },
  });

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setPimInterface(config, values)}
      section="interfaces"
      objectKey={interfaceName}
      deleteLabel={t('fabricAreas.multicast.form.deleteInterface')}
    >
      {!pimInterface && (
        <SelectField
          control={form.control}
          name="interfaceName"
          label={t('configure.interface')}
          hint={t('fabricAreas.multicast.form.interfaceHint')}
          options={interfaceOptions}
          isMono
        />
      )}
      <SegmentedField
        control={form.control}
        name="mode"
        label={t('fabricAreas.multicast.form.mode')}
        hint={t('fabricAreas.multicast.form.modeHint')}
        options={[...new Set(['sparse', 'passive', mode] as const)].map((value) => ({
          value,
          label: t(`fabricAreas.multicast.modes.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="drPriority"
        label={t('fabricAreas.multicast.form.drPriority')}
        hint={t('fabricAreas.multicast.form.drPriorityHint')}
        placeholder={String(DEFAULT_DR_PRIORITY)}
        keyboard="number"
      />
    </ObjectForm>
  );
}
