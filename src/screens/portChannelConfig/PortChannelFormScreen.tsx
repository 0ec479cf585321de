import { zodResolver } from '@hookform/resolvers/zod';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { RadioCardField } from '../../components/form/RadioCardField';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { setObject } from '../../lib/config/objectChanges';
import { portChannelArea } from '../../lib/config/portchannel/area';
import { describeMismatch, listChannelChanges } from '../../lib/config/portchannel/channelChanges';
import {
  createChannelFormSchema,
  createChannelSettings,
  findChannelIds,
  findUnusedChannelId,
  getChannelMode,
  type PortChannelConfig,
} from '../../lib/config/portchannel/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { useInterfaceOptions } from '../configure/pickerOptions';
import type { RouteProps } from '../navigation/routeParams';
import { useOpenEditor } from '../navigation/useAppNavigation';

const STANDARD_MODES = ['active', 'passive', 'on'] as const;
/** Offered only to a channel that already uses one. */
const PAGP_MODES = ['desirable', 'auto'] as const;

export function PortChannelFormScreen({ route }: RouteProps<'PortChannelForm'>) {
  const { t } = useTranslation();
  const { channelId } = route.params;
  const title =
    channelId === undefined
      ? t('portAreas.channel.form.newTitle')
      : t('portAreas.channel.form.editTitle', { channelId });
  return (
    <AreaFormLoader area={portChannelArea} title={title}>
      {(formProps) => <PortChannelForm {...formProps} channelId={channelId} />}
    </AreaFormLoader>
  );
}

function PortChannelForm({
  channelId,
  ...formProps
}: AreaFormProps<PortChannelConfig> & { channelId?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const initialId = String(channelId ?? findUnusedChannelId(config));
  const channel = config.channels[initialId];
  const initialMode = getChannelMode(channel);
  const form = useForm({
    resolver: zodResolver(createChannelFormSchema(config, channelId)),
    defaultValues: { id: initialId, mode: initialMode, memberNames: Object.keys(channel?.members ?? {}) },
  });
  const setMembers = (id: string, memberNames: string[], mode: string) =>
    setObject(config, 'channels', id, createChannelSettings(channel, memberNames, mode));

  const selectedNames = useWatch({ control: form.control, name: 'memberNames' });
  const [mismatch] = listChannelChanges(config, setMembers(initialId, selectedNames, initialMode)).map(
    describeMismatch,
  );
  const memberOptions = useInterfaceOptions('physical').map((option) => {
    const otherId = findChannelIds(config, option.value).find((id) => id !== initialId);
    return otherId
      ? { ...option, detail: t('portAreas.channel.form.memberOf', { channelId: otherId }), isDisabled: true }
      : option;
  });

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ id, memberNames, mode }) => setMembers(String(id), memberNames, mode)}
      section="channels"
      objectKey={initialId}
      deleteLabel={t('portAreas.channel.form.delete')}
    >
      {!channel && (
        <TextField
          control={form.control}
          name="id"
          label={t('portAreas.channel.form.id')}
          hint={t('portAreas.channel.form.idHint', { max: config.context.maxChannelId })}
          keyboard="number"
        />
      )}
      <MultiSelectField
        control={form.control}
        name="memberNames"
        label={t('portAreas.channel.form.members')}
        hint={channel ? undefined : t('portAreas.channel.form.newMembersHint')}
        options={memberOptions}
        isMono
      />
      {mismatch && <Callout tone="warning" icon={TriangleAlert} {...mismatch} />}
      <RadioCardField
        control={form.control}
        name="mode"
        label={t('portAreas.channel.form.mode')}
        options={[...STANDARD_MODES, ...PAGP_MODES.filter((mode) => mode === initialMode)].map((mode) => ({
          value: mode,
          label: t(`portAreas.channel.modes.${mode}`),
          detail: t(`portAreas.channel.modes.${mode}Detail`),
        }))}
      />
      {channel && (
        <RowGroup>
          <ListRow
            icon={SlidersHorizontal}
            title={t('portAreas.channel.form.settings')}
            subtitle={t('portAreas.channel.form.settingsDetail')}
            hasChevron
            onPress={() =>
              openEditor('InterfaceForm', { interfaceNames: [config.context.namePrefix + initialId] })
            }
          />
        </RowGroup>
      )}
    </ObjectForm>
  );
}
