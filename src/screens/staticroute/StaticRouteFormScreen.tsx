import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { useIpInterfaces } from '../../hooks/useIpInterfaces';
import { staticRouteArea } from '../../lib/config/staticroute/area';
import {
  createStaticRouteFormSchema,
  DEFAULT_DISTANCE,
  DISCARD_INTERFACE_NAME,
  setStaticRoute,
  type StaticRouteConfig,
} from '../../lib/config/staticroute/schema';
import { DEFAULT_VRF_NAME } from '../../lib/model/layer3';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { RoutedInterfaceField } from '../configure/RoutedInterfaceField';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { VrfField } from '../configure/VrfField';
import type { RouteProps } from '../navigation/routeParams';

export function StaticRouteFormScreen({ route }: RouteProps<'StaticRouteForm'>) {
  const { t } = useTranslation();
  const { routeKey } = route.params;
  const title = t(`routingAreas.staticRoute.form.${routeKey ? 'editTitle' : 'newTitle'}`);
  return (
    <AreaFormLoader area={staticRouteArea} title={title}>
      {(formProps) => <StaticRouteForm {...formProps} routeKey={routeKey} />}
    </AreaFormLoader>
  );
}

function StaticRouteForm({
  routeKey,
  ...formProps
}: AreaFormProps<StaticRouteConfig> & { routeKey?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const route = routeKey ? config.routes[routeKey] : undefined;
  const form = useForm({
    resolver: zodResolver(createStaticRouteFormSchema(config, routeKey)),
    defaultValues: {
      vrfName: route?.vrfName ?? DEFAULT_VRF_NAME,
      prefix: route?.prefix ?? '',
      interfaceName: route?.interfaceName ?? '',
      nextHop: route?.nextHop ?? '',
      distance: String(route?.distance ?? DEFAULT_DISTANCE),
      name: route?.name ?? '',
      tag: String(route?.tag ?? ''),
    },
  });
  const { control } = form;
  const selectedVrfName = useWatch({ control, name: 'vrfName' });
  const vrfInterfaces = useIpInterfaces().data?.filter(({ vrfName }) => vrfName === selectedVrfName) ?? [];
  const unmodelledLines = route?.unmodelledLines ?? [];
  const pathProps = { control, isDisabled: unmodelledLines.length > 0 };

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setStaticRoute(config, values, routeKey)}
      section="routes"
      objectKey={routeKey}
      deleteLabel={t('routingAreas.staticRoute.form.delete')}
    >
      <TextField
        {...pathProps}
        name="prefix"
        label={t('routingAreas.staticRoute.form.destination')}
        hint={t('routingAreas.staticRoute.form.destinationHint')}
        keyboard="address"
        autoFocus={!route}
      />
      <TextField {...pathProps} name="nextHop" label={t('routingAreas.nextHop')} keyboard="address" />
      <FieldRow>
        <VrfField {...pathProps} name="vrfName" />
        <RoutedInterfaceField
          {...pathProps}
          name="interfaceName"
          interfaceNames={vrfInterfaces.map(({ interfaceName }) => interfaceName)}
          extraOptions={[
            {
              value: DISCARD_INTERFACE_NAME,
              label: DISCARD_INTERFACE_NAME,
              detail: t('routingAreas.staticRoute.form.discard'),
            },
          ]}
          noneValue=""
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="distance"
          label={t('routingAreas.staticRoute.form.distance')}
          hint={t('routingAreas.staticRoute.form.distanceHint')}
          keyboard="number"
        />
        <TextField
          control={control}
          name="tag"
          label={t('routingAreas.staticRoute.form.tag')}
          placeholder={t('routingAreas.optional')}
          keyboard="number"
        />
      </FieldRow>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('routingAreas.optional')}
        keyboard="name"
        isMono
      />
      {pathProps.isDisabled && <Footnote icon={Lock} text={t('routingAreas.staticRoute.form.fixedPath')} />}
      <UnmodelledConfig lines={unmodelledLines} />
    </ObjectForm>
  );
}
