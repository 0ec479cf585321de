import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { multicastArea } from '../../lib/config/multicast/area';
import {
  createRendezvousPointFormSchema,
  type MulticastConfig,
  setRendezvousPoint,
} from '../../lib/config/multicast/schema';
import { DEFAULT_VRF_NAME } from '../../lib/model/layer3';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { VrfField } from '../configure/VrfField';
import type { RouteProps } from '../navigation/routeParams';
import { GroupsField } from './GroupsField';

export function RendezvousPointFormScreen({ route }: RouteProps<'RendezvousPointForm'>) {
  const { t } = useTranslation();
  const { pointKey = '' } = route.params;
  const title = t(pointKey ? 'fabricAreas.multicast.form.editPoint' : 'fabricAreas.multicast.form.newPoint');
  return (
    <AreaFormLoader area={multicastArea} title={title}>
      {(formProps) => <PointForm {...formProps} pointKey={pointKey} />}
    </AreaFormLoader>
  );
}

function PointForm({ pointKey, ...formProps }: AreaFormProps<MulticastConfig> & { pointKey: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const point = config.rendezvousPoints[pointKey];
  const form = useForm({
    resolver: zodResolver(createRendezvousPointFormSchema(config)),
    defaultValues: {
      vrfName: point?.vrfName ?? DEFAULT_VRF_NAME,
      address: point?.address ?? '',
      groups: point?.groups ?? '',
    },
  });

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setRendezvousPoint(config, values, pointKey)}
      section="rendezvousPoints"
      objectKey={pointKey}
      deleteLabel={t('fabricAreas.multicast.form.deletePoint')}
    >
      <TextField
        control={form.control}
        name="address"
        label={t('fabricAreas.multicast.form.address')}
        keyboard="address"
        autoFocus={!point}
      />
      <GroupsField
        control={form.control}
        name="groups"
        context={config.context}
        hint={t(`fabricAreas.multicast.form.pointGroupsHint.${config.context.groupSyntax}`)}
      />
      <VrfField control={form.control} name="vrfName" isMono />
    </ObjectForm>
  );
}
