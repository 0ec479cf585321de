import Check from 'lucide-react-native/icons/check';
import Unplug from 'lucide-react-native/icons/unplug';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { HStack, VStack } from '../../components/Stack';
import { TextLink } from '../../components/TextLink';
import type { FleetFailure, FleetProgress } from '../../lib/fleet/runFleetOperation';
import { describeCoverage } from '../../lib/hostSearch/describeSearch';
import { sortNaturally } from '../../lib/model/naturalSort';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { FailurePill } from '../shared/FailurePill';

/** A longer list is virtualised, which needs a full-height sheet. */
const MAX_SHORT_LIST_LENGTH = 10;

/** Says how many switches were searched, and lists the others. */
export function SearchCoverage({ progress }: { progress: FleetProgress }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const failures = useMemo(() => sortNaturally(progress.failures, ({ profile }) => profile.name), [progress]);
  const isShortList = failures.length <= MAX_SHORT_LIST_LENGTH;

  const renderFailure = useCallback(
    ({ profile, reason }: FleetFailure) => (
      <ListRow
        key={profile.id}
        title={profile.name}
        subtitle={formatEndpoint(profile)}
        isSubtitleMono
        trailing={<FailurePill reason={reason} />}
        onPress={() => {
          setIsSheetOpen(false);
          // Connecting would send a refused password once more.
          if (reason === 'unauthorized') navigation.navigate('ProfileEditor', { profileId: profile.id });
          else navigation.navigate('Switch', { profileId: profile.id });
        }}
      />
    ),
    [navigation],
  );

  return (
    <HStack align="flex-start">
      <VStack flex={1}>
        <Footnote icon={failures.length > 0 ? Unplug : Check} text={describeCoverage(progress)} />
      </VStack>
      {failures.length > 0 && (
        <TextLink label={t('find.coverage.details')} onPress={() => setIsSheetOpen(true)} />
      )}
      <Sheet
        isOpen={isSheetOpen}
        isScrollable={isShortList}
        title={t('find.coverage.sheetTitle')}
        subtitle={t('find.coverage.sheetSubtitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        {isShortList ? (
          <RowGroup>{failures.map(renderFailure)}</RowGroup>
        ) : (
          <CardList items={failures} getKey={({ profile }) => profile.id} renderItem={renderFailure} />
        )}
      </Sheet>
    </HStack>
  );
}
