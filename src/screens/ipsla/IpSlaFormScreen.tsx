import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { ipSlaArea } from '../../lib/config/ipsla/area';
import { createIpSlaFormSchema, getIpSlaFormValues } from '../../lib/config/ipsla/formSchema';
import type { IpSlaConfig } from '../../lib/config/ipsla/schema';
import { setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { VrfField } from '../configure/VrfField';
import type { RouteProps } from '../navigation/routeParams';
import { ProbeFields, ProbeSummary } from './ProbeFields';

export function IpSlaFormScreen({ route }: RouteProps<'IpSlaForm'>) {
  const { t } = useTranslation();
  const { operationId } = route.params;
  const title = operationId
    ? t('routingAreas.ipSla.objectName', { id: operationId })
    : t('routingAreas.ipSla.form.newTitle');
  return (
    <AreaFormLoader area={ipSlaArea} title={title}>
      {(formProps) => <OperationForm {...formProps} operationId={operationId} />}
    </AreaFormLoader>
  );
}

function OperationForm({ operationId, ...formProps }: AreaFormProps<IpSlaConfig> & { operationId?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const currentOperation = operationId ? config.operations[operationId] : undefined;
  const form = useForm({
    resolver: zodResolver(createIpSlaFormSchema(config, operationId)),
    defaultValues: getIpSlaFormValues(config, operationId),
  });
  const { control } = form;
  const scheduleType = useWatch({ control, name: 'scheduleType' });
  const currentSchedule = currentOperation?.schedule;
  const scheduleTypes = [
    ...new Set(['forever', 'limited', 'stopped', currentSchedule?.type ?? 'forever'] as const),
  ];

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ id, operation }) => setObject(config, 'operations', id, operation)}
      section="operations"
      objectKey={operationId}
      deleteLabel={t('routingAreas.ipSla.form.delete')}
    >
      {currentOperation ? <ProbeSummary probe={currentOperation.probe} /> : <ProbeFields control={control} />}
      <FieldRow>
        <VrfField control={control} name="vrfName" />
        <TextField
          control={control}
          name="frequencySeconds"
          label={t('routingAreas.ipSla.form.frequency')}
          keyboard="number"
        />
      </FieldRow>
      <FieldRow>
        {(['timeout', 'threshold'] as const).map((timer) => (
          <TextField
            key={timer}
            control={control}
            name={`${timer}Ms`}
            label={t(`routingAreas.ipSla.form.${timer}`)}
            placeholder={t('configure.automatic')}
            keyboard="number"
          />
        ))}
      </FieldRow>
      <SegmentedField
        control={control}
        name="scheduleType"
        label={t('routingAreas.ipSla.form.schedule')}
        hint={
          scheduleType === 'custom' && currentSchedule?.type === 'custom' ? currentSchedule.text : undefined
        }
        options={scheduleTypes.map((value) => ({
          value,
          label: t(`routingAreas.ipSla.form.schedules.${value}`),
        }))}
      />
      {scheduleType === 'limited' && (
        <TextField
          control={control}
          name="lifeSeconds"
          label={t('routingAreas.ipSla.form.life')}
          keyboard="number"
        />
      )}
      <UnmodelledConfig lines={currentOperation?.unmodelledLines ?? []} />
    </ObjectForm>
  );
}
