import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { fhrpArea } from '../../lib/config/fhrp/area';
import { createFhrpFormSchema } from '../../lib/config/fhrp/formSchema';
import {
  createDefaultGroup,
  type FhrpConfig,
  formatGroupName,
  setFhrpGroup,
} from '../../lib/config/fhrp/schema';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { getNetworkPrefix } from '../../lib/model/ipAddress';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { RoutedInterfaceField } from '../configure/RoutedInterfaceField';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';

const VERSION_OPTIONS = [1, 2].map((value) => ({ value, label: String(value) }));

export function FhrpGroupFormScreen({ route }: RouteProps<'FhrpGroupForm'>) {
  const { t } = useTranslation();
  const { groupKey } = route.params;
  const title = groupKey ? t('routingAreas.fhrp.title') : t('routingAreas.fhrp.form.newTitle');
  return (
    <AreaFormLoader area={fhrpArea} title={title}>
      {(formProps) => <GroupForm {...formProps} groupKey={groupKey} />}
    </AreaFormLoader>
  );
}

function useGroupForm(config: FhrpConfig, groupKey: string | undefined) {
  const group = groupKey ? config.groups[groupKey] : undefined;
  const form = useForm({
    resolver: zodResolver(createFhrpFormSchema(config, groupKey)),
    defaultValues: {
      protocol: group?.protocol ?? config.context.protocols[0] ?? 'hsrp',
      hsrpVersion: config.hsrpVersions[group?.interfaceName ?? ''] ?? 1,
      interfaceName: group?.interfaceName ?? '',
      groupId: String(group?.groupId ?? ''),
      virtualAddress: group?.virtualAddress ?? '',
      priority: String(group?.priority ?? ''),
      isPreemptEnabled: group?.isPreemptEnabled ?? true,
      helloIntervalMs: String(group?.helloIntervalMs ?? ''),
      holdTimeMs: String(group?.holdTimeMs ?? ''),
      isShutdown: group?.isShutdown ?? false,
    },
  });
  const { control, setValue } = form;
  const [protocol, interfaceName] = useWatch({ control, name: ['protocol', 'interfaceName'] });

  // A new group follows the version of the groups on its interface, which would otherwise restart.
  const hasHsrpGroups = Object.values(config.groups).some(
    (other) => other.protocol === 'hsrp' && other.interfaceName === interfaceName,
  );
  const runningVersion = hasHsrpGroups ? config.hsrpVersions[interfaceName] : undefined;
  useEffect(() => {
    if (runningVersion) setValue('hsrpVersion', runningVersion);
  }, [interfaceName, runningVersion, setValue]);

  return { form, group, protocol, interfaceName };
}

function GroupForm({ groupKey, ...formProps }: AreaFormProps<FhrpConfig> & { groupKey?: string }) {
  const { title, config } = formProps;
  const { t } = useTranslation();
  const { form, group, protocol, interfaceName } = useGroupForm(config, groupKey);
  const { control } = form;
  const { interfaceAddresses, protocols } = config.context;
  const isHsrp = protocol === 'hsrp';
  const defaults = createDefaultGroup({ protocol, interfaceName, groupId: 0 });
  const subnets = interfaceAddresses[interfaceName]?.map(getNetworkPrefix).join(', ');

  return (
    <ObjectForm
      {...formProps}
      title={
        group
          ? t('routingAreas.fhrp.objectName', {
              groupName: formatGroupName(group),
              interfaceName: abbreviateInterfaceName(interfaceName),
            })
          : title
      }
      form={form}
      buildDesiredConfig={(values) => setFhrpGroup(config, values)}
      section="groups"
      objectKey={groupKey}
      deleteLabel={t('routingAreas.fhrp.form.delete')}
    >
      {!group && (
        <>
          <SegmentedField
            control={control}
            name="protocol"
            label={t('routingAreas.fhrp.form.protocol')}
            hint={protocols.includes('hsrp') ? undefined : t('routingAreas.fhrp.form.hsrpUnlicensed')}
            options={protocols.map((value) => ({ value, label: t(`routingAreas.fhrp.protocols.${value}`) }))}
          />
          <FieldRow>
            <RoutedInterfaceField
              control={control}
              name="interfaceName"
              interfaceNames={Object.keys(interfaceAddresses)}
            />
            <TextField
              control={control}
              name="groupId"
              label={t('routingAreas.fhrp.form.group')}
              keyboard="number"
            />
          </FieldRow>
        </>
      )}
      <FieldRow weights={[2, 1]}>
        <TextField
          control={control}
          name="virtualAddress"
          label={t('routingAreas.fhrp.form.virtualAddress')}
          hint={subnets && t('routingAreas.fhrp.form.subnetHint', { subnets })}
          keyboard="address"
        />
        <TextField
          control={control}
          name="priority"
          label={t('routingAreas.fhrp.form.priority')}
          hint={t('routingAreas.fhrp.form.priorityHint')}
          placeholder={String(defaults.priority)}
          keyboard="number"
        />
      </FieldRow>
      <RowGroup>
        <SwitchField
          control={control}
          name="isPreemptEnabled"
          label={t('routingAreas.fhrp.form.preempt')}
          hint={t('routingAreas.fhrp.form.preemptHint')}
        />
        {!isHsrp && (
          <SwitchField
            control={control}
            name="isShutdown"
            label={t('routingAreas.fhrp.form.shutdown')}
            hint={t('routingAreas.fhrp.form.shutdownHint')}
          />
        )}
      </RowGroup>
      <FieldRow>
        <TextField
          control={control}
          name="helloIntervalMs"
          label={t(`routingAreas.fhrp.form.${isHsrp ? 'hello' : 'advertisement'}`)}
          placeholder={String(defaults.helloIntervalMs)}
          keyboard="number"
        />
        {isHsrp && (
          <TextField
            control={control}
            name="holdTimeMs"
            label={t('routingAreas.fhrp.form.hold')}
            placeholder={String(defaults.holdTimeMs)}
            keyboard="number"
          />
        )}
      </FieldRow>
      {isHsrp && (
        <SegmentedField
          control={control}
          name="hsrpVersion"
          label={t('routingAreas.fhrp.form.version')}
          hint={t('routingAreas.fhrp.form.versionHint')}
          options={VERSION_OPTIONS}
        />
      )}
      <UnmodelledConfig lines={group?.unmodelledLines ?? []} />
    </ObjectForm>
  );
}
