import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { describeResult } from '../../lib/hostSearch/describeResult';
import { formatSearchText } from '../../lib/hostSearch/describeSearch';
import type { HostResult } from '../../lib/hostSearch/HostResult';
import type { HostSearch } from '../../lib/hostSearch/searchHost';
import { ShareTextButton } from '../shared/ShareTextButton';
import { LaterChangeNote } from './LaterChangeNote';
import { PathSection } from './PathSection';
import { PortPosition } from './PortPosition';
import { ResultAction } from './ResultAction';
import { RESULT_APPEARANCES } from './resultAppearances';

export function ResultCard({ result, search }: { result: HostResult; search: HostSearch }) {
  const { t } = useTranslation();
  const { title, portName, subtitle, note } = describeResult(result, search);
  const { details, interfaceName, profile } = result.observation;

  return (
    <VStack>
      <Card>
        <HStack justify="space-between">
          <Pill label={t(`find.kinds.${result.kind}`)} {...RESULT_APPEARANCES[result.kind]} />
          <View style={styles.shareButton}>
            <ShareTextButton getText={() => formatSearchText(search, [result])} />
          </View>
        </HStack>
        <View>
          <Text role="heading" variant="title" selectable>
            {title}
            {portName && ' · '}
            {portName && (
              <Text variant="title" isMono>
                {portName}
              </Text>
            )}
          </Text>
          {subtitle !== '' && (
            <Text variant="footnote" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {note && <Text>{note}</Text>}
        {details && <PortPosition panelPortNames={details.panelPortNames} portName={interfaceName} />}
        <LaterChangeNote profileId={profile.id} searchedAt={search.startedAt} />
        <ResultAction result={result} />
      </Card>
      <PathSection result={result} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  // The 44 pt target extends into the card's padding instead of making the row taller.
  shareButton: { margin: -10 },
});
