import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { formatInterfaceNames } from '../../lib/config/impactText';
import { applyInterfaceEdit } from '../../lib/config/interface/applyInterfaceEdit';
import { interfaceArea } from '../../lib/config/interface/area';
import { getChannelName } from '../../lib/config/interface/editableFields';
import { type InterfaceConfig, isVirtualInterface } from '../../lib/config/interface/schema';
import { removeObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { SwitchScreen } from '../shared/SwitchScreen';
import { CopyFromPortButton } from './CopyFromPortButton';
import { GeneralFields } from './GeneralFields';
import { LinkFields } from './LinkFields';
import { RoutingFields } from './RoutingFields';
import { SpanningTreeFields } from './SpanningTreeFields';
import { SwitchingFields } from './SwitchingFields';
import { useInterfaceForm } from './useInterfaceForm';

interface SelectionProps {
  config: InterfaceConfig;
  interfaceNames: string[];
}

/** Edits one or several interfaces. The name of an SVI or loopback that does not exist creates it. */
export function InterfaceFormScreen({ route }: RouteProps<'InterfaceForm'>) {
  const { t } = useTranslation();
  const { interfaceNames } = route.params;
  const title =
    (interfaceNames.length === 1 && interfaceNames[0]) ||
    t('portAreas.interface.count', { count: interfaceNames.length });

  function renderForm(formProps: AreaFormProps<InterfaceConfig>) {
    const unknownNames = interfaceNames.filter(
      (name) => !formProps.config.interfaces[name] && !isVirtualInterface(name),
    );
    if (unknownNames.length === 0) return <InterfaceForm {...formProps} interfaceNames={interfaceNames} />;
    return (
      <SwitchScreen title={title}>
        <EmptyState
          icon={EthernetPort}
          tone="muted"
          title={t('portAreas.interface.form.unavailable', { names: formatInterfaceNames(unknownNames) })}
          detail={t('portAreas.interface.form.unavailableDetail')}
        />
      </SwitchScreen>
    );
  }

  return (
    <AreaFormLoader area={interfaceArea} title={title}>
      {renderForm}
    </AreaFormLoader>
  );
}

function InterfaceForm({
  interfaceNames,
  ...formProps
}: AreaFormProps<InterfaceConfig> & { interfaceNames: string[] }) {
  const { title, config } = formProps;
  const { t } = useTranslation();
  const state = useInterfaceForm(config, interfaceNames);
  const [name = ''] = interfaceNames;
  const isSingle = interfaceNames.length === 1;
  const isNew = isSingle && !config.interfaces[name];

  return (
    <ChangeForm
      {...formProps}
      title={isNew ? t('portAreas.interface.form.newTitle', { name }) : title}
      form={state.form}
      buildDesiredConfig={(edit) => applyInterfaceEdit(config, interfaceNames, edit)}
      deletion={
        isSingle &&
        !isNew &&
        isVirtualInterface(name) && {
          label: t('portAreas.interface.form.delete', { name }),
          buildDesiredConfig: () => removeObject(config, 'interfaces', name),
        }
      }
    >
      {!isSingle && (
        <Callout
          tone="accent"
          icon={EthernetPort}
          title={formatInterfaceNames(interfaceNames)}
          detail={t('portAreas.interface.form.bulkDetail')}
        />
      )}
      <MemberCallout config={config} interfaceNames={interfaceNames} />
      {state.isVisible('mode') && <CopyFromPortButton state={state} />}
      <GeneralFields state={state} />
      {state.isVisible('mode') && <SwitchingFields state={state} />}
      <RoutingFields state={state} />
      {state.isVisible('portType') && <SpanningTreeFields state={state} />}
      {state.isVisible('mtu') && <LinkFields state={state} />}
      {isSingle && <UnmodelledConfig lines={config.context.details[name]?.unmodelledLines ?? []} />}
    </ChangeForm>
  );
}

function MemberCallout({ config: { context }, interfaceNames }: SelectionProps) {
  const { t } = useTranslation();
  const memberNames = interfaceNames.filter((name) => getChannelName(context, name));
  const channelNames = new Set(memberNames.flatMap((name) => getChannelName(context, name) ?? []));
  if (memberNames.length === 0) return null;
  return (
    <Callout
      tone="warning"
      icon={Link}
      title={t('portAreas.interface.form.member', {
        count: memberNames.length,
        names: formatInterfaceNames(memberNames),
        channelNames: formatInterfaceNames([...channelNames]),
      })}
      detail={t('portAreas.interface.form.memberDetail')}
    />
  );
}
