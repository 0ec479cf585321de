import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { setObject } from '../../lib/config/objectChanges';
import { vpcArea } from '../../lib/config/vpc/area';
import { createMemberFormSchema, type VpcConfig } from '../../lib/config/vpc/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import type { RouteProps } from '../navigation/routeParams';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFreeChannelOptions } from './useFreeChannelOptions';

export function VpcMemberFormScreen({ route }: RouteProps<'VpcMemberForm'>) {
  const { t } = useTranslation();
  const { vpcId } = route.params;
  const title =
    vpcId === undefined ? t('fabricAreas.vpc.form.newMember') : t('fabricAreas.vpc.memberName', { vpcId });
  return (
    <AreaFormLoader area={vpcArea} title={title}>
      {(formProps) => <MemberForm {...formProps} vpcId={vpcId} />}
    </AreaFormLoader>
  );
}

function MemberForm({ vpcId, ...formProps }: AreaFormProps<VpcConfig> & { vpcId?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = config.members[String(vpcId)];
  const channelOptions = useFreeChannelOptions(config, member?.interfaceName);
  const form = useForm({
    resolver: zodResolver(createMemberFormSchema(config, vpcId)),
    defaultValues: { vpcId: String(vpcId ?? ''), interfaceName: member?.interfaceName ?? '' },
  });

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) =>
        setObject(config, 'members', String(values.vpcId), { interfaceName: values.interfaceName })
      }
      section="members"
      objectKey={vpcId}
      deleteLabel={t('fabricAreas.vpc.form.deleteMember')}
    >
      {channelOptions.length === 0 && (
        <Callout
          icon={Info}
          tone="accent"
          title={t('fabricAreas.vpc.form.noFreeChannel')}
          detail={t('fabricAreas.vpc.form.noFreeChannelDetail')}
          action={{
            label: t('fabricAreas.vpc.form.openChannels'),
            onPress: () => navigation.replace('ConfigArea', { areaId: 'portchannel' }),
          }}
        />
      )}
      <SelectField
        control={form.control}
        name="interfaceName"
        label={t('fabricAreas.vpc.form.channel')}
        options={channelOptions}
        isDisabled={channelOptions.length === 0}
        isMono
      />
      {!member && (
        <TextField
          control={form.control}
          name="vpcId"
          label={t('fabricAreas.vpc.form.vpcId')}
          hint={t('fabricAreas.vpc.form.vpcIdHint')}
          keyboard="number"
        />
      )}
    </ObjectForm>
  );
}
