import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { bfdArea } from '../../lib/config/bfd/area';
import { createBfdInterfaceFormSchema, getTimerFieldValues } from '../../lib/config/bfd/formSchemas';
import type { BfdConfig } from '../../lib/config/bfd/schema';
import { setObject } from '../../lib/config/objectChanges';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { RoutedInterfaceField } from '../configure/RoutedInterfaceField';
import type { RouteProps } from '../navigation/routeParams';
import { BfdTimerFields, TIMER_FIELD_NAMES } from './BfdTimerFields';

export function BfdInterfaceFormScreen({ route }: RouteProps<'BfdInterfaceForm'>) {
  const { t } = useTranslation();
  const { interfaceName } = route.params;
  const title = interfaceName
    ? t('routingAreas.bfd.subjects.interface', { interfaceNames: abbreviateInterfaceName(interfaceName) })
    : t('routingAreas.bfd.form.newInterfaceTitle');
  return (
    <AreaFormLoader area={bfdArea} title={title}>
      {(formProps) => <InterfaceForm {...formProps} editedName={interfaceName} />}
    </AreaFormLoader>
  );
}

function InterfaceForm({ editedName, ...formProps }: AreaFormProps<BfdConfig> & { editedName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const currentSettings = editedName ? config.interfaces[editedName] : undefined;
  const form = useForm({
    resolver: zodResolver(createBfdInterfaceFormSchema(config)),
    defaultValues: {
      interfaceName: editedName ?? '',
      templateName: currentSettings?.templateName ?? '',
      ...getTimerFieldValues(currentSettings?.timers),
    },
  });
  const { control } = form;
  const templateName = useWatch({ control, name: 'templateName' });
  const templateOptions = Object.keys(config.templates).map((name) => ({ value: name, label: name }));
  const untimedNames = Object.keys(config.context.interfaceVrfs).filter((name) => !config.interfaces[name]);

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ interfaceName, settings }) =>
        setObject(config, 'interfaces', interfaceName, settings)
      }
      section="interfaces"
      objectKey={editedName}
      deleteLabel={t('routingAreas.bfd.form.deleteInterface')}
    >
      {!editedName && (
        <RoutedInterfaceField control={control} name="interfaceName" interfaceNames={untimedNames} />
      )}
      {templateOptions.length > 0 && (
        <SelectField
          control={control}
          name="templateName"
          label={t('routingAreas.bfd.form.template')}
          options={templateOptions}
          noneValue=""
        />
      )}
      {!templateName && <BfdTimerFields control={control} names={TIMER_FIELD_NAMES} />}
    </ObjectForm>
  );
}
