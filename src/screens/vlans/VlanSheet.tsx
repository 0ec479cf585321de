import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import type { Vlan } from '../../lib/model/layer2';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';
import { InterfaceLinks } from '../shared/InterfaceLinks';
import { VlanStatePill } from './VlanRow';

export function VlanSheet({ vlan, onClose }: { vlan: Vlan | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();

  function editVlan(): void {
    onClose();
    openEditor('VlanForm', { vlanId: vlan?.id });
  }

  return (
    <Sheet
      isOpen={vlan !== undefined}
      onClose={onClose}
      title={vlan ? t('vlans.objectName', { vlanId: vlan.id }) : ''}
      accessory={vlan && <VlanStatePill state={vlan.state} />}
      footer={<Button label={t('vlans.edit')} onPress={editVlan} />}
    >
      {vlan && (
        <>
          <RowGroup>
            <KeyValueRow label={t('common.name')} value={vlan.name} isMono />
            <KeyValueRow
              label={t('vlans.macAddresses')}
              value=""
              onPress={() => navigation.navigate('MacTable', { searchText: `vlan${vlan.id}` })}
            />
          </RowGroup>
          <Section title={t('vlans.portCount', { count: vlan.interfaceNames.length })}>
            <InterfaceLinks interfaceNames={vlan.interfaceNames} />
          </Section>
        </>
      )}
    </Sheet>
  );
}
