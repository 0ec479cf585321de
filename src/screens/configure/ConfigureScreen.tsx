import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { NoResults } from '../../components/NoResults';
import { RowGroup } from '../../components/RowGroup';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { useAreaSupport } from '../../hooks/useAreaConfig';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { PLATFORM_NAMES } from '../../lib/model/platform';
import { createRowSearch } from '../../lib/search/createRowSearch';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ModePill } from '../shared/ModePill';
import { SwitchScreen } from '../shared/SwitchScreen';
import type { AreaEntry } from './AreaGroup';
import { areaGroups } from './areaGroups';

export function ConfigureScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingGroups = areaGroups
    .map(({ title, entries }) => {
      const searchEntries = createRowSearch(entries, (entry) => [
        entry.title,
        entry.summary,
        entry.area.id,
        title,
      ]);
      return { title, entries: searchEntries(searchText) };
    })
    .filter(({ entries }) => entries.length > 0);

  return (
    <SwitchScreen
      title={t('configure.title')}
      actions={<ModePill />}
      toolbar={
        <SearchField
          placeholder={t('configure.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      {matchingGroups.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {entries.map((entry) => (
              <AreaRow key={entry.area.id} {...entry} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {matchingGroups.length === 0 && <NoResults query={searchText} />}
    </SwitchScreen>
  );
}

function AreaRow({ area, title, summary, icon }: AreaEntry) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const platform = PLATFORM_NAMES[useSwitchSession().connection.driver.platform];
  if (useAreaSupport(area) === 'otherPlatform') {
    return (
      <ListRow
        icon={icon}
        iconTone="muted"
        title={title}
        titleTone="muted"
        subtitle={t('configure.otherPlatform', { platform })}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={summary}
      hasChevron
      onPress={() => navigation.navigate('ConfigArea', { areaId: area.id })}
    />
  );
}
