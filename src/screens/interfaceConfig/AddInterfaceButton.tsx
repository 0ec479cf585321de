import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { SelectSheet } from '../../components/form/SelectSheet';
import { IconButton } from '../../components/IconButton';
import { useIsEntitled } from '../../hooks/useEntitlement';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { expandInterfaceName } from '../../lib/model/interfaceName';
import { useInterfaceOptions, useVlanOptions } from '../configure/pickerOptions';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** NX-OS numbers loopbacks from 0 to 1023. */
const LOOPBACK_OPTIONS = Array.from({ length: 1024 }, (_, number) => ({
  value: `Lo${number}`,
  label: `Loopback${number}`,
}));

/** Asks for the VLAN or number of a new SVI or loopback, and opens its form. */
export function AddInterfaceButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEntitled = useIsEntitled();
  const { platform } = useSwitchSession().connection.driver;
  const [openSheet, setOpenSheet] = useState<'kind' | 'svi' | 'loopback'>();
  const existingNames = new Set(useInterfaceOptions('svi', 'loopback').map(({ label }) => label));
  const sviOptions = useVlanOptions().map(({ value, label }) => ({ value: `Vlan${value}`, label }));
  const kinds = [
    { kind: 'svi', icon: Layers, options: sviOptions },
    { kind: 'loopback', icon: Repeat, options: LOOPBACK_OPTIONS },
  ] as const;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <IconButton
        icon={Plus}
        label={t('portAreas.interface.list.add')}
        onPress={() => (isEntitled ? setOpenSheet('kind') : navigation.navigate('Paywall'))}
      />
      <ActionSheet
        isOpen={openSheet === 'kind'}
        onClose={closeSheet}
        title={t('portAreas.interface.list.add')}
        actions={kinds.map(({ kind, icon }) => ({
          icon,
          label: t(`portAreas.interface.list.${kind}.title`),
          detail: t(`portAreas.interface.list.${kind}.detail`),
          onPress: () => setOpenSheet(kind),
        }))}
      />
      {kinds.map(({ kind, options }) => (
        <SelectSheet
          key={kind}
          isOpen={openSheet === kind}
          onClose={closeSheet}
          title={t(`portAreas.interface.list.${kind}.title`)}
          subtitle={t(`portAreas.interface.list.${kind}.choices`)}
          options={options.filter(({ value }) => !existingNames.has(value))}
          value={null}
          onChange={(name) =>
            navigation.navigate('InterfaceForm', { interfaceNames: [expandInterfaceName(name, platform)] })
          }
        />
      ))}
    </>
  );
}
