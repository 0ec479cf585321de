import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { getObject } from '../../lib/config/objectChanges';
import { qosArea } from '../../lib/config/qos/area';
import { createClassFormValues, createPolicyMapFormSchema } from '../../lib/config/qos/formSchemas';
import {
  createPolicyMap,
  getAttachmentKey,
  listAttachments,
  type QosConfig,
  removePolicyMap,
  setPolicyMap,
} from '../../lib/config/qos/schema';
import { DIRECTIONS, groupByDirection } from '../../lib/config/shared/direction';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { DirectionField } from '../configure/DirectionField';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { PolicyClassFields } from './PolicyClassFields';

export function PolicyMapFormScreen({ route }: RouteProps<'PolicyMapForm'>) {
  const { t } = useTranslation();
  const { policyName } = route.params;
  const title = policyName
    ? t('policyAreas.qos.policyMaps.editTitle', { policyName })
    : t('policyAreas.qos.policyMaps.newTitle');
  return (
    <AreaFormLoader area={qosArea} title={title}>
      {(formProps) => <PolicyMapForm {...formProps} policyName={policyName} />}
    </AreaFormLoader>
  );
}

function PolicyMapForm({ policyName, ...formProps }: AreaFormProps<QosConfig> & { policyName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const isNew = policyName === undefined;
  const name = policyName ?? '';
  const { classes, unmodelledLines } = getObject(config.policyMaps, name) ?? createPolicyMap([]);
  const form = useForm({
    resolver: zodResolver(createPolicyMapFormSchema(config, policyName)),
    defaultValues: {
      name,
      classes: classes.map(createClassFormValues),
      interfaceNames: groupByDirection(listAttachments(config, name)),
    },
  });

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) =>
        setPolicyMap(
          config,
          values.name,
          createPolicyMap(values.classes, unmodelledLines),
          values.interfaceNames,
        )
      }
      deletion={
        !isNew && {
          label: t('policyAreas.qos.policyMaps.delete'),
          buildDesiredConfig: () => removePolicyMap(config, policyName),
        }
      }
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
      {DIRECTIONS.map((direction) => (
        <DirectionField
          key={direction}
          control={form.control}
          name={`interfaceNames.${direction}`}
          direction={direction}
          eligibleNames={config.context.attachableInterfaces[direction]}
          findReplacedName={(interfaceName) => {
            const attachedName =
              config.attachments[getAttachmentKey({ interfaceName, direction })]?.policyName;
            return attachedName === policyName ? undefined : attachedName;
          }}
        />
      ))}
      <PolicyClassFields control={form.control} classMaps={config.classMaps} />
      <UnmodelledConfig lines={unmodelledLines} />
    </ChangeForm>
  );
}
