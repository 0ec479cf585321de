import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, ActionBarButton } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { usePoePorts } from '../../../hooks/usePoePorts';
import { useConnectionStatus } from '../../../hooks/useSwitchSession';
import type { ChangeRequest } from '../../../lib/changes/ChangeRequest';
import { createInterfaceRequest } from '../../../lib/changes/createInterfaceRequest';
import type { SwitchInterface } from '../../../lib/model/interfaces';
import { findByInterfaceName } from '../../../lib/ports/portRelations';
import { type PortActionType, selectPortActions } from '../../../lib/ports/selectPortActions';
import { useOpenEditor } from '../../navigation/useAppNavigation';
import { useVlanShortcut } from './useVlanShortcut';
import { VlanButton } from './VlanButton';

const ACTION_ICONS = {
  enablePort: Power,
  shutDownPort: Power,
  bouncePort: RotateCw,
  cyclePoe: Zap,
  clearCounters: Eraser,
};

function createPortRequest(type: PortActionType, interfaceName: string): ChangeRequest {
  if (type === 'enablePort')
    return createInterfaceRequest(interfaceName, { adminState: 'shutdown' }, { adminState: 'enabled' });
  if (type === 'shutDownPort')
    return createInterfaceRequest(interfaceName, { adminState: 'enabled' }, { adminState: 'shutdown' });
  return { type, interfaceName };
}

/** "More" expands in place, because the actions are usually inside a sheet already. */
export function PortActions({ switchInterface }: { switchInterface: SwitchInterface }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name: interfaceName, kind } = switchInterface;
  const poePort = findByInterfaceName(usePoePorts({ isEnabled: kind === 'physical' }).data, interfaceName);
  const vlanShortcut = useVlanShortcut(interfaceName);
  const isConnected = useConnectionStatus() === 'connected';
  const { mainAction, isMainActionAdvised, moreActions, canShutDown } = selectPortActions(
    switchInterface,
    poePort,
  );

  function getActionProps(type: PortActionType) {
    return {
      icon: ACTION_ICONS[type],
      label: t(`portDetail.actions.${type}`),
      isDisabled: !isConnected,
      onPress: () => openEditor('ChangePreview', { request: createPortRequest(type, interfaceName) }),
    };
  }

  return (
    <>
      {isExpanded && (
        <ButtonRow>
          {moreActions.map((type) => (
            <Button key={type} variant="secondary" {...getActionProps(type)} />
          ))}
        </ButtonRow>
      )}
      <ActionBar>
        <ActionBarButton
          icon={isExpanded ? ChevronDown : Ellipsis}
          label={t('common.more')}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {canShutDown && <ActionBarButton variant="secondaryDanger" {...getActionProps('shutDownPort')} />}
        {vlanShortcut && <VlanButton shortcut={vlanShortcut} />}
        <ActionBarButton
          variant={isMainActionAdvised ? 'primary' : 'secondary'}
          shortLabel={mainAction === 'bouncePort' ? t('portDetail.shortActions.bouncePort') : undefined}
          {...getActionProps(mainAction)}
        />
        <ActionBarButton
          variant={isMainActionAdvised ? 'secondary' : 'primary'}
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => openEditor('InterfaceForm', { interfaceNames: [interfaceName] })}
        />
      </ActionBar>
    </>
  );
}
