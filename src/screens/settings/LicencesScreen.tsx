import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { RouteProps } from '../navigation/routeParams';
import licences from './licences.generated.json';

type PackageLicence = (typeof licences)[number];

export function LicencesScreen({ navigation }: RouteProps<'Licences'>) {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicence>();
  const closeSheet = () => setSelectedPackage(undefined);
  const renderPackage = useCallback(
    (item: PackageLicence) => (
      <ListRow
        title={item.name}
        subtitle={item.licence}
        hasChevron
        onPress={() => setSelectedPackage(item)}
      />
    ),
    [],
  );

  return (
    <Screen
      title={t('settings.licences')}
      subtitle={t('settings.licencesDetail')}
      isScrollable={false}
      onBack={() => navigation.goBack()}
    >
      <CardList items={licences} getKey={({ name }) => name} renderItem={renderPackage} />
      <Sheet
        isOpen={selectedPackage !== undefined}
        title={selectedPackage?.name ?? ''}
        subtitle={selectedPackage?.licence}
        footer={<Button variant="secondary" label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <Card>
          <Text variant="footnote" selectable>
            {selectedPackage?.paragraphs.join('\n\n') || t('settings.noLicenceText')}
          </Text>
        </Card>
      </Sheet>
    </Screen>
  );
}
