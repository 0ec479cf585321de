import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBarButton } from '../../../components/ActionBar';
import { SelectSheet } from '../../../components/form/SelectSheet';
import { useIsEntitled } from '../../../hooks/useEntitlement';
import { useConnectionStatus } from '../../../hooks/useSwitchSession';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { VlanShortcut } from './useVlanShortcut';

export function VlanButton({ shortcut }: { shortcut: VlanShortcut }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEntitled = useIsEntitled();
  const isConnected = useConnectionStatus() === 'connected';
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`portDetail.actions.${shortcut.type}`);

  function previewChange(vlanId: number): void {
    if (vlanId !== shortcut.currentVlanId)
      navigation.navigate('ChangePreview', { request: shortcut.createRequest(vlanId) });
  }

  return (
    <>
      <ActionBarButton
        icon={Layers}
        label={label}
        shortLabel={t('portDetail.shortActions.vlan')}
        isDisabled={!isConnected}
        onPress={() => (isEntitled ? setIsOpen(true) : navigation.navigate('Paywall'))}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        subtitle={abbreviateInterfaceName(shortcut.targetName)}
        options={shortcut.options}
        value={shortcut.currentVlanId}
        onChange={previewChange}
      />
    </>
  );
}
