import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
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
import type { SwitchInterface } from '../../../lib/model/interfaces';
import { findByInterfaceName } from '../../../lib/ports/portRelations';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { ChangeVlanButton } from '../../interfaceConfig/ChangeVlanButton';
import { useOpenEditor } from '../../navigation/useAppNavigation';

/** "More" expands in place, because the actions are usually inside a sheet already. */
export function PortActions({ switchInterface }: { switchInterface: SwitchInterface }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openEditor = useOpenEditor();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name: interfaceName, kind, status } = switchInterface;
  const poePort = findByInterfaceName(usePoePorts({ isEnabled: kind === 'physical' }).data, interfaceName);
  const isConnected = useConnectionStatus() === 'connected';
  const isShutDown = status === 'disabled';

  function getActionProps(type: 'bouncePort' | 'clearCounters' | 'cyclePoe') {
    return {
      variant: 'secondary',
      label: t(`portDetail.actions.${type}`),
      isDisabled: !isConnected,
      onPress: () => openEditor('ChangePreview', { request: { type, interfaceName } }),
    } as const;
  }

  return (
    <>
      {isExpanded && (
        <ButtonRow>
          <Button icon={Eraser} {...getActionProps('clearCounters')} />
          {poePort && !isShutDown && <Button icon={Zap} {...getActionProps('cyclePoe')} />}
        </ButtonRow>
      )}
      <ChangeVlanButton interfaceName={interfaceName} />
      <HStack align="stretch" canWrap>
        <Touchable
          aria-label={t('common.more')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.moreButton}
        >
          <Icon icon={isExpanded ? ChevronDown : Ellipsis} tone="default" />
        </Touchable>
        {!isShutDown && (
          <View style={styles.bounceCell}>
            <Button icon={RotateCw} {...getActionProps('bouncePort')} />
          </View>
        )}
        <View style={styles.editCell}>
          <Button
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
  bounceCell: { flexGrow: 1 },
  editCell: { flexGrow: 4 },
}));
