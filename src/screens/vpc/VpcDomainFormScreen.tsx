import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { vpcArea } from '../../lib/config/vpc/area';
import {
  DEFAULT_KEEPALIVE_VRF,
  DEFAULT_ROLE_PRIORITY,
  domainFormSchema,
  setDomain,
  type VpcConfig,
} from '../../lib/config/vpc/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { useVrfOptions } from '../configure/pickerOptions';
import { useFreeChannelOptions } from './useFreeChannelOptions';

export function VpcDomainFormScreen() {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={vpcArea} title={t('fabricAreas.vpc.title')}>
      {(formProps) => <DomainForm {...formProps} />}
    </AreaFormLoader>
  );
}

function DomainForm(formProps: AreaFormProps<VpcConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const [domainId, domain] = Object.entries(config.domains)[0] ?? [];
  const channelOptions = useFreeChannelOptions(config, domain?.peerLinkName);
  const vrfOptions = useVrfOptions();
  const form = useForm({
    resolver: zodResolver(domainFormSchema),
    defaultValues: {
      domainId: domainId ?? '',
      rolePriority: String(domain?.rolePriority ?? ''),
      destination: domain?.keepalive?.destination ?? '',
      source: domain?.keepalive?.source ?? '',
      vrfName: domain?.keepalive?.vrfName ?? DEFAULT_KEEPALIVE_VRF,
      peerLinkName: domain?.peerLinkName ?? null,
      hasPeerGateway: domain?.hasPeerGateway ?? true,
      hasAutoRecovery: domain?.hasAutoRecovery ?? true,
    },
  });
  const { control } = form;

  return (
    <ObjectForm
      {...formProps}
      title={domainId ? t('fabricAreas.vpc.domainName', { domainId }) : t('fabricAreas.vpc.form.newDomain')}
      form={form}
      buildDesiredConfig={(values) => setDomain(config, values)}
      section="domains"
      objectKey={domainId}
      deleteLabel={t('fabricAreas.vpc.form.deleteDomain')}
    >
      {!domain && (
        <TextField
          control={control}
          name="domainId"
          label={t('fabricAreas.vpc.form.domainId')}
          hint={t('fabricAreas.vpc.form.domainIdHint')}
          keyboard="number"
          autoFocus
        />
      )}
      <TextField
        control={control}
        name="rolePriority"
        label={t('fabricAreas.vpc.form.rolePriority')}
        hint={t('fabricAreas.vpc.form.rolePriorityHint')}
        placeholder={String(DEFAULT_ROLE_PRIORITY)}
        keyboard="number"
      />
      <SelectField
        control={control}
        name="peerLinkName"
        label={t('fabricAreas.vpc.peerLink')}
        hint={t('fabricAreas.vpc.form.peerLinkHint')}
        options={channelOptions}
        noneValue={null}
        isMono
      />
      <TextField
        control={control}
        name="destination"
        label={t('fabricAreas.vpc.form.destination')}
        hint={t('fabricAreas.vpc.form.destinationHint')}
        keyboard="address"
      />
      <TextField
        control={control}
        name="source"
        label={t('fabricAreas.vpc.form.source')}
        hint={t('fabricAreas.vpc.form.sourceHint')}
        keyboard="address"
      />
      <SelectField
        control={control}
        name="vrfName"
        label={t('fabricAreas.vpc.form.vrf')}
        options={vrfOptions}
        isMono
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="hasPeerGateway"
          label={t('fabricAreas.vpc.form.peerGateway')}
          hint={t('fabricAreas.vpc.form.peerGatewayHint')}
        />
        <SwitchField
          control={control}
          name="hasAutoRecovery"
          label={t('fabricAreas.vpc.form.autoRecovery')}
          hint={t('fabricAreas.vpc.form.autoRecoveryHint')}
        />
      </RowGroup>
    </ObjectForm>
  );
}
