import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Icon } from '../../../components/Icon';
import { HStack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { usePoePorts } from '../../../hooks/usePoePorts';
import { useConnectionStatus } from '../../../hooks/useSwitchSession';
import type { ChangeRequest } from '../../../lib/changes/ChangeRequest';
import { createInterfaceRequest } from '../../../lib/changes/createInterfaceRequest';
import type { SwitchInterface } from '../../../lib/model/interfaces';
import { findByInterfaceName } from '../../../lib/ports/portRelations';
import { type PortActionType, selectPortActions } from '../../../lib/ports/selectPortActions';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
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
  const styles = useStyles();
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
      {(vlanShortcut || canShutDown) && (
        <ButtonRow>
          {vlanShortcut && <VlanButton shortcut={vlanShortcut} />}
          {canShutDown && <Button variant="secondaryDanger" {...getActionProps('shutDownPort')} />}
        </ButtonRow>
      )}
      <HStack align="stretch" canWrap>
        <Touchable
          aria-label={t('common.more')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.moreButton}
        >
          <Icon icon={isExpanded ? ChevronDown : Ellipsis} tone="default" />
        </Touchable>
        <View style={isMainActionAdvised ? styles.primaryCell : styles.secondaryCell}>
          <Button variant={isMainActionAdvised ? 'primary' : 'secondary'} {...getActionProps(mainAction)} />
        </View>
        <View style={isMainActionAdvised ? styles.secondaryCell : styles.primaryCell}>
          <Button
            variant={isMainActionAdvised ? 'secondary' : 'primary'}
            label={t('common.edit')}
            onPress={() => openEditor('InterfaceForm', { interfaceNames: [interfaceName] })}
          />
        </View>
      </HStack>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  moreButton: {
    width: 50,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  secondaryCell: { flexGrow: 1 },
  primaryCell: { flexGrow: 3 },
}));
