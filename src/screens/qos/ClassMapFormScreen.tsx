import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { getObject, setObject } from '../../lib/config/objectChanges';
import { qosArea } from '../../lib/config/qos/area';
import { createClassMapFormSchema } from '../../lib/config/qos/formSchemas';
import { createClassMap, type QosConfig } from '../../lib/config/qos/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { COS_OPTIONS, DSCP_OPTIONS } from './qosText';

export function ClassMapFormScreen({ route }: RouteProps<'ClassMapForm'>) {
  const { t } = useTranslation();
  const { className } = route.params;
  const title = className
    ? t('policyAreas.qos.classMaps.editTitle', { className })
    : t('policyAreas.qos.classMaps.newTitle');
  return (
    <AreaFormLoader area={qosArea} title={title}>
      {(formProps) => <ClassMapForm {...formProps} className={className} />}
    </AreaFormLoader>
  );
}

function ClassMapForm({ className, ...formProps }: AreaFormProps<QosConfig> & { className?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const isNew = className === undefined;
  const classMap = getObject(config.classMaps, className ?? '') ?? createClassMap();
  const form = useForm({
    resolver: zodResolver(createClassMapFormSchema(config, className)),
    defaultValues: { name: className ?? '', ...classMap },
  });
  const pickerProps = { control: form.control, placeholder: t('common.none') };

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setObject(config, 'classMaps', values.name, createClassMap(values))}
      section="classMaps"
      objectKey={className}
      deleteLabel={t('policyAreas.qos.classMaps.delete')}
    >
      {isNew && (
        <TextField
          control={form.control}
          name="name"
          label={t('common.name')}
          keyboard="name"
          isMono
          autoFocus
        />
      )}
      <SegmentedField
        control={form.control}
        name="matchType"
        label={t('policyAreas.qos.form.matchType')}
        options={(['any', 'all'] as const).map((value) => ({
          value,
          label: t(`policyAreas.qos.form.matchTypes.${value}`),
        }))}
      />
      <MultiSelectField
        {...pickerProps}
        name="dscpValues"
        label={t('policyAreas.qos.form.dscp')}
        options={DSCP_OPTIONS}
      />
      <MultiSelectField
        {...pickerProps}
        name="cosValues"
        label={t('policyAreas.qos.form.cos')}
        options={COS_OPTIONS}
      />
      <MultiSelectField
        {...pickerProps}
        name="aclNames"
        label={t('policyAreas.qos.form.aclNames')}
        options={config.context.aclNames.map((value) => ({ value, label: value }))}
        isMono
      />
      <UnmodelledConfig lines={classMap.unmodelledLines} />
    </ObjectForm>
  );
}
