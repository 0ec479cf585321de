import Cpu from 'lucide-react-native/icons/cpu';
import Globe from 'lucide-react-native/icons/globe';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PortPosition } from './PortPosition';

const ILLUSTRATION_PORT_NAMES = Array.from({ length: 24 }, (_, index) => `Ethernet1/${index + 1}`);
const QUERY_TYPES = [
  { type: 'ipAddress', icon: Globe },
  { type: 'macAddress', icon: Cpu },
  { type: 'text', icon: Tag },
] as const;

export function FindIntro() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View aria-hidden>
          <PortPosition panelPortNames={ILLUSTRATION_PORT_NAMES} portName="Ethernet1/14" />
        </View>
        <VStack gap="xs">
          <Text role="heading" variant="headline">
            {t('find.intro.title')}
          </Text>
          <Text tone="muted">{t('find.intro.detail')}</Text>
        </VStack>
      </Card>
      <Section title={t('find.intro.searchBy')}>
        <RowGroup>
          {QUERY_TYPES.map(({ type, icon }) => (
            <ListRow
              key={type}
              icon={icon}
              iconTone="muted"
              title={t(`find.intro.${type}.title`)}
              subtitle={t(`find.intro.${type}.example`)}
              isSubtitleMono
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
