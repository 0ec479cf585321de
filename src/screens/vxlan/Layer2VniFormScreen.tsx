import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { setObject } from '../../lib/config/objectChanges';
import { vxlanArea } from '../../lib/config/vxlan/area';
import { createLayer2FormSchema, getEvpnFormValues } from '../../lib/config/vxlan/formSchemas';
import { AUTO_VALUE, NO_EVPN_SETTINGS, NVE_NAME, type VxlanConfig } from '../../lib/config/vxlan/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import type { RouteProps } from '../navigation/routeParams';
import { EvpnFields } from './EvpnFields';
import { MappingFields } from './MappingFields';

export function Layer2VniFormScreen({ route }: RouteProps<'Layer2VniForm'>) {
  const { t } = useTranslation();
  const { vni } = route.params;
  const title =
    vni === undefined ? t('fabricAreas.vxlan.form.newLayer2') : t('fabricAreas.vxlan.vniName', { vni });
  return (
    <AreaFormLoader area={vxlanArea} title={title}>
      {(formProps) => <Layer2VniForm {...formProps} vni={vni} />}
    </AreaFormLoader>
  );
}

function Layer2VniForm({ vni, ...formProps }: AreaFormProps<VxlanConfig> & { vni?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const { hasAutoValue } = config.context;
  const layer2Vni = config.layer2Vnis[String(vni)];
  const usesEvpn = config.endpoints[NVE_NAME]?.usesEvpn;
  const ingressType = usesEvpn ? 'bgp' : 'static';
  const replication = layer2Vni?.replication;
  const currentType = replication?.type ?? ingressType;
  const form = useForm({
    resolver: zodResolver(createLayer2FormSchema(config, vni)),
    defaultValues: {
      vni: String(vni ?? ''),
      vlanId: layer2Vni?.vlanId ?? null,
      replication: {
        type: currentType,
        group: replication?.type === 'multicast' ? replication.group : '',
        peerAddresses: replication?.type === 'static' ? replication.peerAddresses.join(', ') : '',
      },
      evpn: getEvpnFormValues(
        layer2Vni?.evpn ?? NO_EVPN_SETTINGS,
        !layer2Vni && usesEvpn && hasAutoValue ? AUTO_VALUE : '',
      ),
    },
  });
  const { control } = form;
  const replicationType = useWatch({ control, name: 'replication.type' });

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ vni: enteredVni, ...settings }) =>
        setObject(config, 'layer2Vnis', String(enteredVni), settings)
      }
      section="layer2Vnis"
      objectKey={vni}
      deleteLabel={t('fabricAreas.vxlan.form.deleteVni')}
    >
      <FormProvider {...form}>
        <MappingFields config={config} mapping={layer2Vni} />
        <SegmentedField
          control={control}
          name="replication.type"
          label={t('fabricAreas.vxlan.form.replication')}
          hint={t('fabricAreas.vxlan.form.replicationHint')}
          options={[...new Set([ingressType, 'multicast', currentType] as const)].map((value) => ({
            value,
            label: t(`fabricAreas.vxlan.replicationTypes.${value}`),
          }))}
        />
        {replicationType === 'multicast' && (
          <TextField
            control={control}
            name="replication.group"
            label={t('fabricAreas.vxlan.form.group')}
            keyboard="address"
          />
        )}
        {replicationType === 'static' && (
          <TextField
            control={control}
            name="replication.peerAddresses"
            label={t('fabricAreas.vxlan.form.peers')}
            hint={t('fabricAreas.vxlan.form.peersHint')}
            keyboard="list"
          />
        )}
        {usesEvpn && (
          <EvpnFields hint={t(`fabricAreas.vxlan.form.${hasAutoValue ? 'autoHint' : 'derivedHint'}`)} />
        )}
      </FormProvider>
    </ObjectForm>
  );
}
