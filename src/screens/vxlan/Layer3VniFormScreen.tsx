import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getObject, setObject } from '../../lib/config/objectChanges';
import { vxlanArea } from '../../lib/config/vxlan/area';
import {
  createLayer3FormSchema,
  getEvpnFormValues,
  removeLayer3Vni,
} from '../../lib/config/vxlan/formSchemas';
import { AUTO_VALUE, NO_EVPN_SETTINGS, type VxlanConfig } from '../../lib/config/vxlan/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { RouteProps } from '../navigation/routeParams';
import { EvpnFields } from './EvpnFields';
import { MappingFields } from './MappingFields';

export function Layer3VniFormScreen({ route }: RouteProps<'Layer3VniForm'>) {
  const { t } = useTranslation();
  const { vrfName } = route.params;
  const title = t('fabricAreas.vxlan.form.layer3Title', { vrfName });
  return (
    <AreaFormLoader area={vxlanArea} title={title}>
      {(formProps) => <Layer3VniForm {...formProps} vrfName={vrfName} />}
    </AreaFormLoader>
  );
}

function Layer3VniForm({ vrfName, ...formProps }: AreaFormProps<VxlanConfig> & { vrfName: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const { hasAutoValue, canChangeVrfDistinguisher, addressedVlanIds } = config.context;
  const vrf = getObject(config.vrfs, vrfName) ?? { layer3Vni: null, evpn: NO_EVPN_SETTINGS };
  const { layer3Vni, evpn } = vrf;
  const form = useForm({
    resolver: zodResolver(createLayer3FormSchema(config, vrfName)),
    defaultValues: {
      vni: String(layer3Vni?.vni ?? ''),
      vlanId: layer3Vni?.vlanId ?? null,
      evpn: getEvpnFormValues(evpn, !layer3Vni && hasAutoValue ? AUTO_VALUE : ''),
    },
  });

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setObject(config, 'vrfs', vrfName, values)}
      deletion={
        layer3Vni !== null && {
          label: t('fabricAreas.vxlan.form.deleteVni'),
          buildDesiredConfig: () => setObject(config, 'vrfs', vrfName, removeLayer3Vni(vrf)),
        }
      }
    >
      <FormProvider {...form}>
        <MappingFields
          config={config}
          mapping={layer3Vni}
          excludedVlanIds={addressedVlanIds}
          vlanHint={t('fabricAreas.vxlan.form.transitVlanHint')}
        />
        <EvpnFields
          hint={t(`fabricAreas.vxlan.form.${hasAutoValue ? 'autoHint' : 'explicitHint'}`)}
          isDistinguisherFixed={!canChangeVrfDistinguisher && evpn.routeDistinguisher !== null}
        />
      </FormProvider>
    </ChangeForm>
  );
}
