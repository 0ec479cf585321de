import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { RowGroup } from '../../components/RowGroup';
import { setObject } from '../../lib/config/objectChanges';
import { vxlanArea } from '../../lib/config/vxlan/area';
import { nveFormSchema } from '../../lib/config/vxlan/formSchemas';
import { NVE_NAME, type VxlanConfig } from '../../lib/config/vxlan/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { useInterfaceOptions } from '../configure/pickerOptions';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';

export function NveFormScreen() {
  const { t } = useTranslation();
  const title = t('fabricAreas.vxlan.form.nveTitle');
  return (
    <AreaFormLoader area={vxlanArea} title={title}>
      {(formProps) => <NveForm {...formProps} />}
    </AreaFormLoader>
  );
}

function NveForm(formProps: AreaFormProps<VxlanConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const nve = config.endpoints[NVE_NAME];
  const canUseEvpn = config.context.isEvpnRunning || nve?.usesEvpn === true;
  const loopbackOptions = useInterfaceOptions('loopback');
  const form = useForm({
    resolver: zodResolver(nveFormSchema),
    defaultValues: {
      sourceInterfaceName: nve?.sourceInterfaceName ?? '',
      isEnabled: nve?.isEnabled ?? true,
      usesEvpn: nve?.usesEvpn ?? canUseEvpn,
    },
  });

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setObject(config, 'endpoints', NVE_NAME, values)}
      section="endpoints"
      objectKey={NVE_NAME}
      deleteLabel={t('fabricAreas.vxlan.form.deleteNve')}
    >
      <SelectField
        control={form.control}
        name="sourceInterfaceName"
        label={t('fabricAreas.vxlan.form.source')}
        hint={t(`fabricAreas.vxlan.form.${loopbackOptions.length > 0 ? 'sourceHint' : 'noLoopback'}`)}
        options={loopbackOptions}
        isMono
      />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="isEnabled"
          label={t('common.enabled')}
          hint={t('fabricAreas.vxlan.form.enabledHint')}
        />
        {canUseEvpn && (
          <SwitchField
            control={form.control}
            name="usesEvpn"
            label={t('fabricAreas.vxlan.evpn')}
            hint={t('fabricAreas.vxlan.form.evpnHint')}
          />
        )}
      </RowGroup>
      {!canUseEvpn && <Footnote text={t('fabricAreas.vxlan.form.evpnUnavailable')} />}
      <UnmodelledConfig lines={config.context.unmodelledLines} />
    </ObjectForm>
  );
}
