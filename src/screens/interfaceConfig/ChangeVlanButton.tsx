import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectSheet } from '../../components/form/SelectSheet';
import { useIsEntitled } from '../../hooks/useEntitlement';
import { usePortChannels } from '../../hooks/usePortChannels';
import { useSwitchports } from '../../hooks/useSwitchports';
import { useConnectionStatus } from '../../hooks/useSwitchSession';
import { createInterfaceRequest } from '../../lib/changes/createInterfaceRequest';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { findByInterfaceName, findChannelMembership } from '../../lib/ports/portRelations';
import { useVlanOptions } from '../configure/pickerOptions';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Moves an access port without opening its form. Renders nothing for any other interface. */
export function ChangeVlanButton({ interfaceName }: { interfaceName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEntitled = useIsEntitled();
  const isConnected = useConnectionStatus() === 'connected';
  const [isOpen, setIsOpen] = useState(false);
  const vlanOptions = useVlanOptions();
  const targetName =
    findChannelMembership(usePortChannels().data ?? [], interfaceName)?.channelName ?? interfaceName;
  const switchport = findByInterfaceName(useSwitchports().data, targetName);
  if (switchport?.mode !== 'access') return null;
  const currentVlanId = switchport.accessVlanId ?? 1;

  function previewMove(accessVlanId: number): void {
    if (accessVlanId === currentVlanId) return;
    const request = createInterfaceRequest(targetName, { accessVlanId: currentVlanId }, { accessVlanId });
    navigation.navigate('ChangePreview', { request });
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('portAreas.interface.changeVlan')}
        isDisabled={!isConnected}
        onPress={() => (isEntitled ? setIsOpen(true) : navigation.navigate('Paywall'))}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('portAreas.interface.changeVlan')}
        subtitle={abbreviateInterfaceName(targetName)}
        options={vlanOptions}
        value={currentVlanId}
        onChange={previewMove}
      />
    </>
  );
}
