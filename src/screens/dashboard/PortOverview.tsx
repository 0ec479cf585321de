import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PortMap } from '../../components/charts/PortMap';
import { SelectSheet } from '../../components/form/SelectSheet';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import type { OverviewWithHistory } from '../../lib/model/overviewHistory';
import { countPorts } from '../../lib/model/portHealth';
import { PORT_COLOR_MODES, type PortColorMode } from '../interfaces/frontPanel/portColoring';
import { usePortColoring } from '../interfaces/frontPanel/usePortColoring';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function PortOverview({ overview }: { overview: OverviewWithHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [colorMode, setColorMode] = useState<PortColorMode>('status');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { ports, legend } = usePortColoring(colorMode, overview);
  // The compact map shows a one-character glyph instead of the number, where VLAN 1 would read as port 1.
  const numberedPorts = ports.map((port) => ({ ...port, glyph: undefined }));

  return (
    <>
      <PortMap ports={numberedPorts} onPress={() => navigation.navigate('FrontPanel', { colorMode })} />
      <HStack align="flex-start">
        <VStack flex={1}>{colorMode === 'status' ? <PortCounts overview={overview} /> : legend}</VStack>
        <TextLink
          label={t(`frontPanel.modes.${colorMode}`)}
          icon={ChevronDown}
          onPress={() => setIsPickerOpen(true)}
        />
      </HStack>
      <SelectSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('frontPanel.colorBy')}
        options={PORT_COLOR_MODES.map((value) => ({ value, label: t(`frontPanel.modes.${value}`) }))}
        value={colorMode}
        onChange={setColorMode}
      />
    </>
  );
}

function PortCounts({ overview }: { overview: OverviewWithHistory }) {
  const { t } = useTranslation();
  const counts = countPorts(overview.interfaces.data ?? []);
  return (
    <HStack gap="md" canWrap>
      {(['up', 'down', 'disabled'] as const).map((status) => (
        <Text key={status} variant="footnote">
          <Text variant="footnote" weight="semibold" tone={status === 'up' ? 'success' : 'default'}>
            {counts[status]}
          </Text>{' '}
          {t(`dashboard.portCounts.${status}`)}
        </Text>
      ))}
    </HStack>
  );
}
