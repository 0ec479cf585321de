import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { TextField } from '../../components/form/TextField';
import { fexArea } from '../../lib/config/fex/area';
import {
  createExtenderFormSchema,
  type FexConfig,
  isHostPort,
  isStaticallyPinned,
  setExtender,
} from '../../lib/config/fex/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { useInterfaceOptions } from '../configure/pickerOptions';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';

export function FexFormScreen({ route }: RouteProps<'FexForm'>) {
  const { t } = useTranslation();
  const { fexId } = route.params;
  const title =
    fexId === undefined ? t('fabricAreas.fex.form.newTitle') : t('fabricAreas.fex.objectName', { fexId });
  return (
    <AreaFormLoader area={fexArea} title={title}>
      {(formProps) => <FexForm {...formProps} fexId={fexId} />}
    </AreaFormLoader>
  );
}

function FexForm({ fexId, ...formProps }: AreaFormProps<FexConfig> & { fexId?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const extender = config.extenders[String(fexId)];
  const isPinned = extender !== undefined && isStaticallyPinned(extender);
  const portOptions = useInterfaceOptions('physical')
    .filter(({ value }) => !Object.keys(config.extenders).some((id) => isHostPort(value, id)))
    .filter(
      ({ value }) => extender?.portNames.includes(value) || !config.context.usedPortNames.includes(value),
    );
  const form = useForm({
    resolver: zodResolver(createExtenderFormSchema(config, fexId)),
    defaultValues: {
      fexId: String(fexId ?? ''),
      description: extender?.description ?? '',
      channelId: String(extender?.channelId ?? ''),
      portNames: extender?.portNames ?? [],
    },
  });
  const { control } = form;

  function suggestChannelId(fexIdText: string): void {
    if (!form.getFieldState('channelId').isTouched) form.setValue('channelId', fexIdText);
  }

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setExtender(config, values)}
      section="extenders"
      objectKey={fexId}
      deleteLabel={t('fabricAreas.fex.form.delete')}
    >
      {!extender && (
        <TextField
          control={control}
          name="fexId"
          label={t('fabricAreas.fex.form.id')}
          hint={t('fabricAreas.fex.form.idHint')}
          keyboard="number"
          autoFocus
          onChangeText={suggestChannelId}
        />
      )}
      <TextField control={control} name="description" label={t('common.description')} keyboard="name" />
      <MultiSelectField
        control={control}
        name="portNames"
        label={t('fabricAreas.fex.form.ports')}
        hint={t(isPinned ? 'fabricAreas.fex.form.pinnedHint' : 'fabricAreas.fex.form.portsHint')}
        options={portOptions}
        isDisabled={isPinned}
        isMono
      />
      {!extender?.channelId && !isPinned && (
        <TextField
          control={control}
          name="channelId"
          label={t('fabricAreas.fex.form.channel')}
          hint={t('fabricAreas.fex.form.channelHint')}
          keyboard="number"
        />
      )}
      <UnmodelledConfig lines={config.context.unmodelledLines[String(fexId)] ?? []} />
    </ObjectForm>
  );
}
